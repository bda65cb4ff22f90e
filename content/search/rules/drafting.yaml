# Rules by article id. In a rule, + means "and" and | means "or". See docs/search.md.
first-request:
  strong: how + apply|application
  weak: how + rti, format, apply, how, rti
ask-for-records:
  strong: opinion
  weak: length + refusal
keep-it-specific:
  strong: length + howMany
  weak: length, voluminous, howMany + application|rti
request-not-grievance:
  strong: grievance
public-spending:
  strong: publicSpending
  weak: corruption
answer-sheets-and-marks:
  strong: exam, exam + inspection|certified|fee
language-and-format:
  strong: language, format + application|rti|required
  weak: format, illiteracy
application-fee:
  strong: paymentMode, fee + application|apply|how
  weak: fee
bpl-exemption:
  strong: poverty
  weak: free
post-or-portal:
  strong: post + application|rti|how, where|who + application + apply|give|post,
    electronic + apply|application
  weak: post, online
using-rti-online:
  strong: online
copying-charges:
  strong: page + fee|howMany, electronic|inspection + fee
  weak: page, fee
certified-copies:
  strong: certified
inspection:
  strong: inspection, materialSample
file-notings:
  strong: noting
protect-your-privacy:
  strong: anonymity, threat
  weak: identity
asking-about-another-person:
  strong: spouse, otherPerson + personalRecord|exam|personal, otherPerson + grievance|identity
  weak: otherPerson, personalRecord, thirdParty, informer, consent
