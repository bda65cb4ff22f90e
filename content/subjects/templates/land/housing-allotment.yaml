title:
  en: Plot or flat from a housing authority
  hi: आवास बोर्ड या प्राधिकरण का प्लॉट या फ़्लैट
authorityIds: [development-authority, housing-board]
trap:
  en: The Delhi Development Authority is central. Other development authorities and housing boards
    belong to the state.
  hi: दिल्ली विकास प्राधिकरण केंद्रीय है। बाकी विकास प्राधिकरण और आवास बोर्ड राज्य के हैं।
questions:
  - en: A copy of the allotment file of {address} in {projectName} (application number
      {applicationNumber}), with the notings.
    hi: "{projectName} में {address} (आवेदन संख्या {applicationNumber}) की आवंटन फ़ाइल की प्रति,
      टिप्पणियों सहित।"
  - en: A copy of the cost calculation and payment ledger for this allotment.
    hi: इस आवंटन की लागत गणना और भुगतान बही की प्रति।
  - en: A copy of the order that sets the date of possession or refund for this allotment.
    hi: इस आवंटन में कब्ज़ा देने या राशि लौटाने की तारीख तय करने वाले आदेश की प्रति।
sharedQuestionIds: [officer]
terms:
  defining: $land allotment, $house allotment, $land allotted, $house allotted, $land आवंटन, $house
    आवंटन, $land avantan, $house lottery, freehold, फ्रीहोल्ड, leasehold
  strong: allottee, आवंटी, lig, mig, hig, ews flat, lease deed, लीज, slum, redevelopment, site allotment
  weak: allotment, आवंटन, possession, lease
  supporting: $house, $land, lottery
