sortOrder: 1
title:
  en: RTI basics
  hi: आरटीआई की बुनियादी बातें
summary:
  en: Follow Meena's stuck provident fund claim to learn who can ask, who must answer, what it costs and how long it takes.
  hi: मीना के अटके पीएफ़ दावे से सीखिए कि सूचना कौन माँग सकता है, जवाब किसे देना होता है, और खर्च व समय कितना लगता है।
passMark: 70
lessonIds:
  - your-right
  - who-must-answer
  - making-a-request
  - reply-period
  - transfers-and-charges
  - if-no-answer
