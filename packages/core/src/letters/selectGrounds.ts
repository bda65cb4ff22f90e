import type { QuestionOutcome } from '../cases/caseSchema';
import { listReviewedQuestions } from '../cases/questionOutcomes';
import { REFUSAL_GROUNDS } from '../cases/refusalGrounds';
import { filterEvents } from '../cases/timeline';
import { APPEAL_GROUNDS, type AppealGround } from './appealGrounds';
import type { AppealForm } from './formSchemas';
import type { RequestFacts } from './requestFacts';

export interface GroundOption {
  ground: AppealGround;
  isSuggested: boolean;
  isSelected: boolean;
  /** Empty when the ground concerns the whole request. */
  questionNumbers: number[];
}

/** Offered even when the case does not suggest them. */
const GENERAL_GROUNDS: readonly AppealGround[] = ['noReply', 'refused', 'incomplete', 'fee'];

export function isRefusal(ground: AppealGround): boolean {
  return ['refused', ...REFUSAL_GROUNDS].includes(ground);
}

/**
 * The grounds against a question that has no outcome of its own. Those of an earlier reply apply
 * until a reply supplies everything.
 */
function getReplyGrounds({ record, reply }: RequestFacts): AppealGround[] {
  if (!reply) return [];
  const replies = reply.outcome === 'supplied' ? [reply] : filterEvents(record, 'replied');
  const citedGrounds = replies.flatMap(({ refusalGrounds = [] }) => refusalGrounds);
  if (reply.refusalGrounds?.length) return citedGrounds;
  const isRefused = reply.outcome === 'refused' || reply.outcome === 'returned';
  return [...citedGrounds, isRefused ? 'refused' : 'incomplete'];
}

function getOutcomeGrounds(outcome: QuestionOutcome): AppealGround[] {
  if (outcome.status === 'refused')
    return outcome.grounds.length > 0 ? outcome.grounds : ['refused'];
  return outcome.status === 'answered' ? [] : [outcome.status];
}

function isFeeDisputable({
  feeDemand,
  isFeeDemandLate,
  record,
  replyDeadline,
}: RequestFacts): boolean {
  if (!feeDemand) return false;
  const isUnpaid = replyDeadline?.working.pause !== undefined;
  return isFeeDemandLate || record.draft.bpl || isUnpaid || Boolean(feeDemand.hasUnlistedCharges);
}

/** The grounds to offer, in the order of argument. `choices` overrides what the case suggests. */
export function listGroundOptions(
  facts: RequestFacts,
  choices: AppealForm['groundChoices'],
): GroundOption[] {
  const replyGrounds = getReplyGrounds(facts);
  const questions = listReviewedQuestions(facts.record).map(({ number, outcome }) => ({
    number,
    grounds: outcome ? getOutcomeGrounds(outcome) : replyGrounds,
  }));
  const suggestions = new Set(
    questions.length > 0 ? questions.flatMap(({ grounds }) => grounds) : replyGrounds,
  );
  if (!facts.reply && facts.isTimeLimitMissed) suggestions.add('noReply');
  if (isFeeDisputable(facts)) suggestions.add('fee');
  const hasRefusal = [...suggestions].some(isRefusal);
  const isOffered = (ground: AppealGround): boolean =>
    suggestions.has(ground) ||
    (GENERAL_GROUNDS.includes(ground) && !(ground === 'refused' && hasRefusal));
  return APPEAL_GROUNDS.filter(isOffered).map((ground) => ({
    ground,
    isSuggested: suggestions.has(ground),
    isSelected: choices[ground] ?? suggestions.has(ground),
    questionNumbers: questions
      .filter(({ grounds }) => grounds.includes(ground))
      .map(({ number }) => number),
  }));
}

export function selectGrounds(
  facts: RequestFacts,
  choices: AppealForm['groundChoices'],
): GroundOption[] {
  return listGroundOptions(facts, choices).filter(({ isSelected }) => isSelected);
}
