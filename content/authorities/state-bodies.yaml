mcd:
  level: state
  name:
    en: Municipal Corporation of Delhi
    hi: दिल्ली नगर निगम
  shortName: MCD
  replaces: [municipality]
  stateCode: DL
  isStateDefault: true
  aliases: एमसीडी
bmc:
  level: state
  name:
    en: Brihanmumbai Municipal Corporation
    hi: बृहन्मुंबई महानगरपालिका
  shortName: BMC
  replaces: [municipality]
  stateCode: MH
  aliases: mcgm, बीएमसी
pmc:
  level: state
  name:
    en: Pune Municipal Corporation
    hi: पुणे महानगरपालिका
  shortName: PMC
  replaces: [municipality]
  stateCode: MH
bengaluru-corporation:
  level: state
  name:
    en: Bengaluru City Corporation (formerly BBMP)
    hi: बेंगलुरु नगर निगम (पूर्व बीबीएमपी)
  shortName: BBMP
  isGeneric: true
  nameExample:
    en: Bengaluru South City Corporation
    hi: बेंगलुरु दक्षिण नगर निगम
  replaces: [municipality]
  stateCode: KA
  aliases: greater bengaluru authority, बीबीएमपी
ghmc:
  level: state
  name:
    en: Greater Hyderabad Municipal Corporation
    hi: ग्रेटर हैदराबाद नगर निगम
  shortName: GHMC
  replaces: [municipality]
  stateCode: TS
chennai-corporation:
  level: state
  name:
    en: Greater Chennai Corporation
    hi: ग्रेटर चेन्नई नगर निगम
  shortName: GCC
  replaces: [municipality]
  stateCode: TN
  aliases: chennai corporation
kmc:
  level: state
  name:
    en: Kolkata Municipal Corporation
    hi: कोलकाता नगर निगम
  shortName: KMC
  replaces: [municipality]
  stateCode: WB
ahmedabad-corporation:
  level: state
  name:
    en: Ahmedabad Municipal Corporation
    hi: अहमदाबाद नगर निगम
  shortName: AMC
  replaces: [municipality]
  stateCode: GJ
delhi-jal-board:
  level: state
  name:
    en: Delhi Jal Board
    hi: दिल्ली जल बोर्ड
  shortName: DJB
  replaces: [water-board]
  stateCode: DL
  isStateDefault: true
bwssb:
  level: state
  name:
    en: Bangalore Water Supply and Sewerage Board
    hi: बेंगलुरु जल आपूर्ति एवं सीवरेज बोर्ड
  shortName: BWSSB
  replaces: [water-board]
  stateCode: KA
cmwssb:
  level: state
  name:
    en: Chennai Metropolitan Water Supply and Sewerage Board
    hi: चेन्नई महानगर जल आपूर्ति एवं सीवरेज बोर्ड
  shortName: CMWSSB
  replaces: [water-board]
  stateCode: TN
  aliases: metrowater, chennai metro water
mhada:
  level: state
  name:
    en: Maharashtra Housing and Area Development Authority
    hi: महाराष्ट्र गृहनिर्माण एवं क्षेत्र विकास प्राधिकरण
  shortName: MHADA
  replaces: [housing-board]
  stateCode: MH
  aliases: म्हाडा
msedcl:
  level: state
  name:
    en: Maharashtra State Electricity Distribution Company Limited
    hi: महाराष्ट्र राज्य विद्युत वितरण कंपनी लिमिटेड
  shortName: MSEDCL
  replaces: [electricity-company]
  stateCode: MH
  aliases: mseb, mahavitaran, महावितरण
uppcl:
  level: state
  name:
    en: Uttar Pradesh Power Corporation Limited
    hi: उत्तर प्रदेश पावर कॉर्पोरेशन लिमिटेड
  shortName: UPPCL
  replaces: [electricity-company]
  stateCode: UP
  aliases: यूपीपीसीएल
bescom:
  level: state
  name:
    en: Bangalore Electricity Supply Company Limited
    hi: बेंगलुरु विद्युत आपूर्ति कंपनी लिमिटेड
  shortName: BESCOM
  replaces: [electricity-company]
  stateCode: KA
dtc:
  level: state
  name:
    en: Delhi Transport Corporation
    hi: दिल्ली परिवहन निगम
  shortName: DTC
  replaces: [road-transport]
  stateCode: DL
  aliases: डीटीसी
msrtc:
  level: state
  name:
    en: Maharashtra State Road Transport Corporation
    hi: महाराष्ट्र राज्य मार्ग परिवहन महामंडल
  shortName: MSRTC
  replaces: [road-transport]
  stateCode: MH
upsrtc:
  level: state
  name:
    en: Uttar Pradesh State Road Transport Corporation
    hi: उत्तर प्रदेश राज्य सड़क परिवहन निगम
  shortName: UPSRTC
  replaces: [road-transport]
  stateCode: UP
  aliases: up roadways, यूपी रोडवेज
up-board:
  level: state
  name:
    en: Board of High School and Intermediate Education, Uttar Pradesh
    hi: माध्यमिक शिक्षा परिषद, उत्तर प्रदेश
  shortName: UPMSP
  replaces: [school-board]
  stateCode: UP
  isStateDefault: true
  aliases: up $board, यूपी बोर्ड
bihar-board:
  level: state
  name:
    en: Bihar School Examination Board
    hi: बिहार विद्यालय परीक्षा समिति
  shortName: BSEB
  replaces: [school-board]
  stateCode: BR
  isStateDefault: true
  aliases: bihar $board, बिहार बोर्ड
maharashtra-board:
  level: state
  name:
    en: Maharashtra State Board of Secondary and Higher Secondary Education
    hi: महाराष्ट्र राज्य माध्यमिक एवं उच्च माध्यमिक शिक्षा मंडल
  shortName: MSBSHSE
  replaces: [school-board]
  stateCode: MH
  isStateDefault: true
  aliases: maharashtra $board, maharashtra ssc, महाराष्ट्र बोर्ड
uppsc:
  level: state
  name:
    en: Uttar Pradesh Public Service Commission
    hi: उत्तर प्रदेश लोक सेवा आयोग
  shortName: UPPSC
  replaces: [state-service-commission]
  stateCode: UP
  aliases: uppcs, यूपीपीएससी
bpsc:
  level: state
  name:
    en: Bihar Public Service Commission
    hi: बिहार लोक सेवा आयोग
  shortName: BPSC
  replaces: [state-service-commission]
  stateCode: BR
  aliases: बीपीएससी
mppsc:
  level: state
  name:
    en: Madhya Pradesh Public Service Commission
    hi: मध्य प्रदेश लोक सेवा आयोग
  shortName: MPPSC
  replaces: [state-service-commission]
  stateCode: MP
  aliases: एमपीपीएससी
rpsc:
  level: state
  name:
    en: Rajasthan Public Service Commission
    hi: राजस्थान लोक सेवा आयोग
  shortName: RPSC
  replaces: [state-service-commission]
  stateCode: RJ
  aliases: आरपीएससी
mpsc:
  level: state
  name:
    en: Maharashtra Public Service Commission
    hi: महाराष्ट्र लोक सेवा आयोग
  shortName: MPSC
  replaces: [state-service-commission]
  stateCode: MH
  aliases: एमपीएससी
tnpsc:
  level: state
  name:
    en: Tamil Nadu Public Service Commission
    hi: तमिलनाडु लोक सेवा आयोग
  shortName: TNPSC
  replaces: [state-service-commission]
  stateCode: TN
