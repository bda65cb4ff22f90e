title:
  en: Parks, stray animals and other civic services
  hi: पार्क, आवारा पशु और अन्य नागरिक सेवाएँ
authorityIds: [municipality]
ruralAuthorityIds: [gram-panchayat, block-office, municipality]
trap:
  en: In a large city, name the ward or zone office.
  hi: बड़े शहर में वार्ड या ज़ोन कार्यालय का नाम लिखें।
questions:
  - en: A copy of the action taken record on my complaint or application of {complaintDate} (number
      {complaintNumber}) about {matter} in {locality}.
    hi: "{locality} में {matter} के बारे में {complaintDate} की मेरी शिकायत या आवेदन (संख्या
      {complaintNumber}) पर हुई कार्रवाई के रिकॉर्ड की प्रति।"
  - en: A copy of the field staff's report on this matter.
    hi: इस मामले में क्षेत्रीय कर्मचारी की रिपोर्ट की प्रति।
  - en: A copy of the contract, work order or bye-law that covered this service in this locality on that
      date.
    hi: उस तारीख को इस क्षेत्र में इस सेवा पर लागू अनुबंध, कार्यादेश या उपविधि की प्रति।
sharedQuestionIds: [officer, timeLimit]
terms:
  defining: stray, dogs, dog bite, kutton, कुत्तों, awara, आवारा, छुट्टा, fogging, फॉगिंग, mosquito,
    machhar, मच्छर, मच्छरों, trade $licence, $shop $licence, street vendor, vending, rehri, रेहड़ी,
    crematorium, smart city, स्मार्ट सिटी, $shop sealed, $shop सील, $shop seal, meat $shop, मीट
    $shop, मांस $shop, slaughter, बूचड़खाना, community hall, सामुदायिक भवन, बारात घर, $tree
    trimming, $tree pruning, $tree branches, $tree छंटाई, $tree fall, open gym, ओपन जिम, tehbazari,
    तहबाजारी, burial ground, कब्रिस्तान, graveyard, ward office, ward committee, ward member, ward
    councillor, रैन बसेरा, night shelter
  strong: park, पार्क, playground, garden, parking, पार्किंग, hoarding, monkeys, बंदर, बंदरों, श्मशान,
    shamshan, municipal, nagar nigam, नगर निगम, ward $spend, वार्ड $spend, कुत्ते, kutte, कुत्ता,
    kutta, dog, pigs, suar, सुअर, सूअर, bandar, rats, dengue, डेंगू, malaria, मलेरिया, banners,
    flex, होर्डिंग, statue, swimming pool, library, lake, झील, corporator, parshad, पार्षद, mayor,
    महापौर, मेयर, swings, झूले, sealed
  weak: corporation, $street, $city, market, बाजार, bazar
