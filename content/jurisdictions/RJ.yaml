kind: state
name:
  en: Rajasthan
  hi: राजस्थान
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 0
    confidence: confirmed
  secondAppealFee:
    value: 0
    confidence: singleSource
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [postalOrder, demandDraft, bankersCheque, cash, online]
    confidence: confirmed
  payee:
    value:
      en: "{authority}"
      hi: "{authority}"
    confidence: confirmed
  requestForm:
    value: null
    confidence: conflicting
    note:
      en: Sources disagree on whether there is a form. Use the office’s form if it has one.
      hi: प्रपत्र तय है या नहीं, इस पर स्रोत एकमत नहीं हैं। कार्यालय का अपना प्रपत्र हो तो वही भरें।
  identityProof:
    value: false
    confidence: singleSource
    note:
      en: The portal may ask for identity proof and a Rajasthan address.
      hi: पोर्टल पहचान का प्रमाण और राजस्थान का पता माँग सकता है।
  portalUrl:
    value: https://rti.rajasthan.gov.in/
    confidence: confirmed
    note:
      en: You need a Rajasthan SSO account to sign in.
      hi: साइन इन के लिए राजस्थान SSO खाता चाहिए।
  commissionName:
    value:
      en: Rajasthan Information Commission
      hi: राजस्थान सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: https://ric.rajasthan.gov.in/
    confidence: singleSource
  rulesTitle:
    value:
      en: Rajasthan Right to Information Rules, 2005
      hi: राजस्थान सूचना का अधिकार नियम, 2005
    confidence: confirmed
sources:
  https://id.scribd.com/document/23362045/RTI-Rules2005-rajasthan: [applicationFee, copyFeePerPage, feeModes, payee, requestForm, identityProof, commissionName, rulesTitle]
  https://future.indiankanoon.org/doc/165605308/: [applicationFee, rulesTitle]
  http://jps50.blogspot.com/2009/01/rajasthan-right-to-information-rules.html: [firstAppealFee, secondAppealFee, copyFeePerPage, feeModes, payee, requestForm, commissionName]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/config/state_rules.yaml: [firstAppealFee, feeModes, payee]
  https://righttolaw.com/?p=42304: [feeModes, payee]
  http://water.rajasthan.gov.in/content/water/en/imtikota/rulespoliciesandacts/rti.html: [requestForm]
  https://github.com/in-rolls/rti/blob/b7a41678ec22/letters/archive/reservation_rajasthan_en.md: [identityProof, portalUrl]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/amara-source/rti-sahayak/blob/015df1817e1a/rules/rti/states.json: [portalUrl]
  https://ric.rajasthan.gov.in/: [commissionUrl]
