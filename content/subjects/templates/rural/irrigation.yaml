title:
  en: Canals and irrigation
  hi: नहर और सिंचाई
authorityIds: [irrigation-department]
trap:
  en: Field channels and village ponds may belong to the panchayat.
  hi: खेत की नालियाँ और गाँव के तालाब पंचायत के हो सकते हैं।
questions:
  - en: Copies of the water release roster and gauge register of {canalName} from {startDate} to
      {endDate}.
    hi: "{canalName} के {startDate} से {endDate} तक के पानी छोड़ने के रोस्टर और गेज रजिस्टर की
      प्रतियाँ।"
  - en: Copies of the estimates and work orders for desilting or repairing it in that period.
    hi: उक्त अवधि में उसकी सिल्ट सफ़ाई या मरम्मत के प्राक्कलन और कार्यादेश की प्रतियाँ।
  - en: Copies of the measurement book entries and paid bills for this work.
    hi: इस काम की माप पुस्तिका की प्रविष्टियों और भुगतान किए गए बिलों की प्रतियाँ।
terms:
  defining: canal, nahar, nehar, नहर, नहरों, irrigation, sinchai, sichai, सिंचाई, rajwaha, रजबहा,
    राजवाहा, बांध, embankment, तटबंध, $government tubewell, $government नलकूप, $government ट्यूबवेल,
    checkdam, चेकडैम, lift irrigation, tail end, टेल, sluice, barrage, बैराज, anicut, कुलाबा, गूल,
    water course, बाराबंदी, warabandi, खेत $water, khet $water, fields $water, $crop $water, नहरी,
    nahri, minor canal, distributary, tank bund, जलाशय, dam $water, dam gates, dam $construct
  strong: नलकूप, tubewell, ट्यूबवेल, reservoir, माइनर, desilting, dam
  supporting: $water, $land, $crop, $farmer
