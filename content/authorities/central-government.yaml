central-department:
  level: central
  name:
    en: Central Government Department
    hi: केंद्र सरकार का विभाग
  isGeneric: true
  nameExample:
    en: Department of Posts
    hi: डाक विभाग
  pioDesignation:
    en: Head of Office
    hi: कार्यालय प्रमुख
pmo:
  level: central
  name:
    en: Prime Minister's Office
    hi: प्रधानमंत्री कार्यालय
  shortName: PMO
  aliases: पीएमओ, $pm $office
  terms:
    defining: wrote prime minister, letter prime minister, $pm चिट्ठी, $pm foreign, prime minister
      foreign, $pm विदेश
president-secretariat:
  level: central
  name:
    en: President's Secretariat
    hi: राष्ट्रपति सचिवालय
  aliases: rashtrapati, राष्ट्रपति, president of india
dopt:
  level: central
  name:
    en: Department of Personnel and Training
    hi: कार्मिक और प्रशिक्षण विभाग
  shortName: DoPT
pensioners-welfare:
  level: central
  name:
    en: Department of Pension and Pensioners' Welfare
    hi: पेंशन एवं पेंशनभोगी कल्याण विभाग
  shortName: DoPPW
darpg:
  level: central
  name:
    en: Department of Administrative Reforms and Public Grievances
    hi: प्रशासनिक सुधार और लोक शिकायत विभाग
  shortName: DARPG
  terms:
    strong: cpgrams, pgportal, pg portal
home-ministry:
  level: central
  name:
    en: Ministry of Home Affairs
    hi: गृह मंत्रालय
  shortName: MHA
  aliases: home ministry, crpf, bsf, cisf, itbp, सीआरपीएफ, बीएसएफ, सीआईएसएफ, आईटीबीपी, assam rifles,
    paramilitary, अर्धसैनिक
  terms:
    defining: citizenship, nagrikta, नागरिकता, fcra, oci, freedom fighter $pension, स्वतंत्रता सेनानी,
      census, जनगणना, padma award, caa
external-affairs:
  level: central
  name:
    en: Ministry of External Affairs
    hi: विदेश मंत्रालय
  shortName: MEA
  terms:
    defining: embassy, consulate, visa, apostille, emigration, dutavas, दूतावास, वीजा, stranded abroad,
      विदेश फंसा
defence-ministry:
  level: central
  name:
    en: Ministry of Defence
    hi: रक्षा मंत्रालय
  shortName: MoD
  aliases: defence ministry, agniveer, agnipath, अग्निवीर, $soldier $recruitment, $soldier rally,
    ordnance, drdo, डीआरडीओ, mes, border roads, sainik school, सैनिक स्कूल, ncc, एनसीसी, coast
    guard, military $hospital, army $hospital
finance-ministry:
  level: central
  name:
    en: Ministry of Finance
    hi: वित्त मंत्रालय
  aliases: finance ministry
financial-services:
  level: central
  name:
    en: Department of Financial Services
    hi: वित्तीय सेवाएँ विभाग
  shortName: DFS
railway-ministry:
  level: central
  name:
    en: Ministry of Railways
    hi: रेल मंत्रालय
  shortName: Railway Board
education-ministry:
  level: central
  name:
    en: Ministry of Education
    hi: शिक्षा मंत्रालय
  aliases: education ministry, mhrd, central sector scholarship
health-ministry:
  level: central
  name:
    en: Ministry of Health and Family Welfare
    hi: स्वास्थ्य और परिवार कल्याण मंत्रालय
  shortName: MoHFW
  aliases: health ministry, स्वास्थ्य मंत्रालय, cowin
agriculture-ministry:
  level: central
  name:
    en: Department of Agriculture and Farmers Welfare
    hi: कृषि एवं किसान कल्याण विभाग
  aliases: agriculture ministry, कृषि मंत्रालय
rural-development-ministry:
  level: central
  name:
    en: Ministry of Rural Development
    hi: ग्रामीण विकास मंत्रालय
  shortName: MoRD
road-ministry:
  level: central
  name:
    en: Ministry of Road Transport and Highways
    hi: सड़क परिवहन और राजमार्ग मंत्रालय
  shortName: MoRTH
labour-ministry:
  level: central
  name:
    en: Ministry of Labour and Employment
    hi: श्रम और रोज़गार मंत्रालय
  aliases: labour ministry, श्रम मंत्रालय
housing-ministry:
  level: central
  name:
    en: Ministry of Housing and Urban Affairs
    hi: आवासन और शहरी कार्य मंत्रालय
  shortName: MoHUA
environment-ministry:
  level: central
  name:
    en: Ministry of Environment, Forest and Climate Change
    hi: पर्यावरण, वन और जलवायु परिवर्तन मंत्रालय
  shortName: MoEFCC
  aliases: environment ministry, moef, पर्यावरण मंत्रालय
minority-ministry:
  level: central
  name:
    en: Ministry of Minority Affairs
    hi: अल्पसंख्यक कार्य मंत्रालय
  terms:
    defining: haj, hajj, हज
skill-ministry:
  level: central
  name:
    en: Ministry of Skill Development and Entrepreneurship
    hi: कौशल विकास और उद्यमशीलता मंत्रालय
  shortName: MSDE
  terms:
    defining: pmkvy, kaushal vikas, skill india, ncvt, कौशल विकास
msme-ministry:
  level: central
  name:
    en: Ministry of Micro, Small and Medium Enterprises
    hi: सूक्ष्म, लघु और मध्यम उद्यम मंत्रालय
  terms:
    defining: udyam, $pm vishwakarma, $pm विश्वकर्मा, उद्यम $registration
patent-office:
  level: central
  name:
    en: Controller General of Patents, Designs and Trade Marks
    hi: पेटेंट, डिज़ाइन और व्यापार चिह्न महानियंत्रक
  shortName: CGPDTM
  terms:
    defining: patent, trademark, copyright, पेटेंट, ट्रेडमार्क
election-commission:
  level: central
  name:
    en: Election Commission of India
    hi: भारत निर्वाचन आयोग
  shortName: ECI
  trap:
    en: The Election Commission is not on the national portal. Use its own RTI portal, or file by post.
    hi: निर्वाचन आयोग राष्ट्रीय पोर्टल पर नहीं है। उसके अपने आरटीआई पोर्टल से या डाक से आवेदन करें।
  aliases: election commission, chunav ayog, चुनाव आयोग
  terms:
    defining: evm, vvpat, ईवीएम
supreme-court:
  level: central
  name:
    en: Supreme Court of India
    hi: भारत का उच्चतम न्यायालय
  pioDesignation:
    en: Additional Registrar
    hi: अपर रजिस्ट्रार
  trap:
    en: The Supreme Court is not on the national portal, and case papers are supplied under its own
      copying rules.
    hi: उच्चतम न्यायालय राष्ट्रीय पोर्टल पर नहीं है, और मुकदमे के कागज़ उसके अपने नकल नियमों से मिलते
      हैं।
  replaces: [district-court]
  aliases: supreme $court, सुप्रीम कोर्ट, उच्चतम न्यायालय, सर्वोच्च न्यायालय
cic:
  level: central
  name:
    en: Central Information Commission
    hi: केंद्रीय सूचना आयोग
  shortName: CIC
cvc:
  level: central
  name:
    en: Central Vigilance Commission
    hi: केंद्रीय सतर्कता आयोग
  shortName: CVC
cag:
  level: central
  name:
    en: Comptroller and Auditor General of India
    hi: भारत के नियंत्रक एवं महालेखापरीक्षक
  shortName: CAG
  aliases: कैग
accountant-general:
  level: central
  name:
    en: Office of the Accountant General
    hi: महालेखाकार कार्यालय
  isGeneric: true
  pioDesignation:
    en: Deputy Accountant General
    hi: उप महालेखाकार
  aliases: accountant general, ag $office, महालेखाकार, एजी $office
cbi:
  level: central
  name:
    en: Central Bureau of Investigation
    hi: केंद्रीय अन्वेषण ब्यूरो
  shortName: CBI
  trap:
    en: The CBI is exempt under section 24, except for information on allegations of corruption or human
      rights violations.
    hi: सीबीआई को धारा 24 में छूट है; केवल भ्रष्टाचार या मानव अधिकार उल्लंघन के आरोपों की सूचना माँगी जा
      सकती है।
  aliases: सीबीआई
nhrc:
  level: central
  name:
    en: National Human Rights Commission
    hi: राष्ट्रीय मानव अधिकार आयोग
  shortName: NHRC
  aliases: राष्ट्रीय मानवाधिकार आयोग
ncw:
  level: central
  name:
    en: National Commission for Women
    hi: राष्ट्रीय महिला आयोग
  shortName: NCW
ncsc:
  level: central
  name:
    en: National Commission for Scheduled Castes
    hi: राष्ट्रीय अनुसूचित जाति आयोग
  shortName: NCSC
archaeological-survey:
  level: central
  name:
    en: Archaeological Survey of India
    hi: भारतीय पुरातत्व सर्वेक्षण
  shortName: ASI
  terms:
    defining: monument, archaeological, taj mahal, पुरातत्व, संरक्षित स्मारक
isro:
  level: central
  name:
    en: Department of Space
    hi: अंतरिक्ष विभाग
  shortName: ISRO
  aliases: इसरो
prasar-bharati:
  level: central
  name:
    en: Prasar Bharati
    hi: प्रसार भारती
  aliases: doordarshan, akashvani, दूरदर्शन, आकाशवाणी
niti-aayog:
  level: central
  name:
    en: NITI Aayog
    hi: नीति आयोग
