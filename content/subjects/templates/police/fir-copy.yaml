title:
  en: Copy of an FIR
  hi: एफ़आईआर की प्रति
authorityIds: [police]
trap:
  en: The informant is entitled to a free copy without an RTI request. FIRs in sensitive cases are
    withheld. Delhi Police is a central authority.
  hi: रिपोर्ट लिखाने वाले को आरटीआई के बिना निःशुल्क प्रति पाने का हक है। संवेदनशील मामलों की एफ़आईआर
    नहीं दी जाती। दिल्ली पुलिस केंद्रीय प्राधिकरण है।
questions:
  - en: A certified copy of FIR {firNumber} of {policeStation} police station.
    hi: थाना {policeStation} की एफ़आईआर {firNumber} की प्रमाणित प्रति।
  - en: The date on which a charge sheet or closure report was filed in this FIR, and the name of the
      court.
    hi: इस एफ़आईआर में आरोप पत्र या अंतिम रिपोर्ट दाखिल होने की तारीख और न्यायालय का नाम।
  - en: The name and rank of each investigating officer in this FIR, with the dates of assignment.
    hi: इस एफ़आईआर के विवेचना अधिकारियों के नाम, पद और उन्हें जाँच सौंपे जाने की तारीखें।
terms:
  defining: fir $copy, fir ki $copy, $copy of fir, my fir, an fir, the fir, meri fir, fir darj, fir
    likhi, fir likh, fir number, fir no, fir $registration, fir filed, fir lodged, filed fir, lodged
    fir, $registration fir, fir status, no fir, fir karwai, fir karayi, ki fir, एफआईआर, एफ आई आर,
    प्राथमिकी, first information report, chargesheet, charge sheet, चार्जशीट, आरोप पत्र, closure
    report
  weak: fir
