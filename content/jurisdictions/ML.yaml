kind: state
name:
  en: Meghalaya
  hi: मेघालय
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [demandDraft, bankersCheque, cash, online]
    confidence: singleSource
  portalUrl:
    value: https://megrti.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Meghalaya State Information Commission
      hi: मेघालय राज्य सूचना आयोग
    confidence: confirmed
  rulesTitle:
    value:
      en: Meghalaya Right to Information Fee Rules, 2005
      hi: मेघालय सूचना का अधिकार फ़ीस नियम, 2005
    confidence: singleSource
sources:
  https://www.humanrightsinitiative.org/programs/ai/rti/india/states/meghalaya.htm: [applicationFee, copyFeePerPage, feeModes, commissionName, rulesTitle]
  https://filemyrti.com/tools/rti-fee-calculator: [applicationFee]
  https://www.filertionline.in/rti/rti-in-meghalaya: [copyFeePerPage]
  https://megrti.gov.in/checkinform: [feeModes, portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  http://eastgarohills.gov.in/rti.html: [commissionName]
