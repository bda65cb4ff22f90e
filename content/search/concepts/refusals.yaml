# Exemptions and other grounds on which offices refuse.
exemption:
  en: exempt, exception, grounds, cannot be given, cannot be disclosed, not be disclosed,
    cannot be asked, not allowed, restricted, confidential, secret, classified, cant be given,
    cant be disclosed, cant be asked, not given under, can be denied, can be refused,
    can they refuse, can they deny, can be rejected, off limits
  hi: छूट, अपवाद, गोपनीय, गुप्त, नहीं मांग सकते, नहीं दी जा सकती, नहीं मिल सकती, प्रतिबंधित
personal:
  en: personal, privacy, private information, private details, private matter, dpdp, data protection
  hi: व्यक्तिगत, निजता, निजी जानकारी, निजी सूचना, पर्सनल, प्राइवेसी, डेटा संरक्षण
salary:
  en: salary, income, earning, pay slip, payslip, wages, allowances, remuneration, pay scale, perks
  hi: वेतन, तनख्वाह, tankha, सैलरी, कमाई, आमदनी, पगार, भत्ते
  broader: personalRecord
serviceRecord:
  en: service book, service record, acr, apar, appraisal, confidential report, attendance,
    attendance register, attendance record, attendance sheet,
    leave record, leave details, promotion, dpc, posting, charge memo, personal file
  hi: सर्विस बुक, सेवा पुस्तिका, हाजिरी, उपस्थिति, पदोन्नति, प्रमोशन, गोपनीय रिपोर्ट, चरित्र पंजिका
  broader: personalRecord
personalRecord:
  en: income tax return, itr, tax return, bank account, bank statement, account details, loan,
    assets, property, medical, health, treatment, passport, pan, caste certificate, degree,
    educational certificate, marksheet, call details, call records, home address, nominee,
    travel history, criminal record, vehicle owner, fixed deposit, job details, date of birth,
    gst returns, credit card, locker, marriage certificate, birth certificate, phone records
  hi: आयकर, बैंक खाता, bank khata, खाता, संपत्ति, जायदाद, प्रॉपर्टी, मेडिकल, इलाज, पासपोर्ट,
    जाति प्रमाण, डिग्री, मार्कशीट, कॉल डिटेल, लोन, शैक्षणिक, प्रमाण पत्र, जन्म तिथि, स्टेटमेंट,
    पैन कार्ड, बैलेंस
exam:
  en: answer sheet, answer script, answer book, answer copy, answer key, answer paper, marks, exam,
    omr, cut off, cutoff, interview, examiner, evaluated, question paper, merit list
  hi: उत्तर पुस्तिका, उत्तरपुस्तिका, परीक्षा, अंक, आंसर शीट, इंटरव्यू, साक्षात्कार, कट ऑफ,
    प्रश्न पत्र, ओएमआर, एग्जाम
investigation:
  en: investigation, inquiry, enquiry, probe, fir, case diary, charge sheet, chargesheet, vigilance,
    prosecution, accused, police case, post mortem, postmortem
  hi: जांच, विवेचना, अन्वेषण, तफ्तीश, एफआईआर, केस डायरी, चार्जशीट, आरोप पत्र, विजिलेंस, सतर्कता,
    आरोपी, पोस्टमार्टम, प्राथमिकी
fiduciary:
  en: fiduciary, in trust, in confidence, lawyer client, privileged communication
  hi: वैश्वासिक, न्यासी, विश्वास, भरोसे, फिड्यूशियरी
commercial:
  en: commercial, trade secret, tender, bid, bidder, contract, contractor, quotation, agreement,
    competitor, business, intellectual property, patent, mou, defaulters
  hi: वाणिज्यिक, व्यापारिक, व्यावसायिक, व्यापार, टेंडर, निविदा, ठेका, ठेकेदार, अनुबंध, कारोबार
nationalSecurity:
  en: national security, sovereignty, defence, defense, military, foreign government,
    foreign relations, foreign country, diplomatic, strategic, nuclear, weapons, national interest,
    security reasons, rafale, border
  hi: राष्ट्रीय सुरक्षा, देश की सुरक्षा, संप्रभुता, रक्षा, विदेशी सरकार, हथियार, परमाणु, देशहित,
    राष्ट्रहित
informer:
  en: informer, informant, witness, who complained, complainant, against me, endanger,
    physical safety, source of information
  hi: मुखबिर, गवाह, शिकायतकर्ता, मेरे खिलाफ, किसने शिकायत, शिकायत किसने
subJudice:
  en: sub judice, subjudice, pending in court, court case, case pending, case is pending,
    case is going, in court, before court, contempt, litigation, stay order, sealed cover, privilege
  hi: विचाराधीन, न्यायाधीन, कोर्ट में, court me, अदालत में, न्यायालय में, केस चल, case chal,
    मुकदमा चल, अवमानना, विशेषाधिकार
cabinet:
  en: cabinet, council of ministers
  hi: मंत्रिमंडल, कैबिनेट, मंत्रिपरिषद
publicInterest:
  en: public interest, public good
  hi: जनहित, लोकहित, लोक हित, जन हित, सार्वजनिक हित
oldRecord:
  en: 20 years, twenty years, 25 years, 30 years, 40 years, 50 years, old records, old file,
    old documents, very old, too old, older than, how old, decades, how far back, archives
  hi: बीस साल, 20 साल, बीस वर्ष, 20 वर्ष, 25 साल, 30 साल, 40 साल, 50 साल, पुराना
copyright:
  en: copyright, copy right, copywrite, infringe, author, publisher, book, textbook, thesis,
    software, source code, film, song, architect drawing
  hi: कॉपीराइट, कॉपी राइट, प्रतिलिप्यधिकार, किताब, लेखक, प्रकाशक, थीसिस, शोध, सॉफ्टवेयर
severance:
  en: blacked out, black out, blackened, redact, mask, sever, severability, partial, partly,
    part of, some part, one part, portion, remaining, rest, whitener, blanked, hidden, erased,
    censored, some pages, few lines, whole file, entire file, whole document, hide names, hide the,
    strike out, struck off, blur, covered with, omit, only half
  hi: आंशिक, हिस्सा, भाग, काला, काली, बाकी, शेष, पृथक्करण, छिपाकर, छुपाकर, हटाकर, मिटा, काटकर,
    पूरी फाइल, puri file, छुपा दिया, छिपा दिया, ढककर, व्हाइटनर
missingRecord:
  en: not traceable, untraceable, missing, lost, misplaced, not available, not found, unavailable,
    weeded, no record, no such record, termite, burnt, fire, flood, cannot find, cant find
  hi: गुम, गायब, खो गई, kho gayi, खो गया, उपलब्ध नहीं, लापता, दीमक, जल गया, जल गई, फाइल नहीं मिल,
    file nahi mil, रिकॉर्ड नहीं, record nahi
voluminous:
  en: voluminous, huge volume, bulky, bulk, disproportionate, divert, diversion, resources, compile,
    collate, too much information, too many, too large, staff shortage, short of staff, repeated,
    repetitive, vexatious, misuse, frivolous
  hi: विस्तृत, वृहद, संसाधन, संकलित, संकलन, स्टाफ की कमी, staff nahi, बहुत बड़ी, बार बार, दुरुपयोग
