kind: state
name:
  en: Maharashtra
  hi: महाराष्ट्र
checkedOn: 2027-01-08
portalLimits:
  maxWords: 150
  maxAttachmentMegabytes: 1
rules:
  applicationFee:
    value: 10
    confidence: conflicting
    alternatives: [30]
    note:
      en: ₹10 under the 2005 rules. The June 2026 rules set ₹30, but were reported stayed on 2 July 2026.
      hi: 2005 के नियमों में ₹10 है। जून 2026 के नियमों में ₹30 रखा गया था, पर खबरों के अनुसार 2 जुलाई 2026 को उन पर रोक लग गई।
  firstAppealFee:
    value: 20
    confidence: conflicting
    alternatives: [50]
    note:
      en: ₹20 under the 2005 rules. The June 2026 rules set ₹50, but were reported stayed on 2 July 2026.
      hi: 2005 के नियमों में ₹20 है। जून 2026 के नियमों में ₹50 रखा गया था, पर खबरों के अनुसार 2 जुलाई 2026 को उन पर रोक लग गई।
  secondAppealFee:
    value: 20
    confidence: conflicting
    alternatives: [100]
    note:
      en: ₹20 under the 2005 rules. The June 2026 rules set ₹100, but were reported stayed on 2 July 2026.
      hi: 2005 के नियमों में ₹20 है। जून 2026 के नियमों में ₹100 रखा गया था, पर खबरों के अनुसार 2 जुलाई 2026 को उन पर रोक लग गई।
  copyFeePerPage:
    value: 2
    confidence: conflicting
    alternatives: [5]
    note:
      en: ₹2 under the 2005 rules. The June 2026 rules set ₹5, but were reported stayed on 2 July 2026.
      hi: 2005 के नियमों में ₹2 है। जून 2026 के नियमों में ₹5 रखा गया था, पर खबरों के अनुसार 2 जुलाई 2026 को उन पर रोक लग गई।
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, online, courtFeeStamp]
    confidence: confirmed
  requestForm:
    value:
      en: Annexure A
      hi: अनुलग्नक A
    confidence: confirmed
    note:
      en: Write it on plain paper.
      hi: इसे सादे कागज़ पर लिखें।
  firstAppealForm:
    value:
      en: Annexure B
      hi: अनुलग्नक B
    confidence: confirmed
  wordLimit:
    value: 150
    confidence: confirmed
  singleSubject:
    value: true
    confidence: confirmed
  identityProof:
    value: false
    confidence: conflicting
    alternatives: [true]
    note:
      en: The 2005 rules ask for none. The 2026 rules, reported stayed, ask for a self-attested photo identity card.
      hi: 2005 के नियमों में ज़रूरी नहीं। 2026 के नियमों में स्वप्रमाणित फ़ोटो पहचान पत्र माँगा गया है, पर खबरों के अनुसार उन पर रोक है।
  portalUrl:
    value: https://rtionline.maharashtra.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Maharashtra State Information Commission
      hi: महाराष्ट्र राज्य सूचना आयोग
    confidence: confirmed
    note:
      en: It sits in regional benches.
      hi: इसकी क्षेत्रीय पीठें हैं।
  commissionUrl:
    value: https://sic.maharashtra.gov.in/
    confidence: confirmed
  rulesTitle:
    value:
      en: Maharashtra Right to Information Rules, 2005
      hi: महाराष्ट्र सूचना का अधिकार नियम, 2005
    confidence: conflicting
    alternatives:
      - en: Maharashtra Right to Information Rules, 2026
        hi: महाराष्ट्र सूचना का अधिकार नियम, 2026
    note:
      en: The 2026 rules were reported stayed on 2 July 2026, though official sites still linked to them in August 2026.
      hi: खबरों के अनुसार 2026 के नियमों पर 2 जुलाई 2026 को रोक लगी, हालाँकि अगस्त 2026 में भी वे सरकारी वेबसाइटों पर थे।
sources:
  https://de.scribd.com/doc/225426172/Maharashtra-Rules-for-RTI: [applicationFee, feeModes, requestForm, firstAppealForm, identityProof, rulesTitle]
  https://www.scconline.com/blog/post/2026/06/29/maharashtra-notifies-rti-rules-2026-explained/: [applicationFee, copyFeePerPage, feeModes, requestForm, firstAppealForm, identityProof, rulesTitle]
  https://www.telegraphindia.com/amp/india/devendra-fadnavis-stays-maharashtra-rti-rules-after-anna-hazares-hunger-strike-threat/cid/2168288: [applicationFee, identityProof, commissionName, rulesTitle]
  https://bharathorizon.com/politics/law-order/maharashtra-cm-stays-rti-rules-amendments.html: [applicationFee]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/batches/dm2026q3_01.yaml: [applicationFee]
  https://github.com/holycowprojects/sunwai-saathi/blob/45d82f65bd2f/docs/legal-data/MAHARASHTRA_V1_BASELINE.md: [firstAppealFee, feeModes, wordLimit, singleSubject, identityProof]
  https://pdfcoke.com/documents/rti-2005-feerules-for-information-seekers-48ojp1j9g1o1: [firstAppealFee, secondAppealFee, copyFeePerPage]
  https://nimisham.in/news/101858-cm-fadnavis-stays-maharashtra-rti-rules: [firstAppealFee, secondAppealFee, wordLimit, singleSubject, commissionName]
  https://righttoinformation.wiki/maharashtra-sic-second-appeal-rti-online-guide: [secondAppealFee]
  http://rtiact2005.com/rti-maharashtra-application-appeal-complaint-procedure-fees-rules/: [wordLimit, singleSubject]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/data/release/filing_burden.csv: [wordLimit]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/portals.yaml: [portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/amara-source/rti-sahayak/blob/015df1817e1a/rules/rti/states.json: [portalUrl]
  https://github.com/holycowprojects/sunwai-saathi/tree/45d82f65bd2f/docs/legal-data: [commissionUrl]
  https://righttoinformation.wiki/states/maharashtra: [commissionUrl]
