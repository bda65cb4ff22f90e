kind: state
name:
  en: Tamil Nadu
  hi: तमिलनाडु
checkedOn: 2027-01-08
portalLimits:
  maxCharacters: 3000
  maxAttachmentMegabytes: 1
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 0
    confidence: singleSource
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [demandDraft, bankersCheque, cash, online, courtFeeStamp, treasuryChallan, moneyOrder]
    confidence: confirmed
    note:
      en: The Commission does not list postal orders. Pay a challan under head 0075 00 800 BK 0006.
      hi: आयोग की सूची में पोस्टल ऑर्डर नहीं है। चालान लेखा शीर्ष 0075 00 800 BK 0006 में जमा करें।
  requestForm:
    value: null
    confidence: confirmed
    note:
      en: Write on plain paper, in English or Tamil.
      hi: सादे कागज़ पर अंग्रेज़ी या तमिल में लिखें।
  wordLimit:
    value: null
    confidence: singleSource
  singleSubject:
    value: false
    confidence: singleSource
  identityProof:
    value: false
    confidence: singleSource
  portalUrl:
    value: https://rtionline.tn.gov.in/
    confidence: confirmed
    note:
      en: This portal was not taking requests on 18 October 2026. If it does not work, file by post.
      hi: 18 अक्टूबर 2026 को इस पोर्टल पर आवेदन नहीं हो पा रहा था। न चले तो डाक से भेजें।
  commissionName:
    value:
      en: Tamil Nadu Information Commission
      hi: तमिलनाडु सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: http://www.tnsic.gov.in/
    confidence: confirmed
    note:
      en: This address may have changed.
      hi: यह पता बदल गया हो सकता है।
  rulesTitle:
    value:
      en: Tamil Nadu Right to Information (Fees) Rules, 2005
      hi: तमिलनाडु सूचना का अधिकार (फ़ीस) नियम, 2005
    confidence: confirmed
sources:
  http://www.tnsic.gov.in/rti_procedure.html: [applicationFee, copyFeePerPage, feeModes, requestForm, wordLimit, singleSubject, identityProof]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/state_rules.yaml: [applicationFee, firstAppealFee]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/data/release/filing_burden.csv: [feeModes, portalUrl]
  http://www.lawyersclubindia.com/experts/expert_check_next.asp?group_id=667496&cat_id=8&mode=2: [feeModes]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/portals.yaml: [portalUrl]
  http://www.tnsic.gov.in/aboutrti.html: [commissionName, commissionUrl, rulesTitle]
  https://ro.scribd.com/document/30772607/TN-Govt-RTI-Rules: [rulesTitle]
