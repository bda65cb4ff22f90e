kind: state
name:
  en: Sikkim
  hi: सिक्किम
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: null
    confidence: conflicting
    alternatives: [100, 10]
    note:
      en: Older sources give ₹100 and a less reliable one from 2026 gives ₹10. In 2018 the Supreme Court set ₹50 as the normal maximum. Ask the office.
      hi: पुराने स्रोत ₹100 बताते हैं और 2026 का एक कम भरोसेमंद स्रोत ₹10। उच्चतम न्यायालय ने 2018 में सामान्य अधिकतम सीमा ₹50 तय की थी। कार्यालय से पूछ लें।
  firstAppealFee:
    value: 100
    confidence: confirmed
    note:
      en: Last confirmed in 2014; it may have changed.
      hi: आखिरी पुष्टि 2014 की है; राशि बदल गई हो सकती है।
  secondAppealFee:
    value: 100
    confidence: confirmed
    note:
      en: Last confirmed in 2014; it may have changed.
      hi: आखिरी पुष्टि 2014 की है; राशि बदल गई हो सकती है।
  copyFeePerPage:
    value: null
    confidence: conflicting
    alternatives: [10, 2]
    note:
      en: Sources give ₹10 and ₹2 a page. In 2018 the Supreme Court set ₹5 as the normal maximum.
      hi: स्रोत ₹10 और ₹2 प्रति पृष्ठ बताते हैं। उच्चतम न्यायालय ने 2018 में सामान्य अधिकतम सीमा ₹5 तय की थी।
  feeModes:
    value: [treasuryChallan]
    confidence: confirmed
    note:
      en: The challan is called a bank receipt here. Pay under head 0070.
      hi: यहाँ चालान को बैंक रसीद कहते हैं। लेखा शीर्ष 0070 में जमा करें।
  requestForm:
    value:
      en: Form A
      hi: प्रपत्र A
    confidence: singleSource
    note:
      en: The form is preferred, not compulsory.
      hi: इस प्रपत्र को प्राथमिकता दी जाती है, पर यह अनिवार्य नहीं है।
  portalUrl:
    value: https://rtionline.sikkim.gov.in/
    confidence: singleSource
  commissionName:
    value:
      en: Sikkim State Information Commission
      hi: सिक्किम राज्य सूचना आयोग
    confidence: confirmed
  rulesTitle:
    value:
      en: Sikkim State Right to Information (Regulation of Fee, Cost and Miscellaneous) Rules, 2005
      hi: सिक्किम राज्य सूचना का अधिकार (फ़ीस, लागत और विविध विषयों का विनियमन) नियम, 2005
    confidence: confirmed
sources:
  https://www.humanrightsinitiative.org/content/state-level-rti-sikkim: [applicationFee, firstAppealFee, secondAppealFee, copyFeePerPage, feeModes, commissionName, rulesTitle]
  http://secsikkim.com/?action=14: [applicationFee, copyFeePerPage, feeModes]
  https://filemyrti.com/rti-guide/sikkim: [applicationFee, commissionName]
  https://mynation.net/docs/194-2012/: [applicationFee, copyFeePerPage]
  https://mahitiadhikar.blogspot.com/2014/10/one-rti-act-but-118-complications.html: [firstAppealFee, secondAppealFee]
  https://law.ungovr.org/records/in/sk: [copyFeePerPage]
  https://sserc.org/right-to-information: [requestForm]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://pakyongdistrict.nic.in/rti/: [rulesTitle]
