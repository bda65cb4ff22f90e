title:
  en: Private school
  hi: निजी स्कूल
authorityIds: [education-office]
trap:
  en: An unaided school has no PIO, so ask the education office. A substantially aided school has its
    own. CBSE holds affiliation papers.
  hi: गैर-सहायता प्राप्त स्कूल का लोक सूचना अधिकारी नहीं होता, इसलिए शिक्षा कार्यालय से पूछें।
    पर्याप्त सरकारी सहायता पाने वाले स्कूल का अपना अधिकारी होता है। संबद्धता के कागज़ सीबीएसई के पास
    होते हैं।
questions:
  - en: A copy of the recognition order of {schoolName} in force in {academicYear}, with its conditions.
    hi: सत्र {academicYear} में लागू {schoolName} के मान्यता आदेश की प्रति, शर्तों सहित।
  - en: A copy of the fee statement that this school filed for that year, and of any order on it.
    hi: उक्त सत्र के लिए इस स्कूल द्वारा दाखिल फ़ीस विवरण और उस पर हुए आदेश की प्रति।
  - en: Copies of the inspection reports on this school for that year.
    hi: उक्त सत्र में इस स्कूल की निरीक्षण रिपोर्टों की प्रतियाँ।
  - en: A copy of this school's return of seats reserved and filled under the Right to Education Act for
      that year.
    hi: उक्त सत्र में शिक्षा का अधिकार अधिनियम के अंतर्गत आरक्षित और भरी गई सीटों के इस स्कूल के विवरण
      की प्रति।
inheritsTermsFrom: [government-school]
terms:
  defining: $private $school, $school $fee, rte, आरटीई, ews $admission, ews quota, convent, public
    school, पब्लिक स्कूल, international school, $school recognition, $school मान्यता, $school tc,
    $school टीसी, $fee hike, 25 quota, 25 percent $admission, 25 $admission, 25 प्रतिशत, $school
    books $shop, $school किताबें $shop, $school transfer certificate, capitation, play $school,
    english medium, dps, icse, $school manyata, $school management, $school प्रबंधन, $school bus
    $fee, tuition $fee, free $admission
