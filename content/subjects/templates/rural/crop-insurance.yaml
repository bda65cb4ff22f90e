title:
  en: Crop insurance
  hi: फसल बीमा
authorityIds: [agriculture-office, tehsil]
pioDesignation:
  en: Deputy Director of Agriculture
  hi: उप निदेशक, कृषि
trap:
  en: A private insurer has no PIO, so ask the agriculture office. Your bank holds the proof that the
    premium was sent.
  hi: निजी बीमा कंपनी का लोक सूचना अधिकारी नहीं होता, इसलिए कृषि कार्यालय से पूछें। प्रीमियम भेजने का
    प्रमाण आपके बैंक के पास होता है।
questions:
  - en: A copy of the crop cutting results and threshold yield for {cropSeason} in the insurance unit
      that covers {village}.
    hi: "{village} की बीमा इकाई में {cropSeason} के फसल कटाई प्रयोगों के परिणाम और सीमा उपज की प्रति।"
  - en: A copy of the loss survey report on my insured field for that season (application number
      {applicationNumber}).
    hi: उक्त मौसम में मेरे बीमित खेत (आवेदन संख्या {applicationNumber}) की नुकसान सर्वे रिपोर्ट की
      प्रति।
  - en: A copy of the claim calculation and payment record that the insurer supplied for this field and
      season.
    hi: इस खेत और मौसम के लिए बीमा कंपनी से प्राप्त दावे की गणना और भुगतान के रिकॉर्ड की प्रति।
inheritsTermsFrom: [disaster-relief]
terms:
  defining: $crop $insurance, pmfby, $farmer $insurance, $crop $claim, crop cutting, pik vima, $crop
    premium, $crop प्रीमियम
  weak: $insurance
