kind: state
name:
  en: Assam
  hi: असम
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash]
    confidence: confirmed
    note:
      en: A district government page lists the postal order, though the original rules do not.
      hi: पोस्टल ऑर्डर एक ज़िले की सरकारी वेबसाइट पर दर्ज है, पर मूल नियमों में नहीं।
  requestForm:
    value: null
    confidence: confirmed
  identityProof:
    value: false
    confidence: singleSource
  portalUrl:
    value: https://rtionline.assam.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Assam State Information Commission
      hi: असम राज्य सूचना आयोग
    confidence: confirmed
  rulesTitle:
    value:
      en: Assam Right to Information (Regulation of Fee and Cost) Rules, 2005
      hi: असम सूचना का अधिकार (फ़ीस और लागत का विनियमन) नियम, 2005
    confidence: confirmed
sources:
  http://www.assam.gov.in/web/guest/notification-2: [applicationFee, copyFeePerPage, feeModes, requestForm, identityProof, commissionName, rulesTitle]
  https://kamrupmetro.assam.gov.in/information-and-services/rti: [applicationFee, copyFeePerPage, feeModes, requestForm]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/amara-source/rti-sahayak/blob/015df1817e1a/rules/rti/states.json: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://righttoinformation.wiki/rules/assam: [commissionName]
