sortOrder: 2
title:
  en: Writing a clear request
  hi: साफ़ आवेदन लिखना
summary:
  en: Help Ravi turn an angry letter about a broken road into a request that is easy to answer and hard to refuse.
  hi: टूटी सड़क पर रवि की गुस्से भरी चिट्ठी को ऐसे आवेदन में बदलिए जिसका जवाब देना आसान और टालना मुश्किल हो।
passMark: 70
lessonIds:
  - from-anger-to-records
  - narrowing-it-down
  - choosing-the-form
  - what-to-leave-out
  - address-pay-send
