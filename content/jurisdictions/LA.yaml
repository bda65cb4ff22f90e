kind: unionTerritory
name:
  en: Ladakh
  hi: लद्दाख
checkedOn: 2027-01-08
centralRulesConfidence: singleSource
rules:
  portalUrl:
    value: https://rtionline.ladakh.gov.in/
    confidence: confirmed
sources:
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
