title:
  en: NPS or Atal Pension account
  hi: एनपीएस या अटल पेंशन खाता
authorityIds: [pfrda]
trap:
  en: For missing deposits, ask your employer, which may be a state office.
  hi: अंशदान जमा न हुआ हो तो अपने नियोक्ता से पूछें, जो राज्य का कार्यालय भी हो सकता है।
questions:
  - en: A copy of the file on my grievance or withdrawal request of {applicationDate} (number
      {complaintNumber}) for PRAN {pran}.
    hi: PRAN {pran} के संबंध में {applicationDate} की मेरी शिकायत या निकासी अनुरोध (संख्या
      {complaintNumber}) की फ़ाइल की प्रति।
  - en: A copy of the reply of the record-keeping agency or nodal office on this matter.
    hi: इस मामले में रिकॉर्ड रखने वाली एजेंसी या नोडल कार्यालय के उत्तर की प्रति।
  - en: A copy of the note or order by which this matter was closed or escalated.
    hi: इस मामले को बंद करने या आगे भेजने वाली टिप्पणी या आदेश की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: nps, एनपीएस, pran, atal $pension, अटल $pension, apy, national $pension, new $pension
    $scheme, राष्ट्रीय $pension प्रणाली
  strong: annuity, tier 1 $account, tier 2 $account
