title:
  en: Ration shop
  hi: राशन की दुकान
authorityIds: [supply-office]
pioDesignation:
  en: Supply Inspector
  hi: आपूर्ति निरीक्षक
trap:
  en: Ask the supply office, not the dealer.
  hi: आवेदन आपूर्ति कार्यालय को भेजें, डीलर को नहीं।
questions:
  - en: Copies of the allotment orders for ration shop {shopName} from {startDate} to {endDate}.
    hi: राशन दुकान {shopName} के {startDate} से {endDate} तक के आवंटन आदेशों की प्रतियाँ।
  - en: Copies of the stock and sale registers of this shop for that period.
    hi: उक्त अवधि के इस दुकान के स्टॉक और वितरण रजिस्टरों की प्रतियाँ।
  - en: A copy of the transactions recorded on my ration card {rationCardNumber} in that period.
    hi: उक्त अवधि में मेरे राशन कार्ड {rationCardNumber} पर दर्ज वितरण की प्रति।
  - en: Copies of the inspection reports on this shop for that period.
    hi: उक्त अवधि में इस दुकान की निरीक्षण रिपोर्टों की प्रतियाँ।
terms:
  defining: $ration, $ration $shop, kotedar, कोटेदार, fair price, pds, fps, उचित मूल्य, $grain $shop,
    सस्ते गल्ले, कोटे $shop, ghatoli, ghattoli, घटतौली, kota wala, kote wala, कोटे वाला, कोटे वाले,
    kotedaar, depot holder, डिपो होल्डर, control $shop, कंट्रोल $shop, $grain quota, $grain कोटा,
    free $grain, मुफ्त $grain, फ्री $grain, $grain कालाबाजारी, $grain black, epos, pos machine, पॉस
    मशीन, garib kalyan anna, kam taul, कम तौल
  strong: $grain, $grain kg, $grain किलो, $grain kilo
  weak: dealer, डीलर, अंगूठा, angutha
