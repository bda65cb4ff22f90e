title:
  en: Railway ticket refund
  hi: रेल टिकट का रिफ़ंड
authorityIds: [zonal-railway, irctc]
pioDesignation:
  en: Deputy Chief Commercial Manager (Refunds)
  hi: उप मुख्य वाणिज्य प्रबंधक (धन वापसी)
trap:
  en: The zonal railway decides a refund and IRCTC only forwards it. Do not address the Railway Board.
  hi: रिफ़ंड का निर्णय ज़ोनल रेलवे करता है; आईआरसीटीसी केवल उसे आगे भेजता है। रेलवे बोर्ड को आवेदन न
    भेजें।
questions:
  - en: A copy of the decision on my refund claim (TDR {claimNumber}) for PNR {pnr}, for the journey of
      {journeyDate}.
    hi: "{journeyDate} की यात्रा के पीएनआर {pnr} पर मेरे रिफ़ंड दावे (TDR {claimNumber}) के निर्णय की
      प्रति।"
  - en: A copy of the chart entry or exception report for this PNR.
    hi: इस पीएनआर की चार्ट प्रविष्टि या अपवाद रिपोर्ट की प्रति।
  - en: The amount, date and bank reference of any refund on this PNR, as recorded.
    hi: इस पीएनआर पर लौटाई गई राशि, उसकी तारीख और बैंक संदर्भ संख्या, जैसी दर्ज है।
sharedQuestionIds: [timeLimit]
terms:
  defining: tdr, टीडीआर, $train $refund, $train $ticket, tatkal $ticket, तत्काल टिकट, waiting $ticket,
    waitlisted $ticket, वेटिंग टिकट, rac, chart $admission, चार्ट $admission, $admission confirm,
    सीट कंफर्म, $ticket confirm, $ticket कंफर्म, reservation $ticket, रिजर्वेशन, rijarvation, e
    $ticket, ई टिकट, $train किराया, $train kiraya, $train fare
  strong: $train, pnr, पीएनआर, $ticket $refund, $ticket cancel, $ticket कैंसिल, reservation cancel
  weak: $ticket
  supporting: $refund, cancelled, cancel, कैंसिल, रद्द
