title:
  en: New electricity connection or solar
  hi: नया बिजली कनेक्शन या सोलर
authorityIds: [electricity-company, electricity-regulator]
trap:
  en: Rooftop solar approvals are with the same office. For a private distributor, ask the state
    electricity regulator.
  hi: छत पर सोलर की मंज़ूरी भी यही कार्यालय देता है। निजी वितरण कंपनी के लिए राज्य विद्युत नियामक आयोग
    से पूछें।
questions:
  - en: A copy of the feasibility report on my application of {applicationDate} (number
      {applicationNumber}) for a connection at {address} (supplier {supplierName}).
    hi: "{address} पर कनेक्शन (वितरण कंपनी {supplierName}) के लिए {applicationDate} के मेरे आवेदन
      (संख्या {applicationNumber}) की व्यवहार्यता रिपोर्ट की प्रति।"
  - en: A copy of the estimate and demand note prepared on this application.
    hi: इस आवेदन पर तैयार प्राक्कलन और माँग-पत्र की प्रति।
  - en: The position of this application in the priority register, and the serial number of the last
      connection released.
    hi: वरीयता रजिस्टर में इस आवेदन का स्थान और अंतिम जारी कनेक्शन का क्रमांक।
sharedQuestionIds: [officer, timeLimit]
terms:
  defining: $power $connection, power $connection, $light $connection, $farmer $connection, tubewell
    $connection, ट्यूबवेल $connection, नलकूप $connection, pump $connection, rooftop solar, net
    $meter, surya ghar, सूर्य घर, solar panel, सोलर पैनल, new $meter, three phase, load sanction,
    load enhancement, load badhana, लोड, saubhagya, सौभाग्य, electrification, विद्युतीकरण, $meter
    लगवाना, $meter lagwana, $meter $apply, service $connection, $connection $pole, motor
    $connection, मोटर $connection, solar $subsidy, सोलर $subsidy
  strong: solar, सोलर
  supporting: $connection
