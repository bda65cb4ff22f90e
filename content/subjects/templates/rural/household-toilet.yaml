title:
  en: Toilet under Swachh Bharat
  hi: स्वच्छ भारत का शौचालय
authorityIds: [gram-panchayat, block-office, municipality]
trap:
  en: This is a central scheme run by the state. In a town, ask the municipality.
  hi: यह केंद्र की योजना है जिसे राज्य चलाता है। शहर में नगर निकाय से पूछें।
questions:
  - en: A copy of the Swachh Bharat Mission toilet beneficiary list for {locality} for {financialYear}.
    hi: "{locality} की वर्ष {financialYear} की स्वच्छ भारत मिशन शौचालय लाभार्थी सूची की प्रति।"
  - en: A copy of the verification report and geo-tagged photograph on my application (number
      {applicationNumber}) in that year.
    hi: उक्त वर्ष के मेरे आवेदन (संख्या {applicationNumber}) की सत्यापन रिपोर्ट और जियो-टैग फ़ोटो की
      प्रति।
  - en: A copy of the sanction and payment record for this application.
    hi: इस आवेदन की स्वीकृति और भुगतान के रिकॉर्ड की प्रति।
terms:
  defining: $toilet $money, $toilet $scheme, $toilet $subsidy, $toilet $construct, $toilet
    $instalment, swachh bharat, swachh, स्वच्छ भारत, sbm, $toilet 12000, ihhl, odf, ओडीएफ, $toilet
    $list, $toilet $sarpanch
  strong: $toilet
