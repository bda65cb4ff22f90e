kind: state
name:
  en: Arunachal Pradesh
  hi: अरुणाचल प्रदेश
checkedOn: 2027-01-08
portalLimits:
  maxCharacters: 150
rules:
  applicationFee:
    value: null
    confidence: conflicting
    alternatives: [50, 10]
    note:
      en: Sources up to 2014 give ₹50 (₹500 for tender or contract records); less reliable ones from 2026 give ₹10. Ask the office.
      hi: 2014 तक के स्रोत ₹50 बताते हैं (निविदा या ठेके के रिकॉर्ड के लिए ₹500); 2026 के कम भरोसेमंद स्रोत ₹10। कार्यालय से पूछ लें।
  copyFeePerPage:
    value: null
    confidence: conflicting
    alternatives: [2, 5, 10]
    note:
      en: Sources give ₹2, ₹5 and ₹10 a page. Ask the office.
      hi: स्रोत ₹2, ₹5 और ₹10 प्रति पृष्ठ बताते हैं। कार्यालय से पूछ लें।
  feeModes:
    value: [online, treasuryChallan]
    confidence: confirmed
    note:
      en: Pay a challan under head 0070.
      hi: चालान लेखा शीर्ष 0070 में जमा करें।
  requestForm:
    value:
      en: Form A
      hi: प्रपत्र A
    confidence: confirmed
  portalUrl:
    value: https://rti.arunachal.gov.in/
    confidence: confirmed
    note:
      en: Only departments, directorates and Deputy Commissioners’ offices are on this portal.
      hi: इस पोर्टल पर केवल विभाग, निदेशालय और उपायुक्त कार्यालय हैं।
  commissionName:
    value:
      en: Arunachal Pradesh Information Commission
      hi: अरुणाचल प्रदेश सूचना आयोग
    confidence: confirmed
  rulesTitle:
    value:
      en: Arunachal Pradesh Right to Information Rules, 2005
      hi: अरुणाचल प्रदेश सूचना का अधिकार नियम, 2005
    confidence: confirmed
sources:
  https://mahitiadhikar.blogspot.com/2014/10/one-rti-act-but-118-complications.html: [applicationFee, copyFeePerPage]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [applicationFee, copyFeePerPage, feeModes]
  https://filemyrti.com/tools/rti-fee-calculator: [applicationFee]
  https://righttoinformation.wiki/fees/arunachal-pradesh: [applicationFee, copyFeePerPage]
  https://zh.scribd.com/document/235477516/Arunachal-Rti-Rules-2005: [feeModes, requestForm, rulesTitle]
  https://rti.arunachal.gov.in/main-home: [feeModes, portalUrl]
  https://indarun.gov.in/htm/rti/guidelines.htm: [requestForm]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://arunachaltimes.in/index.php/2023/10/06/spio-penalised-for-violation-of-rti-act/: [commissionName]
  https://rtisathi.com/blogs/rti-in-arunachal-pradesh: [commissionName]
