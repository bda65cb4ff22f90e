title:
  en: Forests, trees and wildlife
  hi: वन, पेड़ और वन्यजीव
authorityIds: [forest-office, municipality, tribal-welfare]
ruralAuthorityIds: [forest-office, tribal-welfare, tehsil]
trap:
  en: In a city, the municipality may be the tree authority. Forest rights claims are with the tribal
    welfare department.
  hi: शहर में पेड़ काटने की अनुमति नगर निकाय के पास हो सकती है। वन अधिकार के दावे आदिवासी कल्याण विभाग
    देखता है।
questions:
  - en: A copy of the notings on my application or complaint of {applicationDate} about {matter} at
      {locality}.
    hi: "{locality} में {matter} के बारे में {applicationDate} के मेरे आवेदन या शिकायत पर टिप्पणियों की
      प्रति।"
  - en: A copy of the range officer's site inspection report on this matter.
    hi: इस मामले में वन क्षेत्राधिकारी की स्थल निरीक्षण रिपोर्ट की प्रति।
  - en: A copy of any felling permit, offence report or compensation order in this matter.
    hi: इस मामले में कटाई की अनुमति, वन अपराध रिपोर्ट या मुआवज़े के आदेश की प्रति।
sharedQuestionIds: [officer]
terms:
  defining: forest, jungle, jangal, जंगल, वन, $tree $deduct, $tree cutting, $tree felling, $tree
    felled, $tree कटाई, $tree katai, wildlife, wild $cattle, wild boar, जंगली, jangli, elephant,
    hathi, हाथी, हाथियों, leopard, tendua, तेंदुआ, तेंदुए, tiger, बाघ, nilgai, नीलगाय, plantation,
    saplings, पौधारोपण, वृक्षारोपण
  strong: $tree, monkey $crop, बंदर $crop, bear, भालू, wolf, भेड़िया, sanctuary, अभयारण्य, timber,
    लकड़ी, lakdi, tendu, तेंदूपत्ता, ranger, रेंजर, sawmill, आरा मशीन, sandalwood, campa
