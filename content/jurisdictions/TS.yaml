kind: state
name:
  en: Telangana
  hi: तेलंगाना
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
    confidence: singleSource
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, online, courtFeeStamp]
    confidence: confirmed
  requestForm:
    value: null
    confidence: singleSource
  portalUrl:
    value: https://rti.telangana.gov.in/
    confidence: confirmed
    note:
      en: The portal sends no status emails, so check it yourself.
      hi: पोर्टल स्थिति का ईमेल नहीं भेजता, इसलिए खुद देखते रहें।
  commissionName:
    value:
      en: Telangana Information Commission
      hi: तेलंगाना सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://tgic.telangana.gov.in/
    confidence: singleSource
sources:
  https://www.tgtransco.com/10-acts: [applicationFee, copyFeePerPage, feeModes]
  https://narasmpetmunicipality.telangana.gov.in/168/rti-brief: [applicationFee, requestForm]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/state_rules.yaml: [firstAppealFee]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/data/release/filing_burden.csv: [feeModes]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/portals.yaml: [portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/vinayrti/vinayrti.github.io/blob/HEAD/content/posts/useful-links/index.md: [portalUrl, commissionName, commissionUrl]
  https://hyderabadmail.com/telangana-rti-appeals-crisis-reforms-activists/: [commissionName]
