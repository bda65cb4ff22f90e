updatedAt: "2027-01-08"
title:
  en: Court and Commission decisions
  hi: अदालतों और आयोग के निर्णय
description:
  en: What the Supreme Court, High Courts and Central Information Commission decided, and how to use each ruling.
  hi: उच्चतम न्यायालय, उच्च न्यायालयों और केंद्रीय सूचना आयोग ने क्या तय किया, और हर निर्णय आपके किस काम आएगा।
