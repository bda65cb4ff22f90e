public-bank:
  level: central
  name:
    en: Public Sector Bank
    hi: सार्वजनिक क्षेत्र का बैंक
  isGeneric: true
  nameExample:
    en: State Bank of India
    hi: भारतीय स्टेट बैंक
  pioDesignation:
    en: Regional Manager
    hi: क्षेत्रीय प्रबंधक
  aliases: $government $bank, nationalised $bank, psu $bank
rural-bank:
  level: central
  name:
    en: Regional Rural Bank (Gramin Bank)
    hi: क्षेत्रीय ग्रामीण बैंक
  isGeneric: true
  nameExample:
    en: Punjab Gramin Bank
    hi: पंजाब ग्रामीण बैंक
  replaces: [public-bank]
  aliases: gramin $bank, grameen $bank, grameena $bank, ग्रामीण बैंक
sbi:
  level: central
  name:
    en: State Bank of India
    hi: भारतीय स्टेट बैंक
  shortName: SBI
  replaces: [public-bank]
  aliases: $state $bank, एसबीआई, yono, एस बी आई, s b i
pnb:
  level: central
  name:
    en: Punjab National Bank
    hi: पंजाब नेशनल बैंक
  shortName: PNB
  replaces: [public-bank]
  aliases: पीएनबी, oriental $bank
bank-of-baroda:
  level: central
  name:
    en: Bank of Baroda
    hi: बैंक ऑफ बड़ौदा
  shortName: BOB
  replaces: [public-bank]
  aliases: bob, baroda $bank, बड़ौदा बैंक, dena bank, vijaya bank
canara-bank:
  level: central
  name:
    en: Canara Bank
    hi: केनरा बैंक
  replaces: [public-bank]
  aliases: canara, केनरा, syndicate $bank
union-bank:
  level: central
  name:
    en: Union Bank of India
    hi: यूनियन बैंक ऑफ इंडिया
  shortName: UBI
  replaces: [public-bank]
  aliases: union $bank, यूनियन बैंक, andhra bank, corporation bank
bank-of-india:
  level: central
  name:
    en: Bank of India
    hi: बैंक ऑफ इंडिया
  shortName: BOI
  replaces: [public-bank]
indian-bank:
  level: central
  name:
    en: Indian Bank
    hi: इंडियन बैंक
  replaces: [public-bank]
  aliases: allahabad $bank, इलाहाबाद बैंक
central-bank:
  level: central
  name:
    en: Central Bank of India
    hi: सेंट्रल बैंक ऑफ इंडिया
  replaces: [public-bank]
  aliases: central $bank, सेंट्रल बैंक
indian-overseas-bank:
  level: central
  name:
    en: Indian Overseas Bank
    hi: इंडियन ओवरसीज़ बैंक
  shortName: IOB
  replaces: [public-bank]
uco-bank:
  level: central
  name:
    en: UCO Bank
    hi: यूको बैंक
  shortName: UCO
  replaces: [public-bank]
bank-of-maharashtra:
  level: central
  name:
    en: Bank of Maharashtra
    hi: बैंक ऑफ महाराष्ट्र
  replaces: [public-bank]
punjab-and-sind-bank:
  level: central
  name:
    en: Punjab & Sind Bank
    hi: पंजाब एंड सिंध बैंक
  replaces: [public-bank]
rbi:
  level: central
  name:
    en: Reserve Bank of India
    hi: भारतीय रिज़र्व बैंक
  shortName: RBI
  aliases: reserve $bank, रिजर्व बैंक, आरबीआई, banking ombudsman, बैंकिंग लोकपाल
  regulatedBodies: $private $bank, hdfc, icici, axis, kotak, indusind, yes bank, idfc, bandhan,
    federal bank, rbl, au $bank, karur vysya, south indian bank, karnataka bank, hsbc, citibank,
    standard chartered, small finance, bajaj finance, bajaj finserv, muthoot, manappuram, shriram
    finance, tata capital, mahindra finance, paytm, nbfc, finance $employer, microfinance, $loan
    app, एचडीएफसी, आईसीआईसीआई, एक्सिस, कोटक, बंधन बैंक, यस बैंक, बजाज फाइनेंस, मुथूट, फाइनेंस कंपनी,
    पेटीएम, लोन ऐप
lic:
  level: central
  name:
    en: Life Insurance Corporation of India
    hi: भारतीय जीवन बीमा निगम
  shortName: LIC
  pioDesignation:
    en: Manager (Customer Relations)
    hi: प्रबंधक (ग्राहक संबंध)
  replaces: [public-insurer]
  aliases: एलआईसी, jeevan $insurance nigam, जीवन बीमा निगम, jeevan anand, एल आई सी, l i c, jeevan
    saral, jeevan labh, जीवन आनंद
public-insurer:
  level: central
  name:
    en: Public Sector Insurance Company
    hi: सार्वजनिक क्षेत्र की बीमा कंपनी
  isGeneric: true
  nameExample:
    en: National Insurance Company Limited
    hi: नेशनल इंश्योरेंस कंपनी लिमिटेड
  pioDesignation:
    en: Regional Manager
    hi: क्षेत्रीय प्रबंधक
new-india-assurance:
  level: central
  name:
    en: The New India Assurance Company Limited
    hi: द न्यू इंडिया एश्योरेंस कंपनी लिमिटेड
  shortName: NIACL
  replaces: [public-insurer]
  aliases: new india, न्यू इंडिया
united-india-insurance:
  level: central
  name:
    en: United India Insurance Company Limited
    hi: यूनाइटेड इंडिया इंश्योरेंस कंपनी लिमिटेड
  shortName: UIIC
  replaces: [public-insurer]
  aliases: united india, यूनाइटेड इंडिया
oriental-insurance:
  level: central
  name:
    en: The Oriental Insurance Company Limited
    hi: द ओरिएंटल इंश्योरेंस कंपनी लिमिटेड
  shortName: OICL
  replaces: [public-insurer]
  aliases: oriental, ओरिएंटल
national-insurance:
  level: central
  name:
    en: National Insurance Company Limited
    hi: नेशनल इंश्योरेंस कंपनी लिमिटेड
  shortName: NICL
  replaces: [public-insurer]
  aliases: national $insurance, नेशनल $insurance
irdai:
  level: central
  name:
    en: Insurance Regulatory and Development Authority of India
    hi: भारतीय बीमा विनियामक और विकास प्राधिकरण
  shortName: IRDAI
  aliases: irda, इरडा, bima bharosa
  regulatedBodies: $private $insurance, star health, hdfc ergo, hdfc life, icici lombard, icici
    prudential, bajaj allianz, tata aig, tata aia, max life, niva bupa, care health, reliance
    general, sbi life, sbi general, kotak life, birla sun life, acko, go digit, iffco tokio,
    metlife, स्टार हेल्थ, एचडीएफसी लाइफ, मैक्स लाइफ, बजाज आलियांज
sebi:
  level: central
  name:
    en: Securities and Exchange Board of India
    hi: भारतीय प्रतिभूति और विनिमय बोर्ड
  shortName: SEBI
  aliases: सेबी, market regulator
  regulatedBodies: zerodha, groww, upstox, angel one, karvy, nse, bse, cdsl, pacl, पीएसीएल, pearls
pfrda:
  level: central
  name:
    en: Pension Fund Regulatory and Development Authority
    hi: पेंशन निधि विनियामक और विकास प्राधिकरण
  shortName: PFRDA
nabard:
  level: central
  name:
    en: National Bank for Agriculture and Rural Development
    hi: राष्ट्रीय कृषि और ग्रामीण विकास बैंक
  shortName: NABARD
  aliases: नाबार्ड
income-tax:
  level: central
  name:
    en: Income Tax Department
    hi: आयकर विभाग
  shortName: ITD
  pioDesignation:
    en: Income Tax Officer
    hi: आयकर अधिकारी
  aliases: $income $tax, incometax, aaykar, aayakar, आयकर, it $department
cbdt:
  level: central
  name:
    en: Central Board of Direct Taxes
    hi: केंद्रीय प्रत्यक्ष कर बोर्ड
  shortName: CBDT
central-gst:
  level: central
  name:
    en: Central GST Commissionerate (CBIC)
    hi: केंद्रीय जीएसटी आयुक्तालय
  shortName: CGST
  isGeneric: true
  pioDesignation:
    en: Assistant Commissioner
    hi: सहायक आयुक्त
cbic:
  level: central
  name:
    en: Central Board of Indirect Taxes and Customs
    hi: केंद्रीय अप्रत्यक्ष कर और सीमा शुल्क बोर्ड
  shortName: CBIC
  terms:
    defining: customs, custom duty, drawback, कस्टम, सीमा शुल्क
corporate-affairs:
  level: central
  name:
    en: Ministry of Corporate Affairs
    hi: कॉर्पोरेट कार्य मंत्रालय
  shortName: MCA
  terms:
    defining: roc, registrar of companies, $employer strike off, iepf, director din, mca portal
cooperation-ministry:
  level: central
  name:
    en: Ministry of Cooperation (Central Registrar of Cooperative Societies)
    hi: सहकारिता मंत्रालय (केंद्रीय सहकारी समिति पंजीयक)
  shortName: CRCS
  terms:
    defining: sahara $refund, sahara india, सहारा $refund, सहारा इंडिया, multi state cooperative
