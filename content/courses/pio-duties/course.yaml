sortOrder: 5
title:
  en: Duties of a PIO
  hi: लोक सूचना अधिकारी के कर्तव्य
summary:
  en: Sit with Anjali, a hospital's new Public Information Officer, as she takes one request from receipt to appeal.
  hi: अस्पताल की नई लोक सूचना अधिकारी अंजलि के साथ एक आवेदन को प्राप्ति से अपील तक निपटाना सीखिए।
passMark: 70
lessonIds:
  - day-one
  - transfer-and-assistance
  - charging-fees
  - third-parties
  - writing-the-reply
  - answering-for-it
