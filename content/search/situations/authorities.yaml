# Situations that each article answers, in everyday words. They are indexed and never shown.
who-is-covered:
  en: can I get information from a bank, board, council, regulator, corporation,
    autonomous or statutory body, government company, joint venture or stock exchange
  hi: बैंक, निगम, बोर्ड, परिषद या प्राधिकरण से सूचना ले सकते हैं, आंगनवाड़ी, किस किस पर लगती है
private-bodies:
  en: dealer, distributor, petrol pump, toll operator, telecom, finance company, factory, shop,
    convent school, clinic, outsourced agency
  hi: डीलर, पेट्रोल पंप, टोल, फैक्ट्री, दुकान, फाइनेंस कंपनी
