title:
  en: ESI benefit or claim
  hi: ईएसआई लाभ या दावा
authorityIds: [esic]
trap:
  en: Most ESI dispensaries and many ESI hospitals are run by the state. Ask the state for their
    records.
  hi: अधिकतर ईएसआई औषधालय और कई ईएसआई अस्पताल राज्य चलाता है। उनका रिकॉर्ड राज्य से माँगें।
questions:
  - en: A copy of my contribution record under insurance number {insuranceNumber} for the two
      contribution periods before {claimDate}.
    hi: बीमा संख्या {insuranceNumber} में {claimDate} से पहले की दो अंशदान अवधियों के मेरे अंशदान
      रिकॉर्ड की प्रति।
  - en: A copy of the notings and the sanction or rejection order on my claim of {claimDate}.
    hi: "{claimDate} के मेरे दावे पर टिप्पणियों और स्वीकृति या अस्वीकृति आदेश की प्रति।"
  - en: A copy of any decision of the medical board or medical referee on this claim.
    hi: इस दावे पर मेडिकल बोर्ड या मेडिकल रेफ़री के निर्णय की प्रति।
sharedQuestionIds: [timeLimit]
inheritsTermsFrom: [government-hospital]
terms:
  defining: esi, esic, ईएसआई, ईएसआईसी, sickness benefit, कर्मचारी राज्य बीमा
  strong: ip number, disablement benefit, dependant benefit, pehchan card
