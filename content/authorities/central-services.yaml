passport-office:
  level: central
  name:
    en: Regional Passport Office
    hi: क्षेत्रीय पासपोर्ट कार्यालय
  shortName: RPO
  isGeneric: true
  pioDesignation:
    en: Deputy Passport Officer
    hi: उप पासपोर्ट अधिकारी
  aliases: $passport $office, $passport seva, psk
epfo:
  level: central
  name:
    en: Employees' Provident Fund Organisation
    hi: कर्मचारी भविष्य निधि संगठन
  shortName: EPFO
  pioDesignation:
    en: Assistant Provident Fund Commissioner
    hi: सहायक भविष्य निधि आयुक्त
  aliases: ईपीएफओ, $pf $office
esic:
  level: central
  name:
    en: Employees' State Insurance Corporation
    hi: कर्मचारी राज्य बीमा निगम
  shortName: ESIC
  pioDesignation:
    en: Deputy Director
    hi: उप निदेशक
  aliases: esi, ईएसआई, ईएसआईसी, कर्मचारी राज्य बीमा
cpao:
  level: central
  name:
    en: Central Pension Accounting Office
    hi: केंद्रीय पेंशन लेखा कार्यालय
  shortName: CPAO
  pioDesignation:
    en: Senior Accounts Officer
    hi: वरिष्ठ लेखा अधिकारी
cgda:
  level: central
  name:
    en: Controller General of Defence Accounts
    hi: रक्षा लेखा महानियंत्रक
  shortName: CGDA
  pioDesignation:
    en: Accounts Officer
    hi: लेखा अधिकारी
  aliases: pcda, पीसीडीए
echs:
  level: central
  name:
    en: Ex-Servicemen Contributory Health Scheme
    hi: पूर्व सैनिक अंशदायी स्वास्थ्य योजना
  shortName: ECHS
  pioDesignation:
    en: Officer in Charge
    hi: प्रभारी अधिकारी
  replaces: [cghs]
  aliases: ईसीएचएस
cghs:
  level: central
  name:
    en: Central Government Health Scheme
    hi: केंद्र सरकार स्वास्थ्य योजना
  shortName: CGHS
  pioDesignation:
    en: Additional Director
    hi: अपर निदेशक
  aliases: सीजीएचएस
uidai:
  level: central
  name:
    en: Unique Identification Authority of India
    hi: भारतीय विशिष्ट पहचान प्राधिकरण
  shortName: UIDAI
  pioDesignation:
    en: Deputy Director
    hi: उप निदेशक
  aliases: यूआईडीएआई, $aadhaar centre, $aadhaar center, $aadhaar $central, $aadhaar seva, आधार सेंटर
zonal-railway:
  level: central
  name:
    en: Indian Railways, Zonal or Divisional Office
    hi: भारतीय रेल, ज़ोनल या मंडल कार्यालय
  shortName: DRM
  isGeneric: true
  nameExample:
    en: Northern Railway
    hi: उत्तर रेलवे
  pioDesignation:
    en: Senior Divisional Commercial Manager
    hi: वरिष्ठ मंडल वाणिज्य प्रबंधक
  aliases: railway, railways, relve, relway, रेलवे, rpf, आरपीएफ, रेल्वे, railwey, ralway, indian
    railways, भारतीय रेल
northern-railway:
  level: central
  name:
    en: Northern Railway
    hi: उत्तर रेलवे
  replaces: [zonal-railway]
western-railway:
  level: central
  name:
    en: Western Railway
    hi: पश्चिम रेलवे
  replaces: [zonal-railway]
central-railway:
  level: central
  name:
    en: Central Railway
    hi: मध्य रेलवे
  replaces: [zonal-railway]
southern-railway:
  level: central
  name:
    en: Southern Railway
    hi: दक्षिण रेलवे
  replaces: [zonal-railway]
eastern-railway:
  level: central
  name:
    en: Eastern Railway
    hi: पूर्व रेलवे
  replaces: [zonal-railway]
south-central-railway:
  level: central
  name:
    en: South Central Railway
    hi: दक्षिण मध्य रेलवे
  replaces: [zonal-railway]
north-central-railway:
  level: central
  name:
    en: North Central Railway
    hi: उत्तर मध्य रेलवे
  replaces: [zonal-railway]
east-central-railway:
  level: central
  name:
    en: East Central Railway
    hi: पूर्व मध्य रेलवे
  replaces: [zonal-railway]
west-central-railway:
  level: central
  name:
    en: West Central Railway
    hi: पश्चिम मध्य रेलवे
  replaces: [zonal-railway]
north-western-railway:
  level: central
  name:
    en: North Western Railway
    hi: उत्तर पश्चिम रेलवे
  replaces: [zonal-railway]
south-western-railway:
  level: central
  name:
    en: South Western Railway
    hi: दक्षिण पश्चिम रेलवे
  replaces: [zonal-railway]
north-eastern-railway:
  level: central
  name:
    en: North Eastern Railway
    hi: पूर्वोत्तर रेलवे
  replaces: [zonal-railway]
south-eastern-railway:
  level: central
  name:
    en: South Eastern Railway
    hi: दक्षिण पूर्व रेलवे
  replaces: [zonal-railway]
south-east-central-railway:
  level: central
  name:
    en: South East Central Railway
    hi: दक्षिण पूर्व मध्य रेलवे
  replaces: [zonal-railway]
irctc:
  level: central
  name:
    en: Indian Railway Catering and Tourism Corporation
    hi: भारतीय रेलवे खानपान एवं पर्यटन निगम
  shortName: IRCTC
  aliases: आईआरसीटीसी
india-post:
  level: central
  name:
    en: Department of Posts
    hi: डाक विभाग
  shortName: India Post
  pioDesignation:
    en: Superintendent of Post Offices
    hi: डाकघर अधीक्षक
  aliases: $post $office, postoffice, postal $department, dakghar, dakkhana, dakkhane, dak ghar,
    postmaster, डाकघर, डाक घर, डाकखाना, डाकखाने, पोस्टमास्टर, gds, dak sevak, डाक सेवक, जीडीएस,
    पोस्टऑफिस, dak vibhag, $post $department, dakhana, gpo, head postoffice, post office
bsnl:
  level: central
  name:
    en: Bharat Sanchar Nigam Limited
    hi: भारत संचार निगम लिमिटेड
  shortName: BSNL
  pioDesignation:
    en: Deputy General Manager
    hi: उप महाप्रबंधक
  aliases: बीएसएनएल
mtnl:
  level: central
  name:
    en: Mahanagar Telephone Nigam Limited
    hi: महानगर टेलीफ़ोन निगम लिमिटेड
  shortName: MTNL
  replaces: [bsnl]
  aliases: एमटीएनएल
telecom-department:
  level: central
  name:
    en: Department of Telecommunications
    hi: दूरसंचार विभाग
  shortName: DoT
  aliases: $phone tower, cell tower, मोबाइल टावर, bharatnet
trai:
  level: central
  name:
    en: Telecom Regulatory Authority of India
    hi: भारतीय दूरसंचार विनियामक प्राधिकरण
  shortName: TRAI
  regulatedBodies: jio, airtel, vodafone, जियो, एयरटेल, वोडाफोन
oil-company:
  level: central
  name:
    en: Oil Marketing Company (Indian Oil, Bharat Petroleum or Hindustan Petroleum)
    hi: तेल विपणन कंपनी (इंडियन ऑयल, भारत पेट्रोलियम या हिंदुस्तान पेट्रोलियम)
  isGeneric: true
  nameExample:
    en: Indian Oil Corporation Limited
    hi: इंडियन ऑयल कॉर्पोरेशन लिमिटेड
  pioDesignation:
    en: Area Manager (LPG)
    hi: क्षेत्र प्रबंधक (एलपीजी)
indian-oil:
  level: central
  name:
    en: Indian Oil Corporation Limited
    hi: इंडियन ऑयल कॉर्पोरेशन लिमिटेड
  shortName: IOCL
  replaces: [oil-company]
  aliases: indian oil, indianoil, indane, इंडेन, इंडियन ऑयल
bharat-petroleum:
  level: central
  name:
    en: Bharat Petroleum Corporation Limited
    hi: भारत पेट्रोलियम कॉर्पोरेशन लिमिटेड
  shortName: BPCL
  replaces: [oil-company]
  aliases: bharat petroleum, bharat $gas, bharatgas, भारत गैस
hindustan-petroleum:
  level: central
  name:
    en: Hindustan Petroleum Corporation Limited
    hi: हिंदुस्तान पेट्रोलियम कॉर्पोरेशन लिमिटेड
  shortName: HPCL
  replaces: [oil-company]
  aliases: hindustan petroleum, hp $gas, एचपी गैस
nhai:
  level: central
  name:
    en: National Highways Authority of India
    hi: भारतीय राष्ट्रीय राजमार्ग प्राधिकरण
  shortName: NHAI
  pioDesignation:
    en: Project Director
    hi: परियोजना निदेशक
  aliases: एनएचएआई
dgca:
  level: central
  name:
    en: Directorate General of Civil Aviation
    hi: नागर विमानन महानिदेशालय
  shortName: DGCA
  pioDesignation:
    en: Deputy Director
    hi: उप निदेशक
  aliases: airsewa, डीजीसीए
  regulatedBodies: indigo, air india, spicejet, akasa, vistara, go first, इंडिगो, एयर इंडिया, स्पाइसजेट
airports-authority:
  level: central
  name:
    en: Airports Authority of India
    hi: भारतीय विमानपत्तन प्राधिकरण
  shortName: AAI
  aliases: airport, एयरपोर्ट, हवाई अड्डा
delhi-police:
  level: central
  name:
    en: Delhi Police
    hi: दिल्ली पुलिस
  pioDesignation:
    en: Additional Deputy Commissioner of Police
    hi: अपर पुलिस उपायुक्त
  trap:
    en: Delhi Police is under the Union Home Ministry. Use the national portal, not Delhi’s.
    hi: दिल्ली पुलिस केंद्रीय गृह मंत्रालय के अधीन है। राष्ट्रीय पोर्टल का उपयोग करें, दिल्ली के पोर्टल
      का नहीं।
  replaces: [police, traffic-police]
  stateCode: DL
  isStateDefault: true
  aliases: delhi $police, dilli $police, delhi traffic police
dda:
  level: central
  name:
    en: Delhi Development Authority
    hi: दिल्ली विकास प्राधिकरण
  shortName: DDA
  pioDesignation:
    en: Deputy Director
    hi: उप निदेशक
  replaces: [development-authority, housing-board]
  stateCode: DL
  isStateDefault: true
  aliases: डीडीए
cantonment-board:
  level: central
  name:
    en: Cantonment Board
    hi: छावनी परिषद
  isGeneric: true
  pioDesignation:
    en: Office of the Chief Executive Officer
    hi: मुख्य अधिशासी अधिकारी का कार्यालय
defence-estates:
  level: central
  name:
    en: Directorate General Defence Estates
    hi: रक्षा संपदा महानिदेशालय
  shortName: DGDE
  aliases: defence $land
aiims:
  level: central
  name:
    en: All India Institute of Medical Sciences
    hi: अखिल भारतीय आयुर्विज्ञान संस्थान
  shortName: AIIMS
  isGeneric: true
  replaces: [district-hospital, central-university]
  aliases: एम्स, aims $hospital
safdarjung-hospital:
  level: central
  name:
    en: Safdarjung Hospital
    hi: सफदरजंग अस्पताल
  replaces: [district-hospital]
  stateCode: DL
  aliases: safdarjung, safdarjang, सफदरजंग
rml-hospital:
  level: central
  name:
    en: Dr. Ram Manohar Lohia Hospital, New Delhi
    hi: डॉ. राम मनोहर लोहिया अस्पताल, नई दिल्ली
  shortName: RML
  replaces: [district-hospital]
pgimer:
  level: central
  name:
    en: Postgraduate Institute of Medical Education and Research, Chandigarh
    hi: स्नातकोत्तर चिकित्सा शिक्षा एवं अनुसंधान संस्थान, चंडीगढ़
  shortName: PGIMER
  replaces: [district-hospital]
  aliases: pgi chandigarh, पीजीआई चंडीगढ़
jipmer:
  level: central
  name:
    en: Jawaharlal Institute of Postgraduate Medical Education and Research
    hi: जवाहरलाल स्नातकोत्तर चिकित्सा शिक्षा एवं अनुसंधान संस्थान
  shortName: JIPMER
  replaces: [district-hospital]
railway-hospital:
  level: central
  name:
    en: Railway Hospital
    hi: रेलवे अस्पताल
  isGeneric: true
  replaces: [district-hospital]
  aliases: $train $hospital
national-health-authority:
  level: central
  name:
    en: National Health Authority
    hi: राष्ट्रीय स्वास्थ्य प्राधिकरण
  shortName: NHA
fssai:
  level: central
  name:
    en: Food Safety and Standards Authority of India
    hi: भारतीय खाद्य सुरक्षा एवं मानक प्राधिकरण
  shortName: FSSAI
fci:
  level: central
  name:
    en: Food Corporation of India
    hi: भारतीय खाद्य निगम
  shortName: FCI
  aliases: एफसीआई
cpwd:
  level: central
  name:
    en: Central Public Works Department
    hi: केंद्रीय लोक निर्माण विभाग
  shortName: CPWD
  replaces: [public-works]
  aliases: सीपीडब्ल्यूडी
cpcb:
  level: central
  name:
    en: Central Pollution Control Board
    hi: केंद्रीय प्रदूषण नियंत्रण बोर्ड
  shortName: CPCB
  replaces: [pollution-board]
dmrc:
  level: central
  name:
    en: Delhi Metro Rail Corporation
    hi: दिल्ली मेट्रो रेल निगम
  shortName: DMRC
  stateCode: DL
  aliases: delhi metro, दिल्ली मेट्रो
central-labour-commissioner:
  level: central
  name:
    en: Chief Labour Commissioner (Central)
    hi: मुख्य श्रम आयुक्त (केंद्रीय)
  shortName: CLC
  aliases: central labour commissioner
coal-india:
  level: central
  name:
    en: Coal India Limited
    hi: कोल इंडिया लिमिटेड
  shortName: CIL
  aliases: coal india, कोल इंडिया, secl, bccl, ccl, ecl, wcl, mcl, colliery, coalfields, cmpf, cmpfo
ongc:
  level: central
  name:
    en: Oil and Natural Gas Corporation Limited
    hi: ऑयल एंड नेचुरल गैस कॉर्पोरेशन लिमिटेड
  shortName: ONGC
  aliases: ओएनजीसी
ntpc:
  level: central
  name:
    en: NTPC Limited
    hi: एनटीपीसी लिमिटेड
  aliases: ntpc $factory, ntpc ltd
sail:
  level: central
  name:
    en: Steel Authority of India Limited
    hi: स्टील अथॉरिटी ऑफ इंडिया लिमिटेड
  shortName: SAIL
  aliases: sail, bhilai steel, bokaro steel
bhel:
  level: central
  name:
    en: Bharat Heavy Electricals Limited
    hi: भारत हेवी इलेक्ट्रिकल्स लिमिटेड
  shortName: BHEL
