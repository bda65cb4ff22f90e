title:
  en: Land mutation
  hi: दाखिल-खारिज (नामांतरण)
authorityIds: [tehsil, collector]
trap:
  en: In a town, the name on the property tax record is changed by the municipality. Mutation does not
    prove title.
  hi: शहर में संपत्ति कर के रिकॉर्ड में नाम नगर निकाय बदलता है। नामांतरण से मालिकाना हक साबित नहीं
    होता।
questions:
  - en: A certified copy of the order sheet on my mutation application of {applicationDate} (case
      {caseNumber}) for survey number {surveyNumber} in {village}.
    hi: "{village} के खसरा संख्या {surveyNumber} के नामांतरण के लिए {applicationDate} के मेरे आवेदन
      (प्रकरण {caseNumber}) की आदेश पत्रिका की प्रमाणित प्रति।"
  - en: Copies of the notices issued and objections received in this case.
    hi: इस प्रकरण में जारी नोटिसों और प्राप्त आपत्तियों की प्रतियाँ।
  - en: A copy of the village revenue official's field report in this case.
    hi: इस प्रकरण में पटवारी या लेखपाल की मौका रिपोर्ट की प्रति।
  - en: A certified copy of the latest mutation register entry for this survey number.
    hi: नामांतरण रजिस्टर में इस खसरे की नवीनतम प्रविष्टि की प्रमाणित प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: mutation, म्यूटेशन, dakhil kharij, दाखिल खारिज, namantaran, नामांतरण, नामांतरणकरण, intkal,
    intekal, इंतकाल, varasat, virasat, वरासत, विरासत, ferfar, फेरफार, patta $transfer, $land $name
    $transfer, pokkuvaravu, फौती, $land $name entered, $land $name चढ़, $land $name चढ़ा, $land
    $name chadha, $land $name दर्ज, $land $name darj, parimarjan, परिमार्जन, khatedari, खातेदारी,
    naamantran, नामांतरन, mutaion, phodi, pouthi, warisan, varas nond, $land inherited, $land heirs,
    $land hissa, $land हिस्सा, patta $name, पट्टा $name, dakhilkharij, दाखिलखारिज
  strong: $land $name, $land $transfer, batwara, bantwara, बंटवारा, बंटवारे, partition, ancestral,
    पुश्तैनी, पैतृक
  weak: patwari, पटवारी, lekhpal, लेखपाल, heir
  supporting: $land
