# Offered when the search box is empty or a search finds nothing.
en: [How to apply, No reply, First appeal, Application fee, Personal information, Penalty, Section 8]
hi: [आवेदन कैसे करें, जवाब नहीं मिला, प्रथम अपील, आवेदन शुल्क, व्यक्तिगत सूचना, जुर्माना, धारा 8]
