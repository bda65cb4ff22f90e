title:
  en: Unpaid wages or labour card
  hi: बकाया मज़दूरी या श्रमिक कार्ड
authorityIds: [labour-office, central-labour-commissioner]
trap:
  en: A private employer has no PIO, so complain to the labour office first. Railways, mines, banks
    and ports come under the central labour commissioner.
  hi: निजी नियोक्ता का लोक सूचना अधिकारी नहीं होता, इसलिए पहले श्रम कार्यालय में शिकायत करें। रेलवे,
    खदानें, बैंक और बंदरगाह केंद्रीय श्रम आयुक्त के अधीन हैं।
questions:
  - en: A copy of the order sheet on my complaint (against {employerName}) or benefit claim of
      {complaintDate} (number {complaintNumber}).
    hi: "{complaintDate} की मेरी शिकायत ({employerName} के विरुद्ध) या हितलाभ दावे (संख्या
      {complaintNumber}) की आदेश पत्रिका की प्रति।"
  - en: Copies of the notices issued in this matter and of the replies received.
    hi: इस मामले में जारी नोटिसों और प्राप्त उत्तरों की प्रतियाँ।
  - en: A copy of the inspection or verification report, and of any payment order, in this matter.
    hi: इस मामले की निरीक्षण या सत्यापन रिपोर्ट और भुगतान आदेश की प्रति।
sharedQuestionIds: [officer]
terms:
  defining: $employer $salary, $labour $card, minimum $salary, न्यूनतम $salary, bocw, construction
    $labour, निर्माण श्रमिक, full and final, $employer gratuity, $employer fired, $employer
    terminated, $employer bonus, child labour, बाल श्रम, बाल मजदूरी, $labour welfare, naukri se
    nikal, naukri se nikala, नौकरी से निकाल, नौकरी से निकाला, kaam se nikal, काम से निकाल, relieving
    letter, experience letter, fnf, $private $salary, shops establishment, $employer compensation
    accident, bandhua, बंधुआ, bonded
  strong: $salary, overtime, ओवरटाइम, retrenched, eshram, sacked, fired, terminated, termination,
    layoff, laid off, notice period, security guard, गार्ड, outsourced, outsourcing, आउटसोर्स,
    contract $labour, ठेका $labour, छंटनी, mistri, मिस्त्री, ghante duty, घंटे ड्यूटी, working
    hours, ई श्रम, e shram
  weak: $employer, $labour, bonus, fired, terminated, resigned, इस्तीफा
  supporting: $private
