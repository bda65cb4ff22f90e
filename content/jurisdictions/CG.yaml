kind: state
name:
  en: Chhattisgarh
  hi: छत्तीसगढ़
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 50
    confidence: confirmed
    note:
      en: ₹75 if you want the order sent by post.
      hi: आदेश डाक से मँगाना हो तो ₹75।
  secondAppealFee:
    value: 100
    confidence: confirmed
    note:
      en: ₹125 if you want the order sent by post.
      hi: आदेश डाक से मँगाना हो तो ₹125।
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, nonJudicialStamp, treasuryChallan, moneyOrder]
    confidence: confirmed
    note:
      en: E-stamps are accepted too. Pay a challan under head 0070-60-118.
      hi: ई-स्टांप भी मान्य है। चालान लेखा शीर्ष 0070-60-118 में जमा करें।
  requestForm:
    value: null
    confidence: singleSource
  wordLimit:
    value: 150
    confidence: confirmed
  singleSubject:
    value: true
    confidence: confirmed
    note:
      en: The officer may answer only the first subject.
      hi: अधिकारी केवल पहले विषय का उत्तर दे सकता है।
  portalUrl:
    value: https://rtionline.cg.gov.in/
    confidence: confirmed
    note:
      en: This portal was not taking requests on 18 October 2026. If it does not work, file by post.
      hi: 18 अक्टूबर 2026 को इस पोर्टल पर आवेदन नहीं हो पा रहा था। न चले तो डाक से भेजें।
  commissionName:
    value:
      en: Chhattisgarh State Information Commission
      hi: छत्तीसगढ़ राज्य सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://www.siccg.gov.in/
    confidence: confirmed
  rulesTitle:
    value:
      en: Chhattisgarh Right to Information (Regulation of Fee and Cost) Rules, 2005
      hi: छत्तीसगढ़ सूचना का अधिकार (फ़ीस और लागत का विनियमन) नियम, 2005
    confidence: confirmed
sources:
  https://github.com/Komu12ee/rti-rag/blob/e4b84bf1a915/tests/rti-rule-book.pdf: [applicationFee, firstAppealFee, secondAppealFee, copyFeePerPage, feeModes, requestForm, wordLimit, singleSubject, portalUrl, commissionName, commissionUrl, rulesTitle]
  http://psc.cg.gov.in/general-guidelines: [applicationFee, copyFeePerPage, feeModes, requestForm]
  https://mahitiadhikar.blogspot.com/2014/10/one-rti-act-but-118-complications.html: [wordLimit]
  https://github.com/amara-source/rti-sahayak/blob/015df1817e1a/rules/rti/states.json: [portalUrl]
