title:
  en: Shares, brokers and mutual funds
  hi: शेयर, ब्रोकर और म्यूचुअल फ़ंड
authorityIds: [sebi]
trap:
  en: Brokers and private listed companies have no PIO. SEBI may withhold records of an investigation
    that is still open.
  hi: ब्रोकर और निजी सूचीबद्ध कंपनियों का लोक सूचना अधिकारी नहीं होता। चल रही जाँच का रिकॉर्ड सेबी रोक
    सकता है।
questions:
  - en: A copy of the notings on my complaint of {complaintDate} (SCORES number {complaintNumber})
      against {companyName}.
    hi: "{companyName} के विरुद्ध {complaintDate} की मेरी शिकायत (SCORES संख्या {complaintNumber}) पर
      टिप्पणियों की प्रति।"
  - en: A copy of the action taken report filed on this complaint.
    hi: इस शिकायत पर दाखिल कार्रवाई रिपोर्ट की प्रति।
  - en: A copy of the note or order by which this complaint was reviewed or closed.
    hi: इस शिकायत की समीक्षा करने या उसे बंद करने वाली टिप्पणी या आदेश की प्रति।
terms:
  defining: demat, डीमैट, mutual fund, म्यूचुअल, stock broker, stockbroker, share broker, share
    market, stock market, share bazar, शेयर, ipo, आईपीओ, dividend, डिविडेंड, insider trading, scores
    $complaint, trading $account, debenture, stock exchange, listed $employer, share $transfer,
    share certificates, bonus shares, rights issue, buyback, delisted, delisting, portfolio manager,
    investment adviser, advisory $employer, f o trading, kfintech, cams, folio, scores portal,
    nifty, sensex
  strong: shares, broker, ब्रोकर, trading, investor, निवेशक, sip
  weak: investment, निवेश, nivesh
