- id: stamped-confidential
  answerIndex: 0
  text:
    en:
      prompt: A PIO refuses a file only because it is stamped "Confidential". Is that enough?
      options:
        - No, an exemption in the Act must apply
        - No, unless a Secretary signed the stamp
        - Yes, any classified file is exempt
        - Yes, until the stamp has been cancelled
      explanation: A label is not a ground. The PIO must show that an exemption in the Act applies.
    hi:
      prompt: अधिकारी फ़ाइल केवल इसलिए नहीं देता कि उस पर "गोपनीय" की मुहर है। क्या इतना काफ़ी है?
      options:
        - नहीं, अधिनियम की कोई छूट लागू होनी चाहिए
        - नहीं, जब तक मुहर पर सचिव के दस्तखत न हों
        - हाँ, हर गोपनीय फ़ाइल को छूट मिली है
        - हाँ, जब तक मुहर रद्द न कर दी जाए
      explanation: मुहर कोई आधार नहीं है। अधिकारी को दिखाना होगा कि अधिनियम की कोई छूट लागू होती है।

- id: too-many-pages
  answerIndex: 1
  text:
    en:
      prompt: Copying the 5,000 pages that Tara wants would tie up a small office for days. What does section 7(9) allow?
      options:
        - Rejecting the request as too voluminous
        - Offering another form, such as inspection
        - Charging her the wages of extra staff
        - Taking six more months to make copies
      explanation: Section 7(9) is about the form of access. It is not an exemption.
    hi:
      prompt: तारा के माँगे 5,000 पन्नों की प्रति बनाने में छोटे दफ़्तर के कई दिन लग जाएँगे। धारा 7(9) क्या करने देती है?
      options:
        - बहुत बड़ा कहकर आवेदन खारिज करना
        - दूसरे रूप में सूचना देना, जैसे निरीक्षण
        - उससे अतिरिक्त स्टाफ़ का वेतन लेना
        - प्रतियों के लिए छह महीने और लेना
      explanation: धारा 7(9) सूचना के रूप के बारे में है। वह छूट नहीं है।

- id: conflict-with-secrets-act
  answerIndex: 3
  text:
    en:
      prompt: The RTI Act requires a record to be disclosed, but the Official Secrets Act would forbid it. Which law prevails?
      options:
        - The Official Secrets Act, being older
        - Whichever one the PIO thinks safer
        - Whichever one the ministry notifies
        - The RTI Act, under section 22
      explanation: Section 22 gives the RTI Act effect despite anything inconsistent in the Official Secrets Act or another law.
    hi:
      prompt: आरटीआई अधिनियम में एक रिकॉर्ड देना ज़रूरी है, पर शासकीय गुप्त बात अधिनियम उसे रोकता है। कौन-सा कानून चलेगा?
      options:
        - पुराना होने से गुप्त बात अधिनियम
        - जिसे अधिकारी ज़्यादा सुरक्षित समझे
        - जिसे संबंधित मंत्रालय अधिसूचित कर दे
        - धारा 22 के कारण आरटीआई अधिनियम
      explanation: धारा 22 के अनुसार किसी भी दूसरे कानून से टकराव होने पर आरटीआई अधिनियम ही लागू होता है।

- id: copyright-refusal
  answerIndex: 2
  text:
    en:
      prompt: A PIO is asked for full copies of four items. Which may be refused under section 9?
      options:
        - A manual that the ministry wrote
        - A circular from the department
        - A private publisher's textbook
        - The ministry's annual report
      explanation: Section 9 protects copyright held by someone other than the State.
    hi:
      prompt: अधिकारी से चार चीज़ों की पूरी प्रति माँगी गई है। धारा 9 में किससे इनकार हो सकता है?
      options:
        - मंत्रालय का खुद लिखा हुआ मैनुअल
        - विभाग का जारी किया परिपत्र
        - निजी प्रकाशक की पाठ्यपुस्तक
        - मंत्रालय की वार्षिक रिपोर्ट
      explanation: धारा 9 राज्य (यानी सरकार) के अलावा किसी और के कॉपीराइट को बचाती है।
