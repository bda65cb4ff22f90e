title:
  en: Property or marriage registration
  hi: संपत्ति या विवाह का पंजीकरण
authorityIds: [sub-registrar, tehsil]
trap:
  en: A certified copy of a deed is usually supplied under the Registration Act, not through an RTI
    request.
  hi: बैनामे की प्रमाणित नकल आम तौर पर रजिस्ट्रीकरण अधिनियम की प्रक्रिया से मिलती है, आरटीआई से नहीं।
questions:
  - en: A copy of the index entry for document {documentNumber}, presented at {registryName}.
    hi: "{registryName} में प्रस्तुत दस्तावेज़ {documentNumber} की अनुक्रमणिका प्रविष्टि की प्रति।"
  - en: A copy of any order refusing to register this document or keeping it pending.
    hi: इस दस्तावेज़ का पंजीकरण अस्वीकार करने या लंबित रखने के आदेश की प्रति।
  - en: A copy of the sheet on which the value, stamp duty and fee for this document were assessed.
    hi: इस दस्तावेज़ के मूल्यांकन, स्टांप शुल्क और फ़ीस के निर्धारण पत्रक की प्रति।
terms:
  defining: sale deed, gift deed, deed, bainama, बैनामा, बैनामे, विक्रय पत्र, stamp duty, स्टाम्प,
    स्टांप, encumbrance, $land registry, $house registry, $land रजिस्ट्री, $house रजिस्ट्री,
    registry $copy, रजिस्ट्री $copy, registry $office, रजिस्ट्री $office, $house $registration,
    $land $registration, circle rate, सर्किल रेट, guideline value, index 2, $marriage $registration,
    $marriage $certificate, ec entry, ec $land, ec $house, ec $apply, will registered, registered
    will, registered वसीयत, conveyance, release deed, settlement deed, दानपत्र, दान पत्र, kewala,
    केवाला, dalil, ready reckoner, jantri, dlc rate, e stamp, stamp paper, stamp $refund, registrar
    office, रजिस्ट्रार $office, निबंधन, sale agreement, इकरारनामा, court $marriage, gpa
  strong: registry, rajistri, रजिस्ट्री, power of attorney, वसीयत, vasiyat, ec
