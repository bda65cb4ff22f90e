sortOrder: 3
title:
  en: Appeals and complaints
  hi: अपील और शिकायत
summary:
  en: Take Farida's scholarship case from a poor reply to the Information Commission without missing a date.
  hi: फ़रीदा की छात्रवृत्ति के मामले को अधूरे जवाब से सूचना आयोग तक ले जाइए, एक भी तारीख चूके बिना।
passMark: 70
lessonIds:
  - when-to-appeal
  - writing-the-appeal
  - waiting-for-the-order
  - second-appeal
  - complaint-or-appeal
  - penalty-and-compensation
