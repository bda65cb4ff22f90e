kind: state
name:
  en: Haryana
  hi: हरियाणा
checkedOn: 2027-01-08
portalLimits:
  maxCharacters: 5000
  maxAttachmentMegabytes: 20
rules:
  applicationFee:
    value: 10
    confidence: confirmed
    note:
      en: Reduced from ₹50 in 2016; many guides still give the old fee.
      hi: 2016 में ₹50 से घटाया गया; कई जगह अब भी पुराना शुल्क लिखा मिलता है।
  firstAppealFee:
    value: 0
    confidence: singleSource
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, cash, online, treasuryChallan]
    confidence: singleSource
  requestForm:
    value:
      en: Model Form A
      hi: आदर्श प्रपत्र A
    confidence: confirmed
    note:
      en: The form is preferred, not compulsory.
      hi: इस प्रपत्र को प्राथमिकता दी जाती है, पर यह अनिवार्य नहीं है।
  wordLimit:
    value: 500
    confidence: singleSource
    note:
      en: A request cannot be rejected for length alone.
      hi: केवल लंबाई के कारण आवेदन अस्वीकार नहीं किया जा सकता।
  identityProof:
    value: true
    confidence: confirmed
    note:
      en: Enclose one government identity card, such as a voter card, PAN card, passport or Parivar Pehchan Patra.
      hi: कोई एक सरकारी पहचान पत्र लगाएँ, जैसे मतदाता पहचान पत्र, पैन कार्ड, पासपोर्ट या परिवार पहचान पत्र।
  portalUrl:
    value: https://rtiharyana.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: State Information Commission, Haryana
      hi: राज्य सूचना आयोग, हरियाणा
    confidence: confirmed
  rulesTitle:
    value:
      en: Haryana Right to Information Rules, 2009
      hi: हरियाणा सूचना का अधिकार नियम, 2009
    confidence: confirmed
sources:
  https://github.com/holycowprojects/sunwai-saathi/blob/45d82f65bd2f/docs/legal-data/HARYANA_RESEARCH_BASELINE.md: [applicationFee, firstAppealFee, feeModes, requestForm, wordLimit, identityProof, portalUrl, rulesTitle]
  https://hmrtc.softossomindia.com/how-to-file-an-rti-application: [applicationFee, copyFeePerPage, requestForm, commissionName, rulesTitle]
  https://righttoinformation.wiki/rules/haryana: [copyFeePerPage]
  https://www.jagran.com/haryana/panchkula-rules-changed-in-haryana-applicant-must-provide-proof-of-identity-with-rti-application-21628247.html: [identityProof]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
