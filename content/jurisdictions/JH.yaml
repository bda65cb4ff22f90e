kind: state
name:
  en: Jharkhand
  hi: झारखंड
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
    value: [demandDraft, bankersCheque, cash]
    confidence: confirmed
  requestForm:
    value: null
    confidence: confirmed
  portalUrl:
    value: https://rti.jharkhand.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Jharkhand State Information Commission
      hi: झारखंड राज्य सूचना आयोग
    confidence: confirmed
    note:
      en: It was reported to have no commissioners in October 2025.
      hi: खबरों के अनुसार अक्टूबर 2025 में यहाँ कोई आयुक्त नहीं था।
  rulesTitle:
    value:
      en: Jharkhand Right to Information Rules, 2005
      hi: झारखंड सूचना का अधिकार नियम, 2005
    confidence: singleSource
sources:
  https://jamshedpur.nic.in/rti/: [applicationFee, copyFeePerPage]
  http://www.rtiindia.org/guide/centrestate-rti-rules-and-fees-3/jharkhand-state-rti-rules-45/: [applicationFee, copyFeePerPage, feeModes, requestForm, commissionName]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [firstAppealFee, secondAppealFee, feeModes, requestForm]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://law.ungovr.org/records/in/jh: [commissionName, rulesTitle]
  https://clarionindia.net/six-information-commissions-defunct-over-4-lakh-rti-appeals-pending-across-india-report: [commissionName]
