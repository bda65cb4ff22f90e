kind: state
name:
  en: Andhra Pradesh
  hi: आंध्र प्रदेश
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
    note:
      en: Free at a village office and ₹5 at a mandal office.
      hi: ग्राम स्तर के कार्यालय में निःशुल्क और मंडल कार्यालय में ₹5।
  firstAppealFee:
    value: 0
    confidence: singleSource
  secondAppealFee:
    value: 0
    confidence: singleSource
  copyFeePerPage:
    value: 2
    confidence: confirmed
    note:
      en: Postage is extra.
      hi: डाक खर्च अलग है।
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, courtFeeStamp]
    confidence: confirmed
  payee:
    value:
      en: the Accounts Officer, {authority}
      hi: लेखा अधिकारी, {authority}
    confidence: confirmed
  requestForm:
    value: null
    confidence: confirmed
  identityProof:
    value: false
    confidence: singleSource
  portalUrl:
    value: https://rtionline.ap.gov.in/
    confidence: singleSource
  commissionName:
    value:
      en: Andhra Pradesh Information Commission
      hi: आंध्र प्रदेश सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://sic.ap.gov.in/
    confidence: singleSource
  rulesTitle:
    value:
      en: Andhra Pradesh Right to Information (Regulation of Fee and Cost) Rules, 2005
      hi: आंध्र प्रदेश सूचना का अधिकार (फ़ीस और लागत का विनियमन) नियम, 2005
    confidence: confirmed
sources:
  https://scribd.com/document/723941386/rti-rules: [applicationFee, requestForm, identityProof, rulesTitle]
  https://www.humanrightsinitiative.org/content/state-level-rti-andhra-pradesh: [applicationFee, copyFeePerPage, feeModes, payee, rulesTitle]
  http://jps50.blogspot.com/2009/03/andhra-pradesh-rti-rules.html: [applicationFee, firstAppealFee, secondAppealFee, copyFeePerPage, feeModes, payee, requestForm, commissionName]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://law.ungovr.org/records/in/ap: [commissionName]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [commissionUrl]
