# Situations that each article answers, in everyday words. They are indexed and never shown.
no-reply:
  en: waited, nothing happened, reminder, no update, no letter, status unchanged
  hi: इंतजार, कुछ नहीं हुआ, कोई खबर नहीं, स्मरण पत्र, चक्कर लगवा रहे
incomplete-reply:
  en: answered only some of the points, left out questions, not what I asked, copy paste answer,
    enclosures missing, dodging
  hi: कुछ ही बिंदुओं का जवाब, पूछा कुछ बताया कुछ, घुमा फिराकर, खानापूर्ति
challenging-a-fee:
  en: billed for staff salary, typing or searching, no calculation or breakup, refund
  hi: बिल थमा दिया, हिसाब नहीं बताया, मेहनताना, पैसे वापस
second-appeal:
  en: appellate officer upheld the reply or sided with the office, papers returned as defective,
    diary number, how many sets
  hi: अपील के बाद भी नहीं मिली, अपील खारिज, कमी बताकर लौटाई, कितनी प्रतियां
hearings:
  en: notice with a date, cannot travel, by phone or link, what to say, decided without calling me
  hi: तारीख पर नहीं जा पाया, क्या बोलना है, बिना सुने, फोन से
compensation:
  en: claim money for a lost job, admission or chance, wasted time, costs
  hi: आने जाने का खर्चा, किराया, नौकरी छूट गई, मुझे पैसा मिलेगा
