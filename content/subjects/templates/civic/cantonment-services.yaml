title:
  en: Cantonment board services
  hi: छावनी परिषद की सेवाएँ
authorityIds: [cantonment-board, defence-estates]
trap:
  en: A cantonment board does municipal work, but it is a central authority.
  hi: छावनी परिषद नगर निकाय का काम करती है, पर वह केंद्रीय प्राधिकरण है।
questions:
  - en: A copy of the notings on my application or complaint of {applicationDate} about {matter} at
      {address}.
    hi: "{address} पर {matter} के बारे में {applicationDate} के मेरे आवेदन या शिकायत पर टिप्पणियों की
      प्रति।"
  - en: A copy of the work order, building sanction or tax assessment to which this matter relates.
    hi: इस मामले से संबंधित कार्यादेश, भवन स्वीकृति या कर निर्धारण की प्रति।
  - en: A copy of any resolution of the Board on this matter.
    hi: इस मामले पर परिषद के प्रस्ताव की प्रति।
sharedQuestionIds: [officer]
inheritsTermsFrom:
  [
    road-repair,
    sanitation,
    street-light,
    water-supply,
    building-permission,
    property-tax,
    municipal-services,
    encroachment,
    birth-death-certificate,
    land-mutation
  ]
terms:
  defining: cantonment, cantt, chhavni, chawni, छावनी, कैंट, कैंटोनमेंट
