# Rules by article id. In a rule, + means "and" and | means "or". See docs/search.md.
section-1:
  strong: commencement
  weak: rti
section-2:
  strong: meaning + publicAuthority|information|document|thirdParty|competentAuthority
  weak: meaning, publicAuthority
what-is-information:
  strong: recordType, opinion, meaning + information
  weak: electronic, materialSample, exam, noting
section-3:
  strong: age, foreigner, otherApplicant + apply|rti|application, organisation + apply,
    organisation|nonProfit + otherApplicant, eligibility + apply|rti|information|demand|application,
    who + apply, student + apply|rti, nonProfit + apply
  weak: eligibility, otherApplicant
section-4:
  strong: publication, recordKeeping, publication + publicSpending|office|salary,
    duty + publicAuthority
  weak: publicSpending, duty + office, reason + order
section-5:
  strong: deemedPio, apio, pio + appointment, pio + who|meaning, not + pio + office,
    postOffice + rti|application
  weak: pio, who + application, publicBody + who + information
section-6:
  strong: reason + required|demand|give|apply|format, illiteracy, identity, transfer
  weak: reason, anonymity, language, how + apply
section-7:
  strong: disability, electronic + give|demand|document|information|reply, free + late|elapsedTime
  weak: duration, refusal + reason, electronic, free
section-8:
  strong: exemption
  weak: refusal + information, personal, investigation, exam
exemption-personal-information:
  strong: personal, otherPerson + personalRecord|exam, serviceRecord
  weak: personalRecord, spouse, informer, amendment
exemption-investigation:
  strong: investigation
  weak: informer
exemption-fiduciary:
  strong: fiduciary, exam + refusal
  weak: exam
exemption-commercial-confidence:
  strong: commercial
exemption-security-and-safety:
  strong: nationalSecurity, informer
exemption-courts-and-legislatures:
  strong: subJudice, subJudice + refusal
  weak: court + elapsedTime
exemption-cabinet-papers:
  strong: cabinet
public-interest-override:
  strong: publicInterest
  weak: corruption + exemption|personal
twenty-year-rule:
  strong: oldRecord
section-9:
  strong: copyright
section-10:
  strong: severance, severance + exemption|personal|document|page|refusal
section-11:
  strong: thirdParty, consent + thirdParty|otherPerson|organisation|commercial|personalRecord,
    consent + give|information
  weak: consent, otherPerson + demand + information|personalRecord
section-12:
  strong: commissioner|commission + appointment|eligibility, commissioner + howMany,
    centralCommission + appointment
  weak: centralCommission, commissioner
section-13:
  strong: commissioner|commission + tenure|salary|age, commissioner + duration|amendment
  weak: tenure, amendment
section-14:
  strong: commissioner|commission + removal, commissioner + corruption|complaint|discipline
section-15:
  strong: state + commissioner|commission + appointment|eligibility|howMany
  weak: stateCommission, state + commissioner, commissioner + appointment|eligibility
section-16:
  strong: state + commissioner|commission + tenure|salary|age
  weak: commissioner + tenure|salary|age|amendment
section-17:
  strong: state + commissioner|commission + removal,
    state + commissioner + corruption|complaint|discipline
  weak: commissioner + removal
section-18:
  strong: summons, commission + power, complaint + commission, notAccepted,
    not + pio + appointment|office, commission + investigation
  weak: complaint
section-19:
  strong: burdenOfProof, thirdParty + appeal
  weak: appeal, commission + power|order
section-20:
  strong: penalty, malice, discipline + officer|information|late|not, pio + removal
  weak: discipline, officer + late|removal, officer + salary + fee
section-21:
  strong: goodFaith, officer + protection, officer + lawsuit + give|goodFaith
  weak: officer + lawsuit
section-22:
  strong: otherLaw, override + rti|rules|otherLaw
  weak: override, rules + refusal, exemption + rules
section-23:
  strong: lawsuit, court + power
  weak: court + after|appeal, writ
section-24:
  strong: securityAgency, humanRights, excluded|exemption + agencies, excluded + office,
    securityAgency + corruption|humanRights|exemption
  weak: excluded, publicBody + exemption
section-25:
  strong: annualReport
  weak: commission + legislature
section-26:
  strong: awareness
section-27:
  strong: rules + state|government|making, state + fee, fee + making
  weak: rules, state + format|length
section-28:
  strong: competentAuthority, court|legislature + rules|fee
section-29:
  strong: tabling, rules + legislature
section-30:
  strong: difficulties
section-31:
  strong: repeal
first-schedule:
  strong: oath
second-schedule:
  strong: excluded|exemption + agencies
  weak: securityAgency, excluded, exemption + office
