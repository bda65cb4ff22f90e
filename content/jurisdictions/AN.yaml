kind: unionTerritory
name:
  en: Andaman and Nicobar Islands
  hi: अंडमान और निकोबार द्वीपसमूह
checkedOn: 2027-01-08
centralRulesConfidence: confirmed
nationalPortalMinistry: UT of Andaman & Nicobar
rules:
  portalUrl:
    value: https://rtionline.gov.in/
    confidence: confirmed
    note:
      en: "This territory’s offices use the national portal: choose “UT of Andaman & Nicobar” as the ministry. If the office is not listed, file on paper."
      hi: "इस केंद्रशासित प्रदेश के कार्यालय राष्ट्रीय पोर्टल पर हैं: मंत्रालय में “UT of Andaman & Nicobar” चुनें। कार्यालय सूची में न हो तो कागज़ पर आवेदन करें।"
sources:
  https://rtionline.gov.in/request/allpa.php: [portalUrl]
