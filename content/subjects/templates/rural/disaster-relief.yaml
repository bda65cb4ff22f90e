title:
  en: Flood, drought or other disaster relief
  hi: बाढ़, सूखा या अन्य आपदा राहत
authorityIds: [tehsil, collector, agriculture-office]
trap:
  en: The state pays the relief, even when the money comes from the Centre.
  hi: पैसा केंद्र से आए, तब भी राहत राज्य ही बाँटता है।
questions:
  - en: A copy of the damage survey of my house or field in {village} after the disaster of {eventDate}.
    hi: "{eventDate} की आपदा के बाद {village} में मेरे घर या खेत के नुकसान के सर्वे की प्रति।"
  - en: A copy of the list of relief beneficiaries in this village for that disaster.
    hi: उस आपदा के लिए इस गाँव के राहत लाभार्थियों की सूची की प्रति।
  - en: A copy of the payment or rejection order on my claim for that disaster (application number
      {applicationNumber}).
    hi: उस आपदा के मेरे दावे (आवेदन संख्या {applicationNumber}) के भुगतान या अस्वीकृति आदेश की प्रति।
  - en: A copy of the order that sets the rates of relief for that disaster.
    hi: उस आपदा के लिए राहत की दरें तय करने वाले आदेश की प्रति।
terms:
  defining: flood, floods, baadh, बाढ़, drought, cyclone, चक्रवात, hailstorm, olavrishti, ओलावृष्टि,
    ओले, ओलों, landslide, भूस्खलन, earthquake, भूकंप, disaster, aapda, apda, आपदा, अतिवृष्टि,
    lightning, आकाशीय बिजली, बिजली गिरने, bijli girne, sdrf, ex gratia, $crop $compensation, $crop
    loss, $crop nuksan, $crop नुकसान, $crop बर्बाद, $crop barbad, $house collapsed rain, $house गिर
    बारिश, $house gir barish, $house आग $compensation, $house aag $compensation, $house fire
    $compensation, snake bite, snakebite, सांप, सर्पदंश, saanp, drowning, डूबने, cloudburst, बादल
    फटने, unseasonal, बेमौसम, bemausam, पाला, covid $compensation, corona $compensation, कोरोना
    $compensation, erosion, कटान, कटाव, panchnama $crop, आंधी, अनुग्रह, input $subsidy, badh
    $compensation, tsunami
  strong: sukha, सूखा, सूखे, toofan, तूफान, ole, storm, $crop $broken
  weak: rain, barish, बारिश, badh, fire, aag, आग, nuksan, नुकसान, $compensation
