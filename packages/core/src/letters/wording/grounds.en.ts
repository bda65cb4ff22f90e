import type { AppealGround } from '../appealGrounds';

interface FeeCalculation {
  pageCount: number;
  feePerPage: string;
  /** Empty when there are none. */
  otherCharges: string;
  allowedAmount: string;
  excessAmount: string;
}

/** Where `GROUND_RULES` names a decision, the last sentence states what that decision held. */
const grounds: Record<AppealGround, string> = {
  noReply:
    'The Public Information Officer gave no decision within the time that the Act allows. Under section 7(2), the request is deemed to have been refused, and no reason has been given for that refusal.',
  '8(1)(a)':
    'Section 8(1)(a) applies only if disclosure would prejudicially affect an interest that it names, or lead to incitement of an offence. The reply does not show how it would. A secrecy marking is not conclusive, because under section 8(2) the public interest can outweigh both the exemptions and the Official Secrets Act, 1923.',
  '8(1)(b)':
    'Section 8(1)(b) covers only information whose publication a court or tribunal has expressly forbidden, or whose disclosure may be contempt of court. The reply shows neither. That a matter is before a court is not by itself a ground for refusal.',
  '8(1)(c)':
    'Section 8(1)(c) applies only if disclosure would cause a breach of privilege of Parliament or a State Legislature. The reply does not show which privilege would be breached, or how.',
  '8(1)(d)':
    'Section 8(1)(d) applies only if disclosure would harm the competitive position of a third party, and it yields to the larger public interest. The reply shows no such harm. Once a tender is decided, for instance, the documents on which the bidders’ eligibility was judged cannot be withheld as commercial confidence.',
  '8(1)(e)':
    'Section 8(1)(e) covers only information held in a fiduciary relationship, and it yields to the larger public interest. The reply does not show for whom this information is held in trust. The exemption does not, for instance, keep a candidate’s own evaluated answer book from the candidate.',
  '8(1)(f)':
    'Section 8(1)(f) covers only information received in confidence from a foreign government. The reply does not show that this information came from one, or that it was given in confidence.',
  '8(1)(g)':
    'Section 8(1)(g) applies only if disclosure would endanger a person’s life or physical safety, or identify a confidential source for law enforcement or security. The reply shows no such danger, and any name that needs protection can be removed under section 10.',
  '8(1)(h)':
    'Section 8(1)(h) applies only if disclosure would impede an investigation, or the apprehension or prosecution of offenders. The reply does not show how it would. That an investigation exists is not enough: the authority must give reasons showing how disclosure would hamper it.',
  '8(1)(i)':
    'Section 8(1)(i) covers only Cabinet papers, including records of deliberations of the Council of Ministers, Secretaries and other officers. Under its first proviso, the decisions of the Council of Ministers, their reasons and the material behind them must be made public once the decision is taken and the matter is complete or over, except what another exemption in section 8 covers. The reply does not show that these are Cabinet papers that remain exempt.',
  '8(1)(j)':
    'Section 8(1)(j) covers only information which relates to personal information. The reply does not show which part of the record is personal, or to whom, and such details can be removed under section 10. In any event, section 8(2) allows access where the public interest in disclosure outweighs the harm to the protected interests, and I request a reasoned finding under that sub-section.',
  '9': 'Section 9 allows a refusal only where access would infringe a copyright held by a person other than the State. The reply does not show whose copyright would be infringed, or how. What forms part of a public authority’s record must be disclosed unless section 8 or 9 actually applies.',
  '11': 'Section 11 is a procedure for consulting a third party. It is not an exemption, and it gives the third party no veto. The Public Information Officer must still decide the request, and under section 7(1) can reject it only for a reason specified in section 8 or 9.',
  '24': 'Section 24 excludes only the intelligence and security organisations listed in the Second Schedule, the information that they furnish to the Central Government, and such organisations notified by a State. Under its provisos, information pertaining to allegations of corruption or human rights violations is not excluded, and it must be supplied so far as my request covers it and it is not otherwise exempt; in a human rights matter, after the Information Commission’s approval. The provisos do not say that the allegation must concern that organisation or its own officers.',
  '7(9)':
    'Section 7(9) concerns only the form in which information is supplied. It is not a ground for refusal, which section 7(1) allows only under section 8 or 9. If the form that I asked for would disproportionately divert resources or harm the record, the information should be offered in another, such as inspection or an electronic copy under section 2(j).',
  notInformation:
    'Under section 2(f), information is any material in any form, including records, memos, emails, opinions, advices, orders and data. I seek only what is already on record, and no new opinion or explanation. The records that bear on my request must be supplied or, if there are none, that must be stated.',
  notTraceable:
    'That a record cannot be traced is not an exemption, and section 2(j) covers information held by or under the control of the authority. A record should be available unless it was destroyed under the rules; the plea is open only after a thorough search and inquiry, and if the record is lost, responsibility must be fixed.',
  notPublicAuthority:
    'Section 2(h) covers every body set up by the Constitution, a law or a government notification or order, and every body owned, controlled or substantially financed by government. I submit that this body meets at least one of these tests. Substantial financing can be indirect, and need not exceed half of a body’s funds.',
  reasonsDemanded:
    'Under section 6(2), an applicant cannot be required to give any reason for a request, or any personal details beyond those needed for contact. An applicant therefore cannot be made to state a motive.',
  noReason:
    'The information was refused without any reason, although section 7(8) requires the reasons to be communicated. An authority that refuses information must justify the refusal under a specific exemption.',
  refused:
    'The refusal is not justified. Under section 7(1), a request can be rejected only for a reason specified in section 8 or 9, and section 7(8) requires the reasons to be communicated.',
  incomplete:
    'The information supplied is incomplete. Section 7(1) requires the Public Information Officer either to provide the information sought or to reject the request for a reason specified in section 8 or 9. An applicant must be given what was asked for unless the Act bars it.',
  unanswered:
    'The reply does not deal with this part of the request, which under section 7(2) is deemed to have been refused. The Public Information Officer must either disclose the information or give grounds for refusing it.',
  fee: 'The further fee demanded is not justified. Under sections 7(3) and 7(5), only a reasonable fee prescribed by the rules can be charged, and its calculation must be given.',
};

export const groundsEn = {
  grounds,
  questionLabel: (numbers: number[]): string =>
    `${numbers.length === 1 ? 'Question' : 'Questions'} ${numbers.join(', ')}:`,
  cite: (citation: string): string => `See ${citation}.`,
  courts: {
    supremeCourt: 'Supreme Court of India',
    delhiHighCourt: 'High Court of Delhi',
    jharkhandHighCourt: 'High Court of Jharkhand',
  },
  burdenOfProof:
    'Under section 19(5), the burden of proving that a denial was justified is on the Public Information Officer. Even if a part is exempt, whatever can reasonably be severed from it may be supplied under section 10.',
  alternativeLabel: 'In the alternative:',
  feeCalculation: (fee: FeeCalculation): string =>
    `At the prescribed rate, the fee is ${fee.pageCount} ${fee.pageCount === 1 ? 'page' : 'pages'} × ${fee.feePerPage}${fee.otherCharges && ` + ${fee.otherCharges} of other listed charges`} = ${fee.allowedAmount}. The demand exceeds this by ${fee.excessAmount}.`,
  unlistedCharges:
    'The demand includes a charge for staff time or similar work, and shows no rule that prescribes it.',
  feeDelay: (dayCount: number): string =>
    `The notice was ${dayCount} ${dayCount === 1 ? 'day' : 'days'} late.`,
};

export type GroundsWording = typeof groundsEn;
