kind: state
name:
  en: Karnataka
  hi: कर्नाटक
checkedOn: 2027-01-08
portalLimits:
  maxCharacters: 3000
  maxAttachmentMegabytes: 5
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 0
    confidence: confirmed
  secondAppealFee:
    value: 0
    confidence: singleSource
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, online, treasuryChallan]
    confidence: singleSource
  payee:
    value:
      en: the State Public Information Officer, {authority}
      hi: राज्य लोक सूचना अधिकारी, {authority}
    confidence: singleSource
  requestForm:
    value:
      en: Form A
      hi: प्रपत्र A
    confidence: confirmed
    note:
      en: A request on plain paper with the same details is also valid.
      hi: यही विवरण देकर सादे कागज़ पर किया गया आवेदन भी मान्य है।
  wordLimit:
    value: 150
    confidence: confirmed
    note:
      en: The limit applies online too, although the portal accepts longer text.
      hi: पोर्टल लंबा पाठ ले लेता है, फिर भी यह सीमा ऑनलाइन आवेदन पर भी लागू है।
  singleSubject:
    value: true
    confidence: confirmed
    note:
      en: The officer may answer only the first subject.
      hi: अधिकारी केवल पहले विषय का उत्तर दे सकता है।
  identityProof:
    value: false
    confidence: singleSource
  portalUrl:
    value: https://rtionline.karnataka.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Karnataka Information Commission
      hi: कर्नाटक सूचना आयोग
    confidence: singleSource
  commissionUrl:
    value: https://kic.karnataka.gov.in/
    confidence: singleSource
  rulesTitle:
    value:
      en: Karnataka Right to Information Rules, 2005
      hi: कर्नाटक सूचना का अधिकार नियम, 2005
    confidence: confirmed
sources:
  http://iddkarnataka.gov.in/ie-rti.html: [applicationFee, copyFeePerPage, requestForm, identityProof, rulesTitle]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [applicationFee, firstAppealFee, secondAppealFee, feeModes, payee]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/state_rules.yaml: [firstAppealFee, feeModes, payee]
  https://righttoinformation.wiki/states/karnataka: [firstAppealFee, commissionName, commissionUrl]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/data/release/filing_burden.csv: [feeModes, payee]
  http://www.rtiindia.org/forum/12677-post4.html: [wordLimit, singleSubject]
  https://mahitiadhikar.blogspot.com/2014/10/one-rti-act-but-118-complications.html: [wordLimit]
  http://archive.indianexpress.com/news/how-to-file-an-rti-application/990807/: [wordLimit]
  https://www.yumpu.com/en/document/view/35402569/the-karnataka-right-to-information-rules-2005-contents-rule-: [singleSubject, rulesTitle]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/portals.yaml: [portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/amara-source/rti-sahayak/blob/015df1817e1a/rules/rti/states.json: [portalUrl]
