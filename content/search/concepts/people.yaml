# Officers, commissions, applicants and other people.
pio:
  en: pio, cpio, spio, public information officer, information officer, rti officer, nodal officer
  hi: लोक सूचना अधिकारी, जन सूचना अधिकारी, जनसूचना अधिकारी, सूचना अधिकारी, सूचना पदाधिकारी, पीआईओ,
    सीपीआईओ, rti adhikari, आरटीआई अधिकारी
  broader: officer
apio:
  en: apio, capio, assistant pio, assistant public information officer,
    assistant information officer
  hi: सहायक लोक सूचना अधिकारी, सहायक सूचना अधिकारी, सहायक जन सूचना अधिकारी, एपीआईओ, sahayak pio
officer:
  en: officer, official, clerk, babu, secretary, tehsildar, collector, bdo, sdm, engineer
  hi: अधिकारी, अफसर, बाबू, सचिव, तहसीलदार, पटवारी, लेखपाल, क्लर्क, साहब, ऑफिसर, सरपंच, प्रधान
deemedPio:
  en: deemed pio, deemed cpio, other section, another section, other branch, concerned section,
    dealing hand, dealing assistant, custodian, subordinate, not cooperating, seek assistance,
    assistance of, junior staff
  hi: दूसरी शाखा, संबंधित शाखा, सहयोग नहीं, अधीनस्थ, डीम्ड, दूसरे अनुभाग, संबंधित लिपिक
appellateAuthority:
  en: faa, appellate authority, appellate officer, first appellate authority, appeal officer,
    appellate, senior officer, higher officer, higher authority
  hi: अपीलीय प्राधिकारी, अपीलीय अधिकारी, अपील अधिकारी, appeal adhikari, अपीलीय, बड़े अधिकारी,
    वरिष्ठ अधिकारी, उच्च अधिकारी
  broader: appeal, firstAppeal
commission:
  en: commission, information commission
  hi: आयोग, सूचना आयोग, कमीशन
centralCommission:
  en: cic, central information commission, central commission
  hi: केंद्रीय सूचना आयोग, केंद्रीय आयोग, सीआईसी
  broader: commission, central
stateCommission:
  en: sic, state information commission, state commission, upsic, tnsic, ksic
  hi: राज्य सूचना आयोग, राज्य आयोग, एसआईसी
  broader: commission, state
commissioner:
  en: commissioner, information commissioner, chief information commissioner, ic, scic
  hi: आयुक्त, सूचना आयुक्त, मुख्य सूचना आयुक्त, कमिश्नर
appointment:
  en: appoint, designate, select, selection committee, nominate, chooses, chosen, picks, become,
    constituted, composition, members, vacancy, vacant, headquarters, formed, set up
  hi: नियुक्ति, नियुक्त, चयन, चुनता, गठन, सदस्य, नामित, रिक्त, खाली, बनता, बनने, मुख्यालय, संरचना
tenure:
  en: tenure, term, how many years, retire, reappointment, reappointed, resign, service conditions,
    extension
  hi: कार्यकाल, पदावधि, कितने साल, कितने वर्ष, सेवानिवृत्ति, रिटायर, इस्तीफा, त्यागपत्र,
    पुनर्नियुक्ति, सेवा शर्तें
removal:
  en: remove, sack, fired, dismiss, suspend, suspension, impeach, terminate, oust, misbehaviour,
    misconduct
  hi: हटाना, हटा, हटाया, hataye, बर्खास्त, निलंबित, निलंबन, सस्पेंड, पदच्युत, कदाचार
oath:
  en: oath, sworn, swearing
  hi: शपथ
eligibility:
  en: eligible, eligibility, qualification, who can, who all, anyone, anybody, everyone, entitled,
    citizen, citizenship
  hi: पात्रता, योग्यता, कौन कौन, कोई भी, नागरिक, नागरिकता, हकदार, आम आदमी
age:
  en: age, minor, underage, under 18, below 18, child, kid, teenager, school student, years old can,
    year old boy, year old girl, year old son, year old daughter, year old file, year old apply,
    adult, 12 year old, 13 year old, 14 year old, 15 year old, 16 year old, 17 year old, 14 yr,
    15 yr, 16 yr, 17 yr, i am 15, i am 16, i am 17, 18 years, 18 yrs
  hi: उम्र, आयु, नाबालिग, बच्चा, अवयस्क, 18 साल, साल का हूं, saal ka hu, साल का लड़का, साल की लड़की,
    साल की हूं
student:
  en: student, senior citizen
  hi: छात्र, विद्यार्थी, स्टूडेंट, छात्रा
foreigner:
  en: foreigner, foreign national, foreign citizen, nri, oci, non citizen, non resident, abroad,
    overseas, green card, outside india, dubai, usa, us citizen, canada, nepali, refugee, pio card,
    work visa, student visa, expat, living outside, staying outside, uk, australia, gulf, singapore,
    visa holder
  hi: विदेशी, विदेश, प्रवासी, एनआरआई, अनिवासी, नेपाली, देश के बाहर, देश से बाहर, बाहर देश, दुबई,
    सऊदी, ओसीआई
otherApplicant:
  en: prisoner, convict, inmate, undertrial, government servant, govt servant, government employee,
    govt employee, serving employee, journalist, jointly, joint application, group of people,
    on behalf of, letterhead, letter head, in its name, its own name, legal entity, juristic,
    in jail, from jail, prison, own department, own office, same department, i work in,
    my department, another state, other state, different state, not a resident, two people,
    two persons, multiple applicants, for client, for his client, for my client, being employee,
    being an employee, own employer
  hi: कैदी, सरकारी कर्मचारी, सरकारी नौकर, पत्रकार, मिलकर, संयुक्त, की ओर से, की तरफ से, लेटरहेड,
    लेटर पैड, के नाम से, जेल में, जेल से, अपने विभाग, अपने ही विभाग, दूसरे राज्य, दो लोग, सामूहिक
organisation:
  en: company, firm, association, union, organisation, pvt ltd, partnership, llp, corporate
  hi: कंपनी, फर्म, संगठन, संघ, यूनियन, संस्था
spouse:
  en: husband, wife, spouse, ex, divorce, alimony, maintenance case, in laws, father in law,
    son in law, daughter in law, matrimonial, dowry
  hi: पति, पत्नी, बीवी, biwi, शौहर, तलाक, गुजारा भत्ता, भरण पोषण, ससुर, ससुराल, दामाद, बहू, दहेज,
    घरवाली
  broader: otherPerson
otherPerson:
  en: someone, somebody, another person, other person, others, neighbour, neighbor, colleague,
    coworker, boss, brother, sister, father, mother, uncle, relative, tenant, landlord,
    another employee, other employee, another candidate, other candidate, other student,
    selected candidate, topper, deceased, dead, friend, employee, teacher
  hi: किसी की, किसी का, किसी और, दूसरे की, दूसरे का, दूसरे व्यक्ति, अन्य व्यक्ति, पड़ोसी, सहकर्मी,
    भाई, बहन, पिता, रिश्तेदार, किरायेदार, मकान मालिक, दूसरे कर्मचारी, कर्मचारी, मृतक, शिक्षक, टीचर,
    अभ्यर्थी, उम्मीदवार
thirdParty:
  en: third party, 3rd party, thirdparty, other party, opposite party, third person,
    concerned person, person concerned
  hi: तृतीय पक्ष, तीसरा पक्ष, तीसरे व्यक्ति, थर्ड पार्टी, पर व्यक्ति, सामने वाले, दूसरा पक्ष,
    संबंधित व्यक्ति, teesri party
consent:
  en: consent, permission, object, objection, noc, veto, agree, be informed, be told, come to know,
    notified, his comments, her comments, his views, against my wish, without telling me,
    without asking me, without informing, dont share, not to share, not to disclose, my details,
    my information, my records
  hi: सहमति, अनुमति, इजाजत, आपत्ति, एतराज, मंजूरी, रजामंदी, परमिशन, मर्जी, मेरी जानकारी, मेरी सूचना,
    मुझसे पूछे, मेरे बारे में
illiteracy:
  en: illiterate, cannot write, cant write, cannot read, unable to write, oral, orally, verbal,
    uneducated, thumb impression
  hi: अनपढ़, निरक्षर, लिखना नहीं, लिख नहीं, मौखिक, जुबानी, अंगूठा, पढ़ना लिखना, पढ़ा लिखा,
    बोलकर आवेदन, बोलकर लिखवा
disability:
  en: blind, disabled, disability, deaf, handicapped, visually impaired, visually challenged,
    braille, low vision, differently abled
  hi: दिव्यांग, विकलांग, नेत्रहीन, अंधा, दृष्टिहीन, दृष्टिबाधित, बधिर, ब्रेल
lawyer:
  en: lawyer, advocate, counsel, representative, represent, on my behalf, in my place
  hi: वकील, अधिवक्ता, प्रतिनिधि, मेरी जगह
