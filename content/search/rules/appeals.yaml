# Rules by article id. In a rule, + means "and" and | means "or". See docs/search.md.
no-reply:
  strong: silence, not + reply, not + elapsedTime + receive|give|information|rti|application
  weak: not + information + receive|give, elapsedTime + nextStep, late + reply, reply
first-appeal:
  strong: firstAppeal, appeal + how|format|fee|where|who, refusal + nextStep, appeal
  weak: refusal, unsatisfactory + reply
incomplete-reply:
  strong: unsatisfactory + reply|information|give|receive|document
  weak: unsatisfactory
answering-exemption-refusals:
  strong: refusal + exemption
  weak: refusal + personal|fiduciary|investigation|commercial
answering-file-not-traceable:
  strong: missingRecord
  weak: malice + document
answering-other-refusals:
  strong: voluminous
  weak: refusal, refusal + opinion|reason|identity|format|publication
challenging-a-fee:
  strong: fee + excessive, fee + late, fee + demand + elapsedTime|page
  weak: fee + demand|additional
late-appeal:
  strong: missed + appeal|commission, late + appeal
  weak: missed
second-appeal:
  strong: secondAppeal, firstAppeal + not|refusal|nextStep, appeal + silence,
    commission + appeal|enclosures|apply
  weak: appeal + enclosures|after|nextStep, commission, appeal
complaint:
  strong: complaint, complaint + appeal|direct, notAccepted, commission + direct,
    corruption + demand
  weak: not + pio + appointment, unsatisfactory + information
hearings:
  strong: hearing, lawyer + appeal|commission|required
  weak: lawyer
penalty:
  strong: penalty, discipline + officer
  weak: malice, discipline, officer + late|unsatisfactory
compensation:
  strong: compensation
order-not-complied-with:
  strong: nonCompliance + order|commission|appeal, order + not + commission|appeal|after|give
  weak: nonCompliance
after-the-commission:
  strong: writ, court + commission, commission + refusal,
    commission + order + after|appeal|unsatisfactory, secondAppeal + after|nextStep
  weak: higherCourt
