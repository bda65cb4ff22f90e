- id: cabinet-matter-complete
  answerIndex: 1
  text:
    en:
      prompt: The Cabinet approved a scheme last year and the matter is complete. No other exemption applies. What can Naveen get?
      options:
        - The decision, but not its reasons
        - The decision, reasons and material
        - Only what the press release stated
        - Nothing until 20 years have passed
      explanation: Once the decision is taken and the matter is complete, the decision, its reasons and the material behind it must be made public.
    hi:
      prompt: मंत्रिमंडल ने पिछले साल एक योजना मंज़ूर की और मामला पूरा हो चुका है। कोई दूसरी छूट नहीं लगती। नवीन को क्या मिल सकता है?
      options:
        - निर्णय, पर उसके पीछे के कारण नहीं
        - निर्णय, कारण और आधार की सामग्री
        - केवल प्रेस विज्ञप्ति में लिखी गई बातें
        - 20 साल पूरे होने से पहले कुछ भी नहीं
      explanation: निर्णय होने और मामला पूरा होने पर निर्णय, उसके कारण और आधार की सामग्री सार्वजनिक करनी होती है।

- id: listed-body-exception
  answerIndex: 2
  text:
    en:
      prompt: The CRPF is listed in the Second Schedule. Which request to it is still covered by the Act?
      options:
        - One about its yearly training calendar
        - One about the vehicles in each battalion
        - One about alleged bribery in purchases
        - One about its rules on staff housing
      explanation: Section 24 does not exclude information about allegations of corruption or human rights violations.
    hi:
      prompt: सीआरपीएफ़ दूसरी अनुसूची में है। उसे भेजा कौन-सा आवेदन फिर भी अधिनियम के दायरे में है?
      options:
        - सालाना प्रशिक्षण कार्यक्रम पर
        - हर बटालियन के वाहनों की संख्या पर
        - खरीद में रिश्वत के आरोप पर
        - कर्मचारी आवास के नियमों पर
      explanation: धारा 24 भ्रष्टाचार या मानव अधिकार उल्लंघन के आरोपों से जुड़ी सूचना को बाहर नहीं करती।

- id: human-rights-procedure
  answerIndex: 3
  text:
    en:
      prompt: Sabina asks a listed security force about an alleged death by torture in its custody. What does section 24 provide?
      options:
        - 30 days, with the Home Minister's approval
        - 60 days, with a High Court's approval
        - 90 days, with the force chief's approval
        - 45 days, with the Commission's approval
      explanation: Information on alleged human rights violations needs the Information Commission's approval and is due within 45 days of receipt.
    hi:
      prompt: सबीना सूची वाले सुरक्षा बल से उसकी हिरासत में यातना से हुई कथित मौत पर सूचना माँगती है। धारा 24 क्या कहती है?
      options:
        - 30 दिन, गृह मंत्री की मंज़ूरी से
        - 60 दिन, उच्च न्यायालय की मंज़ूरी से
        - 90 दिन, बल के प्रमुख की मंज़ूरी से
        - 45 दिन, सूचना आयोग की मंज़ूरी से
      explanation: मानव अधिकार उल्लंघन के आरोप से जुड़ी जानकारी आवेदन मिलने के 45 दिन में देनी होती है, और इसके लिए सूचना आयोग की मंज़ूरी चाहिए।

- id: spot-security-harm
  answerIndex: 0
  text:
    en:
      prompt: The Defence Ministry receives four requests. Which is most clearly exempt under section 8(1)(a)?
      options:
        - Planned troop movements at a border
        - Rules for paying a family pension
        - Spending on its office stationery
        - Dates of a past exam to recruit clerks
      explanation: The clause turns on harm to security or a similar interest, not on which ministry holds the record.
    hi:
      prompt: रक्षा मंत्रालय को चार आवेदन मिलते हैं। कौन-सी सूचना सबसे साफ़ तौर पर धारा 8(1)(a) में आती है?
      options:
        - सीमा पर सेना की आवाजाही की योजना
        - पारिवारिक पेंशन देने के नियम
        - दफ़्तर की स्टेशनरी पर हुआ खर्च
        - पिछली लिपिक भर्ती परीक्षा की तारीखें
      explanation: यह खंड सुरक्षा जैसे हितों के नुकसान पर लगता है, इस पर नहीं कि रिकॉर्ड किस मंत्रालय के पास है।
