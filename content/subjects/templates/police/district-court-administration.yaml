title:
  en: District court administration
  hi: ज़िला न्यायालय का प्रशासन
authorityIds: [district-court]
trap:
  en: The High Court’s own RTI fees, forms and portal apply, not the state’s. Case papers are supplied
    under the court’s copying rules.
  hi: यहाँ राज्य के नहीं, उच्च न्यायालय के अपने आरटीआई शुल्क, प्रपत्र और पोर्टल लागू होते हैं। मुकदमे
    के कागज़ न्यायालय के नकल नियमों से मिलते हैं।
questions:
  - en: A copy of the register entry of my application (number {applicationNumber}) of {applicationDate}
      (in case {caseNumber}).
    hi: "{applicationDate} को (प्रकरण {caseNumber} में) दिए गए मेरे आवेदन (संख्या {applicationNumber})
      की रजिस्टर प्रविष्टि की प्रति।"
  - en: A copy of any objection or administrative order recorded on this application.
    hi: इस आवेदन पर दर्ज आपत्ति या प्रशासनिक आदेश की प्रति।
  - en: The recorded dates on which the file for this application was called from and sent by the record
      room.
    hi: इस आवेदन के लिए अभिलेखागार से फ़ाइल मँगाए जाने और भेजे जाने की दर्ज तारीखें।
sharedQuestionIds: [timeLimit]
terms:
  defining: district $court, sessions $court, civil $court, family $court, jila $court, जिला $court,
    सिविल $court, $court $copy, $court $recruitment, copying section
  strong: $court, judge, जज, mukadma, मुकदमा, मुकदमे, case status, court fee, cause list, order sheet,
    magistrate, मजिस्ट्रेट, munsif, lok adalat, लोक अदालत, legal aid, विधिक सहायता, advocate, vakil,
    tarikh pe tarikh, adjournment, divorce, तलाक, नकल शाखा, notary
  weak: judgment, decree, hearing, peshi, पेशी, वकील
