title:
  en: Cooking gas and subsidy
  hi: रसोई गैस और सब्सिडी
authorityIds: [oil-company]
trap:
  en: The gas agency is private. Ask the oil company named on your cylinder.
  hi: गैस एजेंसी निजी होती है। सिलेंडर पर जिस तेल कंपनी का नाम है, उससे पूछें।
questions:
  - en: A copy of the booking and delivery log for my LPG ID or application {consumerNumber} from
      {startDate} to {endDate}.
    hi: मेरी एलपीजी आईडी या आवेदन {consumerNumber} के {startDate} से {endDate} तक के बुकिंग और डिलीवरी
      लॉग की प्रति।
  - en: A copy of the subsidy transfer record for this connection in that period, including failed
      transfers.
    hi: उक्त अवधि में इस कनेक्शन की सब्सिडी के भुगतान रिकॉर्ड की प्रति, असफल भुगतान सहित।
  - en: A copy of any order approving, rejecting or blocking this connection or its Ujjwala benefit.
    hi: इस कनेक्शन या उसके उज्ज्वला लाभ को मंज़ूर करने, अस्वीकार करने या रोकने के आदेश की प्रति।
terms:
  defining: lpg, एलपीजी, cylinder, silendar, cilender, सिलेंडर, सिलिंडर, ujjwala, ujwala, ujjawala,
    उज्ज्वला, उज्जवला, $gas $subsidy, $gas $connection, $gas agency, $gas एजेंसी, $gas booking,
    cooking $gas, रसोई गैस, petrol pump, पेट्रोल पंप, petrol bunk, petrol dealership, retail outlet,
    gas godown, png $connection, piped $gas, silender, cylender, slender, pahal, $gas $refund, $gas
    kyc, $gas टंकी, $gas tanki, $gas चूल्हा
  strong: $gas, refill, petrol, पेट्रोल, diesel, डीजल, cng, distributorship
