kind: state
name:
  en: Gujarat
  hi: गुजरात
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 20
    confidence: confirmed
    note:
      en: Pay within 7 days if you send the request electronically.
      hi: आवेदन इलेक्ट्रॉनिक माध्यम से भेजें तो 7 दिन के भीतर शुल्क दें।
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
      en: A June 2025 direction is reported to make up to 5 pages free.
      hi: बताया जाता है कि जून 2025 के निर्देश से 5 पृष्ठ तक निःशुल्क हैं।
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, courtFeeStamp, nonJudicialStamp, treasuryChallan]
    confidence: confirmed
    note:
      en: Revenue stamps, franking and e-stamps are accepted too. Stamps cannot pay for copies.
      hi: रसीदी टिकट, फ़्रैंकिंग और ई-स्टांप भी मान्य हैं। प्रतियों का शुल्क स्टांप से नहीं दिया जा सकता।
  requestForm:
    value:
      en: Form A
      hi: प्रपत्र A
    confidence: confirmed
    note:
      en: A request on plain paper with the same details is also valid.
      hi: यही विवरण देकर सादे कागज़ पर किया गया आवेदन भी मान्य है।
  firstAppealForm:
    value:
      en: Form E
      hi: प्रपत्र E
    confidence: confirmed
  identityProof:
    value: false
    confidence: singleSource
  portalUrl:
    value: https://onlinerti.gujarat.gov.in/
    confidence: singleSource
    note:
      en: This portal was not taking requests on 18 October 2026. If it does not work, file by post.
      hi: 18 अक्टूबर 2026 को इस पोर्टल पर आवेदन नहीं हो पा रहा था। न चले तो डाक से भेजें।
  commissionName:
    value:
      en: Gujarat Information Commission
      hi: गुजरात सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://gic.gujarat.gov.in/
    confidence: confirmed
  rulesTitle:
    value:
      en: Gujarat Right to Information Rules, 2010
      hi: गुजरात सूचना का अधिकार नियम, 2010
    confidence: confirmed
sources:
  http://gic.gujarat.gov.in/front-page/8/Operational-Guidelines.aspx: [applicationFee, copyFeePerPage, feeModes, commissionName, commissionUrl]
  http://www.rtiindia.org/guide/centrestate-rti-rules-and-fees-3/gujarat-rti-rulesformats-25/: [applicationFee, copyFeePerPage, feeModes, requestForm, firstAppealForm]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [firstAppealFee, secondAppealFee]
  https://english.gujaratsamachar.com/news/gujarat/first-five-pages-of-rti-response-to-cost-zero-in-gujarat: [copyFeePerPage, commissionName]
  https://gtusecrets.blogspot.com/2017/11/how-to-submit-rti-gtu.html: [feeModes]
  https://pt.scribd.com/doc/42936793/Gujarat-Right-to-Information-Rules-2010-English: [requestForm, firstAppealForm, identityProof, rulesTitle]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://filemyrti.com/tools/rti-fee-calculator: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
