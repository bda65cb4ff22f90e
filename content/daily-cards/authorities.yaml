- articleId: who-is-covered
  section: "2(h)"
  text:
    en: "The same Act covers your gram panchayat and the Prime Minister's Office."
    hi: "आपकी ग्राम पंचायत और प्रधानमंत्री कार्यालय, दोनों पर यही एक अधिनियम लागू है।"

- articleId: who-is-covered
  section: "2(h)"
  text:
    en: "Government-owned banks and companies must answer RTI requests too."
    hi: "सरकारी बैंकों और कंपनियों को भी आरटीआई का जवाब देना होता है।"

- articleId: central-or-state
  section: "2(a)"
  text:
    en: "Central or State? It depends on who runs or funds the office, not on where it stands."
    hi: "दफ़्तर केंद्र का है या राज्य का? जगह नहीं, यह देखें कि उसे कौन चलाता या धन देता है।"

- articleId: finding-the-pio
  section: "4(1)(b)"
  text:
    en: "Every public authority must publish the names of its information officers."
    hi: "हर लोक प्राधिकरण को अपने लोक सूचना अधिकारियों के नाम प्रकाशित करने होते हैं।"

- articleId: finding-the-pio
  section: "6(1)"
  text:
    en: "Don't know the officer's name? Write to \"The Public Information Officer\"."
    hi: "अधिकारी का नाम नहीं पता? आवेदन \"लोक सूचना अधिकारी\" के पदनाम से भेजें।"

- articleId: private-bodies
  section: "2(f)"
  text:
    en: "For a private body's records, ask the government office that regulates it."
    hi: "निजी संस्था का रिकॉर्ड चाहिए, तो उस पर निगरानी रखने वाले सरकारी दफ़्तर से माँगें।"

- articleId: ngos-and-cooperatives
  section: "2(h)"
  text:
    en: "An NGO that is substantially financed by government comes under the Act."
    hi: "सरकार से काफ़ी धन पाने वाला एनजीओ अधिनियम के दायरे में आता है।"

- articleId: courts-and-legislatures
  section: "28"
  text:
    en: "Courts and legislatures make their own RTI rules. Check the fee before you apply."
    hi: "न्यायालय और विधानमंडल अपने आरटीआई नियम खुद बनाते हैं। आवेदन से पहले शुल्क देख लें।"

- articleId: security-agencies
  section: "24(1)"
  text:
    en: "Even intelligence agencies come under the Act on allegations of corruption."
    hi: "भ्रष्टाचार के आरोपों पर खुफ़िया एजेंसियाँ भी अधिनियम के दायरे में आती हैं।"

- articleId: security-agencies
  section: "24(1)"
  text:
    en: "An exempt agency has 45 days to answer on an alleged human rights violation."
    hi: "मानव अधिकार उल्लंघन के आरोप पर जवाब के लिए छूट प्राप्त एजेंसी के पास 45 दिन होते हैं।"

- articleId: section-12
  section: "12(3)"
  text:
    en: "The Leader of Opposition helps to choose the Central Information Commissioners."
    hi: "केंद्रीय सूचना आयुक्तों को चुनने वाली समिति में विपक्ष के नेता भी होते हैं।"

- articleId: section-12
  section: "12(6)"
  text:
    en: "An Information Commissioner cannot be an MP or MLA, or be tied to a political party."
    hi: "सूचना आयुक्त न सांसद या विधायक हो सकता है, न किसी राजनीतिक दल से जुड़ा।"

- articleId: state-information-commissions
  section: "19(3)"
  text:
    en: "There is no appeal from a State Information Commission to the Central one."
    hi: "राज्य सूचना आयोग के निर्णय की अपील केंद्रीय सूचना आयोग में नहीं होती।"

- articleId: pio-duties
  section: "5(5)"
  text:
    en: "An officer who is asked to help with a request can be held liable for a default too."
    hi: "आवेदन पर जिस अधिकारी से मदद माँगी गई हो, चूक होने पर वह भी ज़िम्मेदार ठहर सकता है।"

- articleId: pio-duties
  section: "7(1)"
  text:
    en: "An officer cannot invent a ground for refusal. It has to be in the Act."
    hi: "अधिकारी इनकार का आधार खुद नहीं गढ़ सकता। वह अधिनियम में होना चाहिए।"

- articleId: appellate-authority-duties
  section: "19(6)"
  text:
    en: "An appellate officer who takes more than 30 days must record why in writing."
    hi: "30 दिन से ज़्यादा समय लेने पर प्रथम अपीलीय प्राधिकारी को कारण लिखना होता है।"

- articleId: writing-a-refusal
  section: "7(8)"
  text:
    en: "A refusal must tell you three things: why, how long you have to appeal, and to whom."
    hi: "इनकार में तीन बातें ज़रूरी हैं: कारण, अपील की अवधि और अपील किसके पास होगी।"

- articleId: proactive-disclosure-duties
  section: "4(1)(b)"
  text:
    en: "Offices must publish 17 kinds of information unasked, and update them every year."
    hi: "दफ़्तरों को 17 तरह की सूचना बिना माँगे प्रकाशित करनी और हर साल अपडेट करनी होती है।"

- articleId: proactive-disclosure-duties
  section: "4(1)(b)"
  text:
    en: "Check the website first: every public authority must publish its budget."
    hi: "पहले वेबसाइट देखें: हर लोक प्राधिकरण को अपना बजट प्रकाशित करना होता है।"
