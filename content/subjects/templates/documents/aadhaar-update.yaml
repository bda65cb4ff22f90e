title:
  en: Aadhaar enrolment or update
  hi: आधार नामांकन या सुधार
authorityIds: [uidai]
trap:
  en: Do not write your full Aadhaar number or attach the card. Biometrics are never disclosed.
  hi: अपनी पूरी आधार संख्या न लिखें और कार्ड न लगाएँ। बायोमेट्रिक जानकारी कभी नहीं दी जाती।
questions:
  - en: The dated status history of my Aadhaar enrolment or update request {enrolmentNumber}, made on
      {applicationDate}.
    hi: "{applicationDate} के मेरे आधार नामांकन या अपडेट अनुरोध {enrolmentNumber} की स्थिति का तारीखवार
      रिकॉर्ड।"
  - en: A copy of the record showing the ground on which this request was rejected or put on hold.
    hi: उस रिकॉर्ड की प्रति जिसमें इस अनुरोध को अस्वीकार करने या रोकने का आधार दर्ज है।
  - en: A copy of the circular listing the documents accepted for this kind of request on that date.
    hi: उस तारीख को ऐसे अनुरोध के लिए मान्य दस्तावेज़ों की सूची वाले परिपत्र की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: $aadhaar enrolment, $aadhaar enrollment, $aadhaar biometric, $aadhaar dob, $aadhaar
    जन्मतिथि, $aadhaar janmtithi, $aadhaar deactivated, $aadhaar suspended, $aadhaar generated,
    $aadhaar $card $apply, baal $aadhaar, बाल आधार, $aadhaar pvc, $aadhaar cancelled, $aadhaar
    authentication history, $aadhaar operator, $aadhaar me $name, $aadhaar में $name, $aadhaar $card
    $correction
  strong: $aadhaar, $aadhaar $card, urn, enrolment id, uid, $aadhaar $correction, $aadhaar $name,
    $aadhaar address, $aadhaar $phone, $aadhaar $birth
  weak: biometric, fingerprint, बायोमेट्रिक
  supporting: $correction, $phone, $name, address
