title:
  en: National highway or toll
  hi: राष्ट्रीय राजमार्ग या टोल
authorityIds: [nhai, public-works]
trap:
  en: The state public works department maintains some stretches of national highways.
  hi: राष्ट्रीय राजमार्गों के कुछ हिस्सों का रखरखाव राज्य का लोक निर्माण विभाग करता है।
questions:
  - en: A copy of the maintenance clauses of the contract for {highwayStretch} in force from {startDate}
      to {endDate}.
    hi: "{highwayStretch} के लिए {startDate} से {endDate} तक लागू अनुबंध की रखरखाव संबंधी शर्तों की
      प्रति।"
  - en: Copies of the engineer's inspection reports on this stretch for that period.
    hi: उक्त अवधि में इस हिस्से पर अभियंता की निरीक्षण रिपोर्टों की प्रतियाँ।
  - en: Copies of the defect notices and penalty orders issued to the contractor for this stretch in
      that period.
    hi: उक्त अवधि में इस हिस्से के ठेकेदार को जारी खामी के नोटिसों और जुर्माने के आदेशों की प्रतियाँ।
  - en: A copy of the toll notification in force for this stretch in that period.
    hi: उक्त अवधि में इस हिस्से पर लागू टोल अधिसूचना की प्रति।
inheritsTermsFrom: [road-repair, street-light]
terms:
  defining: national highway, nh, एनएच, राष्ट्रीय राजमार्ग, नेशनल हाईवे, rashtriya rajmarg, toll, टोल,
    fastag, fasttag, फास्टैग, फास्टटैग, highways authority, highway authority, bharatmala, भारतमाला,
    राजमार्ग प्राधिकरण, नेशनल हाइवे, nhidcl
  strong: highway, हाईवे, हाइवे, राजमार्ग, expressway, एक्सप्रेसवे, four lane, फोरलेन, highways,
    hiway, haiway, bypass, बाईपास, बायपास, service $road, सर्विस रोड, six lane, सिक्सलेन, plaza,
    प्लाजा
