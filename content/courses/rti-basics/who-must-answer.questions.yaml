- id: which-body-is-public
  answerIndex: 3
  text:
    en:
      prompt: Anil wants to send a request directly to each of these bodies. Which one has to answer?
      options:
        - A shop that holds a municipal trade licence
        - A private firm that pays a lot of tax
        - A club run on its members' fees
        - An NGO run mostly on government grants
      explanation: An NGO substantially financed by government is a public authority under section 2(h). A licence or a tax bill does not make a body public.
    hi:
      prompt: अनिल इन संस्थाओं को सीधे आवेदन भेजना चाहता है। जवाब किसे देना होगा?
      options:
        - नगरपालिका से लाइसेंस लेकर चलने वाली दुकान
        - बहुत अधिक कर चुकाने वाली निजी कंपनी
        - सदस्यों के चंदे से चलने वाला क्लब
        - ज़्यादातर सरकारी अनुदान से चलने वाला एनजीओ
      explanation: काफ़ी हद तक सरकारी पैसे से चलने वाला एनजीओ धारा 2(h) में लोक प्राधिकरण है। लाइसेंस या कर से कोई संस्था लोक प्राधिकरण नहीं बनती।

- id: private-school-papers
  answerIndex: 1
  text:
    en:
      prompt: A private school with no government funding files its fee structure with the education department. Where should a parent send an RTI request for it?
      options:
        - To the principal of the school
        - To the education department
        - To the State Information Commission
        - To the trust that runs the school
      explanation: A private body's papers are reached through the public authority that holds them or can lawfully obtain them.
    hi:
      prompt: बिना सरकारी मदद वाला निजी स्कूल अपनी फ़ीस का ब्योरा शिक्षा विभाग में जमा करता है। अभिभावक इसके लिए आरटीआई आवेदन कहाँ भेजे?
      options:
        - स्कूल के प्रधानाचार्य को
        - शिक्षा विभाग को
        - राज्य सूचना आयोग को
        - स्कूल चलाने वाले ट्रस्ट को
      explanation: निजी संस्था के कागज़ उस लोक प्राधिकरण से मिलते हैं जिसके पास वे हैं या जो उन्हें कानूनन ले सकता है।

- id: post-office-rules
  answerIndex: 2
  text:
    en:
      prompt: Lata lives in Bihar and wants records from a post office in Chennai. Whose RTI fee rules apply?
      options:
        - The Tamil Nadu Government's rules
        - The Bihar Government's rules
        - The Central Government's rules
        - The Chennai city corporation's rules
      explanation: Post offices belong to the Central Government. Neither the office's location nor the applicant's home decides the rules.
    hi:
      prompt: लता बिहार में रहती है और चेन्नई के एक डाकघर से रिकॉर्ड चाहती है। शुल्क के नियम किसके लगेंगे?
      options:
        - तमिलनाडु सरकार के नियम
        - बिहार सरकार के नियम
        - केंद्र सरकार के नियम
        - चेन्नई नगर निगम के नियम
      explanation: डाकघर केंद्र सरकार के हैं। नियम न दफ़्तर की जगह से तय होते हैं, न आवेदक के घर से।

- id: spot-the-state-authority
  answerIndex: 0
  text:
    en:
      prompt: Imran has questions for four offices in Lucknow. Which request follows the State's RTI rules?
      options:
        - The one to the municipal corporation
        - The one to the passport office
        - The one to the railway division
        - The one to the EPFO regional office
      explanation: Municipalities are State authorities. Passport offices, the Railways and EPFO are Central wherever they are located.
    hi:
      prompt: इमरान को लखनऊ के चार दफ़्तरों से सूचना चाहिए। किस आवेदन पर राज्य के आरटीआई नियम लगेंगे?
      options:
        - नगर निगम के दफ़्तर वाले आवेदन पर
        - पासपोर्ट कार्यालय वाले आवेदन पर
        - रेल मंडल वाले आवेदन पर
        - ईपीएफ़ओ वाले आवेदन पर
      explanation: नगर निगम राज्य के प्राधिकरण हैं। पासपोर्ट कार्यालय, रेलवे और ईपीएफ़ओ कहीं भी हों, केंद्र के हैं।
