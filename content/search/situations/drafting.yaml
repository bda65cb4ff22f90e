# Situations that each article answers, in everyday words. They are indexed and never shown.
inspection:
  en: bring a helper, expert or camera, site visit, measure the work, date and time fixed,
    flip through registers, test food grain or medicine
  hi: मौके पर काम की जांच, साथ में किसी को ले जाना, रजिस्टर दिखाओ, नाप, ईंट, गिट्टी, अनाज
certified-copies:
  en: valid as evidence in court, duplicate, genuine, plain xerox
  hi: ठप्पा, सबूत, सादी कॉपी, तस्दीक
application-fee:
  en: ten rupees, where to buy, blank or expired postal order, validity, wrong name on it,
    forgot to attach
  hi: दस रुपये, कहां मिलेगा, कैसे भरें, खाली छोड़ दें
bpl-exemption:
  en: white, red or priority ration card, income certificate, widow, labourer, unemployed, no money
  hi: लाल या सफेद राशन कार्ड, विधवा, मजदूर, बेरोजगार
language-and-format:
  en: sample or model letter, example, subject line, printed
  hi: आवेदन का नमूना, उदाहरण, मजमून
post-or-portal:
  en: sent by email or fax, hand over at the counter, proof of delivery
  hi: ईमेल से भेजना, हाथों हाथ, खुद जाकर देना
