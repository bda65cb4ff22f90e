title:
  en: CBSE answer book or marksheet
  hi: सीबीएसई की उत्तर पुस्तिका या अंकतालिका
authorityIds: [cbse]
trap:
  en: File before the answer books are destroyed. An RTI request gets you a copy, not a re-evaluation.
  hi: उत्तर पुस्तिकाएँ नष्ट होने से पहले आवेदन करें। आरटीआई से प्रति मिलती है, पुनर्मूल्यांकन नहीं
    होता।
questions:
  - en: A certified copy of my evaluated {paperName} answer book in {examName}, roll number
      {rollNumber}.
    hi: "{examName} में अनुक्रमांक {rollNumber} की {paperName} की मेरी जाँची हुई उत्तर पुस्तिका की
      प्रमाणित प्रति।"
  - en: A copy of the marking scheme for my set of this paper.
    hi: इस प्रश्नपत्र के मेरे सेट की अंकन योजना की प्रति।
  - en: A copy of the Board's record of my particulars and my theory and internal marks in this
      examination.
    hi: इस परीक्षा में मेरे विवरण और लिखित तथा आंतरिक अंकों के बोर्ड के रिकॉर्ड की प्रति।
inheritsTermsFrom: [state-answer-sheet]
terms:
  strong: cbse
