title:
  en: State bus service
  hi: सरकारी बस सेवा
authorityIds: [road-transport, transport-office]
trap:
  en: For a private bus, ask the transport office for its permit and the complaint file.
  hi: निजी बस के लिए परिवहन कार्यालय से उसका परमिट और शिकायत की फ़ाइल माँगें।
questions:
  - en: A copy of the sanctioned timetable for the route {routeName} from {startDate} to {endDate}.
    hi: "{startDate} से {endDate} तक {routeName} मार्ग की स्वीकृत समय-सारणी की प्रति।"
  - en: A copy of the depot's record of trips run and cancelled on this route in that period.
    hi: उक्त अवधि में इस मार्ग पर चले और रद्द हुए फेरों के डिपो रिकॉर्ड की प्रति।
  - en: A copy of any order that stopped this service or changed its route or fare in that period, with
      the notings.
    hi: उक्त अवधि में यह सेवा बंद करने या उसका मार्ग या किराया बदलने के आदेश की प्रति, टिप्पणियों सहित।
terms:
  defining: bus, buses, बसें, बसों, roadways, रोडवेज, $government $bus, $bus सेवा, $bus स्टैंड, $bus
    अड्डा, $bus किराया, $bus डिपो, $bus चलती, $bus रूट, conductor, कंडक्टर, परिचालक
  strong: बस, st depot, volvo, बसस्टैंड, busstand
  weak: depot, fare, kiraya
  supporting: route
