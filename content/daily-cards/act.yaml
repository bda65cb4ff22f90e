- articleId: section-6
  section: "6(2)"
  text:
    en: "The Act does not require you to say why you want the information."
    hi: "अधिनियम के तहत आपको यह नहीं बताना पड़ता कि सूचना क्यों चाहिए।"

- articleId: section-3
  section: "3"
  text:
    en: "Every citizen of India has the right to information. The Act sets no minimum age."
    hi: "सूचना का अधिकार भारत के हर नागरिक को है। अधिनियम में उम्र की कोई शर्त नहीं।"

- articleId: what-is-information
  section: "2(f)"
  text:
    en: "Emails, contracts and logbooks all count as information."
    hi: "ईमेल, अनुबंध और लॉगबुक, ये सब सूचना हैं।"

- articleId: section-2
  section: "2(j)"
  text:
    en: "You can ask for a certified sample of the material used to build a road."
    hi: "सड़क बनाने में लगी सामग्री का प्रमाणित नमूना भी आप माँग सकते हैं।"

- articleId: section-1
  section: "1(2)"
  text:
    en: "The Act has covered Jammu and Kashmir since 31 October 2019."
    hi: "31 अक्टूबर 2019 से यह अधिनियम जम्मू-कश्मीर में भी लागू है।"

- articleId: section-4
  section: "4(1)(d)"
  text:
    en: "If an office's administrative decision affects you, it must give you the reasons."
    hi: "किसी दफ़्तर के प्रशासनिक निर्णय का आप पर असर हो, तो उसे आपको कारण बताने होंगे।"

- articleId: section-4
  section: "4(1)(b)"
  text:
    en: "Offices must publish who benefits from their subsidy schemes."
    hi: "दफ़्तरों को खुद प्रकाशित करना होता है कि उनकी सब्सिडी योजनाओं का लाभ किसे मिला।"

- articleId: section-4
  section: "4(1)(c)"
  text:
    en: "An office that makes an important policy must publish the facts behind it."
    hi: "अहम नीति बनाते समय दफ़्तर को उससे जुड़े तथ्य प्रकाशित करने होते हैं।"

- articleId: section-5
  section: "5(3)"
  text:
    en: "Helping you with your request is part of the information officer's job."
    hi: "आवेदन में आपकी मदद करना लोक सूचना अधिकारी के काम का हिस्सा है।"

- articleId: section-7
  section: "7(6)"
  text:
    en: "If the office misses its deadline, the information is free."
    hi: "दफ़्तर समय-सीमा चूक जाए, तो सूचना मुफ़्त मिलती है।"

- articleId: section-7
  section: "7(4)"
  text:
    en: "If you cannot see or hear, the officer must help you to access the record."
    hi: "आप देख या सुन नहीं सकते, तो रिकॉर्ड तक पहुँचने में अधिकारी को आपकी मदद करनी होगी।"

- articleId: section-8
  section: "8(1)"
  text:
    en: "Section 8 lists ten exemptions. Embarrassment to an office is not one of them."
    hi: "धारा 8 में दस छूटें हैं। दफ़्तर की शर्मिंदगी उनमें शामिल नहीं।"

- articleId: section-9
  section: "9"
  text:
    en: "The government cannot use section 9 to refuse you over its own copyright."
    hi: "सरकार अपने ही कॉपीराइट के नाम पर धारा 9 में सूचना नहीं रोक सकती।"

- articleId: section-10
  section: "10(1)"
  text:
    en: "One exempt page need not close a whole file. Ask for the rest."
    hi: "एक पन्ने पर छूट हो तो पूरी फ़ाइल रोकना ज़रूरी नहीं। बाकी हिस्सा माँगें।"

- articleId: section-11
  section: "11(1)"
  text:
    en: "A third party can object to disclosure, but it is the officer who decides."
    hi: "तृतीय पक्ष सूचना देने पर आपत्ति कर सकता है, पर निर्णय अधिकारी ही लेता है।"

- articleId: section-22
  section: "22"
  text:
    en: "Where the RTI Act and the Official Secrets Act conflict, the RTI Act wins."
    hi: "आरटीआई अधिनियम और शासकीय गुप्त बात अधिनियम टकराएँ, तो आरटीआई अधिनियम चलता है।"

- articleId: section-21
  section: "21"
  text:
    en: "No one can be sued for what they do in good faith under the Act."
    hi: "अधिनियम के तहत सद्भाव से किए गए काम के लिए किसी पर मुकदमा नहीं चल सकता।"

- articleId: section-25
  section: "25(3)"
  text:
    en: "Each Commission's yearly report must show how many requests every authority got."
    hi: "हर आयोग की सालाना रिपोर्ट में बताना होता है कि किस प्राधिकरण को कितने आवेदन मिले।"

- articleId: section-26
  section: "26(2)"
  text:
    en: "Your government must publish an easy guide to using the Act."
    hi: "अधिनियम के इस्तेमाल की आसान मार्गदर्शिका निकालना सरकार की ज़िम्मेदारी है।"

- articleId: public-interest-override
  section: "8(2)"
  text:
    en: "Even exempt information may be given if the public interest outweighs the harm."
    hi: "लोक हित नुकसान से बड़ा हो, तो छूट वाली सूचना भी दी जा सकती है।"

- articleId: twenty-year-rule
  section: "8(3)"
  text:
    en: "Once an event is 20 years old, only three of section 8's ten exemptions remain."
    hi: "घटना 20 साल पुरानी हो जाए, तो धारा 8 की दस में से केवल तीन छूटें बचती हैं।"

- articleId: exemption-personal-information
  section: "8(1)(j)"
  text:
    en: "For personal information, public interest must now be argued under section 8(2)."
    hi: "व्यक्तिगत सूचना के लिए लोक हित की दलील अब धारा 8(2) में देनी होती है।"

- articleId: exemption-investigation
  section: "8(1)(h)"
  text:
    en: "\"Under investigation\" is not enough. The office must show how disclosure would hurt it."
    hi: "\"जाँच चल रही है\" काफ़ी नहीं। दफ़्तर को बताना होगा कि सूचना से जाँच में बाधा कैसे पड़ेगी।"

- articleId: exemption-cabinet-papers
  section: "8(1)(i)"
  text:
    en: "Once a Cabinet matter is over, its reasons must be made public, unless otherwise exempt."
    hi: "मंत्रिमंडल का मामला पूरा होने पर उसके कारण बताने होंगे, बशर्ते कोई और छूट न हो।"

- articleId: exemption-commercial-confidence
  section: "8(1)(d)"
  text:
    en: "Commercial confidence can give way to a larger public interest."
    hi: "व्यापक लोक हित हो, तो कारोबार की गोपनीय जानकारी भी दी जा सकती है।"

- articleId: exemption-fiduciary
  section: "8(1)(e)"
  text:
    en: "A file is not \"held in trust\" just because an office says so."
    hi: "दफ़्तर के कह देने भर से कोई फ़ाइल \"भरोसे में रखी\" सूचना नहीं बन जाती।"

- articleId: exemption-security-and-safety
  section: "8(1)(g)"
  text:
    en: "An office can withhold the identity of people who help the police in confidence."
    hi: "पुलिस की गोपनीय रूप से मदद करने वालों की पहचान बताने से दफ़्तर मना कर सकता है।"

- articleId: exemption-courts-and-legislatures
  section: "8(1)(b)"
  text:
    en: "A pending court case does not by itself make a record secret."
    hi: "मुकदमा लंबित होने भर से कोई रिकॉर्ड गोपनीय नहीं हो जाता।"
