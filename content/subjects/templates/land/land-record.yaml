title:
  en: Land records and measurement
  hi: भू-अभिलेख और पैमाइश
authorityIds: [tehsil, collector]
trap:
  en: The revenue copying rules and their higher fees may apply to certified land records.
  hi: भू-अभिलेख की प्रमाणित नकल पर राजस्व के नकल नियम और उनका अधिक शुल्क लागू हो सकता है।
questions:
  - en: Certified copies of the record of rights for survey number {surveyNumber} in {village} from
      {startDate} to {endDate}.
    hi: "{village} के खसरा संख्या {surveyNumber} की {startDate} से {endDate} तक की खतौनी या जमाबंदी की
      प्रमाणित प्रतियाँ।"
  - en: A certified copy of the part of the village map that shows this survey number.
    hi: गाँव के नक्शे के उस भाग की प्रमाणित प्रति जिसमें यह खसरा है।
  - en: A copy of the latest demarcation report on this survey number.
    hi: इस खसरे की नवीनतम सीमांकन रिपोर्ट की प्रति।
  - en: A copy of any order that changed the holder or area of this survey number in that period.
    hi: उक्त अवधि में इस खसरे का खातेदार या रकबा बदलने वाले आदेश की प्रति।
terms:
  defining: khasra, खसरा, खसरे, khatauni, khatoni, खतौनी, jamabandi, जमाबंदी, khatiyan, khatian,
    खतियान, 7 12, satbara, सातबारा, $land record, $land रिकॉर्ड, भू अभिलेख, bhulekh, भूलेख, bhu
    naksha, pahani, adangal, chitta, fmb, record of rights, demarcation, simankan, सीमांकन,
    paimaish, पैमाइश, $land survey, $land measurement, $land napi, $land नापी, $land नाप, $land
    $map, chakbandi, चकबंदी, fard, फर्द, dharani, $land conversion, $land rtc, girdawari, गिरदावरी,
    rakba, रकबा, pattadar, lpc, एलपीसी, $land possession $certificate, $land rasid, $land रसीद,
    lagan, malguzari, मालगुजारी, ror, 1 b, 8 a utara, utara, उतारा, parcha, porcha, पर्चा, dag
    number, khewat, खेवट, gata, गाटा, tippan, resurvey, subdivision survey, bhoomi portal,
    banglarbhumi, bl lro, blro, anyror, jharbhoomi, bhuiyan, na order, 143 $land, diversion $land,
    डायवर्सन, पत्थरगड़ी, pathargadi, मेड़बंदी, हदबंदी, nishandehi, निशानदेही, mojani, मोजणी, खेत
    रास्ता, khet rasta, assigned $land, poramboke, inam $land, ceiling $land, svamitva, स्वामित्व
    योजना, gharauni, घरौनी, property card, city survey, ऋण पुस्तिका, revenue record, राजस्व रिकॉर्ड,
    revenue inspector
  strong: $land, patwari, पटवारी, lekhpal, लेखपाल, talathi, तलाठी, vao, kanungo, कानूनगो, patta,
    पट्टा, पट्टे, survey number, village officer, village accountant, अमीन, लगान
  weak: boundary, surveyor, मेड़
