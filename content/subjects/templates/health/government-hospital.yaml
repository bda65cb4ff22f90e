title:
  en: Government hospital
  hi: सरकारी अस्पताल
authorityIds: [district-hospital, health-office]
trap:
  en: AIIMS and railway hospitals are central. The 48-hour limit applies only to a real threat to life
    or liberty.
  hi: एम्स और रेलवे अस्पताल केंद्रीय हैं। 48 घंटे की सीमा तभी लागू होती है जब जीवन या स्वतंत्रता को
    वास्तविक खतरा हो।
questions:
  - en: A certified copy of my case file and test reports at {hospitalName} (registration number
      {registrationNumber}) from {startDate} to {endDate}.
    hi: "{hospitalName} में {startDate} से {endDate} तक की मेरी उपचार फ़ाइल (पंजीकरण संख्या
      {registrationNumber}) और जाँच रिपोर्टों की प्रमाणित प्रति।"
  - en: A copy of the doctors' duty roster and attendance record for that period in the unit that I
      visited.
    hi: जिस इकाई में मेरा उपचार हुआ, उसके डॉक्टरों के उक्त अवधि के ड्यूटी रोस्टर और उपस्थिति रिकॉर्ड की
      प्रति।
  - en: A copy of the stock register entries for the medicines prescribed to me in that period.
    hi: उक्त अवधि में मुझे लिखी गई दवाओं की स्टॉक रजिस्टर प्रविष्टियों की प्रति।
terms:
  defining: $government $hospital, phc, chc, पीएचसी, सीएचसी, health centre, health center, swasthya
    kendra, स्वास्थ्य केंद्र, उपस्वास्थ्य, medical $college $hospital, मेडिकल कॉलेज, mohalla clinic,
    ambulance, एंबुलेंस, janani, जननी, asha $labour, आशा कार्यकर्ता, anm, एएनएम, postmortem, post
    mortem, पोस्टमार्टम, nasbandi, नसबंदी, mlc, एमएलसी, medico legal, 102 $vehicle, rabies, रेबीज,
    टीका $hospital, tika $hospital, $hospital $medicine, $hospital $doctor, $hospital machine,
    $hospital मशीन, $hospital bed, $hospital $dirty, $hospital सफाई, $doctor absent, $doctor बाहर,
    case sheet, discharge summary, आशा बहू, asha bahu, आशा $money, jsy, sterilisation, sub centre,
    उप स्वास्थ्य, arogya mandir, आरोग्य मंदिर, nikshay, निक्षय, टीबी, delivery $money, डिलीवरी
    $money, kgmu, sgpgi, pmch, rims, lnjp, gtb, sms $hospital, kem, mortuary, injury report
  strong: $hospital, $doctor, $medicine, $treatment, opd, ओपीडी, icu, x ray, xray, एक्सरे, ultrasound,
    अल्ट्रासाउंड, mri, dialysis, vaccination, टीकाकरण, प्रसव, medical records, medical negligence,
    health, स्वास्थ्य, swasthya, blood, खून, oxygen, ऑक्सीजन, ventilator, ct scan, सीटी स्कैन,
    sonography, सोनोग्राफी, vaccine, टीका, टीके, cancer, कैंसर, डिलीवरी, emergency ward, इमरजेंसी,
    pharmacist, compounder, कंपाउंडर, बीमारी, bimari, prescription, stretcher, tb, $hospital में,
    $hospital me
  weak: medical, 108
  supporting: negligence, लापरवाही, delivery, bed
