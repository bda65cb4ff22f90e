title:
  en: PM Awas house in a village
  hi: प्रधानमंत्री आवास (ग्रामीण)
authorityIds: [block-office, gram-panchayat, municipality]
trap:
  en: This is a central scheme run by the state, so do not use the national portal.
  hi: यह केंद्र की योजना है जिसे राज्य चलाता है, इसलिए राष्ट्रीय पोर्टल का उपयोग न करें।
questions:
  - en: A copy of the PM Awas (Gramin) waiting list of gram panchayat {panchayatName} for
      {financialYear}.
    hi: ग्राम पंचायत {panchayatName} की वर्ष {financialYear} की प्रधानमंत्री आवास (ग्रामीण) प्रतीक्षा
      सूची की प्रति।
  - en: A copy of the gram sabha resolution that approved this list or removed names from it.
    hi: इस सूची को मंज़ूर करने या उससे नाम हटाने वाले ग्राम सभा के प्रस्ताव की प्रति।
  - en: A copy of the survey report and the sanction or rejection order for my house (registration
      number {registrationNumber}).
    hi: मेरे आवास (पंजीकरण संख्या {registrationNumber}) की सर्वे रिपोर्ट और स्वीकृति या अस्वीकृति आदेश
      की प्रति।
  - en: Copies of the fund transfer orders for the instalments of this house.
    hi: इस आवास की किस्तों के भुगतान आदेशों की प्रतियाँ।
terms:
  defining: $awas, $pm $awas, $awas $scheme, pmay, pmayg, gharkul, घरकुल, pradhan mantri $awas, प्रधान
    मंत्री आवास, $pm housing, indira $awas, colony $sarpanch, कॉलोनी $sarpanch, $house $instalment,
    abua, अबुआ, life mission, indiramma, banglar bari, $house sanctioned $village
  strong: pakka $house, पक्का $house, kaccha $house, कच्चा $house, housing $scheme, $house $scheme,
    pucca $house, jhopdi, झोपड़ी, छप्पर, hut, kutcha, कच्चे $house, kacche $house, geo tag, जियो टैग
  supporting: $village, $sarpanch, $instalment, $list
