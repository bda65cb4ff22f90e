- id: who-has-the-right
  answerIndex: 0
  text:
    en:
      prompt: Four people want records from a ministry. Who has a right to them under section 3?
      options:
        - An Indian citizen who pays no income tax
        - A foreign tourist with a valid Indian visa
        - A foreign national who pays tax in India
        - A foreign reporter posted in Delhi
      explanation: Section 3 gives the right to all citizens. Paying tax or living in India is not the test.
    hi:
      prompt: चार लोग एक मंत्रालय से रिकॉर्ड चाहते हैं। धारा 3 के तहत अधिकार किसके पास है?
      options:
        - भारतीय नागरिक, जो आयकर नहीं देता
        - विदेशी पर्यटक, जिसके पास वैध वीज़ा है
        - विदेशी नागरिक, जो भारत में कर देता है
        - दिल्ली में तैनात विदेशी पत्रकार
      explanation: धारा 3 यह अधिकार सभी नागरिकों को देती है। कर देना या भारत में रहना इसकी कसौटी नहीं है।

- id: clerk-demands-reason
  answerIndex: 3
  text:
    en:
      prompt: A clerk tells Salim that his request will be accepted only if he explains why he wants the records. What does the Act say?
      options:
        - He must give a reason if it is asked in writing
        - He must give a reason for financial records
        - He must give a reason, but may do so orally
        - He need not give a reason for any request
      explanation: Under section 6(2), an applicant cannot be required to give a reason for the request.
    hi:
      prompt: बाबू सलीम से कहता है कि रिकॉर्ड माँगने का कारण बताने पर ही आवेदन लिया जाएगा। अधिनियम क्या कहता है?
      options:
        - लिखित में पूछा जाए तो कारण बताना होगा
        - वित्तीय रिकॉर्ड के लिए कारण बताना होगा
        - कारण बताना होगा, पर मौखिक भी चलेगा
        - उसे कोई भी कारण बताने की ज़रूरत नहीं है
      explanation: धारा 6(2) के अनुसार आवेदक से सूचना माँगने का कारण बताने को नहीं कहा जा सकता।

- id: emails-are-information
  answerIndex: 2
  text:
    en:
      prompt: A decision on Kavita's claim was discussed only by official e-mail. Do those e-mails count as information?
      options:
        - Yes, but only once they are printed
        - No, only signed paper records count
        - Yes, material in any form counts
        - No, internal messages never count
      explanation: Information means material in any form, and section 2(f) names e-mails and electronic data.
    hi:
      prompt: कविता के दावे पर चर्चा केवल सरकारी ईमेल से हुई। क्या वे ईमेल सूचना हैं?
      options:
        - हाँ, पर केवल प्रिंट होने के बाद
        - नहीं, केवल हस्ताक्षर वाले कागज़ सूचना हैं
        - हाँ, किसी भी रूप की सामग्री सूचना है
        - नहीं, अंदरूनी संदेश कभी सूचना नहीं होते
      explanation: सूचना का अर्थ किसी भी रूप में मौजूद सामग्री है। धारा 2(f) में ईमेल और इलेक्ट्रॉनिक डेटा का नाम है।

- id: what-rti-delivers
  answerIndex: 1
  text:
    en:
      prompt: Ramesh's pension has stopped. What can an RTI request get him?
      options:
        - An order to restart the pension
        - A copy of the order that stopped it
        - A fresh legal opinion on his case
        - Interest on the unpaid months
      explanation: The Act opens existing records. It does not order payment or make an officer write a new opinion.
    hi:
      prompt: रमेश की पेंशन रुक गई है। आरटीआई आवेदन से उसे क्या मिल सकता है?
      options:
        - पेंशन दोबारा चालू करने का आदेश
        - पेंशन रोकने वाले आदेश की प्रति
        - उसके मामले पर नई कानूनी राय
        - बकाया महीनों की रकम पर ब्याज
      explanation: अधिनियम मौजूदा रिकॉर्ड खोलता है। इससे न भुगतान का आदेश मिलता है, न नई राय लिखवाई जा सकती है।
