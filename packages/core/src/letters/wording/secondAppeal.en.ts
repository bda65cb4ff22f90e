import type { EventValues } from './history.en';

export const secondAppealEn = {
  subject: 'Second appeal under section 19(3) of the Right to Information Act, 2005',
  fields: {
    appellant: 'Name and address of the appellant',
    addressedPio:
      'Name and address of the Public Information Officer to whom the application was addressed',
    replyingPio:
      'Name and address of the Public Information Officer who replied to the application',
    appellateAuthority:
      'Name and address of the First Appellate Authority who decided the first appeal',
    request: 'Particulars of the application',
    order: 'Particulars of the order appealed against, including its number',
    facts: 'Brief facts leading to the appeal',
    relief: 'Prayer or relief sought',
    grounds: 'Grounds for the prayer or relief',
    otherInformation: 'Any other information relevant to the appeal',
    verification: 'Verification by the appellant',
  },
  noReply: 'No reply was received.',
  undecided: '(The first appeal has not been decided.)',
  request: (date: string, number: string | undefined): string =>
    `Request${number ? ` No. ${number}` : ''} of ${date}, under section 6(1).`,
  questionsIntroduction: 'The information sought and not received is as follows.',
  order: ({ date, letterDate, referenceNumber }: EventValues): string =>
    `Order${referenceNumber && ` No. ${referenceNumber}`} of the First Appellate Authority${letterDate && ` dated ${letterDate}`}, received on ${date}.`,
  noOrder: (date: string, dayCount: number): string =>
    `No order has been received in the ${dayCount} days since the first appeal was filed on ${date}. This appeal is against that failure to decide.`,
  grounds: {
    undecided:
      'The First Appellate Authority did not decide my appeal within the time that section 19(6) allows.',
    adverseOrder:
      'The order of the First Appellate Authority does not give me the full relief that I sought, and to that extent it is wrong for the reasons below.',
    unmetOrder:
      'The Public Information Officer has not complied with the order of the First Appellate Authority, and I still do not have the information that it directed to be supplied.',
  },
  condone: 'Condone the delay and admit this appeal under the proviso to section 19(3).',
  setAsideOrder: 'Set aside the order of the First Appellate Authority so far as it is against me.',
  compensation: (loss: string): string =>
    `Direct the public authority, under section 19(8)(b), to compensate me for the following loss or detriment: ${loss}`,
  withinTime: 'This appeal is within the 90 days that section 19(3) allows.',
  laterReading: (date: string): string =>
    `Counted from day 45 of the first appeal, the 90 days run until ${date}, and this appeal is in time. If they are counted from an earlier day, I submit as follows.`,
  refiled: (date: string): string =>
    `This appeal came back from the registry on ${date}, and is presented again with the documents in the index.`,
  videoHearing: 'I request that I be heard by video conference, if that facility is available.',
};

export type SecondAppealWording = typeof secondAppealEn;
