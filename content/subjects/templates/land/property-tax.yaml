title:
  en: Property tax
  hi: संपत्ति कर
authorityIds: [municipality]
ruralAuthorityIds: [gram-panchayat, municipality]
pioDesignation:
  en: Revenue Officer
  hi: राजस्व अधिकारी
trap:
  en: A neighbour’s tax ledger may be refused as personal information.
  hi: पड़ोसी की कर बही व्यक्तिगत सूचना मानकर रोकी जा सकती है।
questions:
  - en: A copy of the assessment sheet of my property at {address} (property ID {propertyId}) for
      {financialYear}.
    hi: "{address} स्थित मेरी संपत्ति (संपत्ति संख्या {propertyId}) के वर्ष {financialYear} के कर
      निर्धारण पत्रक की प्रति।"
  - en: A copy of the resolution or notification that sets the rate applied in this assessment.
    hi: इस निर्धारण में लगाई गई दर तय करने वाले प्रस्ताव या अधिसूचना की प्रति।
  - en: A copy of the demand and payment ledger of this property for that year and the two years before
      it.
    hi: उक्त वर्ष और उससे पहले के दो वर्षों की इस संपत्ति की माँग और भुगतान बही की प्रति।
terms:
  defining: $house $tax, holding $tax, होल्डिंग टैक्स, गृहकर, गृह कर, संपत्ति कर, grihkar, sampatti
    kar, building $tax, property id, प्रॉपर्टी आईडी, e khata, a khata, b khata, khata certificate,
    gharpatti, khata $transfer, khata bifurcation, khata extract, khatha, ekhata, $house assessment,
    municipal $tax, nigam $tax, निगम $tax, $water $tax, जलकर, vacant $land $tax, ptin, upic,
    corporation $tax
