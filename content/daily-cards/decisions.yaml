- articleId: cbse-v-aditya-bandopadhyay
  section: "8(1)(e)"
  text:
    en: "You may see your own checked answer sheet. Ask while it is still kept."
    hi: "आप अपनी जाँची हुई उत्तर पुस्तिका देख सकते हैं। उसके नष्ट होने से पहले माँग लें।"

- articleId: icsi-v-paras-jain
  section: "7"
  text:
    en: "Ask for your answer script under the Act, and you pay RTI fees, not the institute's."
    hi: "उत्तर पुस्तिका आरटीआई से माँगें, तो संस्थान का नहीं, आरटीआई का शुल्क लगता है।"

- articleId: common-cause-v-high-court-of-allahabad
  section: "7(5)"
  text:
    en: "The Supreme Court says an application fee should normally not be more than ₹50."
    hi: "उच्चतम न्यायालय के अनुसार आवेदन शुल्क आम तौर पर ₹50 से ज़्यादा नहीं होना चाहिए।"

- articleId: cpio-supreme-court-v-subhash-chandra-agarwal
  section: "2(h)"
  text:
    en: "Even the office of the Chief Justice of India comes under the Act."
    hi: "भारत के मुख्य न्यायाधीश का कार्यालय भी अधिनियम के दायरे में है।"

- articleId: state-of-up-v-raj-narain
  text:
    en: "In 1975, a Supreme Court judge traced the right to know to freedom of speech."
    hi: "1975 में उच्चतम न्यायालय के एक न्यायाधीश ने जानने के हक को बोलने की आज़ादी से जोड़ा था।"

- articleId: kishan-chand-jain-v-union-of-india-hybrid-hearings
  text:
    en: "A State Commission must let you attend your hearing by video if you choose."
    hi: "आप चाहें तो राज्य सूचना आयोग को आपकी सुनवाई वीडियो से करनी होगी।"

- articleId: pravasi-legal-cell-v-union-of-india
  section: "6(1)"
  text:
    en: "Applying electronically is your right, the Supreme Court has said."
    hi: "उच्चतम न्यायालय कह चुका है कि इलेक्ट्रॉनिक माध्यम से आवेदन करना आपका अधिकार है।"

- articleId: dav-college-trust-v-director-of-public-instructions
  section: "2(h)"
  text:
    en: "An NGO can come under the Act even if government pays less than half its costs."
    hi: "सरकार आधे से कम खर्च उठाती हो, तब भी कोई एनजीओ अधिनियम के दायरे में आ सकता है।"

- articleId: thalappalam-v-state-of-kerala
  section: "2(h)"
  text:
    en: "Your cooperative society may be outside the Act, but its Registrar is not."
    hi: "आपकी सहकारी समिति अधिनियम से बाहर हो सकती है, पर उसका रजिस्ट्रार नहीं।"

- articleId: bhagat-singh-v-cic
  section: "8"
  text:
    en: "Access is the rule, and exemptions are read narrowly, says the Delhi High Court."
    hi: "दिल्ली उच्च न्यायालय के अनुसार सूचना देना नियम है और छूटों का अर्थ सीमित रखा जाता है।"

- articleId: union-of-india-v-vishwas-bhamburkar
  text:
    en: "If a file is lost, the department must find who is at fault, says the Delhi High Court."
    hi: "दिल्ली उच्च न्यायालय के अनुसार फ़ाइल खो जाए, तो विभाग को दोषी का पता लगाना होगा।"

- articleId: jp-agrawal-v-union-of-india
  section: "5(4)"
  text:
    en: "Forwarding your request to a colleague does not end the information officer's duty."
    hi: "आवेदन सहकर्मी को भेज देने से लोक सूचना अधिकारी की ज़िम्मेदारी खत्म नहीं होती।"

- articleId: state-of-jharkhand-v-navin-kumar-sinha
  section: "8(1)(d)"
  text:
    en: "Once a tender is decided, you can ask for the papers on which bidders qualified."
    hi: "टेंडर तय होने के बाद आप वे कागज़ माँग सकते हैं जिनसे बोलीदाता पात्र माने गए।"

- articleId: treesa-irish-v-cpio
  section: "6(2)"
  text:
    en: "You need not show any public interest unless the information is exempt."
    hi: "सूचना पर कोई छूट लागू न हो, तो आपको लोक हित दिखाने की ज़रूरत नहीं।"

- articleId: ramesh-chand-jain-v-dtc
  text:
    en: "Got a poor reply? Appeal. Sending the same request again can get it refused."
    hi: "जवाब ठीक नहीं मिला? अपील करें। वही आवेदन दोबारा भेजने पर वह खारिज हो सकता है।"
