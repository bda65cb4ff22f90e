title:
  en: PF withdrawal or transfer
  hi: पीएफ़ निकासी या ट्रांसफ़र
authorityIds: [epfo]
trap:
  en: Name the regional office that holds your account. If your employer runs its own PF trust, the
    trust holds the ledger.
  hi: उस क्षेत्रीय कार्यालय का नाम लिखें जहाँ आपका खाता है। नियोक्ता का अपना पीएफ़ ट्रस्ट हो तो
    खाता-बही ट्रस्ट के पास होती है।
questions:
  - en: A copy of the processing sheet and notings on my provident fund claim of {claimDate} (claim ID
      {claimNumber}) under UAN {uan}.
    hi: UAN {uan} के अंतर्गत {claimDate} के मेरे भविष्य निधि दावे (दावा संख्या {claimNumber}) की
      प्रोसेसिंग शीट और टिप्पणियों की प्रति।
  - en: A copy of any note rejecting or returning this claim, showing the ground recorded.
    hi: इस दावे को अस्वीकार करने या लौटाने वाली टिप्पणी की प्रति, जिसमें उसका आधार दर्ज हो।
  - en: The amount, date and bank reference of any payment made on this claim, as recorded.
    hi: इस दावे पर किए गए भुगतान की दर्ज राशि, तारीख और बैंक संदर्भ संख्या।
sharedQuestionIds: [officer, timeLimit]
terms:
  defining: $pf, uan, यूएएन, bhavishya nidhi, भविष्य निधि, form 19, form 31, form 13, 10 c, पी एफ, p
    f, edli, date of exit, exit date, joint declaration, member id, fund $employer, फंड $employer,
    fund naukri, फंड नौकरी, fund job, annexure k, pf ka, ईपीएफओ
  strong: fund $withdraw, फंड $withdraw, $claim settled, $claim सेटल
  supporting: $claim, $withdraw, $transfer, settled, settlement, advance, एडवांस, kyc, $money
