title:
  en: Any pending application or complaint
  hi: कोई भी लंबित आवेदन या शिकायत
authorityIds: [state-department, central-department]
trap:
  en: Write to the office that holds your file. An RTI request pauses no other deadline.
  hi: उस कार्यालय को लिखें जिसके पास आपकी फ़ाइल है। आरटीआई आवेदन से कोई दूसरी समय-सीमा नहीं रुकती।
questions:
  - en: A copy of the receipt register entry of my application or complaint of {applicationDate} (number
      {applicationNumber}) about {matter}.
    hi: "{matter} के बारे में {applicationDate} के मेरे आवेदन या शिकायत (संख्या {applicationNumber}) की
      प्राप्ति रजिस्टर प्रविष्टि की प्रति।"
  - en: Copies of the file notings, reports and correspondence on this matter.
    hi: इस मामले की फ़ाइल टिप्पणियों, रिपोर्टों और पत्राचार की प्रतियाँ।
  - en: A copy of any order or decision on this matter.
    hi: इस मामले में हुए आदेश या निर्णय की प्रति।
sharedQuestionIds: [movement, officer, timeLimit]
terms: {}
