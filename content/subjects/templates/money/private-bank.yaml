title:
  en: Private bank or finance company
  hi: निजी बैंक या फ़ाइनेंस कंपनी
authorityIds: [rbi]
trap:
  en: A private bank has no PIO. Complain to the RBI Ombudsman first, so that the Reserve Bank has a
    file to give you.
  hi: निजी बैंक का लोक सूचना अधिकारी नहीं होता। पहले आरबीआई लोकपाल से शिकायत करें, ताकि रिज़र्व बैंक
    के पास देने के लिए फ़ाइल हो।
questions:
  - en: A copy of the notings on my complaint of {complaintDate} (number {complaintNumber}) against
      {companyName}.
    hi: "{companyName} के विरुद्ध {complaintDate} की मेरी शिकायत (संख्या {complaintNumber}) पर
      टिप्पणियों की प्रति।"
  - en: A copy of the reply and documents that the bank or company filed on this complaint.
    hi: इस शिकायत पर बैंक या कंपनी द्वारा दिए गए उत्तर और दस्तावेज़ों की प्रति।
  - en: A copy of the Ombudsman's order or closure note on this complaint, and of the Reserve Bank
      direction that it relies on.
    hi: इस शिकायत पर लोकपाल के आदेश या समापन टिप्पणी की, और उसमें आधार बनाए गए रिज़र्व बैंक के निदेश की
      प्रति।
inheritsTermsFrom: [bank-account, bank-loan, bank-failed-transaction]
terms:
  strong: recovery agent, रिकवरी एजेंट, ombudsman, demonetisation, नोटबंदी, old notes, soiled notes,
    पुराने नोट, फटे नोट, wallet
