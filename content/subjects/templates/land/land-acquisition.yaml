title:
  en: Land acquisition and compensation
  hi: भूमि अधिग्रहण और मुआवज़ा
authorityIds: [land-acquisition-office, tehsil]
trap:
  en: A state officer usually holds the award, even for a national highway or railway project.
  hi: राष्ट्रीय राजमार्ग या रेल परियोजना में भी अवार्ड आम तौर पर राज्य के अधिकारी के पास होता है।
questions:
  - en: Copies of the acquisition notifications that cover survey number {surveyNumber} in {village} for
      {projectName}.
    hi: "{projectName} के लिए {village} के खसरा संख्या {surveyNumber} के अधिग्रहण की अधिसूचनाओं की
      प्रतियाँ।"
  - en: A certified copy of the award for this land.
    hi: इस भूमि के अवार्ड की प्रमाणित प्रति।
  - en: A copy of the valuation sheet for this land and the trees and structures on it.
    hi: इस भूमि और उस पर के पेड़ों तथा निर्माण के मूल्यांकन पत्रक की प्रति।
  - en: A copy of the register entry showing payment or deposit of the compensation for this land.
    hi: इस भूमि के मुआवज़े के भुगतान या जमा होने की रजिस्टर प्रविष्टि की प्रति।
inheritsTermsFrom: [national-highway, irrigation, railway-service]
terms:
  defining: acquisition, acquired, adhigrahan, अधिग्रहण, अधिग्रहित, अर्जन, $land $compensation, $land
    taken, $land चली, $land chali, $land highway, $land हाईवे, $land expressway, $land एक्सप्रेसवे,
    $land गई $compensation, rehabilitation resettlement, पुनर्वास, विस्थापित, visthapit, displaced,
    डूब क्षेत्र, submerged $land, solatium, $house widening $compensation, $house $compensation
    $road, land pooling, $land ring road, $land रिंग रोड, $land bypass, $land बाईपास, $land
    corridor, $land कॉरिडोर, $land widening, $land चौड़ीकरण, $land airport
  supporting: $compensation, $land, award
