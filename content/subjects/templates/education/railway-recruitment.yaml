title:
  en: Railway recruitment
  hi: रेलवे भर्ती
authorityIds: [railway-recruitment-board]
trap:
  en: Each recruitment board or cell is a separate authority. Write to the one that you applied to.
  hi: हर भर्ती बोर्ड या प्रकोष्ठ अलग प्राधिकरण है। उसी को लिखें जिसमें आपने आवेदन किया था।
questions:
  - en: My raw and normalised marks as recorded for {examName}, roll number {rollNumber}.
    hi: "{examName} में अनुक्रमांक {rollNumber} पर दर्ज मेरे मूल और सामान्यीकृत अंक।"
  - en: A copy of the approved cut-off marks for my post and category in this examination.
    hi: इस परीक्षा में मेरे पद और श्रेणी के लिए स्वीकृत कट-ऑफ़ अंकों की प्रति।
  - en: A copy of the document that sets the normalisation method for this examination.
    hi: इस परीक्षा में अंकों के सामान्यीकरण की विधि तय करने वाले दस्तावेज़ की प्रति।
  - en: My recorded position in the panel or waiting list of this recruitment.
    hi: इस भर्ती के पैनल या प्रतीक्षा सूची में दर्ज मेरा स्थान।
inheritsTermsFrom: [state-recruitment]
terms:
  defining: $train $recruitment, $train $exam, $train $marks, loco pilot, लोको पायलट, alp, ntpc $exam,
    ntpc $marks, ntpc cbt, एनटीपीसी $exam, $train apprentice, rrb, rrc, आरआरबी, $train job, $train
    naukri, $train नौकरी, $train group d, $train medical unfit, $train technician, $train je, cen,
    rpf constable, rpf si, goods guard, ट्रैकमैन, $train अप्रेंटिस
  strong: group d, ग्रुप डी, ntpc, एनटीपीसी, trackman, station master
  weak: cbt, normalisation, technician
  supporting: panel
