# Offices and institutions, and the laws that govern them.
office:
  en: office, department, dept, ministry, authority
  hi: विभाग, दफ्तर, कार्यालय, मंत्रालय, ऑफिस, महकमा
publicAuthority:
  en: public authority, public body, substantially financed, substantially funded
  hi: लोक प्राधिकरण, लोक प्राधिकारी, सार्वजनिक प्राधिकरण
government:
  en: government, govt, gov, sarkar
  hi: सरकार, सरकारी, शासन
central:
  en: central, centre, center, union government
  hi: केंद्र, केंद्रीय, सेंट्रल
state:
  en: state, maharashtra, uttar pradesh, bihar, rajasthan, gujarat, karnataka, kerala, tamil nadu,
    tamilnadu, telangana, andhra, haryana, punjab, madhya pradesh, odisha, west bengal, jharkhand,
    chhattisgarh, uttarakhand, assam, himachal, goa, arunachal, manipur, meghalaya, mizoram,
    nagaland, sikkim, tripura, orissa, bengal
  hi: राज्य, प्रदेश, महाराष्ट्र, बिहार, राजस्थान, गुजरात, हरियाणा, पंजाब, झारखंड, छत्तीसगढ़,
    उत्तराखंड, यूपी, स्टेट, आंध्र, अरुणाचल, असम, गोवा, हिमाचल, कर्नाटक, केरल, मणिपुर, मेघालय,
    मिजोरम, नागालैंड, ओडिशा, सिक्किम, तमिलनाडु, तेलंगाना, त्रिपुरा, बंगाल
# An unlisted name may be read as a typo, as "Sikkim" would be of "scam".
cityOrTerritory:
  en: andaman, nicobar, chandigarh, dadra, nagar haveli, daman, diu, lakshadweep, puducherry,
    pondicherry, delhi, mumbai, kolkata, chennai, bengaluru, bangalore, hyderabad, ahmedabad, pune,
    jaipur, lucknow, patna, bhopal, indore, ranchi, raipur, kanpur, nagpur, noida, gurugram
  hi: अंडमान, निकोबार, चंडीगढ़, दादरा, दमन, लक्षद्वीप, पुडुचेरी, दिल्ली, मुंबई, कोलकाता, चेन्नई,
    बेंगलुरु, हैदराबाद, अहमदाबाद, पुणे, जयपुर, लखनऊ, पटना, भोपाल, इंदौर, रांची, रायपुर, कानपुर,
    नागपुर, नोएडा, गुरुग्राम
privateBody:
  en: private, pvt, unaided, builder, hdfc, icici, axis, kotak, airtel, jio, vodafone, reliance,
    tata, adani, infosys, tcs, amazon, flipkart, paytm, bajaj, nbfc, mnc, coaching, nursing home,
    employer, chit fund, finance company, insurance company, telecom, mobile operator, yes bank,
    indusind
  hi: प्राइवेट, निजी, privet, गैर सरकारी, बिल्डर, कोचिंग, जियो, एयरटेल, फाइनेंस
nonProfit:
  en: ngo, trust, society, cooperative, co operative, co op, coop, rwa, apartment association,
    charitable, charity, temple, church, mosque, gurudwara, waqf, madrasa, club, bcci,
    political party, federation
  hi: एनजीओ, ट्रस्ट, न्यास, सोसाइटी, सोसायटी, सहकारी, समिति, मंदिर, मस्जिद, गुरुद्वारा, वक्फ, मदरसा,
    क्लब, राजनीतिक दल, राजनीतिक पार्टी, कोऑपरेटिव
funded:
  en: aided, grant in aid, government aid, government grant, govt grant, gets grant,
    semi government, ppp, government funded, govt funded, state funded, funded by, financed by,
    government funding
  hi: अनुदान, अनुदानित, सहायता प्राप्त, वित्तपोषित, वित्त पोषित, अर्ध सरकारी, ग्रांट
publicBody:
  en: psu, public sector, nationalised, sbi, lic, rbi, bsnl, ongc, railway, university,
    municipality, municipal corporation, panchayat, bank, police, army, navy, air force, school,
    college, hospital, electricity board, discom, pmo, president, governor, pm cares, upsc, cbse,
    iit, embassy, insurance, ration shop, gas agency
  hi: बैंक, रेलवे, विश्वविद्यालय, नगर निगम, नगर पालिका, पंचायत, पुलिस, थाना, सेना, फौज, स्कूल,
    विद्यालय, कॉलेज, अस्पताल, बिजली, राष्ट्रपति, राज्यपाल, बीमा, एलआईसी, कोटेदार, उपक्रम
postOffice:
  en: post office
  hi: डाकघर, डाकखाना, पोस्ट ऑफिस
  broader: publicBody
securityAgency:
  en: cbi, ib, raw, nia, ed, enforcement directorate, intelligence, intelligence bureau, crpf, bsf,
    cisf, itbp, nsg, ssb, spg, drdo, dri, ncb, narcotics, ntro, assam rifles, paramilitary,
    security agency, security organisation, security forces, spy, cid, ats, special branch, cert in,
    border roads
  hi: सीबीआई, आईबी, एनआईए, ईडी, प्रवर्तन निदेशालय, खुफिया, गुप्तचर, आसूचना, सीआरपीएफ, बीएसएफ,
    सीआईएसएफ, आईटीबीपी, डीआरडीओ, सुरक्षा एजेंसी, suraksha agency, सुरक्षा बल, सुरक्षा संगठन,
    अर्धसैनिक, सीआईडी, जांच एजेंसी
agencies:
  en: agencies, bodies, organisations, institutions
  hi: एजेंसी, संस्थाएं, संस्थान, संगठन, निकाय
excluded:
  en: excluded, outside, out of rti, not covered, kept out, immune, exempted organisations,
    exempted departments, exempt bodies
  hi: बाहर, लागू नहीं, छूट प्राप्त, नहीं आते
corruption:
  en: corruption, corrupt, bribe, bribery, scam, fraud, embezzlement
  hi: भ्रष्टाचार, रिश्वत, घूस, घोटाला, गबन, धांधली, करप्शन
humanRights:
  en: human rights, torture, custodial, fake encounter
  hi: मानवाधिकार, मानव अधिकार, यातना, फर्जी मुठभेड़
court:
  en: court, judge, judiciary, judicial, tribunal, magistrate
  hi: कोर्ट, अदालत, न्यायालय, न्यायाधीश, कचहरी, न्यायपालिका
higherCourt:
  en: high court, highcourt, hc, supreme court, sc, chief justice, cji
  hi: हाई कोर्ट, हाईकोर्ट, उच्च न्यायालय, सुप्रीम कोर्ट, उच्चतम न्यायालय, सर्वोच्च न्यायालय,
    मुख्य न्यायाधीश
  broader: court
writ:
  en: writ, article 226, judicial review, third appeal, 3rd appeal, review, recall, reconsider,
    both appeals, two appeals
  hi: रिट, याचिका, तीसरी अपील, teesri appeal, पुनर्विचार, दोनों अपील, dono appeal
lawsuit:
  en: civil court, civil suit, suit, sue, consumer court, consumer forum, file a case, file case,
    legal action, prosecuted, defamation, injunction, lower court, go to court
  hi: सिविल कोर्ट, दीवानी, मुकदमा, उपभोक्ता, कंज्यूमर, केस कर, case kar, केस हो, case ho,
    कानूनी कार्रवाई, मानहानि, सिविल न्यायालय
caseLaw:
  en: judgment, judgement, case law, caselaw, ruling, precedent, citation, landmark, verdict
  hi: नजीर, जजमेंट, रूलिंग, न्यायिक दृष्टांत
legislature:
  en: parliament, assembly, legislature, lok sabha, rajya sabha, speaker, vidhan sabha
  hi: संसद, विधानसभा, विधान सभा, विधानमंडल, लोकसभा, राज्यसभा, सदन
rules:
  en: rules, rule making, regulations, state wise, statewise
  hi: नियम, नियमावली, रूल्स
making:
  en: make, made, frame, prescribe, decides, fix, change, increase, hike, own, different, differ,
    vary, separate
  hi: बनाना, बना, बनाता, तय, बदल, बढ़ा, अलग
competentAuthority:
  en: competent authority
  hi: सक्षम प्राधिकारी
tabling:
  en: laid, laying, tabled, placed before, annul
  hi: पटल, रखे जाते, समक्ष रख
otherLaw:
  en: official secrets act, official secret, osa, other law, other act, another law, another act,
    own law, own act, own rules, own regulations, their rules, special law, special act, bye laws,
    bylaws, internal policy, internal rules, internal circular, departmental rules, service rules,
    secrecy law, secrecy clause, banking secrecy, companies act, income tax act, evidence act,
    banking act, oath of secrecy, top secret, marked secret, marked confidential,
    stamped confidential, classified, ordinance, statute, its act, their act, its rules, their law,
    their manual, their policy, company policy, non disclosure agreement, confidentiality clause,
    another statute
  hi: शासकीय गुप्त बात, गोपनीयता कानून, गोपनीयता अधिनियम, दूसरा कानून, अन्य कानून, अपना कानून,
    अपने नियम, हमारे नियम, विभागीय नियम, ऑफिशियल सीक्रेट, अध्यादेश, उनके नियम, उनका कानून,
    खुद का कानून, अपना अधिनियम, दूसरे अधिनियम
override:
  en: override, overriding, prevail, supersede, conflict, inconsistent, precedence, overrule, above,
    trump, which law wins
  hi: अध्यारोही, ऊपर, टकराव, सर्वोपरि, हावी, कौन सा कानून, बड़ा कानून
goodFaith:
  en: good faith, bona fide, bonafide, honest mistake, honestly, immunity, indemnity,
    genuine mistake, unintentional, inadvertently, in trouble, held liable
  hi: सद्भाव, सद्भावना, सद्भावपूर्वक, नेक नीयत, नेकनीयती, अच्छी नीयत, ईमानदारी, अनजाने, फंस
protection:
  en: protection, protected, safe, safeguard
  hi: संरक्षण, बचाव, सुरक्षा
annualReport:
  en: annual report, yearly report, annual return, quarterly return, quarterly report, rti returns,
    statistics, stats, monitoring, how many rti are, every year, per year, each year, rejection rate
  hi: वार्षिक रिपोर्ट, सालाना रिपोर्ट, वार्षिक, सालाना, तिमाही, त्रैमासिक, आंकड़े, निगरानी, हर साल,
    वार्षिक प्रतिवेदन
awareness:
  en: awareness, training, educate, workshop, publicity, promote, campaign, guidebook, user guide,
    seminar
  hi: जागरूकता, जागरूक, प्रशिक्षण, ट्रेनिंग, प्रचार, कार्यशाला, मार्गदर्शिका, अभियान
commencement:
  en: came into force, come into force, came into effect, enacted, commencement, which year,
    what year, since when, history, introduced, jammu, kashmir, ladakh, whole of india, what is rti,
    purpose of rti, objective of, when did rti, when was rti, when was the act, rti start,
    rti passed, act passed
  hi: कब लागू, कब बना, कब आया, कब शुरू, कब से, कब पारित, इतिहास, जम्मू, कश्मीर, लद्दाख, पूरे भारत,
    rti kya hai, आरटीआई क्या है, सूचना का अधिकार क्या है
repeal:
  en: repeal, freedom of information, 2002, earlier law, old law, previous law, before rti
  hi: निरसन, पुराना कानून, सूचना स्वातंत्र्य, सूचना की स्वतंत्रता
difficulties:
  en: remove difficulties, removal of difficulties
  hi: कठिनाइयां, कठिनाई
amendment:
  en: amendment, amended, 2019
  hi: संशोधन, बदलाव
