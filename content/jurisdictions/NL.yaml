kind: state
name:
  en: Nagaland
  hi: नागालैंड
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  copyFeePerPage:
    value: 2
    confidence: singleSource
  feeModes:
    value: [demandDraft, bankersCheque, cash]
    confidence: singleSource
  portalUrl:
    value: null
    confidence: confirmed
    note:
      en: File by post or in person.
      hi: आवेदन डाक से भेजें या कार्यालय में जमा करें।
  commissionName:
    value:
      en: Nagaland Information Commission
      hi: नागालैंड सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: http://nlsic.nagaland.gov.in/
    confidence: confirmed
    note:
      en: This address may have changed.
      hi: यह पता बदल गया हो सकता है।
sources:
  https://yumpu.com/en/document/view/49848137/nagaland-rti-pamphlet-in-english-commonwealth-human-rights-: [applicationFee, copyFeePerPage, feeModes]
  https://filemyrti.com/rti-portal-help/nagaland: [applicationFee, portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  http://nlsic.nagaland.gov.in/Notifications.htm: [commissionName, commissionUrl]
