title:
  en: Power cuts and transformers
  hi: बिजली कटौती और ट्रांसफ़ार्मर
authorityIds: [electricity-company, electricity-regulator]
trap:
  en: For a private distributor, ask the state electricity regulator. Report a live or fallen wire to
    the helpline at once.
  hi: निजी वितरण कंपनी के लिए राज्य विद्युत नियामक आयोग से पूछें। खुले या गिरे तार की सूचना तुरंत
    हेल्पलाइन पर दें।
questions:
  - en: A copy of the interruption log of the feeder that serves {locality} (supplier {supplierName})
      from {startDate} to {endDate}.
    hi: "{locality} को बिजली देने वाले फ़ीडर (वितरण कंपनी {supplierName}) के {startDate} से {endDate} तक
      के कटौती लॉग की प्रति।"
  - en: A copy of the fault and repair record of the transformer and lines in this locality for that
      period.
    hi: उक्त अवधि में इस क्षेत्र के ट्रांसफ़ार्मर और लाइनों की खराबी और मरम्मत के रिकॉर्ड की प्रति।
  - en: A copy of the standards of performance that set repair times and compensation in that period.
    hi: उक्त अवधि में लागू उन कार्य-निष्पादन मानकों की प्रति जिनमें मरम्मत का समय और मुआवज़ा तय है।
terms:
  defining: transformer, transfarmer, ट्रांसफार्मर, ट्रांसफॉर्मर, power cut, powercut, power $supply,
    power failure, outage, load shedding, voltage, वोल्टेज, $power $deduct, $power $supply, $power
    $pole, $power wire, $power तार, $power taar, high tension, हाईटेंशन, 11 kv, electrocuted, live
    wire, feeder, फीडर, lineman, लाइनमैन, substation, $power ghante, $power घंटे, $power hours, no
    current, current nahi, करंट लगने, current lagne, electric shock, dp, डीपी, wire hanging, wires
    hanging, taar latak, tar latak, तार लटक, तार $broken, $pole $broken, $pole झुक, $pole jhuk,
    tripping, ट्रिपिंग, blackout, short circuit, शॉर्ट सर्किट, power house, पावर हाउस, बिजलीघर,
    उपकेंद्र, ht line, ट्रांसफार्मरों, टांसफार्मर, trasformer
  strong: $power, power, करंट, $light ghante, $light घंटे, $light $deduct, light nahi aati, लाइट नहीं
    आती, taar, wires, sparking, cable, केबल, $pole, बिजली नहीं, bijli nahi, no electricity, light
    nahi, लाइट नहीं
  weak: $pole, $light, wire, तार, current
