kind: state
name:
  en: Madhya Pradesh
  hi: मध्य प्रदेश
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 50
    confidence: confirmed
    note:
      en: Last confirmed in 2014; it may have changed.
      hi: आखिरी पुष्टि 2014 की है; राशि बदल गई हो सकती है।
  secondAppealFee:
    value: 100
    confidence: confirmed
    note:
      en: Last confirmed in 2014; it may have changed.
      hi: आखिरी पुष्टि 2014 की है; राशि बदल गई हो सकती है।
  copyFeePerPage:
    value: 2
    confidence: singleSource
  feeModes:
    value: [postalOrder, demandDraft, cash, nonJudicialStamp, treasuryChallan]
    confidence: singleSource
  wordLimit:
    value: 150
    confidence: conflicting
    note:
      en: One source gives a 150-word limit and another gives none. Staying within it is safer.
      hi: एक स्रोत 150 शब्दों की सीमा बताता है, दूसरा कोई सीमा नहीं बताता। सीमा में रहना सुरक्षित है।
  portalUrl:
    value: https://rti.mp.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Madhya Pradesh State Information Commission
      hi: मध्य प्रदेश राज्य सूचना आयोग
    confidence: singleSource
  rulesTitle:
    value:
      en: Madhya Pradesh Right to Information (Fees and Appeal) Rules, 2005
      hi: मध्य प्रदेश सूचना का अधिकार (फ़ीस और अपील) नियम, 2005
    confidence: confirmed
sources:
  https://patrika.com/bhopal-news/non-judicial-stamp-is-valid-for-fees-in-rti-state-information-commissi-7705096: [applicationFee, feeModes]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [applicationFee, firstAppealFee, secondAppealFee, feeModes]
  https://mahitiadhikar.blogspot.com/2014/10/one-rti-act-but-118-complications.html: [firstAppealFee, secondAppealFee, wordLimit]
  https://rtiwala.com/content/how-to-file-rti-in-madhya-pradesh-step-by-step-guide-2025: [copyFeePerPage]
  https://filemyrti.com/tools/rti-fee-calculator: [copyFeePerPage]
  http://archive.indianexpress.com/news/how-to-file-an-rti-application/990807/: [wordLimit]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://law.ungovr.org/records/in/mp: [commissionName, rulesTitle]
  https://www.filemyrti.com/rti-guide/madhya-pradesh: [commissionName]
  https://chitrakoot.municipalcouncil.co.in/rti/: [rulesTitle]
