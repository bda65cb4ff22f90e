# Situations that each article answers, in everyday words. They are indexed and never shown.
life-or-liberty-deadline:
  en: patient in icu, operation, starving, house to be demolished tomorrow, eviction,
    missing person, lockup, bail, parole, need it faster, cannot wait
  hi: मरीज, ऑपरेशन, भूख, मकान तोड़ने, थाने में बंद, पुलिस उठा ले गई, जमानत, दो दिन में
