title:
  en: DDA flat or plot
  hi: डीडीए का फ़्लैट या प्लॉट
authorityIds: [dda]
trap:
  en: DDA is on the national portal. The Municipal Corporation and the Jal Board are on Delhi’s portal.
  hi: डीडीए राष्ट्रीय पोर्टल पर है। नगर निगम और जल बोर्ड दिल्ली के पोर्टल पर हैं।
questions:
  - en: A copy of the notings on my application of {applicationDate} (file number {fileNumber}) for
      allotment, conversion or mutation of {address}.
    hi: "{address} के आवंटन, फ़्रीहोल्ड या नामांतरण के लिए {applicationDate} के मेरे आवेदन (फ़ाइल संख्या
      {fileNumber}) पर टिप्पणियों की प्रति।"
  - en: A copy of the calculation sheet for the latest demand raised on this property.
    hi: इस संपत्ति पर निकाली गई नवीनतम माँग के गणना पत्रक की प्रति।
  - en: Copies of the deficiency letters issued on this application, with their dispatch entries.
    hi: इस आवेदन पर जारी कमी के पत्रों की प्रतियाँ, प्रेषण प्रविष्टियों सहित।
sharedQuestionIds: [timeLimit]
inheritsTermsFrom:
  [
    housing-allotment,
    land-mutation,
    encroachment,
    municipal-services,
    property-registration,
    builder-delay
  ]
terms:
  defining: dda, डीडीए
