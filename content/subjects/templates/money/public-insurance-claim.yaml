title:
  en: Claim with LIC or a public insurer
  hi: एलआईसी या सरकारी बीमा कंपनी का दावा
authorityIds: [public-insurer, irdai, lic]
trap:
  en: Address the insurer, not its claims administrator (TPA). For a private insurer, ask IRDAI.
  hi: आवेदन बीमा कंपनी को भेजें, उसके टीपीए को नहीं। निजी बीमा कंपनी के लिए इरडा से पूछें।
questions:
  - en: A copy of the notings on my claim of {claimDate} (number {claimNumber}) under policy
      {policyNumber} (insurer {insurerName}).
    hi: पॉलिसी {policyNumber} (बीमा कंपनी {insurerName}) में {claimDate} के मेरे दावे (संख्या
      {claimNumber}) पर टिप्पणियों की प्रति।
  - en: A copy of the surveyor's or investigator's report on this claim.
    hi: इस दावे पर सर्वेयर या जाँचकर्ता की रिपोर्ट की प्रति।
  - en: A copy of the settlement sheet or repudiation record for this claim, with the policy clause
      relied on.
    hi: इस दावे के निपटान पत्रक या अस्वीकृति के रिकॉर्ड की प्रति, आधार बनाई गई पॉलिसी की शर्त सहित।
sharedQuestionIds: [timeLimit]
terms:
  defining: mediclaim, मेडिक्लेम, $policy maturity, $policy surrender
  strong: $insurance, $insurance $claim, $policy $claim, tpa, repudiated, cashless, policyholder, sum
    assured, survival benefit, surrender value, money back, endowment, $policy bond, $policy lapsed,
    $policy पूरी, पॉलिसी, मैच्योरिटी, third party $claim, pre existing, $death $claim, accident
    $claim
  weak: $policy, premium, प्रीमियम, maturity, surveyor
  supporting: $claim, nominee
