kind: unionTerritory
name:
  en: Puducherry
  hi: पुदुचेरी
checkedOn: 2027-01-08
centralRulesConfidence: confirmed
nationalPortalMinistry: UT Of Puducherry
rules:
  portalUrl:
    value: https://rtionline.gov.in/
    confidence: confirmed
    note:
      en: "This territory’s offices use the national portal: choose “UT Of Puducherry” as the ministry. If the office is not listed, file on paper."
      hi: "इस केंद्रशासित प्रदेश के कार्यालय राष्ट्रीय पोर्टल पर हैं: मंत्रालय में “UT Of Puducherry” चुनें। कार्यालय सूची में न हो तो कागज़ पर आवेदन करें।"
sources:
  https://rtionline.gov.in/request/allpa.php: [portalUrl]
