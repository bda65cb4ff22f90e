title:
  en: Employer has not deposited PF
  hi: नियोक्ता ने पीएफ़ जमा नहीं किया
authorityIds: [epfo]
pioDesignation:
  en: Assistant Provident Fund Commissioner (Compliance)
  hi: सहायक भविष्य निधि आयुक्त (अनुपालन)
trap:
  en: A private employer has no PIO, so ask EPFO for what it holds. Leave out your colleagues’
    accounts.
  hi: निजी नियोक्ता का लोक सूचना अधिकारी नहीं होता, इसलिए ईपीएफ़ओ से उसका रिकॉर्ड माँगें। सहकर्मियों के
    खातों की जानकारी न माँगें।
questions:
  - en: A copy of my member ledger under UAN {uan}, showing deposits by {employerName} from {startDate}
      to {endDate}.
    hi: UAN {uan} के मेरे सदस्य खाते की प्रति, जिसमें {startDate} से {endDate} तक {employerName} द्वारा
      जमा अंशदान दर्ज हो।
  - en: Copies of the inspection reports on this establishment for that period.
    hi: उक्त अवधि में इस प्रतिष्ठान की निरीक्षण रिपोर्टों की प्रतियाँ।
  - en: Copies of the notices, inquiry orders and recovery orders issued to this establishment for dues
      of that period.
    hi: उक्त अवधि के बकाये के लिए इस प्रतिष्ठान को जारी नोटिस, जाँच आदेश और वसूली आदेश की प्रतियाँ।
terms:
  defining: $pf, bhavishya nidhi, भविष्य निधि, 7 a inquiry, employer share
  strong: $employer $deposit, $employer $deduct, $salary $deduct
  supporting: $employer, $deposit, $deduct, $salary, passbook, पासबुक
