# Terms that locate a problem. The words of an ignored phrase are no evidence by themselves.

rural: $village, $sarpanch, $panchayat, handpump, hand pump, हैंडपंप, चापाकल, khet, खेत, farmland,
  chakroad, चकरोड, चारागाह, गोचर, grazing, jal jeevan, जल जीवन, nal jal, नल जल, pmgsy, kharanja,
  खड़ंजा, patwari, पटवारी, lekhpal, लेखपाल
ignored: pradhan mantri, प्रधान मंत्री, delhi public school, दिल्ली पब्लिक स्कूल, toll free, टोल
  फ्री, के आधार पर, ke aadhar par, ke adhar par, jal gaya, jal gayi, jal gya, jal gai, jal gaye, jal
  rahi, jal raha, जल गया, जल गई, जल गयी, जल गए, जल रही, जल रहा, field office, field officer, field
  verification, on paper, blood bank, ब्लड बैंक, river bank, गुजरते, $income $tax payer, $income
  taxpayer, आयकर दाता, submitted $death $certificate, gave $death $certificate, given $death
  $certificate, $death $certificate submitted, $death $certificate $deposit, $death $certificate
  पत्र $deposit, $death $certificate patra $deposit, submitted $birth $certificate, gave $birth
  $certificate, submitted $caste $certificate, submitted $income $certificate, submitted $disabled
  $certificate, submitted $aadhaar, gave $aadhaar, submitted $pan, submitted fir, fir bhi, fir se,
  fir b, fir maine, fir hamne, fir bola, fir unhone, aur fir, to fir
states:
  AP: andhra, आंध्र, visakhapatnam, vizag, vijayawada, guntur, tirupati, nellore, kurnool, kakinada,
    rajahmundry, anantapur, kadapa, chittoor, विशाखापत्तनम, विजयवाड़ा, तिरुपति
  AR: arunachal, अरुणाचल, itanagar, ईटानगर, tawang, pasighat
  AS: guwahati, गुवाहाटी, dibrugarh, silchar, jorhat, tezpur, nagaon, आसाम
  BR: patna, पटना, muzaffarpur, मुजफ्फरपुर, bhagalpur, भागलपुर, darbhanga, दरभंगा, purnia, पूर्णिया,
    begusarai, बेगूसराय, samastipur, समस्तीपुर, siwan, सीवान, chhapra, छपरा, motihari, मोतिहारी,
    madhubani, मधुबनी, nalanda, नालंदा, sitamarhi, सीतामढ़ी, katihar, कटिहार, buxar, बक्सर
  CG: chattisgarh, raipur, रायपुर, bhilai, भिलाई, korba, कोरबा, bastar, बस्तर, raigarh, rajnandgaon,
    राजनांदगांव, ambikapur
  GA: panaji, panjim, पणजी, margao, mapusa, vasco
  GJ: gujrat, ahmedabad, अहमदाबाद, surat, vadodara, वडोदरा, rajkot, राजकोट, gandhinagar, bhavnagar,
    jamnagar, junagadh, kutch, mehsana
  HR: gurgaon, gurugram, गुड़गांव, गुरुग्राम, faridabad, फरीदाबाद, panipat, पानीपत, rohtak, रोहतक,
    hisar, हिसार, karnal, करनाल, ambala, अंबाला, sonipat, सोनीपत, panchkula, पंचकूला, rewari,
    रेवाड़ी, bhiwani, भिवानी, sirsa, सिरसा, kurukshetra, jind
  HP: himachal, हिमाचल, shimla, शिमला, kangra, कांगड़ा, solan, सोलन, kullu, कुल्लू, manali
  JH: ranchi, रांची, jamshedpur, जमशेदपुर, dhanbad, धनबाद, bokaro, बोकारो, hazaribagh, हजारीबाग,
    deoghar, देवघर, giridih, गिरिडीह, palamu, पलामू, dumka
  KA: bengaluru, bangalore, banglore, बेंगलुरु, बैंगलोर, mysuru, mysore, मैसूर, mangaluru, mangalore,
    hubli, hubballi, dharwad, belagavi, belgaum, kalaburagi, gulbarga, tumkur, udupi, shimoga,
    davangere, ballari, whitefield
  KL: thiruvananthapuram, trivandrum, तिरुवनंतपुरम, kochi, cochin, कोच्चि, ernakulam, kozhikode,
    calicut, thrissur, kollam, kannur, kottayam, palakkad, malappuram, alappuzha, wayanad
  MP: in mp, mp me, mp mein, एमपी में, मध्यप्रदेश, मप्र, bhopal, भोपाल, indore, इंदौर, gwalior,
    ग्वालियर, jabalpur, जबलपुर, ujjain, उज्जैन, rewa, रीवा, satna, सतना, ratlam, रतलाम, chhindwara,
    छिंदवाड़ा, morena, मुरैना, vidisha, विदिशा, dewas, देवास
  MH: mumbai, bombay, मुंबई, pune, पुणे, nagpur, नागपुर, nashik, नासिक, in thane, thane west, thane
    east, thane city, ठाणे, solapur, सोलापुर, kolhapur, कोल्हापुर, satara, सातारा, sangli, amravati,
    nanded, latur, jalgaon, akola, ahmednagar, sambhajinagar, pimpri, dombivli, vasai, panvel,
    andheri east, andheri west, borivali, yavatmal
  MN: imphal, इंफाल
  ML: shillong, शिलांग
  MZ: aizawl, आइजोल
  NL: kohima, कोहिमा, dimapur
  OD: orissa, उड़ीसा, bhubaneswar, भुवनेश्वर, cuttack, कटक, rourkela, sambalpur, berhampur, balasore,
    ganjam, kalahandi
  PB: ludhiana, लुधियाना, amritsar, अमृतसर, jalandhar, जालंधर, patiala, पटियाला, bathinda, बठिंडा,
    mohali, मोहाली, hoshiarpur, sangrur, pathankot
  RJ: jaipur, जयपुर, jodhpur, जोधपुर, udaipur, उदयपुर, in kota, ajmer, अजमेर, bikaner, बीकानेर, alwar,
    अलवर, bhilwara, भीलवाड़ा, sikar, सीकर, barmer, बाड़मेर, nagaur, नागौर, bharatpur, भरतपुर,
    jhunjhunu, झुंझुनू, jaisalmer
  SK: gangtok, गंगटोक
  TN: tamilnadu, chennai, चेन्नई, coimbatore, कोयंबटूर, madurai, मदुरै, trichy, tiruchirappalli,
    salem, tirunelveli, vellore, thanjavur, tiruppur, tambaram, kanchipuram, thoothukudi
  TS: hyderabad, हैदराबाद, secunderabad, सिकंदराबाद, warangal, karimnagar, nizamabad, khammam,
    nalgonda, rangareddy
  TR: agartala, अगरतला
  UP: in up, up me, up mein, up ke, up ki, up police, up government, up govt, यूपी, उप्र, उत्तरप्रदेश,
    lucknow, लखनऊ, kanpur, कानपुर, varanasi, banaras, वाराणसी, बनारस, prayagraj, allahabad,
    प्रयागराज, इलाहाबाद, agra, आगरा, meerut, मेरठ, noida, नोएडा, ghaziabad, गाजियाबाद, gorakhpur,
    गोरखपुर, bareilly, बरेली, aligarh, अलीगढ़, moradabad, मुरादाबाद, jhansi, झांसी, mathura, मथुरा,
    ayodhya, अयोध्या, saharanpur, सहारनपुर, azamgarh, आजमगढ़, jaunpur, जौनपुर, sitapur, सीतापुर,
    hardoi, हरदोई, ballia, बलिया, unnao, उन्नाव, barabanki, बाराबंकी, muzaffarnagar, मुजफ्फरनगर,
    gonda, गोंडा, deoria, देवरिया, raebareli, रायबरेली
  UK: uttaranchal, dehradun, देहरादून, haridwar, हरिद्वार, haldwani, हल्द्वानी, nainital, नैनीताल,
    roorkee, रुड़की, rishikesh, ऋषिकेश, almora, अल्मोड़ा
  WB: bengal, बंगाल, kolkata, calcutta, कोलकाता, howrah, हावड़ा, siliguri, सिलीगुड़ी, durgapur,
    asansol, darjeeling, malda, murshidabad, hooghly, parganas
  AN: andaman, nicobar, अंडमान, port blair
  DH: silvassa, nagar haveli, daman, diu, सिलवासा
  DL: dilli, dehli, देहली, rohini, रोहिणी, janakpuri, जनकपुरी, karol bagh, करोल बाग, lajpat nagar,
    लाजपत नगर, shahdara, शाहदरा, najafgarh, नजफगढ़, mayur vihar, मयूर विहार, uttam nagar, उत्तम नगर,
    connaught place, chandni chowk, चांदनी चौक, pitampura, vasant kunj, okhla, ओखला, burari,
    बुराड़ी, narela, saket, sangam vihar, dwarka sector, seelampur, jahangirpuri, mehrauli,
    paharganj, laxmi nagar, लक्ष्मी नगर
  JK: jammu, kashmir, जम्मू, कश्मीर, srinagar, श्रीनगर, anantnag, baramulla
  LA: leh, लेह, kargil, कारगिल
  LD: kavaratti
  PY: pondicherry, पांडिचेरी, karaikal
