# Rules by article id. In a rule, + means "and" and | means "or". See docs/search.md.
reply-deadline:
  strong: duration + reply|information|rti|receive|pio
  weak: duration, late
counting-days:
  strong: holiday
life-or-liberty-deadline:
  strong: urgency
apio-and-transfer-deadlines:
  strong: transfer, apio + duration|elapsedTime
  weak: apio
fee-pause:
  strong: fee + additional, fee + duration|holiday
  weak: fee + demand
third-party-deadline:
  strong: thirdParty + duration|elapsedTime
  weak: thirdParty
first-appeal-deadlines:
  strong: appeal + duration, firstAppeal + duration|elapsedTime
  weak: appeal + elapsedTime|order
second-appeal-deadline:
  strong: commission + duration, secondAppeal + duration|elapsedTime|missed
  weak: commission + elapsedTime
officer-reply-timelines:
  weak: officer + duration
