title:
  en: Road construction or repair
  hi: सड़क निर्माण या मरम्मत
authorityIds: [municipality, public-works, gram-panchayat]
ruralAuthorityIds: [gram-panchayat, rural-works, public-works]
pioDesignation:
  en: Executive Engineer
  hi: अधिशासी अभियंता
trap:
  en: "First find out who owns the road: the municipality, the panchayat or the public works
    department. PMGSY roads are run by the state."
  hi: "पहले पता करें कि सड़क किसकी है: नगर निकाय, पंचायत या लोक निर्माण विभाग की। प्रधानमंत्री ग्राम
    सड़क योजना की सड़कें राज्य बनवाता है।"
questions:
  - en: Copies of the estimates and work orders for work on {roadStretch} from {startDate} to {endDate}.
    hi: "{roadStretch} पर {startDate} से {endDate} तक हुए काम के प्राक्कलन और कार्यादेश की प्रतियाँ।"
  - en: Copies of the measurement book entries and paid bills for this work.
    hi: इस काम की माप पुस्तिका की प्रविष्टियों और भुगतान किए गए बिलों की प्रतियाँ।
  - en: Copies of the quality test reports and completion certificate for this work.
    hi: इस काम की गुणवत्ता जाँच रिपोर्टों और पूर्णता प्रमाणपत्र की प्रतियाँ।
  - en: A copy of the contract clause that sets the defect liability period for this work.
    hi: अनुबंध की उस शर्त की प्रति जिसमें इस काम की दोष दायित्व अवधि तय है।
terms:
  defining: $road $broken, $road $repair, $road $construct, $street $broken, pothole, potholes, gadde,
    gaddhe, gaddha, khadde, गड्ढे, गड्ढा, गड्ढों, गड्डे, pmgsy, kharanja, खड़ंजा, cc $road, सीसी
    रोड, interlocking, इंटरलॉकिंग, speed breaker, $road tender, $road widening, gram sadak, ग्राम
    सड़क, $road kachchi, $road कच्ची, $road कच्चा, $road kacha, $road पक्की, $road pakki, $road
    quality, $road contractor, $road work, $road $spend, $road mud, tarring, blacktop, patchwork,
    पैचवर्क, डामरीकरण, divider, डिवाइडर, paver, $street पक्की, $street pakki, $street paved, khadda,
    gadhe, गढ्ढे, गड्डा
  strong: $road, bridge, pul, pulia, puliya, पुल, पुलिया, culvert, flyover, फ्लाईओवर, footpath,
    फुटपाथ, pavement, tar, डामर, asphalt, underpass, अंडरपास, overbridge, ओवरब्रिज, subway, zebra,
    pit, craters, causeway, रपटा, trench
  weak: mud, kichad, कीचड़
  supporting: $street, contractor, thekedar, ठेकेदार
