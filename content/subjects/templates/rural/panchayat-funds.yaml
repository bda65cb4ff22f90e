title:
  en: Panchayat funds and works
  hi: पंचायत का पैसा और काम
authorityIds: [gram-panchayat, block-office, zila-parishad]
trap:
  en: Inspect first to keep copy charges low. The PIO may be the person whose spending you are
    checking, so think about your safety and consider filing with others.
  hi: प्रतियों का खर्च कम रखने के लिए पहले निरीक्षण करें। लोक सूचना अधिकारी वही व्यक्ति हो सकता है
    जिसके खर्च की आप जाँच कर रहे हैं, इसलिए अपनी सुरक्षा का ध्यान रखें और दूसरों के साथ मिलकर आवेदन
    करें।
questions:
  - en: A copy of the cash book of gram panchayat {panchayatName} for {financialYear}.
    hi: ग्राम पंचायत {panchayatName} की वर्ष {financialYear} की रोकड़ बही की प्रति।
  - en: Copies of the gram sabha resolutions that approved works in this panchayat for that year.
    hi: उक्त वर्ष में इस पंचायत के कार्यों को मंज़ूरी देने वाले ग्राम सभा के प्रस्तावों की प्रतियाँ।
  - en: Inspection of the vouchers and completion certificates for this panchayat's works in that year
      (in particular {projectName}).
    hi: उक्त वर्ष में इस पंचायत के कार्यों (विशेषकर {projectName}) के वाउचरों और पूर्णता प्रमाणपत्रों
      का निरीक्षण।
  - en: A copy of the audit report of this panchayat for that year.
    hi: उक्त वर्ष की इस पंचायत की ऑडिट रिपोर्ट की प्रति।
terms:
  defining: $panchayat $spend, $sarpanch $spend, $village $spend, $panchayat bhawan, पंचायत भवन,
    finance commission, वित्त आयोग, parivar register, परिवार रजिस्टर, pdo, vdo, ग्राम विकास अधिकारी,
    gram vikas adhikari, gram sachiv, ग्राम सचिव, amrit sarovar, अमृत सरोवर, gpdp, egramswaraj, gram
    nidhi, $village development, $village विकास, $village vikas, form 9 and 11, ward panch, वार्ड
    पंच, gramsevak, ग्रामसेवक
  strong: $sarpanch, $panchayat, gram sabha, ग्राम सभा, ग्रामसभा, gram sevak, ग्राम सेवक, vikas karya,
    विकास कार्य
  weak: $village, sachiv, सचिव, talab, तालाब, pond, chaupal, चौपाल, block, ब्लॉक
  supporting: $spend
