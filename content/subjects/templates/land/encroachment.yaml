title:
  en: Encroachment
  hi: अतिक्रमण
authorityIds: [municipality, tehsil, development-authority]
ruralAuthorityIds: [tehsil, gram-panchayat, collector]
trap:
  en: Write to the body that owns the land. Railway and defence land is a central matter.
  hi: उस निकाय को लिखें जिसकी ज़मीन है। रेलवे और रक्षा भूमि केंद्र का विषय है।
questions:
  - en: A copy of the action taken record on my complaint of {complaintDate} (number {complaintNumber})
      about encroachment at {address}.
    hi: "{address} पर अतिक्रमण के बारे में {complaintDate} की मेरी शिकायत (संख्या {complaintNumber}) पर
      हुई कार्रवाई के रिकॉर्ड की प्रति।"
  - en: A copy of the site inspection report on this complaint, with the map relied on.
    hi: इस शिकायत पर स्थल निरीक्षण की रिपोर्ट की प्रति, आधार बनाए गए नक्शे सहित।
  - en: Copies of the notices and any removal order issued for this site since that complaint.
    hi: उस शिकायत के बाद इस स्थल के लिए जारी नोटिसों और अतिक्रमण हटाने के आदेश की प्रतियाँ।
sharedQuestionIds: [officer]
terms:
  defining: encroachment, encroached, atikraman, अतिक्रमण, kabza, kabja, कब्जा, कब्जे, $land grabbed,
    $illegal occupied
  strong: hawkers, occupied, chakroad, चकरोड, चारागाह, गोचर, gochar, grazing, dabang, दबंग, दबंगों,
    $road blocked, $road रोक, $road घेर, $street घेर, chabutra, चबूतरा, thele, ठेले, गुमटी, jhuggi,
    झुग्गी, squatters, kiosks, ramp, $government $land, $panchayat $land, ग्राम समाज, gram samaj
  weak: footpath, pond, talab, तालाब, lake
