kind: state
name:
  en: Punjab
  hi: पंजाब
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, treasuryChallan]
    confidence: confirmed
    note:
      en: Pay a challan under head 0070-60-800-86.
      hi: चालान लेखा शीर्ष 0070-60-800-86 में जमा करें।
  payee:
    value:
      en: the Head of the Department, {authority}
      hi: विभागाध्यक्ष, {authority}
    confidence: confirmed
  requestForm:
    value:
      en: Form A
      hi: प्रपत्र A
    confidence: conflicting
    note:
      en: The 2005 rules prescribe Form A, but one department says that plain paper is enough.
      hi: 2005 के नियमों में प्रपत्र A तय है, पर एक विभाग सादा कागज़ भी स्वीकार करता है।
  identityProof:
    value: true
    confidence: singleSource
    note:
      en: The High Court directed this in 2012.
      hi: उच्च न्यायालय ने 2012 में यह निर्देश दिया था।
  portalUrl:
    value: null
    confidence: conflicting
    alternatives: [https://rti.punjab.gov.in/, https://connect.punjab.gov.in/]
    note:
      en: Sources give two addresses, and online filing was not working on 18 October 2026. Filing by post is safer.
      hi: स्रोत दो पते बताते हैं, और 18 अक्टूबर 2026 को ऑनलाइन आवेदन नहीं हो पा रहा था। डाक से भेजना सुरक्षित है।
  commissionName:
    value:
      en: Punjab State Information Commission
      hi: पंजाब राज्य सूचना आयोग
    confidence: confirmed
sources:
  http://pbemployment.gov.in/?q=how-access-information-under-rti-act: [applicationFee, copyFeePerPage, feeModes, payee, requestForm]
  http://foodsuppb.gov.in/?q=textsize/decrease&destination=node/26: [applicationFee, copyFeePerPage, feeModes, payee]
  http://mandiboard.nic.in/punjabgaz.html: [requestForm]
  http://rti4citizens.blogspot.com/2013/01/iacrg-citizens-to-attach-id-proof-with.html: [identityProof]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  http://indianforum.forumotion.net/t17-punjab-rti-rules-and-fees: [commissionName]
  https://rtisathi.com/blogs/rti-in-punjab: [commissionName]
