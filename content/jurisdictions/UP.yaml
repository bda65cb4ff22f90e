kind: state
name:
  en: Uttar Pradesh
  hi: उत्तर प्रदेश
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
    value: [postalOrder, demandDraft, bankersCheque, cash, online]
    confidence: singleSource
  requestForm:
    value:
      en: Form 2
      hi: प्रपत्र 2
    confidence: singleSource
  wordLimit:
    value: 500
    confidence: singleSource
    note:
      en: Treat this as a strict limit.
      hi: इसे सख्त सीमा मानें।
  portalUrl:
    value: https://rtionline.up.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Uttar Pradesh Information Commission
      hi: उत्तर प्रदेश सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://upsic.up.gov.in/
    confidence: singleSource
  rulesTitle:
    value:
      en: Uttar Pradesh Right to Information Rules, 2015
      hi: उत्तर प्रदेश सूचना का अधिकार नियम, 2015
    confidence: confirmed
sources:
  https://jps50.blogspot.com/2009/01/up-right-to-information-rules-2005.html: [applicationFee, firstAppealFee, secondAppealFee, copyFeePerPage, feeModes]
  https://righttoinformation.wiki/file-rti-in-uttar-pradesh: [applicationFee, copyFeePerPage, feeModes]
  https://filemyrti.com/tools/rti-fee-calculator: [applicationFee]
  https://rtionline.up.gov.in/guidelines.php?appeal: [feeModes, portalUrl]
  https://righttoinformation.wiki/rules/up/up-rti-rules-2015-guide: [requestForm, wordLimit]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  http://upic.gov.in/StaticPages/WhatWeDo.aspx: [commissionName, commissionUrl]
  https://upsic.up.gov.in/: [commissionUrl]
  https://ru.scribd.com/document/340248312/RTI-Rules-2015-English-Final-Draft-1: [rulesTitle]
