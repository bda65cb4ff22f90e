kind: state
name:
  en: Tripura
  hi: त्रिपुरा
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [postalOrder, cash, treasuryChallan]
    confidence: confirmed
  payee:
    value:
      en: the State Public Information Officer, {authority}
      hi: राज्य लोक सूचना अधिकारी, {authority}
    confidence: confirmed
  portalUrl:
    value: https://rtionline.tripura.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Tripura State Information Commission
      hi: त्रिपुरा राज्य सूचना आयोग
    confidence: singleSource
  commissionUrl:
    value: https://tripurarti.nic.in/
    confidence: confirmed
  rulesTitle:
    value:
      en: Tripura Right to Information Rules, 2008
      hi: त्रिपुरा सूचना का अधिकार नियम, 2008
    confidence: confirmed
sources:
  https://tripurarti.nic.in/manual4.php?pageid=5: [applicationFee, copyFeePerPage, feeModes, payee, commissionUrl, rulesTitle]
  https://www.humanrightsinitiative.org/content/state-level-rti-tripura: [applicationFee, copyFeePerPage, commissionName, commissionUrl, rulesTitle]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
