title:
  en: Seed, fertiliser or farm equipment
  hi: बीज, खाद या कृषि यंत्र
authorityIds: [agriculture-office]
trap:
  en: The district office holds the records, even for a central scheme. For a private dealer, ask for
    its licence and inspection reports.
  hi: केंद्र की योजना में भी रिकॉर्ड ज़िला कार्यालय में होता है। निजी विक्रेता के लिए उसका लाइसेंस और
    निरीक्षण रिपोर्ट माँगें।
questions:
  - en: A copy of the verification and sanction record on my application of {applicationDate} (number
      {applicationNumber}) under {schemeName}.
    hi: "{schemeName} में {applicationDate} के मेरे आवेदन (संख्या {applicationNumber}) के सत्यापन और
      स्वीकृति के रिकॉर्ड की प्रति।"
  - en: A copy of the beneficiary or distribution list under this scheme for {village} in that financial
      year.
    hi: उस वित्त वर्ष में {village} के लिए इस योजना की लाभार्थी या वितरण सूची की प्रति।
  - en: A copy of the subsidy payment record for this application.
    hi: इस आवेदन के अनुदान भुगतान रिकॉर्ड की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: seeds, seed, beej, बीज, fertiliser, fertilizer, urea, यूरिया, dap, डीएपी, khad, khaad,
    खाद, उर्वरक, pesticide, कीटनाशक, $farmer $subsidy, tractor $subsidy, ट्रैक्टर $subsidy, $farmer
    yantra, कृषि यंत्र, drip, ड्रिप, sprinkler, soil health, kusum, कुसुम, solar pump, सोलर पंप,
    rotavator, farm pond, tarbandi, तारबंदी, $loan waiver, $loan mafi, $loan माफी, कर्जमाफी, मिट्टी
    जांच, mitti janch, mitti jaanch, soil test, मृदा, polyhouse, पॉलीहाउस, greenhouse, shade net,
    nakli $medicine $crop, नकली $medicine $crop, thresher, थ्रेशर, harvester, हार्वेस्टर, power
    tiller, रोटावेटर, pumpset, पंपसेट, फव्वारा, minikit, मिनीकिट, organic $farmer, जैविक,
    vermicompost, बागवानी, bagwani, orchard, kvk, $farmer equipment, $farmer machinery, $farmer
    मशीन, खेत तालाब, khet talab, डिग्गी, पराली, parali, stubble, yuriya, bij, बीजों
  strong: $farmer, tractor, ट्रैक्टर
  weak: $crop, कीट, pest, soil, मिट्टी
  supporting: $subsidy
