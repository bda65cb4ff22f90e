title:
  en: Ayushman Bharat card or claim
  hi: आयुष्मान भारत कार्ड या दावा
authorityIds: [state-health-agency, health-office, national-health-authority]
trap:
  en: The state runs the scheme. The National Health Authority holds only policy records.
  hi: योजना राज्य चलाता है। राष्ट्रीय स्वास्थ्य प्राधिकरण के पास केवल नीति का रिकॉर्ड होता है।
questions:
  - en: A copy of the pre-authorisation requests and decisions on my card {beneficiaryNumber} at
      {hospitalName} from {startDate} to {endDate}.
    hi: "{hospitalName} में {startDate} से {endDate} तक मेरे कार्ड {beneficiaryNumber} पर पूर्व-अनुमति
      के अनुरोधों और निर्णयों की प्रति।"
  - en: A copy of the record of claims paid or rejected on this card in that period, with the grounds
      recorded.
    hi: उक्त अवधि में इस कार्ड पर चुकाए या अस्वीकार किए गए दावों के रिकॉर्ड की प्रति, दर्ज आधार सहित।
  - en: A copy of this hospital's empanelment agreement in force in that period.
    hi: उक्त अवधि में लागू इस अस्पताल के सूचीबद्धता अनुबंध की प्रति।
inheritsTermsFrom: [government-hospital, private-hospital]
terms:
  defining: ayushman, aayushman, ayushmaan, आयुष्मान, pmjay, pm jay, golden $card, गोल्डन कार्ड,
    chiranjeevi, चिरंजीवी, aarogyasri, arogyasri, swasthya sathi, mjpjay, health $card, हेल्थ कार्ड,
    5 lakh $treatment, 5 लाख $treatment, पांच लाख $treatment, rghs, himcare, karunya, cmchis, arogya
    karnataka, bsky, chirayu, चिरायु, mahatma phule, abha, jan arogya, जन आरोग्य
