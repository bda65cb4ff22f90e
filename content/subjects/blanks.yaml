applicationDate:
  type: date
  label:
    en: Date of application
    hi: आवेदन की तारीख
  example: 2026-08-14
complaintDate:
  type: date
  label:
    en: Date of complaint
    hi: शिकायत की तारीख
  example: 2026-09-02
claimDate:
  type: date
  label:
    en: Date of claim
    hi: दावे की तारीख
  example: 2026-07-21
startDate:
  type: date
  label:
    en: First date covered
    hi: अवधि की पहली तारीख
  example: 2026-04-01
endDate:
  type: date
  startBlankId: startDate
  maxFutureDayCount: 366
  label:
    en: Last date covered
    hi: अवधि की अंतिम तारीख
  example: 2026-09-30
retirementDate:
  type: date
  maxFutureDayCount: 731
  label:
    en: Date of retirement
    hi: सेवानिवृत्ति की तारीख
  example: 2026-03-31
journeyDate:
  type: date
  maxFutureDayCount: 366
  label:
    en: Date of journey
    hi: यात्रा की तारीख
  example: 2026-10-18
bookingDate:
  type: date
  label:
    en: Date of booking
    hi: बुकिंग की तारीख
  example: 2026-11-05
transactionDate:
  type: date
  label:
    en: Date of transaction
    hi: लेन-देन की तारीख
  example: 2026-11-12
birthOrDeathDate:
  type: date
  label:
    en: Date of birth or death
    hi: जन्म या मृत्यु की तारीख
  example: 2026-08-03
eventDate:
  type: date
  label:
    en: Date of the event
    hi: घटना की तारीख
  example: 2026-08-03
applicationNumber:
  type: identifier
  label:
    en: Application number
    hi: आवेदन संख्या
  example: 2026/48213
complaintNumber:
  type: identifier
  label:
    en: Complaint number
    hi: शिकायत संख्या
  example: C-2026-1182
claimNumber:
  type: identifier
  label:
    en: Claim number
    hi: दावा संख्या
  example: CL260700412
fileNumber:
  type: identifier
  label:
    en: File number
    hi: फ़ाइल संख्या
  example: LK1068432190526
registrationNumber:
  type: identifier
  label:
    en: Registration number
    hi: पंजीकरण संख्या
  example: UP148820731
acknowledgementNumber:
  type: identifier
  label:
    en: Acknowledgement number
    hi: पावती संख्या
  example: "882140370210726"
caseNumber:
  type: identifier
  label:
    en: Case number
    hi: प्रकरण संख्या
  example: 412/2026
uan:
  type: identifier
  label:
    en: Universal Account Number (UAN)
    hi: यूनिवर्सल खाता संख्या (UAN)
  example: "100234567891"
insuranceNumber:
  type: identifier
  label:
    en: ESI insurance number
    hi: ईएसआई बीमा संख्या
  example: "1113456789"
ppoNumber:
  type: identifier
  label:
    en: Pension payment order (PPO) number
    hi: पेंशन भुगतान आदेश (PPO) संख्या
  example: "215522600124"
serviceNumber:
  type: identifier
  label:
    en: Service number and rank
    hi: सर्विस नंबर और रैंक
  example:
    en: 14820731K, Havildar
    hi: 14820731K, हवलदार
employeeNumber:
  type: identifier
  label:
    en: Employee number
    hi: कर्मचारी संख्या
  example: E-20418
pran:
  type: identifier
  label:
    en: Retirement account number (PRAN)
    hi: सेवानिवृत्ति खाता संख्या (PRAN)
  example: "110012345678"
pan:
  type: identifier
  label:
    en: PAN
    hi: पैन
  example: ABCPD1234E
gstin:
  type: identifier
  label:
    en: GSTIN
    hi: जीएसटीआईएन
  example: 09ABCPD1234E1Z5
enrolmentNumber:
  type: identifier
  label:
    en: Enrolment or update request number, not your Aadhaar number
    hi: नामांकन या अपडेट अनुरोध संख्या, आधार संख्या नहीं
  example: S1482073100526
pnr:
  type: identifier
  label:
    en: PNR
    hi: पीएनआर
  example: "2458810367"
articleNumber:
  type: identifier
  label:
    en: Tracking number
    hi: ट्रैकिंग संख्या
  example: EU123456785IN
accountNumber:
  type: identifier
  label:
    en: Account or certificate number
    hi: खाता या बचत पत्र संख्या
  example: "3021458876"
bankAccountNumber:
  type: identifier
  label:
    en: Account number
    hi: खाता संख्या
  example: "30214588761"
transactionNumber:
  type: identifier
  label:
    en: Transaction reference
    hi: लेन-देन की संदर्भ संख्या
  example: TXN5521840
policyNumber:
  type: identifier
  label:
    en: Policy number
    hi: पॉलिसी संख्या
  example: "214588761"
consumerNumber:
  type: identifier
  label:
    en: Consumer or connection number
    hi: उपभोक्ता या कनेक्शन संख्या
  example: "7041225890"
beneficiaryNumber:
  type: identifier
  label:
    en: Beneficiary or card number
    hi: लाभार्थी या कार्ड संख्या
  example: B4418207
rationCardNumber:
  type: identifier
  label:
    en: Ration card number
    hi: राशन कार्ड संख्या
  example: RC21458876
jobCardNumber:
  type: identifier
  label:
    en: Job card number
    hi: जॉब कार्ड संख्या
  example: UP-31-004-012-001/214
rollNumber:
  type: identifier
  label:
    en: Roll or enrolment number
    hi: अनुक्रमांक या नामांकन संख्या
  example: "2201045871"
firNumber:
  type: identifier
  label:
    en: FIR number and year
    hi: एफ़आईआर संख्या और वर्ष
  example: 214/2026
challanNumber:
  type: identifier
  label:
    en: Challan number
    hi: चालान संख्या
  example: UP4821260914
vehicleNumber:
  type: identifier
  label:
    en: Vehicle number
    hi: वाहन संख्या
  example: UP32 AB 1234
surveyNumber:
  type: identifier
  label:
    en: Survey or khasra number
    hi: सर्वे या खसरा संख्या
  example: 214/2
documentNumber:
  type: identifier
  label:
    en: Document number and year
    hi: दस्तावेज़ संख्या और वर्ष
  example: 4821/2019
voterNumber:
  type: identifier
  label:
    en: Voter card (EPIC) or form reference number
    hi: मतदाता पहचान पत्र (EPIC) या फ़ॉर्म की संदर्भ संख्या
  example: ABC1234567
flightNumber:
  type: identifier
  label:
    en: Flight number
    hi: उड़ान संख्या
  example: 6E 2145
poleNumber:
  type: identifier
  label:
    en: Pole number
    hi: खंभा संख्या
  example: P-114
assessmentYear:
  type: identifier
  label:
    en: Assessment year
    hi: निर्धारण वर्ष
  example: 2026-27
financialYear:
  type: identifier
  label:
    en: Financial year
    hi: वित्त वर्ष
  example: 2025-26
academicYear:
  type: identifier
  label:
    en: Academic year
    hi: शैक्षणिक वर्ष
  example: 2026-27
employerName:
  type: text
  label:
    en: Employer’s name
    hi: नियोक्ता का नाम
  example:
    en: Shree Textiles, Kanpur
    hi: श्री टेक्सटाइल्स, कानपुर
companyName:
  type: text
  label:
    en: Company’s name
    hi: कंपनी का नाम
  example:
    en: Sunrise Limited
    hi: सनराइज़ लिमिटेड
officeName:
  type: text
  label:
    en: Office
    hi: कार्यालय
  example:
    en: Divisional Office, Jhansi
    hi: मंडल कार्यालय, झाँसी
branchName:
  type: text
  adjacentNoun:
    en: branch
    hi: शाखा
  nounSynonyms: br, shakha, ब्रांच
  label:
    en: Bank and branch
    hi: बैंक और शाखा
  example:
    en: Canara Bank, Bareilly
    hi: केनरा बैंक, बरेली
postOfficeName:
  type: text
  adjacentNoun:
    en: post office
    hi: डाकघर
  nounSynonyms: po, p.o., gpo, g.p.o., dakghar, dak ghar, डाक घर, उपडाकघर, डाकखाना, पोस्ट ऑफिस
  label:
    en: Post office
    hi: डाकघर
  example:
    en: Civil Lines, Bareilly
    hi: सिविल लाइंस, बरेली
examName:
  type: text
  label:
    en: Examination and year
    hi: परीक्षा और वर्ष
  example:
    en: Main Examination 2026
    hi: मुख्य परीक्षा 2026
paperName:
  type: text
  label:
    en: Subject or paper
    hi: विषय या प्रश्नपत्र
  example:
    en: Mathematics
    hi: गणित
schoolName:
  type: text
  label:
    en: School and its location
    hi: स्कूल और उसका स्थान
  example:
    en: Adarsh Vidyalaya, Rampur
    hi: आदर्श विद्यालय, रामपुर
className:
  type: text
  adjacentNoun:
    en: class
    hi: कक्षा
  nounSynonyms: std, standard, grade, क्लास
  label:
    en: Class
    hi: कक्षा
  example: "1"
policeStation:
  type: text
  adjacentNoun:
    en: police station
    hi: थाना
  nounSynonyms: ps, p.s., thana, थाने, पुलिस स्टेशन
  label:
    en: Police station
    hi: थाना
  example:
    en: Civil Lines
    hi: सिविल लाइंस
village:
  type: text
  label:
    en: Village and tehsil
    hi: गाँव और तहसील
  example:
    en: Rampur, tehsil Sadar
    hi: रामपुर, तहसील सदर
panchayatName:
  type: text
  adjacentNoun:
    en: gram panchayat
    hi: ग्राम पंचायत
  nounSynonyms: panchayat, gp, g.p., पंचायत, ग्रामपंचायत
  label:
    en: Gram panchayat
    hi: ग्राम पंचायत
  example:
    en: Rampur
    hi: रामपुर
locality:
  type: text
  label:
    en: Street, ward or village
    hi: गली, वार्ड या गाँव
  example:
    en: Gandhi Road, ward 12
    hi: गांधी रोड, वार्ड 12
address:
  type: text
  label:
    en: Address of the property or site
    hi: संपत्ति या स्थल का पता
  example:
    en: Plot 14, Shanti Nagar
    hi: प्लॉट 14, शांति नगर
roadStretch:
  type: text
  label:
    en: Road and its end points
    hi: सड़क और उसके दोनों छोर
  example:
    en: Station Road, bus stand to clock tower
    hi: स्टेशन रोड, बस अड्डे से घंटाघर
highwayStretch:
  type: text
  label:
    en: Highway and stretch
    hi: राजमार्ग और उसका हिस्सा
  example:
    en: NH 27, Kanpur to Unnao
    hi: एनएच 27, कानपुर से उन्नाव
projectName:
  type: text
  label:
    en: Project or work
    hi: परियोजना या कार्य
  example:
    en: Ganga Vihar Phase 2
    hi: गंगा विहार चरण 2
shopName:
  type: text
  label:
    en: Ration shop’s number or dealer
    hi: राशन दुकान की संख्या या डीलर
  example:
    en: No. 214, Rampur
    hi: संख्या 214, रामपुर
certificateName:
  type: text
  label:
    en: Certificate
    hi: प्रमाणपत्र
  example:
    en: income certificate
    hi: आय प्रमाणपत्र
personName:
  type: text
  label:
    en: Name on the certificate
    hi: प्रमाणपत्र पर दर्ज नाम
  example:
    en: Asha Devi
    hi: आशा देवी
cropSeason:
  type: text
  label:
    en: Crop and season
    hi: फसल और मौसम
  example:
    en: paddy, kharif 2026
    hi: धान, खरीफ़ 2026
schemeName:
  type: text
  label:
    en: Scheme
    hi: योजना
  example:
    en: the name on your application
    hi: आवेदन पर लिखा नाम
constituency:
  type: text
  label:
    en: Constituency
    hi: निर्वाचन क्षेत्र
  example:
    en: Sitapur
    hi: सीतापुर
centreName:
  type: text
  label:
    en: Centre’s name or code
    hi: केंद्र का नाम या कोड
  example:
    en: Rampur 2
    hi: रामपुर 2
hospitalName:
  type: text
  label:
    en: Hospital
    hi: अस्पताल
  example:
    en: City Hospital, Sitapur
    hi: सिटी अस्पताल, सीतापुर
societyName:
  type: text
  label:
    en: Society
    hi: सोसाइटी
  example:
    en: Shanti Cooperative Housing Society
    hi: शांति सहकारी आवास समिति
unitName:
  type: text
  label:
    en: Factory and its location
    hi: कारखाना और उसका स्थान
  example:
    en: Shree Dyeing Works, Panki
    hi: श्री डाइंग वर्क्स, पनकी
routeName:
  type: text
  label:
    en: Bus route
    hi: बस मार्ग
  example:
    en: Satara to Koregaon
    hi: सातारा से कोरेगाँव
canalName:
  type: text
  label:
    en: Canal or tubewell
    hi: नहर या नलकूप
  example:
    en: Rampur minor canal
    hi: रामपुर माइनर नहर
trainOrStation:
  type: text
  label:
    en: Train or station
    hi: ट्रेन या स्टेशन
  example:
    en: train 12419
    hi: ट्रेन 12419
matter:
  type: text
  label:
    en: What it is about
    hi: किस बारे में है
  example:
    en: the subject line of your letter
    hi: आपके पत्र का विषय
pensionAccountNumber:
  type: identifier
  label:
    en: UAN or PPO number
    hi: UAN या PPO संख्या
  example: "100234567891"
propertyId:
  type: identifier
  label:
    en: Property ID
    hi: संपत्ति संख्या
  example: W12-004821
registryName:
  type: text
  label:
    en: Registration office
    hi: पंजीयन कार्यालय
  example:
    en: Sub-Registrar's Office, Jhansi
    hi: उप-पंजीयक कार्यालय, झाँसी
supplierName:
  type: text
  label:
    en: Electricity company
    hi: बिजली कंपनी
  example:
    en: Tata Power
    hi: टाटा पावर
insurerName:
  type: text
  label:
    en: Insurance company
    hi: बीमा कंपनी
  example:
    en: New India Assurance
    hi: न्यू इंडिया एश्योरेंस
operatorName:
  type: text
  label:
    en: Telecom operator
    hi: दूरसंचार कंपनी
  example:
    en: BSNL
    hi: बीएसएनएल
institutionName:
  type: text
  label:
    en: University or college
    hi: विश्वविद्यालय या कॉलेज
  example:
    en: Adarsh College, Rampur
    hi: आदर्श कॉलेज, रामपुर
