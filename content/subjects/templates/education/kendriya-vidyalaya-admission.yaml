title:
  en: Kendriya Vidyalaya admission
  hi: केंद्रीय विद्यालय में प्रवेश
authorityIds: [kvs]
trap:
  en: Other children’s documents are personal information and are usually refused.
  hi: दूसरे बच्चों के दस्तावेज़ व्यक्तिगत सूचना हैं और आम तौर पर नहीं मिलते।
questions:
  - en: The sanctioned and vacant seats on record for class {className} at {schoolName} for
      {academicYear}.
    hi: "{schoolName} में सत्र {academicYear} के लिए कक्षा {className} की दर्ज स्वीकृत और खाली सीटें।"
  - en: A copy of the proceedings of the lottery or selection for this class and year.
    hi: इस कक्षा और सत्र की लॉटरी या चयन की कार्यवाही की प्रति।
  - en: The priority category and waiting list position recorded for my child's application
      {applicationNumber}.
    hi: मेरे बच्चे के आवेदन {applicationNumber} की दर्ज प्राथमिकता श्रेणी और प्रतीक्षा सूची में स्थान।
inheritsTermsFrom: [government-school]
terms:
  defining: kendriya $school, केंद्रीय $school, kv $admission, kv lottery, kv class, navodaya, नवोदय
  weak: kv
  supporting: $admission, lottery, लॉटरी
