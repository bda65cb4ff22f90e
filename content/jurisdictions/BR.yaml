kind: state
name:
  en: Bihar
  hi: बिहार
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 10
    confidence: conflicting
    alternatives: [50]
    note:
      en: Sources give ₹10 and ₹50. Ask the office, and do not assume that the appeal is free.
      hi: स्रोत ₹10 और ₹50 बताते हैं। कार्यालय से पूछ लें; अपील को निःशुल्क न मानें।
  copyFeePerPage:
    value: 2
    confidence: confirmed
    note:
      en: A 2009 amendment is reported to limit free copies for BPL applicants to 10 pages.
      hi: बताया जाता है कि 2009 के संशोधन से बीपीएल आवेदकों को केवल 10 पृष्ठ निःशुल्क मिलते हैं।
  feeModes:
    value: [demandDraft, bankersCheque, cash, nonJudicialStamp]
    confidence: confirmed
  requestForm:
    value:
      en: Form A
      hi: प्रपत्र A
    confidence: confirmed
  firstAppealForm:
    value:
      en: Form G
      hi: प्रपत्र G
    confidence: singleSource
  wordLimit:
    value: 150
    confidence: confirmed
  singleSubject:
    value: true
    confidence: confirmed
  identityProof:
    value: false
    confidence: singleSource
  portalUrl:
    value: https://jaankari.bihar.gov.in/
    confidence: singleSource
    note:
      en: This portal was not taking requests on 18 October 2026. If it does not work, file by post.
      hi: 18 अक्टूबर 2026 को इस पोर्टल पर आवेदन नहीं हो पा रहा था। न चले तो डाक से भेजें।
  commissionName:
    value:
      en: Bihar State Information Commission
      hi: बिहार राज्य सूचना आयोग
    confidence: singleSource
  rulesTitle:
    value:
      en: Bihar Right to Information Rules, 2006
      hi: बिहार सूचना का अधिकार नियम, 2006
    confidence: confirmed
sources:
  https://www.humanrightsinitiative.org/content/state-level-rti-bihar: [applicationFee, feeModes, wordLimit, singleSubject, rulesTitle]
  https://righttoinformation.wiki/rules/bihar/state: [applicationFee, firstAppealFee, copyFeePerPage, requestForm, firstAppealForm, commissionName, rulesTitle]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [applicationFee, firstAppealFee, copyFeePerPage]
  https://righttoinformation.wiki/rules/bihar: [firstAppealFee]
  https://fdocuments.us/document/bihar-right-to-information-rules-2005.html: [feeModes, requestForm, firstAppealForm, identityProof]
  https://mahitiadhikar.blogspot.com/2014/10/one-rti-act-but-118-complications.html: [wordLimit]
  http://archive.indianexpress.com/news/how-to-file-an-rti-application/990807/: [wordLimit, singleSubject]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
