title:
  en: Post office savings
  hi: डाकघर बचत
authorityIds: [india-post]
trap:
  en: If the account holder has died, enclose proof that you are the nominee or heir.
  hi: खाताधारक की मृत्यु हो चुकी हो तो नामांकित व्यक्ति या वारिस होने का प्रमाण लगाएँ।
questions:
  - en: A certified copy of the ledger of account or certificate {accountNumber} at the {postOfficeName}
      post office from {startDate} to {endDate}.
    hi: "{postOfficeName} डाकघर के खाते या बचत पत्र {accountNumber} की {startDate} से {endDate} तक की
      खाता-बही की प्रमाणित प्रति।"
  - en: Copies of the withdrawal, closure or claim forms received for this account in that period, with
      the notings.
    hi: उक्त अवधि में इस खाते के लिए प्राप्त निकासी, खाता बंदी या दावे के प्रपत्रों की प्रतियाँ,
      टिप्पणियों सहित।
  - en: A copy of the sanction or objection recorded on each of those forms.
    hi: उन प्रपत्रों पर दर्ज स्वीकृति या आपत्ति की प्रति।
sharedQuestionIds: [timeLimit]
inheritsTermsFrom: [bank-account]
terms:
  defining: nsc, kvp, $farmer vikas patra, किसान विकास पत्र, sukanya, सुकन्या, pli, rpli, postal life,
    डाक जीवन बीमा, ippb, national savings, बचत पत्र, एनएससी, monthly $income $scheme, scss, senior
    citizen savings, mahila samman bachat, time deposit, indira vikas patra, $post savings, $post
    बचत
  strong: rd, आरडी, ppf, पीपीएफ, recurring deposit
  weak: savings, bachat, बचत, maturity
  supporting: $account, passbook, agent, mis
