title:
  en: Action on a police complaint
  hi: पुलिस शिकायत पर कार्रवाई
authorityIds: [police]
trap:
  en: An RTI request cannot order an FIR. Records of an open investigation may be refused under
    section 8(1)(h).
  hi: आरटीआई से एफ़आईआर दर्ज करने का आदेश नहीं मिलता। चल रही जाँच का रिकॉर्ड धारा 8(1)(h) में रोका जा
    सकता है।
questions:
  - en: A copy of the diary entry of my complaint of {complaintDate} (receipt number {complaintNumber})
      at {policeStation} police station.
    hi: थाना {policeStation} में {complaintDate} की मेरी शिकायत (रसीद संख्या {complaintNumber}) की
      रोज़नामचा प्रविष्टि की प्रति।
  - en: The name and rank of the officer to whom this complaint was assigned, with the date of
      assignment.
    hi: यह शिकायत जिस अधिकारी को सौंपी गई उसका नाम, पद और सौंपे जाने की तारीख।
  - en: A certified copy of the inquiry report on this complaint.
    hi: इस शिकायत की जाँच रिपोर्ट की प्रमाणित प्रति।
  - en: A copy of the order closing this complaint or registering an FIR on it.
    hi: इस शिकायत को बंद करने या उस पर एफ़आईआर दर्ज करने के आदेश की प्रति।
terms:
  defining: $police $complaint, cyber, साइबर, theft, stolen, snatched, snatching, robbery, burglary,
    chori, चोरी, murder, hatya, हत्या, kidnapped, अपहरण, marpit, maarpeet, मारपीट, gumshudgi,
    गुमशुदगी, लापता, lapata, missing person, dowry, dahej, दहेज, assault, molestation, छेड़छाड़,
    rape, बलात्कार, domestic violence, घरेलू हिंसा, online fraud, ऑनलाइन ठगी, untraced, traceable,
    missing $child, missing $complaint, $child गायब, $child gayab, false case, fake case, jhootha
    case, jhoothe case, jhuthe case, jhutha case, झूठा केस, झूठे केस, झूठा मुकदमा, झूठे मुकदमे,
    फर्जी मुकदमा, रिपोर्ट नहीं लिखी, रिपोर्ट दर्ज, report nahi likhi, report darj, tahrir, तहरीर,
    498 a, pocso, पॉक्सो, atrocity, sc st act, एससी एसटी एक्ट, blackmail, ब्लैकमेल, extortion,
    rangdari, रंगदारी, stalking, eve teasing, chhedchhad, chedkhani, छेड़खानी, dacoity, डकैती,
    pickpocket, जेबकतरे, suicide, आत्महत्या, hit and run, fake profile, hacked, हैक, digital arrest,
    dial 112, dialled 112, dial 100, डायल 112, case diary, केस डायरी, general diary, gd entry,
    रोजनामचा, lockup, हवालात, encounter, $vehicle seized, $vehicle जब्त, $vehicle सीज, $phone lost,
    $phone kho, $phone खो, $phone गुम, $phone gum, chor, चोर, चोरों, thief, thieves, stole, robbed,
    satta, सट्टा, जुआ, gambling, मारा पीटा, jaan se marne, जान से मारने, ncr $copy, csr $copy,
    दुष्कर्म, $vehicle cheen, chain cheen, चेन छीन, cybercrime, साइबरक्राइम, suspicious $death,
    संदिग्ध मौत, sandigdh maut, online scam, telegram, टेलीग्राम, sextortion, honey trap
  strong: $police, thagi, ठगी, dhamki, धमकी, threatening, cheated, धोखाधड़ी, loot, लूट, छीन, छिन,
    छीना, chhin, arrest, giraftar, गिरफ्तार, गिरफ्तारी, accused, aropi, आरोपी, custody, हिरासत,
    beaten, पीटा, harassment, investigation, विवेचना, dcp, attacked, हमला, instagram, facebook,
    फेसबुक, whatsapp, loudspeaker, लाउडस्पीकर, dj, डीजे, thag, ठग, ठगा, duped, scammed, scammer,
    conned, forged, forgery, जालसाजी, dhokha, धोखा, मारा, mara, maara, marte, मारते, पिटाई, pitai,
    gali galoch, गाली, abused, goons, gunde, गुंडे, गुंडों, criminal, crime, अपराध, seized, fasa,
    फंसा, फंसाया, प्रताड़ित, उत्पीड़न, ganja, गांजा, नशा, nasha, bail, जमानत, summons, warrant,
    वारंट, dsp, dgp, acp office, sub inspector, io, mahila cell, women cell, chit fund, चिटफंड,
    cheen, chheen, chheena, cheena, chhina, scam, संदिग्ध, फरार, farar, absconding, गवाह, gawah,
    witness, bayan, बयान, lathi, लाठी, firing, गोली, चाकू, stabbed, trespass, भगा, bhaga
  weak: constable, inspector, सिपाही, accident, दुर्घटना, missing, jhagda, झगड़ा, sasural, ससुराल, in
    laws, case, केस, fight, ladai, लड़ाई, मौत, maut
  supporting: fraud
