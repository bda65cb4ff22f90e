- id: posted-and-delivered
  answerIndex: 1
  text:
    en:
      prompt: A request is posted on 3 June and reaches the PIO on 7 June. What is the last day for the reply?
      options:
        - 3 July
        - 7 July
        - 8 July
        - 12 July
      explanation: "The 30 days run from receipt, leaving out that day: 7 June + 30 days is 7 July."
    hi:
      prompt: आवेदन 3 जून को डाक से भेजा गया और 7 जून को लोक सूचना अधिकारी को मिला। जवाब का आखिरी दिन कौन-सा है?
      options:
        - 3 जुलाई
        - 7 जुलाई
        - 8 जुलाई
        - 12 जुलाई
      explanation: "30 दिन प्राप्ति से गिने जाते हैं और वह दिन छोड़ दिया जाता है: 7 जून + 30 दिन = 7 जुलाई।"

- id: handed-to-assistant
  answerIndex: 0
  text:
    en:
      prompt: Farida hands her request to an Assistant PIO on 2 August. What is the last day for the reply?
      options:
        - 6 September
        - 1 September
        - 11 September
        - 16 September
      explanation: "Filing through an Assistant PIO adds five days: 2 August + 35 days is 6 September."
    hi:
      prompt: फ़रीदा 2 अगस्त को सहायक लोक सूचना अधिकारी को आवेदन देती है। जवाब का आखिरी दिन कौन-सा है?
      options:
        - 6 सितंबर
        - 1 सितंबर
        - 11 सितंबर
        - 16 सितंबर
      explanation: "सहायक लोक सूचना अधिकारी के ज़रिए देने पर पाँच दिन जुड़ते हैं: 2 अगस्त + 35 दिन = 6 सितंबर।"

- id: custody-request
  answerIndex: 2
  text:
    en:
      prompt: A mother asks the police PIO where her son, detained last night, is being held. How soon must the information be given?
      options:
        - Within 24 hours
        - Within 5 days
        - Within 48 hours
        - Within 30 days
      explanation: The request concerns a person's life or liberty, so section 7(1) allows 48 hours from receipt.
    hi:
      prompt: एक माँ पुलिस के लोक सूचना अधिकारी से पूछती है कि कल रात हिरासत में लिया गया उसका बेटा कहाँ है। सूचना कब तक देनी होगी?
      options:
        - 24 घंटे के भीतर
        - 5 दिन के भीतर
        - 48 घंटे के भीतर
        - 30 दिन के भीतर
      explanation: मामला जीवन या स्वतंत्रता का है, इसलिए धारा 7(1) प्राप्ति से 48 घंटे देती है।

- id: interim-letter
  answerIndex: 3
  text:
    en:
      prompt: On day 25, a PIO writes, "The information is being collected." What happens to the 30-day deadline?
      options:
        - It restarts from that letter
        - It is extended by 15 days
        - It pauses until the next letter
        - It stays exactly where it was
      explanation: A letter that decides nothing does not extend, pause or restart the period.
    hi:
      prompt: 25वें दिन लोक सूचना अधिकारी लिखता है, "सूचना जुटाई जा रही है।" 30 दिन की समय-सीमा का क्या होगा?
      options:
        - वह उस पत्र से दोबारा शुरू होगी
        - वह 15 दिन आगे बढ़ जाएगी
        - वह अगले पत्र तक रुकी रहेगी
        - वह जहाँ थी, ठीक वहीं बनी रहेगी
      explanation: जिस पत्र में कोई निर्णय न हो, उससे अवधि न बढ़ती है, न रुकती है, न दोबारा शुरू होती है।
