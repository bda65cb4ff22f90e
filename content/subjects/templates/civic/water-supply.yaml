title:
  en: Water supply
  hi: पानी की आपूर्ति
authorityIds: [water-board, municipality, public-health-engineering]
ruralAuthorityIds: [public-health-engineering, gram-panchayat, block-office]
trap:
  en: The Jal Jeevan Mission is run by the state, so do not use the national portal.
  hi: जल जीवन मिशन राज्य चलाता है, इसलिए राष्ट्रीय पोर्टल का उपयोग न करें।
questions:
  - en: Copies of the water supply schedule and pumping log for {locality} from {startDate} to
      {endDate}.
    hi: "{locality} में {startDate} से {endDate} तक जल आपूर्ति की समय-सारणी और पंपिंग लॉग की प्रतियाँ।"
  - en: Copies of the water quality test reports for this locality in that period.
    hi: उक्त अवधि में इस क्षेत्र के पानी की गुणवत्ता जाँच रिपोर्टों की प्रतियाँ।
  - en: Copies of the work orders for laying or repairing the supply to this locality in that period.
    hi: उक्त अवधि में इस क्षेत्र में आपूर्ति की व्यवस्था या मरम्मत के कार्यादेशों की प्रतियाँ।
  - en: A copy of the file and any meter readings for my connection (consumer number {consumerNumber})
      in that period.
    hi: उक्त अवधि की मेरे कनेक्शन (उपभोक्ता संख्या {consumerNumber}) की फ़ाइल और मीटर रीडिंग की प्रति।
terms:
  defining: $water $supply, $water $connection, $water $bill, $water $meter, $water $dirty, $water
    tank, $water tanki, $water टंकी, $water pressure, $water line, $water लाइन, drinking $water,
    peene $water, पीने $water, peyjal, पेयजल, जलापूर्ति, jal jeevan, जल जीवन, jjm, handpump, hand
    pump, हैंडपंप, हैंड पंप, चापाकल, chapakal, nal, नल, नलों, tap, taps, $water tanker, $water
    टैंकर, $water pipe, $water pipeline, $water पाइप, $water पाइपलाइन, $water leak, $water shortage,
    $water किल्लत, $water संकट, fluoride, फ्लोराइड, arsenic, खारा $water, khara $water, overhead
    tank, ro plant, आरओ, har ghar $water, हर घर $water, bhagiratha, जलमीनार, cauvery $water, nalka,
    नलका, नलजल, हैण्डपम्प, हेडपंप, hendpump, hedpump
  strong: $water, pipeline, पाइपलाइन, पाइप, pipe, tanker, टैंकर, borewell, बोरवेल, tanki, टंकी,
    boring, बोरिंग, kuan, कुआं, कुएं, submersible, सबमर्सिबल
  weak: leakage, leak
