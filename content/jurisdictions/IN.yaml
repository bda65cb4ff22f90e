kind: union
name:
  en: Union of India
  hi: भारत संघ
checkedOn: 2027-01-08
portalLimits:
  maxCharacters: 3000
  maxAttachmentMegabytes: 1
  restrictsCharacters: true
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
    value: [postalOrder, demandDraft, bankersCheque, cash, online]
    confidence: confirmed
    note:
      en: Court-fee stamps and stamp paper are not accepted.
      hi: कोर्ट फ़ीस स्टांप और स्टांप पेपर मान्य नहीं हैं।
  payee:
    value:
      en: the Accounts Officer, {authority}
      hi: लेखा अधिकारी, {authority}
    confidence: confirmed
  requestForm:
    value: null
    confidence: confirmed
  firstAppealForm:
    value: null
    confidence: confirmed
  secondAppealForm:
    value:
      en: Appendix to the 2012 Rules
      hi: 2012 के नियमों का परिशिष्ट
    confidence: confirmed
  wordLimit:
    value: 500
    confidence: confirmed
    note:
      en: Annexures and addresses are not counted, and a request cannot be rejected for length alone.
      hi: संलग्नक और पते नहीं गिने जाते, और केवल लंबाई के कारण आवेदन अस्वीकार नहीं किया जा सकता।
  singleSubject:
    value: false
    confidence: confirmed
  identityProof:
    value: false
    confidence: confirmed
  portalUrl:
    value: https://rtionline.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Central Information Commission
      hi: केंद्रीय सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://cic.gov.in/
    confidence: confirmed
  rulesTitle:
    value:
      en: Right to Information Rules, 2012
      hi: सूचना का अधिकार नियम, 2012
    confidence: confirmed
sources:
  http://www.irsdc.in/acts-rules: [applicationFee, copyFeePerPage, requestForm, firstAppealForm, secondAppealForm, wordLimit, singleSubject, commissionName, rulesTitle]
  https://advocatetanmoy.com/rti-rules-2012/: [applicationFee, copyFeePerPage, requestForm, firstAppealForm, secondAppealForm, wordLimit, singleSubject, commissionName, rulesTitle]
  https://rtionline.gov.in/guidelines.php?request: [applicationFee, firstAppealFee, feeModes, payee, identityProof, portalUrl]
  https://rtionline.gov.in/faq.php: [firstAppealFee, portalUrl]
  https://righttoinformation.wiki/faqs/cic-no-fee-second-appeal: [secondAppealFee]
  https://niasm.icar.gov.in/rti-fee: [feeModes, payee]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://docshelper.in/rti-in-india-complete-guide/: [commissionUrl]
  https://friendlywiki.com/article/index.php?title=Central_Information_Commission: [commissionUrl]
