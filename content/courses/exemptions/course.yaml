sortOrder: 4
title:
  en: Exemptions
  hi: सूचना देने से छूट
summary:
  en: Join Kabir as he looks into a collapsed footbridge, and learn to tell a lawful refusal from an excuse.
  hi: गिरे हुए पैदल पुल की पड़ताल में कबीर के साथ चलिए और कानूनी इनकार व बहाने का फ़र्क सीखिए।
passMark: 70
lessonIds:
  - exemption-or-excuse
  - personal-information
  - business-and-trust
  - investigations-and-courts
  - security-and-cabinet
  - when-exemptions-yield
