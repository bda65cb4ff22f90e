title:
  en: Street lights
  hi: स्ट्रीट लाइट
authorityIds: [municipality, electricity-company]
ruralAuthorityIds: [gram-panchayat, block-office]
pioDesignation:
  en: Assistant Engineer (Electrical)
  hi: सहायक अभियंता (विद्युत)
trap:
  en: Street lights usually belong to the local body, not the electricity company.
  hi: स्ट्रीट लाइट आम तौर पर स्थानीय निकाय की होती है, बिजली कंपनी की नहीं।
questions:
  - en: A copy of the street light complaint log for {locality} (pole {poleNumber}) from {startDate} to
      {endDate}.
    hi: "{locality} (खंभा {poleNumber}) की स्ट्रीट लाइटों के {startDate} से {endDate} तक के शिकायत लॉग
      की प्रति।"
  - en: A copy of the maintenance contract for these lights in that period, with the time allowed for a
      repair.
    hi: उक्त अवधि में इन लाइटों के रखरखाव अनुबंध की प्रति, मरम्मत के लिए तय समय सहित।
  - en: Copies of the bills paid and penalties imposed under this contract in that period.
    hi: उक्त अवधि में इस अनुबंध में चुकाए गए बिलों और लगाए गए जुर्माने की प्रतियाँ।
terms:
  defining: streetlight, streetlights, street $light, स्ट्रीट $light, gali $light, गली $light, lane
    $light, $road $light, $pole $light, lamp post, solar $light, सोलर $light, high mast, हाईमास्ट
  strong: andhera, अंधेरा, अंधेरे, dark, led $light, एलईडी, tubelight, ट्यूबलाइट, colony $light,
    mohalle $light, मोहल्ले $light, पथ प्रकाश
  weak: $light
  supporting: $street
