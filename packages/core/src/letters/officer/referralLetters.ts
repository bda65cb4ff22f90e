import { getQuestions } from '../../cases/caseFacts';
import type { CaseRecord } from '../../cases/caseSchema';
import { addCalendarDays, type CalendarDate, countDaysBetween } from '../../dates/calendarDate';
import { formatDate } from '../../dates/formatDate';
import { hasDate } from '../../deadlines/deadline';
import { findUndecidedNotice } from '../../deadlines/officerDuties';
import { calculateReplyDeadline } from '../../deadlines/replyDeadline';
import { hasPassed } from '../../deadlines/timeLeft';
import {
  createNumberedSection,
  createParagraph,
  fillBlank,
  joinSentences,
  toLines,
} from '../blocks';
import type { LetterBlock } from '../letter';
import { formatLetterDateTime } from '../requestHistory';
import { describeExemptions, type LetterBody, type OfficerLetterInput } from './letterFrame';
import { listDecisions, listSelectedQuestions } from './officerForm';
import type { OfficerForm } from './officerSchema';

/** A case without questions refers to an enclosed extract of the request instead. */
function describeQuestions({ record, form, wording }: OfficerLetterInput): {
  blocks: LetterBlock[];
  enclosure?: string;
} {
  const blocks = createNumberedSection(
    wording.questionsHeading,
    listSelectedQuestions(record, form),
  );
  if (blocks.length > 0) return { blocks };
  return { blocks: [{ type: 'paragraph', text: wording.seeExtract }], enclosure: wording.extract };
}

export function buildTransferBody(input: OfficerLetterInput): LetterBody {
  const { record, form, wording } = input;
  const { transfer } = wording;
  const applicantName = fillBlank(record.draft.applicantName);
  const questions = listSelectedQuestions(record, form);
  const isPartial = questions.length < getQuestions(record).length;
  return {
    addressee: [transfer.addressee, fillBlank(form.recipientName), form.recipientAddress],
    blocks: [
      createParagraph((isPartial ? transfer.partial : transfer.whole)(applicantName)),
      ...createNumberedSection(transfer.heading, questions),
      createParagraph(
        joinSentences(
          transfer.request,
          record.draft.bpl && transfer.belowPovertyLine,
          record.lifeOrLiberty && wording.lifeOrLiberty,
        ),
      ),
    ],
    enclosure: transfer.enclosure,
    copyTo: [
      transfer.copyTo(toLines(applicantName, fillBlank(record.draft.address)).join(', ')),
      transfer.applicantAdvice(fillBlank(form.recipientName)),
    ],
  };
}

/** Omits the applicant's name and address, which the third party does not need. */
export function buildThirdPartyNoticeBody(input: OfficerLetterInput): LetterBody {
  const { form, wording } = input;
  const { blocks, enclosure } = describeQuestions(input);
  return {
    addressee: [fillBlank(form.recipientName), form.recipientAddress],
    blocks: [
      createParagraph(wording.thirdParty.notice),
      ...blocks,
      createParagraph(wording.thirdParty.invitation),
      createParagraph(wording.thirdParty.decision),
    ],
    enclosure,
  };
}

/** The recipient and questions of the notice that awaits a decision. */
export function suggestThirdParty(record: CaseRecord): Partial<OfficerForm> {
  const notice = findUndecidedNotice(record);
  const recipientName = notice?.recipientName ?? '';
  const form = record.officerForms?.thirdPartyNotice;
  if (!form || form.sentEventId !== notice?.id) return { recipientName };
  const { recipientAddress, excludedQuestionIds } = form;
  return { recipientName, recipientAddress, excludedQuestionIds };
}

export function buildThirdPartyDecisionBody(input: OfficerLetterInput): LetterBody {
  const { record, form, wording } = input;
  const { introduction, outcomes, appealPending } = wording.thirdPartyDecision;
  const { blocks, enclosure } = describeQuestions(input);
  return {
    addressee: [fillBlank(form.recipientName), form.recipientAddress],
    blocks: [
      createParagraph(introduction),
      ...blocks,
      { type: 'heading', text: wording.decisionHeading },
      ...listDecisions(record, 'thirdPartyDecision').flatMap(({ access, clauses, text }) => [
        createParagraph(
          outcomes[access](describeExemptions(clauses, wording)),
          `${wording.reasonsLabel} ${fillBlank(text)}`,
        ),
        createParagraph(access !== 'withheld' && appealPending),
      ]),
    ],
    enclosure,
  };
}

/** A week from `today`, or half the time left to reply if that is shorter. Empty when none is left. */
export function suggestResponseDate(record: CaseRecord, today: CalendarDate): CalendarDate {
  const remainingDayCount = countDaysBetween(today, calculateReplyDeadline(record)?.date ?? today);
  const dayCount = Math.min(Math.floor(remainingDayCount / 2), 7);
  return dayCount > 0 && !record.lifeOrLiberty ? addCalendarDays(today, dayCount) : '';
}

export function buildAssistanceRequestBody(input: OfficerLetterInput): LetterBody {
  const { record, form, wording, language, now } = input;
  const { assistance } = wording;
  const { blocks, enclosure } = describeQuestions(input);
  const reply = calculateReplyDeadline(record);
  const describeDueDate = hasPassed(reply, now) ? assistance.replyWasDue : assistance.replyIsDue;
  return {
    addressee: [fillBlank(form.recipientName), form.recipientAddress],
    blocks: [
      createParagraph(assistance.request),
      ...blocks,
      createParagraph(
        joinSentences(
          record.lifeOrLiberty && wording.lifeOrLiberty,
          hasDate(reply) && describeDueDate(formatLetterDateTime(reply, language)),
          form.responseDate > now.date
            ? assistance.sendBy(formatDate(form.responseDate, language))
            : assistance.sendAtOnce,
          assistance.objections,
        ),
      ),
      createParagraph(assistance.liability),
    ],
    enclosure,
  };
}
