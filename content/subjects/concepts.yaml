# Interchangeable words. A term refers to a concept as $name.

money: money, amount, payment, paid, rupees, funds, dues, paisa, paise, pesa, pese, rupaye, rupay,
  rashi, rakam, bhugtan, पैसा, पैसे, पैसों, रुपये, रुपए, राशि, रकम, भुगतान, पेमेंट, धनराशि
instalment: instalment, installment, kist, kisht, kisth, kiste, kisten, qist, किस्त, किश्त, किस्तें, किस्तों
refund: refund, refunded, refnd, rifund, wapas, vapas, wapis, vapis, wapsi, रिफंड, वापस, वापसी
claim: claim, clam, klem, daava, क्लेम, दावा, दावे
withdraw: withdraw, withdrawal, withdrawl, withdrew, withdrawn, nikasi, nikalna, nikalne, nikala,
  nikale, nikal, nikla, nikle, निकासी, निकालना, निकालने, निकाला, निकाले, निकाल, निकल, निकला, निकले
deduct: deduct, deduction, debited, debit, cut, kata, kate, kati, kat, kaat, kaata, katta, katti,
  katauti, katoti, कटा, कटे, कटी, कट, काट, काटा, काटे, काटी, काटता, काटती, कटता, कटौती, काटना,
  काटने, कटवाया, कटने, katna, katne, katwaya
deposit: deposit, remitted, contribution, jama, anshdan, जमा, अंशदान
account: account, acount, acct, khata, khate, खाता, खाते, खातों, अकाउंट, एकाउंट
card: card, kard, कार्ड
certificate: certificate, cert, certi, praman, pramanpatra, pramanpatr, parman, dakhla, प्रमाण,
  प्रमाणपत्र, सर्टिफिकेट
copy: copy, photocopy, xerox, extract, nakal, kopi, prati, नकल, कॉपी, कापी, प्रति, प्रतिलिपि, फोटोकॉपी
complaint: complaint, complain, complained, grievance, petition, shikayat, sikayat, शिकायत,
  शिकायतें, कंप्लेंट, परिवाद
correction: correction, correct, update, change, wrong, mistake, spelling, mismatch, sudhar,
  sudharne, galat, badalna, badalne, sanshodhan, सुधार, सुधरवाने, संशोधन, गलत, अपडेट, बदलना, बदलने,
  बदलवाने, करेक्शन
apply: apply, application, new, made, issue, issued, reject, rejected, renewal, renew, avedan,
  aavedan, banwana, banwane, banwaya, bana, bani, banaya, naya, आवेदन, बनवाना, बनवाने, बनवाया, बना,
  बनाया, नया, अप्लाई, रिजेक्ट, नवीनीकरण, रिन्यू
name: name, naam, nam, नाम
list: list, roll, suchi, soochi, सूची, लिस्ट
transfer: transfer, transferred, tabadla, tabadle, sthanantaran, ट्रांसफर, तबादला, तबादले,
  स्थानांतरण, हस्तांतरण
broken: broken, damaged, bad, poor, pathetic, worst, dug, incomplete, collapsed, faulty, dead,
  defective, cracked, unfinished, kharab, khrab, tuti, tooti, tuta, toota, tute, tut, toot, jarjar,
  ukhad, ukhdi, adhuri, adhura, ghatiya, khudi, khod, खराब, टूटी, टूटा, टूटे, टूट, जर्जर, उखड़,
  उखड़ी, अधूरी, अधूरा, घटिया, खुदी, खोद, खोदी, बदहाल, खस्ताहाल
repair: repair, maintenance, relaid, resurfacing, marammat, maramat, मरम्मत, रिपेयर
construct: construct, construction, built, build, building, laid, nirman, banayi, banai, bani, ban,
  bana, banaya, banwaya, निर्माण, बनाई, बनी, बन, बना, बनाया, बनवाई, बनवाया
illegal: illegal, illegally, unauthorised, unauthorized, unlawful, unapproved, avaidh, awaidh,
  avaid, gairkanuni, अवैध, गैरकानूनी, अनधिकृत, नाजायज
subsidy: subsidy, subsidi, sabsidi, grant, anudan, सब्सिडी, सबसिडी, अनुदान
compensation: compensation, relief, muavza, muavja, muawza, muawja, muaavza, rahat, मुआवजा, मुआवजे,
  राहत, क्षतिपूर्ति
scheme: scheme, yojana, yojna, योजना, स्कीम
fee: fee, fees, fis, shulk, donation, फीस, शुल्क, डोनेशन
bill: bill, billing, bil, बिल
connection: connection, conection, kanekshan, कनेक्शन, संयोजन
meter: meter, metre, mitar, मीटर
licence: licence, license, lisence, licens, laisens, लाइसेंस, लाईसेंस, लायसेंस
registration: registration, register, registered, panjikaran, panjiyan, पंजीकरण, पंजीयन, रजिस्ट्रेशन
verification: verification, verify, enquiry, inquiry, satyapan, वेरिफिकेशन, वेरीफिकेशन, सत्यापन
complete: done, completed, complete, cleared, clear, over, finished, chuka, chuki, चुका, चुकी, पूरा
tax: tax, taxes, टैक्स, टेक्स
office: office, daftar, karyalay, ofis, कार्यालय, दफ्तर, ऑफिस, आफिस
department: department, dept, vibhag, विभाग, महकमा
board: board, bord, parishad, बोर्ड, परिषद
government: government, govt, gov, sarkari, sarkar, rajkiya, shaskiya, सरकारी, सरकार, राजकीय, शासकीय
central: central, union, kendriya, kendra, केंद्रीय, केंद्र, सेंट्रल
state: state, rajya, राज्य, स्टेट
private: private, pvt, niji, praivet, corporate, unaided, प्राइवेट, निजी, प्राईवेट
pm: pm, pradhanmantri, पीएम, प्रधानमंत्री
village: village, villagers, rural, hamlet, gaon, gaanv, ganv, gaav, gav, gao, gram, gramin,
  grameen, dehat, tola, गांव, गाव, गांवों, ग्राम, ग्रामीण, देहात, टोला, टोले, ढाणी, gaw, gawn, gaun,
  गाँवों, ग्रामीणों
sarpanch: sarpanch, pradhan, prdhan, mukhiya, mukhia, sarpach, सरपंच, प्रधान, मुखिया, ग्रामप्रधान,
  प्रधानजी, pardhan
panchayat: panchayat, panchayath, panchyat, grampanchayat, पंचायत, ग्रामपंचायत, पंचायतों, panchayt
city: city, urban, town, shahar, shahri, shehar, sheher, shahari, शहर, शहरी, नगरीय
employer: employer, company, firm, factory, contractor, owner, boss, establishment, malik, maalik,
  thekedar, kampani, compny, seth, कंपनी, मालिक, ठेकेदार, नियोक्ता, फैक्ट्री, फैक्टरी, सेठ
employee: employee, servant, staff, clerk, karmchari, karmachari, karmi, कर्मचारी, कर्मी,
  कर्मचारियों, लिपिक, क्लर्क
salary: salary, wage, wages, vetan, tankhwah, tankha, tankhah, pagar, majduri, mazdoori, majdoori,
  mazduri, dihadi, selri, वेतन, तनख्वाह, तनखा, पगार, मजदूरी, दिहाड़ी, सैलरी
labour: labour, labor, labourer, worker, shramik, shram, majdur, mazdoor, majdoor, श्रमिक, श्रम,
  मजदूर, मजदूरों, लेबर
pension: pension, pensioner, penshan, pention, pensan, पेंशन, पेन्शन, पेंसन, पेंशनर, pensn, pansion,
  penson, pesion, पैंशन, पेनशन
retired: retired, retirement, superannuation, superannuated, sevanivrit, ritayar, रिटायर, रिटायर्ड,
  सेवानिवृत्त, सेवानिवृत्ति, रिटायरमेंट
pf: pf, epf, provident, पीएफ, ईपीएफ, प्रोविडेंट
soldier: army, navy, airforce, iaf, military, soldier, sepoy, havildar, hawaldar, subedar, naik,
  jco, veteran, serviceman, servicemen, exserviceman, defence, defense, regiment, colonel, sailor,
  sergeant, fauj, fauji, foji, sena, sainik, सेना, फौज, फौजी, सैनिक, सूबेदार, आर्मी, नौसेना,
  वायुसेना, नेवी, एयरफोर्स
elderly: elderly, oldage, aged, senior, vridha, vridh, vriddha, vridhavastha, vridhawastha, vradha,
  briddha, budhapa, budapa, bujurg, buzurg, grandmother, grandfather, dadi, dada, nani, वृद्धा,
  वृद्ध, वृद्धावस्था, बुढ़ापा, बुढ़ापे, बुजुर्ग, दादी, दादा, नानी
widow: widow, destitute, vidhwa, vidhava, vidhva, bidhwa, nirashrit, विधवा, निराश्रित
disabled: disabled, disability, handicapped, handicap, blind, divyang, viklang, viklangta, दिव्यांग,
  विकलांग, विकलांगता, दिव्यांगता
bank: bank, banks, benk, baink, बैंक, बैंकों, बेंक, bnk
loan: loan, lone, karz, karj, karza, karja, rin, लोन, ऋण, कर्ज, कर्जा
insurance: insurance, insurer, insured, bima, beema, बीमा, बीमे, इंश्योरेंस, इन्श्योरेंस
policy: policy, polisy, पॉलिसी, पालिसी
train: train, trains, tren, rail, railway, railways, relve, relway, ट्रेन, ट्रेनें, रेल, रेलवे,
  रेलगाड़ी, ट्रेनों, रेल्वे
ticket: ticket, tikat, tiket, tkt, टिकट, टिकिट
gas: gas, lpg, गैस, एलपीजी
post: post, postal, dak, daak, डाक, पोस्ट
passport: passport, pasport, paasport, पासपोर्ट
aadhaar: aadhaar, aadhar, adhar, adhaar, आधार
pan: pan, pancard, पैन, पैनकार्ड
exam: exam, examination, pariksha, priksha, imtihan, परीक्षा, परीक्षाओं, एग्जाम, इम्तिहान
marks: marks, score, scorecard, result, cutoff, merit, rank, percentile, ank, parinam, rijalt, अंक,
  अंकों, मार्क्स, रिजल्ट, परिणाम, कटऑफ, मेरिट, प्राप्तांक
marksheet: marksheet, markssheet, marklist, markscard, anksuchi, मार्कशीट, अंकपत्र, अंकसूची, अंकतालिका
recruitment: recruitment, vacancy, vacancies, selection, appointment, joining, bharti, bharati,
  niyukti, chayan, bahali, भर्ती, नियुक्ति, चयन, बहाली, वैकेंसी, जॉइनिंग, ज्वाइनिंग, भर्तियों, भरती
admission: admission, seat, seats, dakhila, pravesh, एडमिशन, दाखिला, दाखिले, प्रवेश, सीट
school: school, skool, schol, vidyalaya, vidyalay, pathshala, shala, स्कूल, स्कूलों, विद्यालय,
  पाठशाला, शाला
teacher: teacher, headmaster, lecturer, master, masterji, shikshak, adhyapak, shikshika,
  shikshamitra, शिक्षक, शिक्षकों, अध्यापक, शिक्षिका, मास्टर, टीचर, प्रधानाध्यापक, हेडमास्टर,
  शिक्षामित्र, गुरुजी
university: university, univ, varsity, vishwavidyalaya, vishvavidyalay, vidyapeeth, विश्वविद्यालय,
  यूनिवर्सिटी, विवि, विद्यापीठ
college: college, collage, polytechnic, mahavidyalaya, कॉलेज, कालेज, महाविद्यालय, पॉलिटेक्निक
child: child, children, kids, kid, son, daughter, student, baby, bachcha, bachche, bacche, bache,
  bacho, baccho, bachon, bachchon, beta, bete, beti, chhatra, बच्चा, बच्चे, बच्चों, बच्ची, बेटा,
  बेटे, बेटी, छात्र, छात्रों, छात्रा
hospital: hospital, hosp, dispensary, aspatal, aspataal, haspatal, अस्पताल, हॉस्पिटल, हास्पिटल,
  चिकित्सालय, डिस्पेंसरी, अस्पतालों, hospitl, aspatalo, हस्पताल
doctor: doctor, dr, nurse, surgeon, daktar, docter, डॉक्टर, डाक्टर, डॉक्टरों, चिकित्सक, नर्स
medicine: medicine, drugs, tablets, injection, dawa, dawai, dava, davai, dawaiyan, दवा, दवाई, दवाएं,
  दवाइयां, दवाओं, इंजेक्शन
treatment: treatment, operation, surgery, patient, admitted, ilaj, ilaaj, upchar, mareez, marij,
  इलाज, ऑपरेशन, आपरेशन, उपचार, मरीज, मरीजों, सर्जरी
police: police, cops, pulis, polis, thana, thane, thaane, chowki, chauki, daroga, sho, thanedar,
  kotwali, पुलिस, थाना, थाने, चौकी, दरोगा, दारोगा, थानेदार, थानाध्यक्ष, कोतवाली, पुलिसवाले, थानों,
  polce, pulish, पुलिसकर्मी, policemen, policeman
land: land, plot, field, farmland, acre, acres, bigha, zameen, jameen, jamin, zamin, bhumi, bhoomi,
  khet, जमीन, भूमि, भू, खेत, खेतों, प्लॉट, प्लाट, बीघा, एकड़, भूखंड, kheton, kheto, जमीनों, zamino,
  ज़मीनें, jmin, jamen, zameeno
house: house, home, flat, apartment, property, makan, makaan, ghar, sampatti, मकान, घर, फ्लैट,
  संपत्ति, प्रॉपर्टी, हाउस, भवन, घरों, gharon, मकानों, makano, फ्लैटों
map: map, plan, naksha, naksa, नक्शा, नक्शे, मानचित्र
road: road, roads, sadak, sarak, sdk, rasta, raste, raasta, marg, सड़क, सड़कें, सड़कों, रोड, रास्ता,
  रास्ते, मार्ग, sadke, sadko, sadken, rod, सडक, sdak
street: street, lane, colony, locality, area, ward, sector, layout, gali, mohalla, mohalle, muhalle,
  ilake, basti, गली, गलियों, मोहल्ला, मोहल्ले, मुहल्ले, कॉलोनी, कालोनी, वार्ड, इलाके, बस्ती, स्ट्रीट
light: light, lights, lamp, lamps, bulb, batti, lait, लाइट, लाइटें, लाईट, बत्ती, बत्तियां, बल्ब
pole: pole, poles, khamba, khambe, khambha, khambhe, खंभा, खंभे, खंबा, खंबे, खंभों, पोल
water: water, pani, paani, jal, पानी, जल, वाटर, paanee
dirty: dirty, muddy, contaminated, smelly, stinking, yellow, ganda, gande, gandi, badbudar, dushit,
  गंदा, गंदे, गंदी, दूषित, बदबूदार, मटमैला
supply: supply, saplai, apurti, सप्लाई, आपूर्ति
power: electricity, electric, electrical, bijli, bijlee, bijali, vidyut, eb, बिजली, विद्युत, bijle,
  bizli, electrcity, लाइटबिल
vehicle: vehicle, car, bike, scooter, scooty, motorcycle, truck, auto, taxi, lorry, gadi, gaadi,
  vahan, गाड़ी, वाहन, कार, बाइक, स्कूटी, स्कूटर, मोटरसाइकिल, ट्रक, ऑटो, टैक्सी
bus: bus, buses, बस, बसें, बसों
ration: ration, rashan, rasan, raashan, राशन, रासन, rashion, raasan, rasion, राशनों
grain: grain, foodgrain, wheat, rice, sugar, kerosene, anaj, anaaj, gehu, gehun, chawal, galla,
  अनाज, गेहूं, गेहू, चावल, गल्ला, खाद्यान्न, चीनी
shop: shop, store, dealer, depot, dukan, dukaan, dukandar, दुकान, दुकानें, दुकानों, दुकानदार, डीलर, डिपो
farmer: farmer, farm, farming, agriculture, agricultural, kisan, kisaan, kissan, krishi, kheti,
  किसान, किसानों, कृषि, खेती
crop: crop, harvest, paddy, soybean, soyabean, cotton, mustard, maize, onion, kharif, rabi, fasal,
  phasal, dhan, dhaan, sarso, kapas, फसल, फसलें, फसलों, धान, सोयाबीन, कपास, सरसों, मक्का, खरीफ, रबी,
  उपज
awas: awas, aawas, avas, awaas, आवास, आवासों, aavas
toilet: toilet, latrine, shauchalay, shauchalaya, sauchalay, sochalay, shochalay, souchalay, शौचालय,
  इज्जतघर, टॉयलेट, शौचालयों, washroom, sauchalaya, shouchalay, लैट्रिन
caste: caste, jati, jaati, cast, obc, sc, st, ews, ncl, community, जाति, ओबीसी, ईडब्ल्यूएस
income: income, aay, aaye, आय, इनकम
birth: birth, janm, janam, janma, जन्म, बर्थ
death: death, mrityu, mratyu, mrutyu, मृत्यु, डेथ
marriage: marriage, wedding, shadi, shaadi, vivah, शादी, विवाह
voter: voter, voters, vote, voting, electoral, matdata, votar, मतदाता, वोटर, वोट
court: court, adalat, nyayalay, kachahri, kachehri, कोर्ट, अदालत, न्यायालय, कचहरी
factory: factory, industry, industrial, plant, mill, tannery, crusher, kiln, karkhana, karkhane,
  bhatta, bhatte, फैक्ट्री, फैक्टरी, कारखाना, कारखाने, उद्योग, भट्ठा, भट्ठे, भट्टा, क्रशर, प्लांट
cattle: cattle, cow, cows, buffalo, goat, livestock, animal, bulls, pashu, gaay, bhains, bakri,
  janwar, maveshi, पशु, पशुओं, गाय, भैंस, बकरी, जानवर, मवेशी, सांड, गोवंश
tree: tree, trees, ped, पेड़, पेड़ों, वृक्ष
phone: mobile, phone, fone, मोबाइल, फोन
sell: sold, sell, sale, purchase, procurement, becha, bechi, beche, bech, kharid, बेचा, बेची, बेचे,
  बेच, खरीद, खरीदी, बिक्री
spend: spent, spending, expenditure, expenses, budget, fund, funds, accounts, utilisation, scam,
  misuse, embezzlement, kharch, kharcha, hisab, hisaab, ghotala, gaban, nidhi, खर्च, खर्चा, हिसाब,
  बजट, घोटाला, गबन, निधि, फंड
society: society, societies, sosayti, samiti, सोसाइटी, सोसायटी, समिति
