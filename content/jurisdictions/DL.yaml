kind: unionTerritory
name:
  en: Delhi
  hi: दिल्ली
checkedOn: 2027-01-08
centralRulesConfidence: confirmed
portalLimits:
  maxCharacters: 3000
  maxAttachmentMegabytes: 1
rules:
  applicationFee:
    value: 10
    confidence: confirmed
    note:
      en: The ₹25 fee on some Delhi sites belongs to a separate Delhi law of 2001.
      hi: दिल्ली की कुछ वेबसाइटों पर लिखा ₹25 का शुल्क 2001 के अलग दिल्ली कानून का है।
  portalUrl:
    value: https://rtionline.delhi.gov.in/
    confidence: confirmed
    note:
      en: For Delhi government bodies, the Municipal Corporation and the Jal Board. Delhi Police and DDA are central authorities.
      hi: यह दिल्ली सरकार के विभागों, नगर निगम और जल बोर्ड के लिए है। दिल्ली पुलिस और डीडीए केंद्रीय प्राधिकरण हैं।
sources:
  http://www.irsdc.in/acts-rules: [applicationFee]
  https://advocatetanmoy.com/rti-rules-2012/: [applicationFee]
  https://github.com/holycowprojects/sunwai-saathi/blob/45d82f65bd2f/docs/legal-data/DELHI_RESEARCH_BASELINE.md: [applicationFee, portalUrl]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/portals.yaml: [portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
