import { getQuestions, getStatus } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { createCase } from '../cases/createCase';
import type { EventOf } from '../cases/eventSchema';
import { parseCount } from '../cases/parseCount';
import { saveEvent, updateDraft } from '../cases/updateCase';
import { getGroupId } from './groupParts';
import {
  createPartValues,
  listArrivalEvents,
  type PartValues,
  type SplitValues,
} from './splitForm';

/** Store `newParts` before applying `updateOriginal`, so that an interruption loses no question. */
export interface SplitPlan {
  newParts: CaseRecord[];
  updateOriginal: (record: CaseRecord) => CaseRecord;
}

export interface SplitContext {
  existingParts: readonly CaseRecord[];
  createdAt: string;
  createId: () => string;
}

function keepQuestions(record: CaseRecord, isKept: (questionId: string) => boolean): CaseRecord {
  const questions = record.draft.questions.map((question) =>
    isKept(question.id) ? question : { ...question, isInOtherPart: true },
  );
  return updateDraft(record, { questions });
}

function createTransfer(part: PartValues, values: SplitValues): EventOf<'transferred'> {
  return {
    id: `${part.caseId}-transferred`,
    type: 'transferred',
    date: values.transferredOn,
    officeName: part.officeName.trim() || undefined,
    officeAddress: part.officeAddress.trim() || undefined,
    referenceNumber: part.referenceNumber.trim() || undefined,
  };
}

/** Gives `record` the questions, office and reference number of `part`. */
function assignPart(record: CaseRecord, part: PartValues, values: SplitValues): CaseRecord {
  const assigned = keepQuestions(record, (id) => part.questionIds.includes(id));
  if (values.scope === 'sameAuthority') {
    const assignment = {
      unitName: part.officeName.trim(),
      address: part.officeAddress.trim(),
      referenceNumber: part.referenceNumber.trim(),
      transferId: listArrivalEvents(record).findLast(({ type }) => type === 'transferred')?.id,
    };
    return { ...assigned, assignment };
  }
  const transferred = saveEvent(assigned, createTransfer(part, values));
  return part.receivedOn
    ? saveEvent(transferred, {
        id: `${part.caseId}-received`,
        type: 'received',
        date: part.receivedOn,
      })
    : transferred;
}

/** The request as it reached its office, without replies, appeals, notes or edited dates. */
function copyRequest(record: CaseRecord, id: string, createdAt: string): CaseRecord {
  const { title, authorityName, level, stateCode, viaApio, lifeOrLiberty, draft } = record;
  return createCase({
    ...{ id, createdAt, title, authorityName, level, stateCode, viaApio, lifeOrLiberty, draft },
    parentCaseId: getGroupId(record),
    language: draft.language,
    events: listArrivalEvents(record),
    filedLetters: record.filedLetters.filter(({ kind }) => kind === 'request'),
    reminders: record.reminders
      .filter(({ target }) => target.type === 'deadline')
      .map(({ doneForDate, ...reminder }, index) => ({
        ...reminder,
        id: `${id}-reminder-${index}`,
      })),
  });
}

/** `/1`, `/2`… with every question. Numbers that a part already has are skipped. */
function listNumberedParts(
  record: CaseRecord,
  values: SplitValues,
  context: SplitContext,
): PartValues[] {
  const usedNumbers = new Set(
    context.existingParts
      .flatMap(({ assignment, events }) => [assignment, ...events])
      .map((source) => source?.referenceNumber?.toUpperCase()),
  );
  const base = values.baseReferenceNumber.trim().replace(/\/$/, '');
  const questionIds = getQuestions(record).map(({ id }) => id);
  return Array.from({ length: parseCount(values.partCount) }, (_, index) => `${base}/${index + 1}`)
    .filter((referenceNumber) => !usedNumbers.has(referenceNumber.toUpperCase()))
    .map((referenceNumber) => ({
      ...createPartValues(context.createId()),
      referenceNumber,
      questionIds,
    }));
}

/** `values` must pass `validateSplit`. */
export function planSplit(
  record: CaseRecord,
  values: SplitValues,
  context: SplitContext,
): SplitPlan {
  const createPart = (part: PartValues): CaseRecord =>
    assignPart(copyRequest(record, part.caseId, context.createdAt), part, values);
  if (values.method === 'byCount') {
    return {
      newParts: listNumberedParts(record, values, context).map(createPart),
      updateOriginal: (original) => original,
    };
  }

  const movedIds = new Set(values.parts.flatMap(({ questionIds }) => questionIds));
  const questions = getQuestions(record);
  const keepsNoQuestion = questions.length > 0 && questions.every(({ id }) => movedIds.has(id));
  const [firstPart, ...otherParts] = values.parts;
  // An original left without questions would await a reply that nobody owes, so it becomes a part.
  if (firstPart && keepsNoQuestion && getStatus(record) === 'filed') {
    return {
      newParts: otherParts.map(createPart),
      updateOriginal: (original) => assignPart(original, firstPart, values),
    };
  }
  const transfers =
    values.scope === 'otherAuthority'
      ? values.parts.map((part) => createTransfer(part, values))
      : [];
  return {
    newParts: values.parts.map(createPart),
    updateOriginal: (original) =>
      transfers.reduce(
        (updated, transfer) => saveEvent(updated, { ...transfer, isPartial: true }),
        keepQuestions(original, (id) => !movedIds.has(id)),
      ),
  };
}
