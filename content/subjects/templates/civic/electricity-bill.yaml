title:
  en: Electricity bill or meter
  hi: बिजली का बिल या मीटर
authorityIds: [electricity-company, electricity-regulator]
trap:
  en: If your distributor is private, as in Delhi and much of Mumbai, ask the state electricity
    regulator.
  hi: वितरण कंपनी निजी हो, जैसे दिल्ली और मुंबई के बड़े हिस्से में, तो राज्य विद्युत नियामक आयोग से
    पूछें।
questions:
  - en: A copy of the meter reading record for consumer number {consumerNumber} (supplier
      {supplierName}) from {startDate} to {endDate}.
    hi: उपभोक्ता संख्या {consumerNumber} (वितरण कंपनी {supplierName}) के {startDate} से {endDate} तक के
      मीटर रीडिंग रिकॉर्ड की प्रति।
  - en: A copy of the billing ledger of this connection for that period, showing how each bill was
      calculated.
    hi: उक्त अवधि की इस कनेक्शन की बिल बही की प्रति, जिसमें बिलों की गणना दर्ज हो।
  - en: A copy of the latest test report on this meter.
    hi: इस मीटर की नवीनतम जाँच रिपोर्ट की प्रति।
  - en: A copy of the tariff schedule applied to these bills.
    hi: इन बिलों पर लागू की गई टैरिफ़ अनुसूची की प्रति।
terms:
  defining: $power $bill, power $bill, current $bill, $light $bill, $power $meter, smart $meter,
    स्मार्ट मीटर, $bill units, $bill यूनिट, prepaid $meter, $power चोरी, $power chori, $power theft,
    power theft, $meter burnt, $meter jala, $meter fast, $meter तेज, $meter tez, $meter $broken,
    average $bill, औसत $bill, fixed charges, $power disconnected, $power $deposit, $power बकाया,
    $power bakaya, free units, gruha jyothi, $power vigilance, $bill रीडिंग, $bill reading, $power
    चोरी केस, $power chori case
  strong: $power, $meter, $meter reading, kilowatt, kw, kwh, किलोवाट, रीडिंग, tariff, disconnected,
    disconnection, $connection $deduct, surcharge, सरचार्ज, units
  weak: $bill, units, यूनिट
  supporting: $connection
