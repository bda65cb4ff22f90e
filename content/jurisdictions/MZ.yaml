kind: state
name:
  en: Mizoram
  hi: मिज़ोरम
checkedOn: 2027-01-08
portalLimits:
  maxCharacters: 3000
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 0
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, online, treasuryChallan]
    confidence: confirmed
  requestForm:
    value: null
    confidence: confirmed
  portalUrl:
    value: https://rti.mizoram.gov.in/
    confidence: singleSource
    note:
      en: This portal was not taking requests on 18 October 2026. If it does not work, file by post.
      hi: 18 अक्टूबर 2026 को इस पोर्टल पर आवेदन नहीं हो पा रहा था। न चले तो डाक से भेजें।
  commissionName:
    value:
      en: Mizoram Information Commission
      hi: मिज़ोरम सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://mic.mizoram.gov.in/
    confidence: confirmed
  rulesTitle:
    value:
      en: Mizoram Right to Information Rules, 2010
      hi: मिज़ोरम सूचना का अधिकार नियम, 2010
    confidence: confirmed
sources:
  https://industries.mizoram.gov.in/page/rti-act-manual-mizo: [applicationFee, feeModes, requestForm]
  https://www.humanrightsinitiative.org/programs/ai/rti/india/states/mizoram.htm: [applicationFee]
  https://mic.mizoram.gov.in/page/mizoram-rti-online-faqs: [firstAppealFee, feeModes, commissionUrl]
  https://github.com/akankshafunde24/jankar-india-/blob/42da417e4476/backend/app.py: [portalUrl]
  http://mic.mizoram.gov.in/page/more-on-section-4-1-b: [commissionName]
  https://bdoeld.mizoram.gov.in/page/mizoram-right-to-information-rules-2010-mizoram-gazette-vol-xxxix-dated-24-11-2010-090714030707.html: [rulesTitle]
