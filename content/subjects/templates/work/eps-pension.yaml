title:
  en: EPS pension from EPFO
  hi: ईपीएफ़ओ की ईपीएस पेंशन
authorityIds: [epfo]
pioDesignation:
  en: Assistant Provident Fund Commissioner (Pension)
  hi: सहायक भविष्य निधि आयुक्त (पेंशन)
trap:
  en: This is the pension that comes with a PF account. Government service and old-age pensions are
    with other offices.
  hi: यह पीएफ़ खाते से जुड़ी पेंशन है। सरकारी नौकरी की पेंशन और वृद्धावस्था पेंशन दूसरे कार्यालय देखते
    हैं।
questions:
  - en: A copy of the calculation sheet for my pension under the Employees' Pension Scheme, for service
      with {employerName} (UAN or PPO {pensionAccountNumber}).
    hi: "{employerName} में सेवा के लिए कर्मचारी पेंशन योजना में मेरी पेंशन (UAN या PPO
      {pensionAccountNumber}) के गणना पत्रक की प्रति।"
  - en: A copy of the service history and pensionable salary record used for this pension.
    hi: इस पेंशन के लिए उपयोग किए गए सेवा विवरण और पेंशन योग्य वेतन के रिकॉर्ड की प्रति।
  - en: A copy of my pension payment order, or of the note rejecting or returning my claim.
    hi: मेरे पेंशन भुगतान आदेश की, या मेरा दावा अस्वीकार करने या लौटाने वाली टिप्पणी की प्रति।
sharedQuestionIds: [movement, timeLimit]
terms:
  defining: eps, ईपीएस, $pf $pension, higher $pension, 10 d, हायर $pension, $private $employer
    $pension, $private job $pension, scheme certificate, employees $pension $scheme, कर्मचारी पेंशन
    योजना, epfo $pension, ईपीएफओ $pension, $factory $pension, $private naukri $pension, $private
    नौकरी $pension
  strong: $pf, $employer $pension
  supporting: $pension, ppo, $employer
