kind: state
name:
  en: Manipur
  hi: मणिपुर
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: singleSource
  requestForm:
    value: null
    confidence: singleSource
  portalUrl:
    value: null
    confidence: conflicting
    alternatives: [https://rtimanipur.gov.in/]
    note:
      en: One source names a portal and others show none. Filing by post is safer.
      hi: एक स्रोत पोर्टल बताता है, बाकी नहीं। डाक से भेजना सुरक्षित है।
  commissionName:
    value:
      en: Manipur Information Commission
      hi: मणिपुर सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: http://maninfocom.nic.in/
    confidence: confirmed
sources:
  http://www.imphalsmartcitylimited.com/infoApp.aspx?par=FAQ: [applicationFee, requestForm, portalUrl, commissionName, commissionUrl]
  https://filemyrti.com/tools/rti-fee-calculator: [applicationFee]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  http://maninfocom.nic.in/FAQs.html: [commissionName, commissionUrl]
