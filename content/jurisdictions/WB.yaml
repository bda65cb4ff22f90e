kind: state
name:
  en: West Bengal
  hi: पश्चिम बंगाल
checkedOn: 2027-01-08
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
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, courtFeeStamp, nonJudicialStamp, treasuryChallan]
    confidence: confirmed
    note:
      en: A court-fee stamp is simplest. A postal order, draft or cheque must name the link bank, followed by “a/c Government of West Bengal, RTI ACT”; ask the office which bank.
      hi: कोर्ट फ़ीस स्टांप सबसे आसान है। पोस्टल ऑर्डर, ड्राफ़्ट या चेक पर लिंक बैंक का नाम और उसके बाद “a/c Government of West Bengal, RTI ACT” लिखना होता है; बैंक का नाम कार्यालय से पूछें।
  requestForm:
    value: null
    confidence: confirmed
  identityProof:
    value: false
    confidence: singleSource
  portalUrl:
    value: https://rtionline.wb.gov.in/
    confidence: conflicting
    note:
      en: This portal was not taking requests on 18 October 2026. If it does not work, file by post.
      hi: 18 अक्टूबर 2026 को इस पोर्टल पर आवेदन नहीं हो पा रहा था। न चले तो डाक से भेजें।
  commissionName:
    value:
      en: West Bengal Information Commission
      hi: पश्चिम बंगाल सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: http://www.wbic.gov.in/
    confidence: conflicting
    alternatives: [https://wbic.wb.gov.in/, https://wbic.nic.in/]
    note:
      en: Sources give different addresses.
      hi: स्रोत अलग-अलग पते बताते हैं।
  rulesTitle:
    value:
      en: West Bengal Right to Information Rules, 2006
      hi: पश्चिम बंगाल सूचना का अधिकार नियम, 2006
    confidence: confirmed
sources:
  http://wbxpress.com/west-bengal-right-to-information-rules-2006/: [applicationFee, feeModes, requestForm, identityProof, commissionName, rulesTitle]
  https://itewb.gov.in/wb-rti-rule/: [applicationFee, feeModes, commissionName, rulesTitle]
  https://wbxpress.com/application-procedures-for-rti: [firstAppealFee, secondAppealFee, requestForm]
  https://righttoinformation.wiki/rules/west-bengal/rti-rules?rev=1520350429: [copyFeePerPage]
  https://wbxpress.com/fee-collection-information-delivery-register-rti-rules/: [feeModes]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://github.com/amara-source/rti-sahayak/blob/015df1817e1a/rules/rti/states.json: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
  http://www.wbic.gov.in/html/RTIRules.htm: [commissionUrl]
  https://righttoinformation.wiki/states/west-bengal: [commissionUrl]
