title:
  en: MP or MLA funds
  hi: सांसद या विधायक निधि
authorityIds: [collector, planning-office]
pioDesignation:
  en: District Planning Officer
  hi: ज़िला योजना अधिकारी
trap:
  en: The district holds the records of MP funds as well as MLA funds.
  hi: विधायक निधि की तरह सांसद निधि का रिकॉर्ड भी ज़िले में होता है।
questions:
  - en: A copy of the register of works recommended under the MP or MLA local area development fund of
      {constituency} in {financialYear}.
    hi: वर्ष {financialYear} में {constituency} की सांसद या विधायक निधि से अनुशंसित कार्यों के रजिस्टर
      की प्रति।
  - en: Copies of the sanction orders for these works, showing the cost and implementing agency.
    hi: इन कार्यों के स्वीकृति आदेशों की प्रतियाँ, जिनमें लागत और कार्यदायी संस्था दर्ज हो।
  - en: Copies of the utilisation and completion certificates received for these works.
    hi: इन कार्यों के लिए प्राप्त उपयोगिता और पूर्णता प्रमाणपत्रों की प्रतियाँ।
inheritsTermsFrom: [road-repair, street-light, water-supply, panchayat-funds]
terms:
  defining: mplad, mplads, mlalad, mla $spend, mp fund, mp funds, mp spent, mp lad, sansad $spend,
    vidhayak $spend, सांसद $spend, विधायक $spend, विधायक कोष, सांसद कोष, constituency $spend, local
    area development
  strong: mla, vidhayak, विधायक, sansad, सांसद, our mp, member of parliament
