const ACT = 'the Right to Information Act, 2005';

export const officerEn = {
  letterNumber: 'Letter No.',
  pio: { central: 'Central Public Information Officer', state: 'Public Information Officer' },
  subjects: {
    reply: `Reply under section 7(1) of ${ACT}`,
    refusal: `Rejection of a request: intimation under section 7(8) of ${ACT}`,
    partialSupply: `Information supplied in part: notice under section 10(2) of ${ACT}`,
    feeNotice: `Intimation of further fee under section 7(3) of ${ACT}`,
    transfer: `Transfer of an application under section 6(3) of ${ACT}`,
    thirdPartyNotice: `Notice to a third party under section 11(1) of ${ACT}`,
    thirdPartyDecision: `Notice of a decision under section 11(3) of ${ACT}`,
    assistanceRequest: `Request for assistance under section 5(4) of ${ACT}`,
  },
  reference: (date: string, number?: string): string =>
    `Reference: RTI application received in this office on ${date}${number ? `, register No. ${number}` : ''}`,
  section: (clause: string): string => `section ${clause}`,
  clauses: {
    '8(1)(a)': 'sovereignty, security or other protected interests of the State',
    '8(1)(b)': 'publication forbidden by a court or tribunal, or contempt of court',
    '8(1)(c)': 'privilege of Parliament or a State Legislature',
    '8(1)(d)':
      'commercial confidence, trade secrets or intellectual property whose disclosure would harm a third party’s competitive position',
    '8(1)(e)': 'information held in a fiduciary relationship',
    '8(1)(f)': 'information received in confidence from a foreign Government',
    '8(1)(g)': 'danger to life or safety, or a confidential source',
    '8(1)(h)': 'impediment to investigation, apprehension or prosecution',
    '8(1)(i)': 'Cabinet papers',
    '8(1)(j)': 'personal information',
    '9': 'copyright of a person other than the State',
    '24': 'excluded intelligence or security organisation, or information that it furnished to the Central Government',
  },
  questionsHeading: 'Information sought:',
  informationHeading: 'Information:',
  decisionHeading: 'Decision and reasons:',
  answerLabel: 'Reply:',
  reasonsLabel: 'Reasons:',
  access: {
    severed: (provisions: string): string =>
      `Supplied after severing the part that is exempt under ${provisions}.`,
    withheld: (provisions: string): string => `Access is refused under ${provisions}.`,
  },
  reply: 'The information that you requested from this office is provided below.',
  refusal:
    'Your request to this office has been considered, and is rejected for the reasons given below.',
  partialSupply:
    'Only part of the record that you requested is being provided, after severance of the information that is exempt from disclosure.',
  decidedBy: (name: string, designation: string): string =>
    `This decision is given by ${name}, ${designation}.`,
  representationConsidered:
    'The representation of the third party has been taken into consideration under section 7(7).',
  transferredEarlier: (numbers: string, office: string, date: string): string =>
    `Part of your application (question No. ${numbers}) was transferred to ${office} under section 6(3) on ${date}. This letter concerns the rest.`,
  lifeOrLiberty:
    'The request concerns the life or liberty of a person, for which the proviso to section 7(1) allows 48 hours.',
  seeExtract: 'The information sought is set out in the enclosed extract.',
  extract: 'Extract of the application, showing the information sought',
  appeal: {
    heading: 'Right of appeal:',
    subjects: {
      reply: 'this reply',
      refusal: 'this rejection',
      partialSupply:
        'the non-disclosure of part of the information, any fee charged or the form of access',
      feeNotice: 'the amount of the fee or the form of access',
    },
    right: (subject: string): string =>
      `Under section 19(1) of the Act, you may appeal against ${subject} within 30 days of receiving this letter. Send the appeal in writing, with copies of your application and this letter, and with any form and fee that the applicable rules prescribe, to:`,
    thirdPartyRight:
      'Under section 11(4) of the Act, you are entitled to appeal against this decision under section 19. Against a decision to disclose, section 19(2) allows 30 days from the date of this order. Send the appeal in writing, with a copy of this notice, to:',
    authority: 'The First Appellate Authority',
  },
  fee: {
    introduction:
      'It has been decided to provide the information that you requested on payment of a further fee, which represents the cost of providing it.',
    heading: 'Calculation of the fee:',
    copies: (pageCount: number, rate: string, amount: string): string =>
      `Copies: ${pageCount} ${pageCount === 1 ? 'page' : 'pages'} × ${rate} a page = ${amount}`,
    total: (amount: string): string =>
      `The total is ${amount}. Please deposit this amount; the information will be supplied on payment.`,
    payee: (payee: string): string => `A payment instrument should be made payable to ${payee}.`,
    excludedPeriod:
      'Under section 7(3)(a), the time between the dispatch of this intimation and your payment is excluded from the period for providing the information.',
    none: 'No further fee is payable.',
    waivers: {
      belowPovertyLine:
        'No fee is charged, under the proviso to section 7(5), as you are below the poverty line.',
      late: 'The information is provided free of charge under section 7(6).',
    },
  },
  transfer: {
    addressee: 'The Public Information Officer',
    whole: (applicant: string): string =>
      `The enclosed application of ${applicant} seeks information that is held by your public authority, or is more closely connected with its functions. It is therefore transferred to you under section 6(3) of the Act.`,
    partial: (applicant: string): string =>
      `Part of the enclosed application of ${applicant} seeks information that is held by your public authority, or is more closely connected with its functions. Only that part, set out below, is transferred to you under section 6(3) of the Act.`,
    heading: 'Questions transferred:',
    request: 'Please reply directly to the applicant within the time that the Act allows.',
    belowPovertyLine:
      'The applicant claims exemption from fees under section 7(5), as a person below the poverty line.',
    enclosure: 'Copy of the application',
    copyTo: (applicant: string): string => `Copy to the applicant: ${applicant}`,
    applicantAdvice: (office: string): string =>
      `Please address further letters about the transferred questions to the Public Information Officer of ${office}.`,
  },
  thirdParty: {
    notice:
      'This office has received a request for information that relates to you, or was supplied by you, and that you have treated as confidential. I intend to disclose this information, or part of it.',
    invitation:
      'You are invited to submit, in writing or orally, whether the information should be disclosed. Under section 11(2), you may make your representation within 10 days of receiving this notice. It will be kept in view in taking the decision. If none is received, the request will be decided on the available record.',
    decision:
      'Except for trade or commercial secrets protected by law, disclosure may be allowed if the public interest in it outweighs any possible harm to your interests. You will be given written notice of the decision, and may appeal against it under section 19 of the Act.',
  },
  thirdPartyDecision: {
    introduction:
      'You were given notice under section 11(1) of a request for information that relates to you or was supplied by you. I have now decided the request, keeping in view any representation received from you.',
    outcomes: {
      supplied: (): string => 'The information will be disclosed.',
      severed: (provisions: string): string =>
        `The information will be disclosed after severing the part that is exempt under ${provisions}.`,
      withheld: (provisions: string): string =>
        `The information will not be disclosed, as it is exempt under ${provisions}.`,
    },
    appealPending:
      'If you appeal, please inform me at once, so that the information is not disclosed before the appeal is decided.',
  },
  assistance: {
    request:
      'The records needed to answer this application are understood to be in your charge. Your assistance is sought under section 5(4) of the Act.',
    replyIsDue: (date: string): string => `The reply to the applicant is due by ${date}.`,
    replyWasDue: (date: string): string =>
      `The reply to the applicant was due by ${date}, and is overdue.`,
    sendBy: (date: string): string =>
      `Please send me the information, with copies of the records, by ${date}.`,
    sendAtOnce: 'Please send me the information, with copies of the records, at once.',
    objections:
      'If you do not hold a record, or consider it exempt, tell me immediately in writing, with your reasons.',
    liability:
      'Under section 5(5), an officer whose assistance is sought must render it, and is treated as a Public Information Officer for any contravention of the Act.',
  },
};

export type OfficerWording = typeof officerEn;
