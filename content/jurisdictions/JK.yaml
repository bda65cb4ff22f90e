kind: unionTerritory
name:
  en: Jammu and Kashmir
  hi: जम्मू और कश्मीर
checkedOn: 2027-01-08
centralRulesConfidence: singleSource
rules:
  portalUrl:
    value: https://rtionline.jk.gov.in/
    confidence: confirmed
    note:
      en: If the office is not listed on the portal, file on paper.
      hi: कार्यालय पोर्टल की सूची में न हो तो कागज़ पर आवेदन करें।
sources:
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
  https://www.latestly.com/agency-news/india-news-j-k-cm-omar-abdullah-launches-rti-portal-for-citizens-6554974.html: [portalUrl]
