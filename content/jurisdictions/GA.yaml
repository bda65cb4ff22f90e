kind: state
name:
  en: Goa
  hi: गोवा
checkedOn: 2027-01-08
portalLimits:
  maxCharacters: 3000
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 0
    confidence: singleSource
  copyFeePerPage:
    value: 2
    confidence: singleSource
    note:
      en: A higher rate fixed under another law may apply.
      hi: किसी दूसरे कानून में तय ऊँची दर लागू हो सकती है।
  feeModes:
    value: [demandDraft, bankersCheque, cash, online, courtFeeStamp]
    confidence: singleSource
  payee:
    value:
      en: the Public Information Officer, {authority}
      hi: लोक सूचना अधिकारी, {authority}
    confidence: singleSource
  requestForm:
    value: null
    confidence: singleSource
  identityProof:
    value: false
    confidence: singleSource
  portalUrl:
    value: https://rtionline.goa.gov.in/
    confidence: confirmed
    note:
      en: It takes second appeals too.
      hi: इस पर द्वितीय अपील भी की जा सकती है।
  commissionName:
    value:
      en: Goa State Information Commission
      hi: गोवा राज्य सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://gsic.goa.gov.in/
    confidence: singleSource
  rulesTitle:
    value:
      en: Goa Right to Information (Regulation of Fee and Cost) Rules, 2006
      hi: गोवा सूचना का अधिकार (फ़ीस और लागत का विनियमन) नियम, 2006
    confidence: confirmed
sources:
  https://www.humanrightsinitiative.org/content/state-level-rti-goa: [applicationFee, copyFeePerPage, feeModes, payee, rulesTitle]
  https://github.com/holycowprojects/sunwai-saathi/blob/45d82f65bd2f/docs/legal-data/GOA_RESEARCH_BASELINE.md: [applicationFee, firstAppealFee, feeModes, payee, requestForm, identityProof]
  https://rtionline.goa.gov.in/FAQ: [feeModes, payee, portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://www.rtiindia.org/forum/364-aa-goa-tries-intimidate-applicant-vain.html: [commissionName]
  https://vdocuments.site/right-to-information-act-2005-government-printing-p-to-information-act-2005pdf.html: [commissionName, rulesTitle]
  https://gsic.goa.gov.in/: [commissionUrl]
