- id: mail-room-delay
  answerIndex: 0
  text:
    en:
      prompt: Your office's mail room receives a request on 1 November. It reaches you, the PIO, on 8 November. When is your reply due?
      options:
        - 1 December
        - 8 December
        - 6 December
        - 11 December
      explanation: "The 30 days run from receipt by the office: 1 November + 30 days is 1 December."
    hi:
      prompt: आपके दफ़्तर की डाक शाखा को आवेदन 1 नवंबर को मिला। आप लोक सूचना अधिकारी हैं और वह आप तक 8 नवंबर को पहुँचा। जवाब कब तक देना है?
      options:
        - 1 दिसंबर
        - 8 दिसंबर
        - 6 दिसंबर
        - 11 दिसंबर
      explanation: "30 दिन दफ़्तर में प्राप्ति से गिने जाते हैं: 1 नवंबर + 30 दिन = 1 दिसंबर।"

- id: no-purpose-stated
  answerIndex: 1
  text:
    en:
      prompt: A request to your Central office is on plain paper, with the fee and an address, but states no purpose. What do you do?
      options:
        - Return it for the prescribed form
        - Process it like any other request
        - Hold it until a purpose is stated
        - Ask for an affidavit of good faith
      explanation: Plain paper is enough, and section 6(2) forbids requiring a reason.
    hi:
      prompt: आपके केंद्रीय दफ़्तर में आया आवेदन सादे कागज़ पर है। शुल्क और पता है, पर उद्देश्य नहीं लिखा। आप क्या करेंगे?
      options:
        - तय फ़ॉर्म में भरने के लिए लौटाएँगे
        - बाकी आवेदनों की तरह उसे निपटाएँगे
        - उद्देश्य बताए जाने तक रोकेंगे
        - नेकनीयती का शपथपत्र माँगेंगे
      explanation: सादा कागज़ काफ़ी है, और धारा 6(2) कारण माँगने से रोकती है।

- id: blind-applicant
  answerIndex: 2
  text:
    en:
      prompt: An applicant who is blind has been granted inspection of a file. What does section 7(4) require of you?
      options:
        - A medical certificate before he comes in
        - An extra fee for a staff member's time
        - Help that makes the inspection possible
        - A lawyer to inspect the file in his place
      explanation: The PIO must assist a person with a sensory disability to access the information, including during inspection.
    hi:
      prompt: एक दृष्टिबाधित आवेदक को फ़ाइल के निरीक्षण की अनुमति मिली है। धारा 7(4) आपसे क्या चाहती है?
      options:
        - आने से पहले डॉक्टर का प्रमाणपत्र माँगना
        - कर्मचारी के समय का अलग शुल्क लेना
        - ऐसी मदद देना जिससे निरीक्षण हो सके
        - उसकी जगह किसी वकील से निरीक्षण कराना
      explanation: देखने या सुनने में अक्षम व्यक्ति को सूचना पाने में, निरीक्षण समेत, मदद देना अधिकारी का कर्तव्य है।

- id: most-urgent-request
  answerIndex: 3
  text:
    en:
      prompt: Four requests arrive this morning. Which has the earliest legal deadline?
      options:
        - One that belongs to another authority
        - One that needs a third-party notice
        - One sent by a Member of Parliament
        - One on which a patient's life depends
      explanation: Life or liberty information is due in 48 hours. Transfers and third-party notices have five days, and the sender's rank changes nothing.
    hi:
      prompt: आज सुबह चार आवेदन आए। किसकी कानूनी समय-सीमा सबसे पहले पूरी होगी?
      options:
        - जो किसी दूसरे प्राधिकरण से जुड़ा है
        - जिसमें तृतीय पक्ष को नोटिस देना है
        - जो किसी संसद सदस्य ने भेजा है
        - जिस पर किसी मरीज़ की जान टिकी है
      explanation: जीवन या स्वतंत्रता की सूचना 48 घंटे में देनी है। अंतरण और नोटिस के पाँच दिन हैं, और भेजने वाले के पद से कुछ नहीं बदलता।
