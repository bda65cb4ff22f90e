kind: unionTerritory
name:
  en: Dadra and Nagar Haveli and Daman and Diu
  hi: दादरा और नगर हवेली और दमन और दीव
checkedOn: 2027-01-08
centralRulesConfidence: singleSource
rules:
  applicationFee:
    value: 10
    confidence: conflicting
    alternatives: [25]
    note:
      en: ₹10 under the central rules. Older Daman and Diu rules set ₹25 by treasury challan, and may still be applied.
      hi: केंद्रीय नियमों में ₹10 है। दमन और दीव के पुराने नियमों में ट्रेज़री चालान से ₹25 था, जो अब भी माँगा जा सकता है।
  portalUrl:
    value: null
    confidence: unknown
    note:
      en: File by post or in person.
      hi: आवेदन डाक से भेजें या कार्यालय में जमा करें।
sources:
  http://www.irsdc.in/acts-rules: [applicationFee]
  https://advocatetanmoy.com/rti-rules-2012/: [applicationFee]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [applicationFee]
