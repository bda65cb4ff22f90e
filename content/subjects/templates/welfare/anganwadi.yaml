title:
  en: Anganwadi and maternity benefit
  hi: आँगनवाड़ी और मातृत्व लाभ
authorityIds: [child-development]
trap:
  en: This is a central scheme run by the state, so do not use the national portal.
  hi: यह केंद्र की योजना है जिसे राज्य चलाता है, इसलिए राष्ट्रीय पोर्टल का उपयोग न करें।
questions:
  - en: Copies of the stock and distribution registers of anganwadi centre {centreName} from {startDate}
      to {endDate}.
    hi: आँगनवाड़ी केंद्र {centreName} के {startDate} से {endDate} तक के स्टॉक और वितरण रजिस्टरों की
      प्रतियाँ।
  - en: Copies of the supervisor's inspection reports on this centre for that period.
    hi: उक्त अवधि में इस केंद्र पर पर्यवेक्षक की निरीक्षण रिपोर्टों की प्रतियाँ।
  - en: A copy of the approval and payment record of any maternity benefit claim that I made at this
      centre (beneficiary ID {beneficiaryNumber}).
    hi: इस केंद्र पर किए गए मेरे मातृत्व लाभ दावे (लाभार्थी संख्या {beneficiaryNumber}) की स्वीकृति और
      भुगतान के रिकॉर्ड की प्रति।
  - en: A copy of the merit list for the last selection of a worker or helper at this centre.
    hi: इस केंद्र पर कार्यकर्ता या सहायिका के पिछले चयन की मेरिट सूची की प्रति।
terms:
  defining: anganwadi, anganbadi, aanganwadi, anganwari, आंगनवाड़ी, आंगनबाड़ी, poshahar, पोषाहार,
    पुष्टाहार, pmmvy, matru vandana, matritva, मातृ वंदना, मातृत्व, take home ration, poshan, पोषण,
    balwadi, बालवाड़ी, aganwadi, aganbadi, आगनबाड़ी, आगनवाड़ी, आंगन बाड़ी, angan wadi, panjiri,
    पंजीरी, daliya, दलिया, supplementary nutrition, thr, गर्भवती $money, pregnant $money, pregnancy
    $money, pehle $child 5000, creche, anganwadi $recruitment, आंगनवाड़ी $recruitment, आंगनबाड़ी
    $recruitment, anganbadi $recruitment
  strong: maternity benefit, sahayika, सहायिका, सेविका, sevika, malnutrition, कुपोषण
  weak: pregnant, गर्भवती, garbhvati
