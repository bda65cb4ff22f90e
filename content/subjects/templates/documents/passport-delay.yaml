title:
  en: Passport delayed
  hi: पासपोर्ट में देरी
authorityIds: [passport-office, police]
trap:
  en: The police hold the verification file. If it is stuck there, send them a separate request.
  hi: सत्यापन की फ़ाइल पुलिस के पास होती है। मामला वहाँ अटका हो तो पुलिस को अलग आवेदन भेजें।
questions:
  - en: The dated processing history of my passport application of {applicationDate} (file number
      {fileNumber}).
    hi: "{applicationDate} के मेरे पासपोर्ट आवेदन (फ़ाइल संख्या {fileNumber}) पर हुई कार्यवाही का
      तारीखवार रिकॉर्ड।"
  - en: The recorded dates on which the police report on this application was requested and received.
    hi: इस आवेदन पर पुलिस रिपोर्ट माँगे जाने और प्राप्त होने की दर्ज तारीखें।
  - en: A copy of any objection or hold recorded on this application, and of the letter informing me of
      it.
    hi: इस आवेदन पर दर्ज आपत्ति या रोक की, और मुझे उसकी सूचना देने वाले पत्र की प्रति।
  - en: If the passport has been printed, a copy of its dispatch entry with the tracking number.
    hi: पासपोर्ट छप चुका हो तो ट्रैकिंग संख्या सहित उसकी प्रेषण प्रविष्टि की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: $passport, $police $verification $complete, $verification ho gaya, $verification हो गया,
    $police report $complete, $police report sent, $passport $office
  strong: ecr, ecnr, pcc, re issue
  weak: reissue
  supporting: tatkal, printing, granted, review, dispatch
