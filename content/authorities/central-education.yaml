upsc:
  level: central
  name:
    en: Union Public Service Commission
    hi: संघ लोक सेवा आयोग
  shortName: UPSC
  pioDesignation:
    en: Under Secretary
    hi: अवर सचिव
  aliases: यूपीएससी, ias $exam, ias prelims, ias mains, nda, cds, capf, cse, आईएएस $exam
ssc:
  level: central
  name:
    en: Staff Selection Commission
    hi: कर्मचारी चयन आयोग
  shortName: SSC
  pioDesignation:
    en: Under Secretary
    hi: अवर सचिव
  aliases: एसएससी, cgl, chsl, mts, gd constable, सीजीएल, सीएचएसएल, एमटीएस, staff selection, एस एस सी
railway-recruitment-board:
  level: central
  name:
    en: Railway Recruitment Board
    hi: रेलवे भर्ती बोर्ड
  shortName: RRB
  isGeneric: true
  pioDesignation:
    en: Assistant Secretary
    hi: सहायक सचिव
  aliases: rrc, आरआरबी, $train $recruitment, $train group, $train $exam, रेलवे ग्रुप
nta:
  level: central
  name:
    en: National Testing Agency
    hi: राष्ट्रीय परीक्षा एजेंसी
  shortName: NTA
  aliases: एनटीए
cbse:
  level: central
  name:
    en: Central Board of Secondary Education
    hi: केंद्रीय माध्यमिक शिक्षा बोर्ड
  shortName: CBSE
  pioDesignation:
    en: Assistant Secretary
    hi: सहायक सचिव
  aliases: सीबीएसई, सीबीएससी, cbsc, ctet, सीटेट, सीटीईटी
nios:
  level: central
  name:
    en: National Institute of Open Schooling
    hi: राष्ट्रीय मुक्त विद्यालयी शिक्षा संस्थान
  shortName: NIOS
  replaces: [cbse]
  aliases: एनआईओएस
kvs:
  level: central
  name:
    en: Kendriya Vidyalaya Sangathan
    hi: केंद्रीय विद्यालय संगठन
  shortName: KVS
  pioDesignation:
    en: Principal
    hi: प्राचार्य
  aliases: $central $school, kv $school, kv $admission, केवी
nvs:
  level: central
  name:
    en: Navodaya Vidyalaya Samiti
    hi: नवोदय विद्यालय समिति
  shortName: NVS
  replaces: [kvs]
  aliases: navodaya, navoday, jnv, jnvst, नवोदय
ugc:
  level: central
  name:
    en: University Grants Commission
    hi: विश्वविद्यालय अनुदान आयोग
  shortName: UGC
  aliases: यूजीसी
  regulatedBodies: deemed $university
aicte:
  level: central
  name:
    en: All India Council for Technical Education
    hi: अखिल भारतीय तकनीकी शिक्षा परिषद
  shortName: AICTE
ncert:
  level: central
  name:
    en: National Council of Educational Research and Training
    hi: राष्ट्रीय शैक्षिक अनुसंधान और प्रशिक्षण परिषद
  shortName: NCERT
  aliases: एनसीईआरटी
ncte:
  level: central
  name:
    en: National Council for Teacher Education
    hi: राष्ट्रीय अध्यापक शिक्षा परिषद
  shortName: NCTE
nmc:
  level: central
  name:
    en: National Medical Commission
    hi: राष्ट्रीय आयुर्विज्ञान आयोग
  shortName: NMC
nbems:
  level: central
  name:
    en: National Board of Examinations in Medical Sciences
    hi: राष्ट्रीय आयुर्विज्ञान परीक्षा बोर्ड
  shortName: NBEMS
  replaces: [nta]
  aliases: nbe, neet pg, fmge, नीट पीजी
icai:
  level: central
  name:
    en: Institute of Chartered Accountants of India
    hi: भारतीय सनदी लेखाकार संस्थान
  shortName: ICAI
  replaces: [central-university]
  aliases: ca final, ca inter, ca foundation, ca $exam
central-university:
  level: central
  name:
    en: Central University or Institute
    hi: केंद्रीय विश्वविद्यालय या संस्थान
  isGeneric: true
  nameExample:
    en: University of Delhi
    hi: दिल्ली विश्वविद्यालय
  pioDesignation:
    en: Deputy Registrar
    hi: उप कुलसचिव
  aliases: $central $university, iiit, iiser, iisc, nift, visva bharati, pondicherry $university,
    tezpur $university, nehu, bbau, eflu, manuu, garhwal $university, assam $university, tripura
    $university, manipur $university, mizoram $university, nagaland $university, sikkim $university,
    harisingh gour, guru ghasidas, central institute, rajiv gandhi $university, nalanda $university,
    hindi $university wardha, niper, nid, isi kolkata, iift, ftii, tiss
delhi-university:
  level: central
  name:
    en: University of Delhi
    hi: दिल्ली विश्वविद्यालय
  shortName: DU
  replaces: [central-university]
  stateCode: DL
  aliases: delhi $university, दिल्ली $university, डीयू, du sol, du $college, du $admission, du se, du
    ki, du ke, du me, from du, in du
jnu:
  level: central
  name:
    en: Jawaharlal Nehru University
    hi: जवाहरलाल नेहरू विश्वविद्यालय
  shortName: JNU
  replaces: [central-university]
  stateCode: DL
  aliases: जेएनयू
bhu:
  level: central
  name:
    en: Banaras Hindu University
    hi: काशी हिंदू विश्वविद्यालय
  shortName: BHU
  replaces: [central-university]
  aliases: बीएचयू, बनारस हिंदू $university
amu:
  level: central
  name:
    en: Aligarh Muslim University
    hi: अलीगढ़ मुस्लिम विश्वविद्यालय
  shortName: AMU
  replaces: [central-university]
  aliases: एएमयू, अलीगढ़ मुस्लिम $university
jamia:
  level: central
  name:
    en: Jamia Millia Islamia
    hi: जामिया मिल्लिया इस्लामिया
  shortName: JMI
  replaces: [central-university]
  stateCode: DL
  aliases: jamia, जामिया
allahabad-university:
  level: central
  name:
    en: University of Allahabad
    hi: इलाहाबाद विश्वविद्यालय
  replaces: [central-university]
  aliases: allahabad $university, इलाहाबाद $university
hyderabad-university:
  level: central
  name:
    en: University of Hyderabad
    hi: हैदराबाद विश्वविद्यालय
  shortName: UoH
  replaces: [central-university]
  aliases: hyderabad $university, hcu
ignou:
  level: central
  name:
    en: Indira Gandhi National Open University
    hi: इंदिरा गांधी राष्ट्रीय मुक्त विश्वविद्यालय
  shortName: IGNOU
  replaces: [central-university]
  aliases: इग्नू, ignu
iit:
  level: central
  name:
    en: Indian Institute of Technology
    hi: भारतीय प्रौद्योगिकी संस्थान
  shortName: IIT
  isGeneric: true
  replaces: [central-university]
  aliases: आईआईटी, gate $exam, gate $marks, jee advanced
nit:
  level: central
  name:
    en: National Institute of Technology
    hi: राष्ट्रीय प्रौद्योगिकी संस्थान
  shortName: NIT
  isGeneric: true
  replaces: [central-university]
  aliases: एनआईटी, mnnit, manit, mnit, vnit
iim:
  level: central
  name:
    en: Indian Institute of Management
    hi: भारतीय प्रबंध संस्थान
  shortName: IIM
  isGeneric: true
  replaces: [central-university]
  aliases: आईआईएम
csir:
  level: central
  name:
    en: Council of Scientific and Industrial Research
    hi: वैज्ञानिक तथा औद्योगिक अनुसंधान परिषद
  shortName: CSIR
icar:
  level: central
  name:
    en: Indian Council of Agricultural Research
    hi: भारतीय कृषि अनुसंधान परिषद
  shortName: ICAR
