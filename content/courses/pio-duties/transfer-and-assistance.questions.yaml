- id: transfer-date
  answerIndex: 2
  text:
    en:
      prompt: On 1 February you receive a request for records held by another public authority. What is the last day to transfer it?
      options:
        - 3 February
        - 11 February
        - 6 February
        - 3 March
      explanation: "Section 6(3) allows five days from receipt: 1 February + 5 days is 6 February."
    hi:
      prompt: 1 फ़रवरी को आपको ऐसे रिकॉर्ड का आवेदन मिला जो दूसरे लोक प्राधिकरण के पास हैं। अंतरण का आखिरी दिन कौन-सा है?
      options:
        - 3 फ़रवरी
        - 11 फ़रवरी
        - 6 फ़रवरी
        - 3 मार्च
      explanation: "धारा 6(3) प्राप्ति से पाँच दिन देती है: 1 फ़रवरी + 5 दिन = 6 फ़रवरी।"

- id: partial-transfer
  answerIndex: 3
  text:
    en:
      prompt: Your authority holds the records for points 1 and 2. Another holds those for point 3. What do you do?
      options:
        - Transfer the whole request to the other
        - Answer 1 and 2, and ignore point 3
        - Return it to be split into two requests
        - Answer 1 and 2, and transfer point 3
      explanation: Section 6(3) provides for transferring part of a request. The rest stays with you on the original clock.
    hi:
      prompt: बिंदु 1 और 2 के रिकॉर्ड आपके प्राधिकरण में हैं, बिंदु 3 के दूसरे में। आप क्या करेंगे?
      options:
        - पूरा आवेदन दूसरे प्राधिकरण को भेज देंगे
        - 1 और 2 का जवाब देंगे, 3 को छोड़ देंगे
        - दो अलग आवेदन बनाने के लिए लौटा देंगे
        - 1 और 2 का जवाब देंगे, 3 अंतरित करेंगे
      explanation: धारा 6(3) में आवेदन का एक हिस्सा अंतरित हो सकता है। बाकी पुरानी समय-सीमा में आपको निपटाना है।

- id: colleague-sits-on-file
  answerIndex: 0
  text:
    en:
      prompt: You asked a colleague in writing for a file under section 5(4). He sat on it, and the reply was late. What is his position?
      options:
        - He is treated as a PIO for that delay
        - He is safe, as he is not the named PIO
        - He is liable only if he is your junior
        - He gets 30 days of his own to respond
      explanation: Under section 5(5), an officer whose assistance is sought is treated as a PIO for any contravention.
    hi:
      prompt: आपने धारा 5(4) में सहकर्मी से लिखकर फ़ाइल माँगी। वह दबाए बैठा रहा और जवाब में देर हुई। उसकी स्थिति क्या है?
      options:
        - देरी के लिए वह सूचना अधिकारी माना जाएगा
        - वह नामित अधिकारी नहीं, इसलिए बचा रहेगा
        - वह आपसे कनिष्ठ हो, तभी ज़िम्मेदार होगा
        - उसे जवाब के लिए अपने अलग 30 दिन मिलेंगे
      explanation: धारा 5(5) के अनुसार जिस अधिकारी से सहायता माँगी गई, उल्लंघन पर वह लोक सूचना अधिकारी माना जाता है।

- id: section-says-no
  answerIndex: 1
  text:
    en:
      prompt: The section that holds a file sends it to you with the note "Do not disclose." What do you do?
      options:
        - Forward the note as your own reply
        - Examine it and decide for yourself
        - Transfer the request to that section
        - Ask the Commission what to decide
      explanation: A PIO must consider the records and either disclose them or give lawful grounds for refusing.
    hi:
      prompt: संबंधित अनुभाग फ़ाइल के साथ पर्ची भेजता है, "सूचना न दें।" आप क्या करेंगे?
      options:
        - पर्ची को ही जवाब बनाकर भेजेंगे
        - फ़ाइल पढ़कर खुद निर्णय लेंगे
        - आवेदन उसी अनुभाग को अंतरित करेंगे
        - आयोग से पूछेंगे कि क्या करना है
      explanation: लोक सूचना अधिकारी को रिकॉर्ड देखकर या तो सूचना देनी होती है या इनकार का कानूनी आधार बताना होता है।
