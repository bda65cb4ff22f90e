documents:
  en: Identity and certificates
  hi: पहचान और प्रमाणपत्र
work:
  en: Work and pensions
  hi: नौकरी और पेंशन
money:
  en: Tax, banks and insurance
  hi: कर, बैंक और बीमा
transport:
  en: Travel, post and telecom
  hi: यात्रा, डाक और दूरसंचार
education:
  en: Education and recruitment
  hi: शिक्षा और भर्ती
police:
  en: Police and courts
  hi: पुलिस और न्यायालय
land:
  en: Land and housing
  hi: ज़मीन और मकान
civic:
  en: Roads, water and electricity
  hi: सड़क, पानी और बिजली
welfare:
  en: Ration and welfare schemes
  hi: राशन और कल्याण योजनाएँ
rural:
  en: Villages and farming
  hi: गाँव और खेती
health:
  en: Health
  hi: स्वास्थ्य
general:
  en: Any office
  hi: कोई भी कार्यालय
