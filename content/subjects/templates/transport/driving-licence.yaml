title:
  en: Driving licence
  hi: ड्राइविंग लाइसेंस
authorityIds: [transport-office]
trap:
  en: The Parivahan website is national, but your file is with the state’s transport office.
  hi: परिवहन वेबसाइट राष्ट्रीय है, पर आपकी फ़ाइल राज्य के परिवहन कार्यालय में होती है।
questions:
  - en: The dated processing history of my driving licence application of {applicationDate} (number
      {applicationNumber}).
    hi: "{applicationDate} के मेरे ड्राइविंग लाइसेंस आवेदन (संख्या {applicationNumber}) पर हुई कार्यवाही
      का तारीखवार रिकॉर्ड।"
  - en: A copy of the test result and any objection recorded on this application.
    hi: इस आवेदन पर दर्ज टेस्ट के परिणाम और आपत्ति की प्रति।
  - en: Copies of the approval, printing and dispatch entries for this licence, with the tracking
      number.
    hi: ट्रैकिंग संख्या सहित इस लाइसेंस की स्वीकृति, छपाई और प्रेषण की प्रविष्टियों की प्रतियाँ।
sharedQuestionIds: [timeLimit]
terms:
  defining: driving $licence, ड्राइविंग, dl, डीएल, learner $licence, learning $licence, लर्निंग,
    driving test, driving lic, driver $licence, sarathi, सारथी, permanent $licence, heavy $licence
  strong: $licence, driving, learners, llr, ll, idp, driving school, ड्राइवर, badge, $licence
    suspended, chalak, चालक $licence, lmv, hmv
