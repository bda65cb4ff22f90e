title:
  en: Lost or delayed post
  hi: डाक खो जाना या देर से मिलना
authorityIds: [india-post]
trap:
  en: Delivery records are kept only for a short time, so file early.
  hi: वितरण का रिकॉर्ड थोड़े समय तक ही रखा जाता है, इसलिए जल्दी आवेदन करें।
questions:
  - en: A copy of the tracking log of article {articleNumber}, booked on {bookingDate}.
    hi: "{bookingDate} को बुक की गई डाक वस्तु {articleNumber} के ट्रैकिंग लॉग की प्रति।"
  - en: A certified copy of the delivery slip or return remark for this article.
    hi: इस डाक वस्तु की वितरण पर्ची या वापसी की टिप्पणी की प्रमाणित प्रति।
  - en: A copy of the inquiry report and any compensation order concerning this article (complaint
      number {complaintNumber}).
    hi: इस डाक वस्तु (शिकायत संख्या {complaintNumber}) से संबंधित जाँच रिपोर्ट और मुआवज़े के आदेश की
      प्रति।
terms:
  defining: speed $post, speedpost, स्पीड पोस्ट, registered $post, registered letter, registry $post,
    रजिस्टर्ड $post, रजिस्ट्री $post, पंजीकृत डाक, postman, dakiya, dakia, dakiye, डाकिया, डाकिए,
    डाकिये, पोस्टमैन, money order, moneyorder, मनीऑर्डर, मनी ऑर्डर, $post delay, $post parcel, ems,
    vpp, pod, acknowledgement $card, ad card, rpad, regd post, स्पीडपोस्ट, letter box, book post,
    ordinary post, साधारण डाक, registry bheji, रजिस्ट्री भेजी
  strong: parcel, पार्सल, consignment, dak, डाक, postal, chitthi, चिट्ठी, undelivered, addressee,
    lifafa, लिफाफा, envelope, rakhi, राखी, courier, कूरियर, by post, pincode, pin code
  weak: delivered, tracking
  supporting: delivery, article, letter
