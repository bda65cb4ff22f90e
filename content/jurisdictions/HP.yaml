kind: state
name:
  en: Himachal Pradesh
  hi: हिमाचल प्रदेश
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
    confidence: conflicting
    alternatives: [10]
    note:
      en: A state office gives ₹2 a page; ₹10 appears to be the older rate.
      hi: राज्य का एक कार्यालय ₹2 प्रति पृष्ठ बताता है; ₹10 पुरानी दर लगती है।
  feeModes:
    value: [postalOrder, demandDraft, treasuryChallan]
    confidence: singleSource
  requestForm:
    value:
      en: Form A
      hi: प्रपत्र A
    confidence: confirmed
    note:
      en: A request on plain paper with the same details is also valid.
      hi: यही विवरण देकर सादे कागज़ पर किया गया आवेदन भी मान्य है।
  portalUrl:
    value: https://onlinerti.hp.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Himachal Pradesh State Information Commission
      hi: हिमाचल प्रदेश राज्य सूचना आयोग
    confidence: confirmed
    note:
      en: It was reported to have no commissioners in October 2025.
      hi: खबरों के अनुसार अक्टूबर 2025 में यहाँ कोई आयुक्त नहीं था।
  commissionUrl:
    value: null
    confidence: conflicting
    alternatives: [https://sic.hp.gov.in/]
    note:
      en: Sources give different addresses, and none is confirmed.
      hi: स्रोत अलग-अलग पते बताते हैं; किसी की पुष्टि नहीं हुई।
  rulesTitle:
    value:
      en: Himachal Pradesh Right to Information Rules, 2006
      hi: हिमाचल प्रदेश सूचना का अधिकार नियम, 2006
    confidence: confirmed
sources:
  https://ddhekangra.edu.in/?p=1877: [applicationFee, firstAppealFee, secondAppealFee, copyFeePerPage, feeModes]
  https://www.humanrightsinitiative.org/content/state-level-rti-himachal-pradesh: [applicationFee, copyFeePerPage, feeModes, commissionName, commissionUrl, rulesTitle]
  https://studylib.net/doc/12834990: [requestForm, rulesTitle]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
  https://studylib.net/doc/12833695/annual-report--state-information-commission-himachal-pradesh: [commissionName]
  https://clarionindia.net/six-information-commissions-defunct-over-4-lakh-rti-appeals-pending-across-india-report: [commissionName]
  https://righttoinformation.wiki/fees/himachal-pradesh: [commissionUrl]
