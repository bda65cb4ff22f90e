kind: state
name:
  en: Kerala
  hi: केरल
checkedOn: 2027-01-08
portalLimits:
  maxCharacters: 3000
  restrictsCharacters: true
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 0
    confidence: singleSource
  secondAppealFee:
    value: 0
    confidence: singleSource
  copyFeePerPage:
    value: 2
    confidence: singleSource
    note:
      en: This is the 2006 rate; it may have changed.
      hi: यह 2006 की दर है; बदल गई हो सकती है।
  feeModes:
    value: [demandDraft, bankersCheque, cash, online, courtFeeStamp, treasuryChallan]
    confidence: confirmed
    note:
      en: The rules do not list postal orders. Only government departments take court-fee stamps and challans.
      hi: नियमों में पोस्टल ऑर्डर नहीं है। कोर्ट फ़ीस स्टांप और चालान केवल सरकारी विभाग लेते हैं।
  requestForm:
    value: null
    confidence: conflicting
    note:
      en: Sources disagree on whether there is a form. Use the office’s form if it has one.
      hi: प्रपत्र तय है या नहीं, इस पर स्रोत एकमत नहीं हैं। कार्यालय का अपना प्रपत्र हो तो वही भरें।
  portalUrl:
    value: https://rtionline.kerala.gov.in/
    confidence: conflicting
    alternatives: [https://rtiportal.kerala.gov.in/]
    note:
      en: There appear to be two portals. If your office is not on the first, try the second.
      hi: यहाँ दो पोर्टल जान पड़ते हैं। आपका कार्यालय पहले पर न मिले तो दूसरा देखें।
  commissionName:
    value:
      en: Kerala State Information Commission
      hi: केरल राज्य सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://www.keralasic.gov.in/
    confidence: singleSource
  rulesTitle:
    value:
      en: Kerala Right to Information (Regulation of Fee and Cost) Rules, 2006
      hi: केरल सूचना का अधिकार (फ़ीस और लागत का विनियमन) नियम, 2006
    confidence: confirmed
sources:
  https://irrigation.kerala.gov.in/rti-general: [applicationFee]
  https://www.humanrightsinitiative.org/content/state-level-rti-kerala: [applicationFee, copyFeePerPage, feeModes]
  http://jps50.blogspot.com/2009/01/kerala-state-right-to-information-rules.html: [applicationFee, firstAppealFee, secondAppealFee, copyFeePerPage, requestForm, commissionName, commissionUrl]
  http://blog.panchayatguide.in/2016/04/07/is-rti-application-affixed-by-court-fee-stamp-acceptable-in-panchayats-or-not/: [feeModes, rulesTitle]
  https://rtionline.kerala.gov.in/guidelines: [feeModes, portalUrl]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [requestForm]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
  https://www.slideshare.net/ShanavasMinerva/wwwrti-right-to-infromation-act-note-and-government-orders: [commissionName]
  https://righttoinformation.wiki/rules/kerala: [commissionUrl]
  https://khwwb.org/index.php/home/page?id=431: [rulesTitle]
