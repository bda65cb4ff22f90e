kind: state
name:
  en: Uttarakhand
  hi: उत्तराखंड
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  copyFeePerPage:
    value: 2
    confidence: singleSource
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, online, nonJudicialStamp, treasuryChallan]
    confidence: singleSource
  portalUrl:
    value: https://rtionline.uk.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Uttarakhand State Information Commission
      hi: उत्तराखंड राज्य सूचना आयोग
    confidence: singleSource
  rulesTitle:
    value:
      en: Uttarakhand Right to Information Rules, 2013
      hi: उत्तराखंड सूचना का अधिकार नियम, 2013
    confidence: confirmed
sources:
  https://www.humanrightsinitiative.org/content/state-level-rti-uttarakhand: [applicationFee, copyFeePerPage, feeModes, commissionName, rulesTitle]
  https://filemyrti.com/tools/rti-fee-calculator: [applicationFee]
  https://rtionline.uk.gov.in/guidelines.php?lan=E: [feeModes, portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://onlinerti.com/how-to-file-rti-online-for-uttarakhand: [rulesTitle]
