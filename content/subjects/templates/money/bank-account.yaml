title:
  en: Account at a public sector bank
  hi: सरकारी बैंक का खाता
authorityIds: [public-bank, rbi]
trap:
  en: Only public sector and regional rural banks have a PIO. For a private bank, ask the Reserve
    Bank. An heir should show nomination or succession.
  hi: लोक सूचना अधिकारी केवल सरकारी और क्षेत्रीय ग्रामीण बैंकों में होता है। निजी बैंक के लिए रिज़र्व
    बैंक से पूछें। वारिस नामांकन या उत्तराधिकार का प्रमाण लगाएँ।
questions:
  - en: A copy of the notings and decision on my request of {applicationDate} about account
      {bankAccountNumber} at the {branchName} branch.
    hi: "{branchName} शाखा के खाते {bankAccountNumber} के बारे में {applicationDate} के मेरे अनुरोध पर
      टिप्पणियों और निर्णय की प्रति।"
  - en: A copy of any instruction under which this account was frozen, charged or restricted in the year
      before that date.
    hi: उस तारीख से पहले के एक वर्ष में इस खाते पर रोक या शुल्क लगाने के निर्देश की प्रति।
  - en: A copy of the bank's circular applied to this request.
    hi: इस अनुरोध पर लागू किए गए बैंक के परिपत्र की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: jan dhan, jandhan, जनधन, जन धन, minimum balance, $account freeze, $account frozen,
    $account फ्रीज, $account hold, $account होल्ड, pmjjby, pmsby, jeevan jyoti, जीवन ज्योति
  strong: $bank, locker, लॉकर, fd, एफडी, fixed deposit, cheque, chequebook, चेकबुक, dormant, branch
    manager, शाखा प्रबंधक, savings $account, passbook, पासबुक, demand draft, ifsc, unclaimed
    $deposit, sovereign gold, lien, bank mitra, बैंक मित्र, grahak seva kendra, ग्राहक सेवा केंद्र,
    $account band, $account बंद, $account blocked, $account closed, $account khulwana, $account
    खुलवाने, सावधि, बचत खाता, cashier, कैशियर, $account nominee, $account kyc, $account केवाईसी, चेक
    बाउंस, check bounce
  weak: $account, kyc, केवाईसी, branch, nominee, नॉमिनी
  supporting: शाखा, manager, मैनेजर, passbook, पासबुक, charges, चेक
