kind: state
name:
  en: Odisha
  hi: ओडिशा
checkedOn: 2027-01-08
rules:
  applicationFee:
    value: 10
    confidence: confirmed
  firstAppealFee:
    value: 20
    confidence: confirmed
    note:
      en: Pay by court-fee stamp.
      hi: कोर्ट फ़ीस स्टांप से भुगतान करें।
  secondAppealFee:
    value: 25
    confidence: confirmed
    note:
      en: Pay by court-fee stamp.
      hi: कोर्ट फ़ीस स्टांप से भुगतान करें।
  copyFeePerPage:
    value: 2
    confidence: confirmed
  feeModes:
    value: [cash, treasuryChallan]
    confidence: confirmed
  requestForm:
    value:
      en: Form A
      hi: प्रपत्र A
    confidence: confirmed
    note:
      en: Offices treat this form as compulsory. It asks for a parent’s or spouse’s name and identity details.
      hi: कार्यालय इस प्रपत्र को अनिवार्य मानते हैं। इसमें माता-पिता या जीवनसाथी का नाम और पहचान का विवरण देना होता है।
  firstAppealForm:
    value:
      en: Form D
      hi: प्रपत्र D
    confidence: confirmed
  secondAppealForm:
    value:
      en: Form E
      hi: प्रपत्र E
    confidence: confirmed
  identityProof:
    value: true
    confidence: confirmed
  portalUrl:
    value: https://rtiodisha.gov.in/
    confidence: confirmed
  commissionName:
    value:
      en: Odisha Information Commission
      hi: ओडिशा सूचना आयोग
    confidence: confirmed
  commissionUrl:
    value: http://orissasoochanacommission.nic.in/
    confidence: singleSource
    note:
      en: This address may have changed.
      hi: यह पता बदल गया हो सकता है।
  rulesTitle:
    value:
      en: Odisha Right to Information Rules, 2005
      hi: ओडिशा सूचना का अधिकार नियम, 2005
    confidence: confirmed
sources:
  https://jps50.blogspot.com/2009/03/orissa-rti-rules.html: [applicationFee, firstAppealFee, secondAppealFee, copyFeePerPage, feeModes, requestForm, firstAppealForm, secondAppealForm, identityProof, commissionName, commissionUrl]
  http://rtiact2005.com/rti-odisha-application-appeal-complaint-procedure-fees-rules/: [applicationFee, feeModes, requestForm, identityProof, rulesTitle]
  https://bhubaneswar.bnacharya.com/odisha-rti-right-to-information-online-2: [applicationFee, firstAppealFee, secondAppealFee, copyFeePerPage, firstAppealForm, secondAppealForm, commissionName]
  https://www.counterview.in/2015/10/rti-pleas-dont-require-submission-of.html: [identityProof]
  https://github.com/RohanGlitched/switched-off/blob/afbd4d7e2946/src/lib/cite.ts: [portalUrl]
  https://github.com/amara-source/rti-sahayak/blob/015df1817e1a/rules/rti/states.json: [portalUrl]
  https://github.com/saurav822/rti-db/blob/ba16f64d4192/supabase/migrations/002_portals_drafts.sql: [portalUrl]
  https://formatpotter.blogspot.com/p/information-public-relations-department.html: [rulesTitle]
