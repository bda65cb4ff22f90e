title:
  en: Phone, broadband or mobile tower
  hi: फ़ोन, ब्रॉडबैंड या मोबाइल टावर
authorityIds: [bsnl, telecom-department, trai]
trap:
  en: "A private operator has no PIO: ask the Department of Telecommunications or TRAI. A tower’s
    building permission is with the municipality."
  hi: "निजी ऑपरेटर का लोक सूचना अधिकारी नहीं होता: दूरसंचार विभाग या ट्राई से पूछें। टावर लगाने की
    अनुमति नगर निकाय देता है।"
questions:
  - en: A copy of the action taken record on my complaint of {complaintDate} (docket {complaintNumber})
      about the connection or site at {address} (operator {operatorName}).
    hi: "{address} के कनेक्शन या स्थल (ऑपरेटर {operatorName}) के बारे में {complaintDate} की मेरी शिकायत
      (डॉकेट {complaintNumber}) पर हुई कार्रवाई के रिकॉर्ड की प्रति।"
  - en: A copy of the fault log, billing record or radiation test report examined for this complaint.
    hi: इस शिकायत के लिए देखे गए खराबी के लॉग, बिल के रिकॉर्ड या विकिरण जाँच रिपोर्ट की प्रति।
  - en: A copy of the operator's or field unit's reply, and of the note closing this complaint.
    hi: ऑपरेटर या क्षेत्रीय इकाई के उत्तर की, और इस शिकायत को बंद करने वाली टिप्पणी की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: broadband, ब्रॉडबैंड, landline, लैंडलाइन, ftth, call drop, कॉल ड्रॉप, $phone tower, $phone
    टावर, tower radiation, $phone network, telecom, mnp, number port, spam calls
  strong: sim, सिम, telephone, टेलीफोन, internet, इंटरनेट, network, नेटवर्क, fibre, fiber, recharge,
    रिचार्ज, tower, टावर, wifi, वाईफाई, फाइबर, 4 g, 5 g, porting, पोर्ट, dnd, roaming, postpaid,
    prepaid, dth, cable tv, set top, call details, telephone exchange, radiation, रेडिएशन
  supporting: $phone, signal
