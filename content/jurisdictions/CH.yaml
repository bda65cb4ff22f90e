kind: unionTerritory
name:
  en: Chandigarh
  hi: चंडीगढ़
checkedOn: 2027-01-08
centralRulesConfidence: confirmed
nationalPortalMinistry: UT of Chandigarh
rules:
  identityProof:
    value: false
    confidence: conflicting
    alternatives: [true]
    note:
      en: The central rules ask for none, but after a 2012 High Court direction an office may ask for it with a paper request.
      hi: केंद्रीय नियमों में ज़रूरी नहीं, पर उच्च न्यायालय के 2012 के निर्देश के कारण कागज़ी आवेदन के साथ माँगा जा सकता है।
  portalUrl:
    value: https://rtionline.gov.in/
    confidence: confirmed
    note:
      en: "This territory’s offices use the national portal: choose “UT of Chandigarh” as the ministry. If the office is not listed, file on paper."
      hi: "इस केंद्रशासित प्रदेश के कार्यालय राष्ट्रीय पोर्टल पर हैं: मंत्रालय में “UT of Chandigarh” चुनें। कार्यालय सूची में न हो तो कागज़ पर आवेदन करें।"
sources:
  https://rtionline.gov.in/guidelines.php?request: [identityProof]
  http://rti4citizens.blogspot.com/2013/01/iacrg-citizens-to-attach-id-proof-with.html: [identityProof]
  https://rtionline.gov.in/request/allpa.php: [portalUrl]
