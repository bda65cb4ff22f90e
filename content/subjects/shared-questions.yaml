movement:
  en: A copy of the file movement record for this matter, showing the dates on which each officer
    received and forwarded it.
  hi: इस मामले की फ़ाइल के संचलन रिकॉर्ड की प्रति, जिसमें हर अधिकारी के पास फ़ाइल आने और आगे जाने की
    तारीखें दर्ज हों।
officer:
  en: The name and designation of the officer who holds the file on this matter, and the date on which
    that officer received it.
  hi: इस मामले की फ़ाइल जिस अधिकारी के पास है उसका नाम और पदनाम, और उसे फ़ाइल मिलने की तारीख।
timeLimit:
  en: A copy of the rule, order or citizen charter that sets the time limit for this service.
  hi: इस सेवा की समय-सीमा तय करने वाले नियम, आदेश या नागरिक चार्टर की प्रति।
