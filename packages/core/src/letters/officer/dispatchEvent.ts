import type { CaseRecord } from '../../cases/caseSchema';
import type { CaseEvent } from '../../cases/eventSchema';
import type { CalendarDate } from '../../dates/calendarDate';
import { calculateFurtherFee } from './furtherFee';
import {
  getOfficerForm,
  listDecisions,
  listHeldQuestions,
  listSelectedQuestions,
  type OfficerLetterKind,
} from './officerForm';

/** The event that records the sending of a letter, filled from its form. */
export function createDispatchEvent(
  record: CaseRecord,
  kind: OfficerLetterKind,
  id: string,
  date: CalendarDate,
): CaseEvent {
  const form = getOfficerForm(record, kind);
  const fields = { id, date, referenceNumber: form.letterNumber.trim() || undefined };
  const recipientName = form.recipientName.trim();
  switch (kind) {
    case 'reply':
      return { ...fields, type: 'replied', outcome: 'supplied' };
    case 'refusal':
    case 'partialSupply': {
      const clauses = listDecisions(record, kind).flatMap((decision) =>
        decision.access === 'supplied' ? [] : decision.clauses,
      );
      const outcome = kind === 'refusal' ? 'refused' : 'partlySupplied';
      return { ...fields, type: 'replied', outcome, refusalGrounds: [...new Set(clauses)] };
    }
    case 'feeNotice': {
      const { total, pageCount, otherCharges } = calculateFurtherFee(form);
      return {
        ...fields,
        type: 'feeDemanded',
        amountInr: total || undefined,
        pageCount: pageCount || undefined,
        otherChargesInr: otherCharges || undefined,
      };
    }
    case 'transfer': {
      const questionIds = listSelectedQuestions(record, form).map((question) => question.id);
      const isPartial = questionIds.length < listHeldQuestions(record).length;
      const officeAddress = form.recipientAddress.trim() || undefined;
      return {
        ...fields,
        type: 'transferred',
        officeName: recipientName,
        officeAddress,
        ...(isPartial && { isPartial, questionIds }),
      };
    }
    case 'thirdPartyNotice':
      return { ...fields, type: 'thirdPartyNoticeSent', recipientName };
    case 'thirdPartyDecision':
      return { ...fields, type: 'thirdPartyDecisionSent', recipientName };
    case 'assistanceRequest':
      return { ...fields, type: 'assistanceRequested', recipientName };
  }
}
