title:
  en: Claim with a private insurer
  hi: निजी बीमा कंपनी का दावा
authorityIds: [irdai]
trap:
  en: A private insurer has no PIO, and the regulator does not hold its claim file. Lodge a grievance
    with IRDAI first.
  hi: निजी बीमा कंपनी का लोक सूचना अधिकारी नहीं होता, और दावे की फ़ाइल नियामक के पास नहीं होती। पहले
    इरडा में शिकायत दर्ज करें।
questions:
  - en: A copy of the file on my grievance of {complaintDate} (token {complaintNumber}) against
      {companyName} about policy {policyNumber}.
    hi: पॉलिसी {policyNumber} के बारे में {companyName} के विरुद्ध {complaintDate} की मेरी शिकायत (टोकन
      {complaintNumber}) की फ़ाइल की प्रति।
  - en: A copy of the insurer's reply to this grievance, with its enclosures.
    hi: इस शिकायत पर बीमा कंपनी के उत्तर की प्रति, संलग्नकों सहित।
  - en: A copy of the terms that the insurer filed with the Authority for the product under which this
      policy was issued.
    hi: जिस उत्पाद में यह पॉलिसी जारी हुई, उसके लिए बीमा कंपनी द्वारा प्राधिकरण में दाखिल शर्तों की
      प्रति।
inheritsTermsFrom: [public-insurance-claim]
terms:
  defining: $private $insurance
  strong: $insurance ombudsman, बीमा लोकपाल, missold, mis sold
