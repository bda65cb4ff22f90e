police:
  level: state
  name:
    en: District Police Office
    hi: ज़िला पुलिस कार्यालय
  isGeneric: true
  pioDesignation:
    en: Deputy Superintendent of Police
    hi: पुलिस उपाधीक्षक
  aliases: $police, sp $office, ssp, एसपी, पुलिस अधीक्षक, commissionerate police, एसएसपी,
    superintendent of police
traffic-police:
  level: state
  name:
    en: Traffic Police
    hi: यातायात पुलिस
  isGeneric: true
  pioDesignation:
    en: Assistant Commissioner of Police (Traffic)
    hi: सहायक पुलिस आयुक्त (यातायात)
  aliases: ट्रैफिक पुलिस
tehsil:
  level: state
  name:
    en: Tehsil Office (Revenue Department)
    hi: तहसील कार्यालय (राजस्व विभाग)
  isGeneric: true
  pioDesignation:
    en: Tehsildar
    hi: तहसीलदार
  aliases: tehsil, tahsil, tehsildar, tahsildar, taluk, taluka $office, mamlatdar, mro, circle
    officer, anchal, revenue $department, sdm, तहसील, तहसीलदार, अंचल, अंचलाधिकारी, राजस्व, एसडीएम,
    तालुका, taluka, co $office, सीओ $office, sdo, naib, नायब, mandal $office, tahasil, tehseel,
    tahasildar
collector:
  level: state
  name:
    en: Office of the District Collector
    hi: ज़िला कलेक्टर कार्यालय
  shortName: DM
  isGeneric: true
  pioDesignation:
    en: Additional Collector
    hi: अपर कलेक्टर
  aliases: collector, collectorate, district magistrate, jiladhikari, कलेक्टर, कलेक्ट्रेट, जिलाधिकारी, डीएम
  terms:
    defining: arms $licence, gun $licence, शस्त्र $licence, बंदूक $licence, bandook $licence
planning-office:
  level: state
  name:
    en: District Planning Office
    hi: ज़िला योजना कार्यालय
  isGeneric: true
  pioDesignation:
    en: District Planning Officer
    hi: ज़िला योजना अधिकारी
land-acquisition-office:
  level: state
  name:
    en: Land Acquisition Office (District Collector)
    hi: भू-अर्जन कार्यालय (ज़िला कलेक्टर)
  isGeneric: true
  pioDesignation:
    en: Land Acquisition Officer
    hi: भू-अर्जन अधिकारी
sub-registrar:
  level: state
  name:
    en: Sub-Registrar's Office (Registration and Stamps Department)
    hi: उप-पंजीयक कार्यालय (पंजीयन एवं स्टांप विभाग)
  shortName: SRO
  isGeneric: true
  pioDesignation:
    en: Sub-Registrar
    hi: उप-पंजीयक
  aliases: sub registrar, subregistrar, सब रजिस्ट्रार, उप निबंधक, उप पंजीयक
municipality:
  level: state
  name:
    en: Municipal Corporation or Council
    hi: नगर निगम या नगरपालिका
  isGeneric: true
  nameExample:
    en: Pune Municipal Corporation
    hi: नगर निगम, पटना
  pioDesignation:
    en: Executive Officer
    hi: अधिशासी अधिकारी
  aliases: municipal, municipality, city corporation, corporation $office, nagar nigam, nagarnigam,
    nagar palika, nagarpalika, mahanagarpalika, nagar parishad, nagar $panchayat, town $panchayat,
    corporator, councillor, parshad, नगर निगम, नगर पालिका, नगरपालिका, महानगरपालिका, नगर परिषद, नगर
    पंचायत, पार्षद, सभासद, nigam, निगम, palika, पालिका, muncipal, muncipality, munciple, नगरनिगम,
    ndmc, pcmc, nmmc, kdmc, gvmc, lmc, imc, jmc, mcg, ulb, nagarsevak, नगरसेवक
gram-panchayat:
  level: state
  name:
    en: Gram Panchayat
    hi: ग्राम पंचायत
  isGeneric: true
  pioDesignation:
    en: Panchayat Secretary
    hi: पंचायत सचिव
  aliases: $panchayat
block-office:
  level: state
  name:
    en: Block Development Office
    hi: खंड विकास कार्यालय
  shortName: BDO
  isGeneric: true
  pioDesignation:
    en: Block Development Officer
    hi: खंड विकास अधिकारी
  aliases: block $office, janpad $panchayat, $panchayat samiti, बीडीओ, प्रखंड, ब्लॉक $office, जनपद
    पंचायत, पंचायत समिति
zila-parishad:
  level: state
  name:
    en: Zila Parishad
    hi: ज़िला परिषद
  isGeneric: true
  pioDesignation:
    en: Deputy Chief Executive Officer
    hi: उप मुख्य कार्यपालक अधिकारी
  aliases: zilla parishad, jila $panchayat, जिला पंचायत
public-works:
  level: state
  name:
    en: Public Works Department
    hi: लोक निर्माण विभाग
  shortName: PWD
  isGeneric: true
  pioDesignation:
    en: Executive Engineer
    hi: अधिशासी अभियंता
  aliases: पीडब्ल्यूडी, $state highway, राज्य राजमार्ग, स्टेट हाईवे
rural-works:
  level: state
  name:
    en: Rural Works Department
    hi: ग्रामीण कार्य विभाग
  isGeneric: true
  pioDesignation:
    en: Executive Engineer
    hi: अधिशासी अभियंता
  aliases: pmgsy, gram sadak $scheme, ग्राम सड़क योजना, पीएमजीएसवाई
development-authority:
  level: state
  name:
    en: Urban Development Authority
    hi: नगर विकास प्राधिकरण
  isGeneric: true
  nameExample:
    en: Lucknow Development Authority
    hi: लखनऊ विकास प्राधिकरण
  pioDesignation:
    en: Town Planner
    hi: नगर नियोजक
  aliases: development authority, vikas pradhikaran, विकास प्राधिकरण, noida authority, lda, jda, gda,
    huda, hsvp, hmda, cmda, cidco, dtcp, एलडीए, जेडीए
housing-board:
  level: state
  name:
    en: State Housing Board
    hi: राज्य आवास बोर्ड
  isGeneric: true
  nameExample:
    en: Rajasthan Housing Board
    hi: राजस्थान आवासन मंडल
  pioDesignation:
    en: Estate Officer
    hi: संपदा अधिकारी
  aliases: housing board, $awas vikas, आवास विकास, हाउसिंग बोर्ड, आवासन मंडल, slum rehabilitation, sra
water-board:
  level: state
  name:
    en: Water Supply and Sewerage Board
    hi: जल आपूर्ति एवं सीवरेज बोर्ड
  isGeneric: true
  nameExample:
    en: Delhi Jal Board
    hi: दिल्ली जल बोर्ड
  pioDesignation:
    en: Executive Engineer
    hi: अधिशासी अभियंता
  aliases: $water $board, water authority, jal nigam, jal sansthan, jalkal, जल निगम, जल संस्थान, जलकल
public-health-engineering:
  level: state
  name:
    en: Public Health Engineering Department (Rural Water Supply)
    hi: लोक स्वास्थ्य अभियांत्रिकी विभाग (ग्रामीण जल आपूर्ति)
  shortName: PHED
  isGeneric: true
  pioDesignation:
    en: Executive Engineer
    hi: अधिशासी अभियंता
  aliases: जलदाय, पीएचई, jalday
electricity-company:
  level: state
  name:
    en: State Electricity Distribution Company
    hi: राज्य विद्युत वितरण कंपनी
  shortName: DISCOM
  isGeneric: true
  nameExample:
    en: Jaipur Vidyut Vitran Nigam Limited
    hi: जयपुर विद्युत वितरण निगम लिमिटेड
  pioDesignation:
    en: Executive Engineer
    hi: अधिशासी अभियंता
  aliases: $power $board, $power $department, jvvnl, avvnl, dhbvn, uhbvn, pspcl, kseb, wbsedcl,
    nbpdcl, sbpdcl, mpeb, tneb, tangedco, tsspdcl, apspdcl, jbvnl, cspdcl, upcl, pgvcl, ugvcl,
    hescom, mescom, apdcl, kesco, $power nigam, $power निगम, $power $office, $power $employer,
    mvvnl, pvvnl, dvvnl, puvvnl, jdvvnl, dgvcl, mgvcl, gescom, tgspdcl, hpsebl, jpdcl
electricity-regulator:
  level: state
  name:
    en: State Electricity Regulatory Commission
    hi: राज्य विद्युत नियामक आयोग
  shortName: SERC
  isGeneric: true
  nameExample:
    en: Delhi Electricity Regulatory Commission
    hi: दिल्ली विद्युत विनियामक आयोग
  pioDesignation:
    en: Secretary
    hi: सचिव
  aliases: derc, merc
  regulatedBodies: bses, brpl, bypl, tata power, tpddl, adani $power, torrent power, cesc, बीएसईएस, टाटा पावर
supply-office:
  level: state
  name:
    en: District Supply Office (Food and Civil Supplies Department)
    hi: ज़िला आपूर्ति कार्यालय (खाद्य एवं नागरिक आपूर्ति विभाग)
  shortName: DSO
  isGeneric: true
  pioDesignation:
    en: District Supply Officer
    hi: ज़िला आपूर्ति अधिकारी
  aliases: civil supplies, food $department, खाद्य विभाग, रसद विभाग, पूर्ति निरीक्षक
transport-office:
  level: state
  name:
    en: Regional Transport Office
    hi: क्षेत्रीय परिवहन कार्यालय
  shortName: RTO
  isGeneric: true
  pioDesignation:
    en: Assistant Regional Transport Officer
    hi: सहायक क्षेत्रीय परिवहन अधिकारी
  aliases: arto, dto, rta, आरटीओ, transport $department, parivahan, परिवहन विभाग
road-transport:
  level: state
  name:
    en: State Road Transport Corporation
    hi: राज्य सड़क परिवहन निगम
  shortName: SRTC
  isGeneric: true
  nameExample:
    en: Delhi Transport Corporation
    hi: दिल्ली परिवहन निगम
  pioDesignation:
    en: Depot Manager
    hi: डिपो प्रबंधक
  aliases: roadways, रोडवेज, rtc, ksrtc, gsrtc, rsrtc, apsrtc, tsrtc, tgsrtc, tnstc, hrtc, bmtc, prtc,
    mtc, parivahan nigam, परिवहन निगम
election-office:
  level: state
  name:
    en: Electoral Registration Office (District Election Office)
    hi: निर्वाचक रजिस्ट्रीकरण कार्यालय (ज़िला निर्वाचन कार्यालय)
  shortName: ERO
  isGeneric: true
  pioDesignation:
    en: Assistant Electoral Registration Officer
    hi: सहायक निर्वाचक रजिस्ट्रीकरण अधिकारी
agriculture-office:
  level: state
  name:
    en: District Agriculture Office
    hi: ज़िला कृषि कार्यालय
  isGeneric: true
  pioDesignation:
    en: District Agriculture Officer
    hi: ज़िला कृषि अधिकारी
  aliases: $farmer $department, horticulture, उद्यान विभाग
market-committee:
  level: state
  name:
    en: Agricultural Produce Market Committee (Mandi)
    hi: कृषि उपज मंडी समिति
  shortName: APMC
  isGeneric: true
  pioDesignation:
    en: Market Secretary
    hi: मंडी सचिव
  aliases: mandi, मंडी
cane-office:
  level: state
  name:
    en: District Cane Office (Sugarcane Department)
    hi: ज़िला गन्ना कार्यालय
  isGeneric: true
  pioDesignation:
    en: District Cane Officer
    hi: ज़िला गन्ना अधिकारी
  aliases: sugarcane, cane, ganna, ganne, sugar mill, गन्ना, गन्ने, चीनी मिल
irrigation-department:
  level: state
  name:
    en: Irrigation and Water Resources Department
    hi: सिंचाई एवं जल संसाधन विभाग
  isGeneric: true
  pioDesignation:
    en: Executive Engineer
    hi: अधिशासी अभियंता
animal-husbandry:
  level: state
  name:
    en: Animal Husbandry Department
    hi: पशुपालन विभाग
  isGeneric: true
  pioDesignation:
    en: Chief Veterinary Officer
    hi: मुख्य पशु चिकित्सा अधिकारी
  terms:
    defining: veterinary, vet, pashupalan, पशुपालन, $cattle $hospital, $cattle $doctor, $cattle
      vaccination, $cattle टीका, $cattle टीकाकरण, $cattle $treatment, $cattle $subsidy, $cattle
      $insurance, gaushala, गौशाला, गोशाला, lumpy, लंपी, dairy $scheme, डेयरी $scheme, dairy
      $subsidy, डेयरी $subsidy, poultry $subsidy, $cattle palan, $cattle पालन, $cattle $medicine
fisheries-department:
  level: state
  name:
    en: Fisheries Department
    hi: मत्स्य विभाग
  isGeneric: true
  terms:
    defining: fisheries, fisherman, fishermen, fish $farmer, machhli palan, मछली पालन, मछुआरा, मत्स्य
forest-office:
  level: state
  name:
    en: Divisional Forest Office (Forest Department)
    hi: वन मंडल कार्यालय (वन विभाग)
  shortName: DFO
  isGeneric: true
  pioDesignation:
    en: Divisional Forest Officer
    hi: वन मंडल अधिकारी
  aliases: forest $department, van $department, वन विभाग
mining-office:
  level: state
  name:
    en: District Mining Office (Mines and Geology Department)
    hi: ज़िला खनन कार्यालय (खान एवं भूविज्ञान विभाग)
  isGeneric: true
  pioDesignation:
    en: District Mining Officer
    hi: ज़िला खनन अधिकारी
  terms:
    defining: mining, quarry, quarrying, khanan, खनन, खदान, sand $illegal, sand mafia, बालू, रेत, बजरी,
      balu, bajri
excise-office:
  level: state
  name:
    en: District Excise Office
    hi: ज़िला आबकारी कार्यालय
  isGeneric: true
  pioDesignation:
    en: District Excise Officer
    hi: ज़िला आबकारी अधिकारी
  terms:
    defining: liquor, liquor $shop, wine $shop, bar $licence, sharab, sharab $shop, sharab theka, daru,
      शराब, शराब $shop, शराब ठेका, दारू, abkari, आबकारी, tasmac
social-welfare:
  level: state
  name:
    en: District Social Welfare Office
    hi: ज़िला समाज कल्याण कार्यालय
  isGeneric: true
  pioDesignation:
    en: District Social Welfare Officer
    hi: ज़िला समाज कल्याण अधिकारी
  aliases: social welfare, samaj kalyan, समाज कल्याण
tribal-welfare:
  level: state
  name:
    en: Tribal Welfare Department
    hi: आदिवासी कल्याण विभाग
  isGeneric: true
  aliases: forest rights, van adhikar, वन अधिकार, वनाधिकार
child-development:
  level: state
  name:
    en: Child Development Project Office (Women and Child Development Department)
    hi: बाल विकास परियोजना कार्यालय (महिला एवं बाल विकास विभाग)
  shortName: CDPO
  isGeneric: true
  pioDesignation:
    en: Child Development Project Officer
    hi: बाल विकास परियोजना अधिकारी
  aliases: icds, बाल विकास
education-office:
  level: state
  name:
    en: District Education Office (School Education Department)
    hi: ज़िला शिक्षा कार्यालय (स्कूल शिक्षा विभाग)
  shortName: DEO
  isGeneric: true
  pioDesignation:
    en: District Education Officer
    hi: ज़िला शिक्षा अधिकारी
  aliases: education $department, shiksha $department, शिक्षा विभाग, bsa, beo, dios, बीएसए
school-board:
  level: state
  name:
    en: State Board of Secondary Education
    hi: राज्य माध्यमिक शिक्षा बोर्ड
  isGeneric: true
  nameExample:
    en: Bihar School Examination Board
    hi: बिहार विद्यालय परीक्षा समिति
  pioDesignation:
    en: Deputy Secretary (Examinations)
    hi: उप सचिव (परीक्षा)
  aliases: $state $board, mp $board, rajasthan $board, haryana $board, gujarat $board, punjab $board,
    jharkhand $board, ssc $board, ssc hsc, ssc $marksheet, rbse, mpbse, hbse, pseb, gseb, jac,
    cgbse, kseab, wbbse, sslc, hsc, puc $exam, एमपी बोर्ड, राजस्थान बोर्ड, हरियाणा बोर्ड, माध्यमिक
    शिक्षा
state-university:
  level: state
  name:
    en: State University
    hi: राज्य विश्वविद्यालय
  isGeneric: true
  nameExample:
    en: University of Lucknow
    hi: लखनऊ विश्वविद्यालय
  pioDesignation:
    en: Deputy Registrar (Examinations)
    hi: उप कुलसचिव (परीक्षा)
  aliases: $university, aktu, vtu, rgpv, jntu, gtu, ccsu, sppu, mdu, davv, csjmu, lnmu, ggsipu, dtu,
    makaut, ktu, osmania, delhi technological $university, semester, sem, सेमेस्टर, anna university,
    डीएवीवी, एकेटीयू, ba, bsc, bcom, btech, msc, mba, llb, b com, b sc, b tech, b ed, बीए, बीएससी,
    बीकॉम, बीएड, एमए, बीटेक, स्नातक, graduation
higher-education:
  level: state
  name:
    en: State Higher Education Department
    hi: राज्य उच्च शिक्षा विभाग
  isGeneric: true
  nameExample:
    en: Higher Education Department, Haryana
    hi: उच्चतर शिक्षा विभाग, हरियाणा
  aliases: $government $college, degree $college
technical-education:
  level: state
  name:
    en: Directorate of Technical Education and Training
    hi: तकनीकी शिक्षा एवं प्रशिक्षण निदेशालय
  isGeneric: true
  terms:
    defining: iti, आईटीआई, mht cet, kcet, eamcet, $state counselling, $state quota counselling
state-service-commission:
  level: state
  name:
    en: State Public Service Commission
    hi: राज्य लोक सेवा आयोग
  shortName: PSC
  isGeneric: true
  nameExample:
    en: Bihar Public Service Commission
    hi: बिहार लोक सेवा आयोग
  pioDesignation:
    en: Deputy Secretary
    hi: उप सचिव
  aliases: pcs, ras, kpsc, gpsc, hpsc, jpsc, opsc, appsc, tspsc, tgpsc, cgpsc, ukpsc, wbpsc, wbcs,
    hppsc, ppsc, apsc, jkpsc, पीएससी, पीसीएस, आरएएस, लोक सेवा आयोग
state-selection-board:
  level: state
  name:
    en: State Subordinate Services Selection Board
    hi: राज्य अधीनस्थ सेवा चयन बोर्ड
  isGeneric: true
  nameExample:
    en: Haryana Staff Selection Commission
    hi: हरियाणा कर्मचारी चयन आयोग
  pioDesignation:
    en: Deputy Secretary
    hi: उप सचिव
  aliases: upsssc, hssc, bssc, jssc, ossc, osssc, uksssc, wbssc, rsmssb, rssb, dsssb, jkssb, psssb,
    vyapam, mpesb, mppeb, bihar ssc, haryana ssc, bengal ssc, व्यापम, व्यापमं, अधीनस्थ सेवा, चयन
    बोर्ड, यूपीएसएसएससी
police-recruitment-board:
  level: state
  name:
    en: State Police Recruitment Board
    hi: राज्य पुलिस भर्ती बोर्ड
  isGeneric: true
  nameExample:
    en: West Bengal Police Recruitment Board
    hi: पश्चिम बंगाल पुलिस भर्ती बोर्ड
  replaces: [state-service-commission]
  aliases: $police $recruitment, $police constable $recruitment, $police constable $exam, सिपाही
    भर्ती, sipahi $recruitment, upprpb, csbc
district-hospital:
  level: state
  name:
    en: Government Hospital (Health Department)
    hi: सरकारी अस्पताल (स्वास्थ्य विभाग)
  isGeneric: true
  nameExample:
    en: District Hospital, Sitapur
    hi: ज़िला अस्पताल, सीतापुर
  pioDesignation:
    en: Medical Superintendent
    hi: चिकित्सा अधीक्षक
  aliases: district $hospital, civil $hospital, jila $hospital, sadar $hospital, जिला $hospital, सदर
    $hospital
health-office:
  level: state
  name:
    en: District Health Office
    hi: ज़िला स्वास्थ्य कार्यालय
  shortName: CMO
  isGeneric: true
  pioDesignation:
    en: Chief Medical Officer
    hi: मुख्य चिकित्सा अधिकारी
  aliases: cmho, civil surgeon, health $department, सीएमओ, स्वास्थ्य विभाग, सिविल सर्जन,
    chief medical officer, मुख्य चिकित्सा अधिकारी
medical-council:
  level: state
  name:
    en: State Medical Council
    hi: राज्य चिकित्सा परिषद
  isGeneric: true
  nameExample:
    en: Rajasthan Medical Council
    hi: राजस्थान मेडिकल काउंसिल
  pioDesignation:
    en: Registrar
    hi: रजिस्ट्रार
  aliases: medical council
state-health-agency:
  level: state
  name:
    en: State Health Agency (Ayushman Bharat)
    hi: राज्य स्वास्थ्य एजेंसी (आयुष्मान भारत)
  isGeneric: true
  nameExample:
    en: State Health Agency, Kerala
    hi: राज्य स्वास्थ्य एजेंसी, केरल
food-safety:
  level: state
  name:
    en: State Food Safety and Drug Administration
    hi: राज्य खाद्य सुरक्षा एवं औषधि प्रशासन
  shortName: FDA
  isGeneric: true
  nameExample:
    en: Food and Drug Administration, Maharashtra
    hi: खाद्य एवं औषधि प्रशासन, महाराष्ट्र
  pioDesignation:
    en: Designated Officer
    hi: अभिहित अधिकारी
  terms:
    defining: adulteration, adulterated, milawat, milawati, मिलावट, मिलावटी, food safety, drug
      inspector, fake $medicine, expired $medicine $shop, nakli $medicine, नकली $medicine, नकली दूध,
      medical store, chemist, मेडिकल स्टोर, restaurant hygiene, restaurant food, stale food
legal-metrology:
  level: state
  name:
    en: Legal Metrology Department (Weights and Measures)
    hi: विधिक माप विज्ञान विभाग (बाट एवं माप)
  isGeneric: true
  terms:
    defining: mrp, weights measures, बाट माप, नाप तौल, एमआरपी
cooperative-registrar:
  level: state
  name:
    en: Registrar of Cooperative Societies
    hi: सहकारी समितियों के रजिस्ट्रार
  shortName: RCS
  isGeneric: true
  pioDesignation:
    en: Deputy Registrar
    hi: उप रजिस्ट्रार
rera:
  level: state
  name:
    en: State Real Estate Regulatory Authority
    hi: राज्य भू-संपदा विनियामक प्राधिकरण
  shortName: RERA
  isGeneric: true
  nameExample:
    en: Real Estate Regulatory Authority, Bihar
    hi: भू-संपदा विनियामक प्राधिकरण, बिहार
  pioDesignation:
    en: Secretary
    hi: सचिव
  aliases: maharera, uprera, hrera, रेरा
labour-office:
  level: state
  name:
    en: Labour Department (Office of the Labour Commissioner)
    hi: श्रम विभाग (श्रम आयुक्त कार्यालय)
  isGeneric: true
  pioDesignation:
    en: Assistant Labour Commissioner
    hi: सहायक श्रम आयुक्त
  aliases: $labour $department, $labour $office, $labour commissioner, $labour $court, श्रम आयुक्त
pollution-board:
  level: state
  name:
    en: State Pollution Control Board
    hi: राज्य प्रदूषण नियंत्रण बोर्ड
  shortName: SPCB
  isGeneric: true
  nameExample:
    en: Punjab Pollution Control Board
    hi: पंजाब प्रदूषण नियंत्रण बोर्ड
  pioDesignation:
    en: Regional Officer
    hi: क्षेत्रीय अधिकारी
  aliases: pcb, mpcb, dpcc, kspcb, tnpcb, uppcb, gpcb
district-court:
  level: state
  name:
    en: District Court
    hi: ज़िला न्यायालय
  isGeneric: true
high-court:
  level: state
  name:
    en: High Court
    hi: उच्च न्यायालय
  isGeneric: true
  pioDesignation:
    en: Deputy Registrar
    hi: उप रजिस्ट्रार
  trap:
    en: Each High Court has its own RTI fees, forms and portal. The state’s do not apply.
    hi: हर उच्च न्यायालय के अपने आरटीआई शुल्क, प्रपत्र और पोर्टल हैं। राज्य के नियम यहाँ लागू नहीं होते।
  replaces: [district-court]
  aliases: highcourt, हाईकोर्ट, हाई कोर्ट
consumer-commission:
  level: state
  name:
    en: District Consumer Disputes Redressal Commission
    hi: ज़िला उपभोक्ता विवाद प्रतितोष आयोग
  isGeneric: true
  replaces: [district-court]
  aliases: consumer $court, consumer forum, consumer commission, upbhokta forum, उपभोक्ता फोरम,
    उपभोक्ता आयोग
prisons-department:
  level: state
  name:
    en: Prisons Department
    hi: कारागार विभाग
  isGeneric: true
  pioDesignation:
    en: Jail Superintendent
    hi: जेल अधीक्षक
  terms:
    defining: jail, prison, prisoner, parole, undertrial, furlough, kaidi, जेल, कैदी, पैरोल, कारागार
endowments-department:
  level: state
  name:
    en: Religious Endowments Department
    hi: धर्मस्व विभाग
  isGeneric: true
  terms:
    defining: temple trust, temple $spend, temple donation, mandir trust, devasthan, devaswom, मंदिर
      ट्रस्ट, मंदिर चढ़ावा, देवस्थान
waqf-board:
  level: state
  name:
    en: State Waqf Board
    hi: राज्य वक्फ बोर्ड
  isGeneric: true
  nameExample:
    en: Delhi Waqf Board
    hi: दिल्ली वक्फ बोर्ड
  terms:
    defining: waqf, wakf, वक्फ
charity-commissioner:
  level: state
  name:
    en: Charity Commissioner or Registrar of Societies
    hi: चैरिटी आयुक्त या सोसाइटी रजिस्ट्रार
  isGeneric: true
  nameExample:
    en: Charity Commissioner, Maharashtra
    hi: चैरिटी आयुक्त, महाराष्ट्र
  terms:
    defining: ngo, charitable trust, charity commissioner, एनजीओ
industries-centre:
  level: state
  name:
    en: District Industries Centre
    hi: ज़िला उद्योग केंद्र
  shortName: DIC
  isGeneric: true
  pioDesignation:
    en: General Manager
    hi: महाप्रबंधक
  terms:
    defining: udyog $department, उद्योग विभाग, industrial $subsidy
employment-office:
  level: state
  name:
    en: District Employment Office
    hi: ज़िला रोज़गार कार्यालय
  isGeneric: true
  terms:
    defining: employment exchange, unemployment allowance, berojgari bhatta, बेरोजगारी भत्ता, सेवायोजन,
      rojgar $office, रोजगार कार्यालय
livelihood-mission:
  level: state
  name:
    en: State Rural Livelihoods Mission (Rural Development Department)
    hi: राज्य ग्रामीण आजीविका मिशन (ग्रामीण विकास विभाग)
  shortName: SRLM
  isGeneric: true
  terms:
    defining: self help group, shg, nrlm, jeevika, ajeevika, sahayata samuh, सहायता समूह, आजीविका, जीविका
treasury:
  level: state
  name:
    en: Treasury and Pension Directorate
    hi: कोषागार एवं पेंशन निदेशालय
  isGeneric: true
  pioDesignation:
    en: Treasury Officer
    hi: कोषाधिकारी
  aliases: treasury, koshagar, कोषागार, ट्रेजरी, कोषालय
state-department:
  level: state
  name:
    en: State Government Department
    hi: राज्य सरकार का विभाग
  isGeneric: true
  nameExample:
    en: Education Department, Bihar
    hi: शिक्षा विभाग, बिहार
  pioDesignation:
    en: Head of Office
    hi: कार्यालय प्रमुख
chief-minister:
  level: state
  name:
    en: Chief Minister's Office
    hi: मुख्यमंत्री कार्यालय
  isGeneric: true
  terms:
    strong: cm helpline, cm $office, cm window, cm portal, cm relief fund, chief minister relief, chief
      minister $complaint, jansunwai, जनसुनवाई, सीएम हेल्पलाइन, मुख्यमंत्री हेल्पलाइन, मुख्यमंत्री
      राहत कोष, मुख्यमंत्री पोर्टल
state-tax:
  level: state
  name:
    en: State GST (Commercial Tax) Department
    hi: राज्य जीएसटी (वाणिज्यिक कर) विभाग
  shortName: SGST
  isGeneric: true
  pioDesignation:
    en: Assistant Commissioner
    hi: सहायक आयुक्त
  replaces: [central-gst]
  aliases: $state gst, $state $tax, commercial $tax, sales $tax, professional $tax, vat, वाणिज्य कर,
    राज्य जीएसटी
