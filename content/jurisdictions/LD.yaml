kind: unionTerritory
name:
  en: Lakshadweep
  hi: लक्षद्वीप
checkedOn: 2027-01-08
centralRulesConfidence: singleSource
rules:
  portalUrl:
    value: null
    confidence: unknown
    note:
      en: File by post or in person.
      hi: आवेदन डाक से भेजें या कार्यालय में जमा करें।
sources: {}
