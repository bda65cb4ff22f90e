# Rules by article id. In a rule, + means "and" and | means "or". See docs/search.md.
who-is-covered:
  strong: publicAuthority, publicBody|agencies + covered
  weak: covered, funded, nonProfit, privateBody
central-or-state:
  strong: central + state, state + online
  weak: state, cityOrTerritory
finding-the-pio:
  strong: pio + where|how, where + apply|application|post|rti, who + post|application
  weak: pio, where
private-bodies:
  strong: privateBody, privateBody + covered|publicBody|organisation, organisation + covered
  weak: funded
ngos-and-cooperatives:
  strong: nonProfit, funded
courts-and-legislatures:
  strong: court|legislature + covered|document|certified|apply
  weak: court, legislature
security-agencies:
  strong: securityAgency
  weak: humanRights
central-information-commission:
  weak: centralCommission, commission + where|duration|elapsedTime
state-information-commissions:
  strong: stateCommission
  weak: state + commission
pio-duties:
  strong: pio + duty, deemedPio
  weak: officer + duty
writing-a-refusal:
  strong: refusal + without|not + reason, refusal + format + pio
  weak: refusal + reason
appellate-authority-duties:
  strong: appellateAuthority + duty|power|who
  weak: appellateAuthority
proactive-disclosure-duties:
  strong: publication + required|duty|office|publicBody
  weak: publication, recordKeeping, publicSpending
