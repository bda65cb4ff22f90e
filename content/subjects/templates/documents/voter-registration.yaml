title:
  en: Voter card or electoral roll
  hi: मतदाता पहचान पत्र या मतदाता सूची
authorityIds: [election-office, election-commission]
trap:
  en: The local office holds your form. The Election Commission of India has its own portal. Ask the
    office which information commission hears a second appeal.
  hi: आपका फ़ॉर्म स्थानीय कार्यालय में होता है। भारत निर्वाचन आयोग का अपना पोर्टल है। द्वितीय अपील किस
    सूचना आयोग में होगी, यह कार्यालय से पूछ लें।
questions:
  - en: The dated processing history of the latest form concerning my entry {voterNumber} in the
      electoral roll of {constituency}.
    hi: "{constituency} की मतदाता सूची में मेरी प्रविष्टि {voterNumber} से जुड़े नवीनतम फ़ॉर्म पर हुई
      कार्यवाही का तारीखवार रिकॉर्ड।"
  - en: A copy of the booth level officer's verification report on this form.
    hi: इस फ़ॉर्म पर बूथ लेवल अधिकारी की सत्यापन रिपोर्ट की प्रति।
  - en: A copy of any order rejecting this form or deleting my name, with the notice and its proof of
      service.
    hi: इस फ़ॉर्म को अस्वीकार करने या मेरा नाम हटाने के आदेश की प्रति, नोटिस और उसकी तामील के प्रमाण
      सहित।
sharedQuestionIds: [timeLimit]
terms:
  defining: $voter, $voter $list, $voter $card, blo, बीएलओ, epic, election $card, निर्वाचक नामावली,
    sir me $name, sir $list, sir form, एसआईआर, intensive revision, गहन पुनरीक्षण, enumeration form,
    गणना प्रपत्र, polling booth, polling station, मतदान केंद्र, voterid, nvsp
  strong: election, chunav, चुनाव, booth, बूथ, pehchan patra, पहचान पत्र, form 6, form 8, मतदान,
    matdan, निर्वाचन
