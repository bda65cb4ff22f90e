import { getStatus, type CaseStatus } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { findFirstEvent } from '../cases/timeline';
import { validateRequestExport } from '../cases/validateText';
import type { LocalDateTime } from '../dates/calendarDate';
import { isFirstAppealPremature } from '../deadlines/appealDeadlines';
import { findUnmetOrder } from '../deadlines/orderDates';
import {
  buildComplaintLetter,
  findComplaintFiling,
  outlineComplaint,
  validateComplaintExport,
} from './complaintLetter';
import { validateFirstAppealExport } from './firstAppealForm';
import { buildFirstAppealLetter, outlineFirstAppeal } from './firstAppealLetter';
import type { LetterOutline } from './letter';
import type { LetterContext } from './letterContext';
import type { LetterDefinition } from './letterDefinitions';
import { updateLetterForm, type FollowUpKind } from './letterForms';
import {
  buildNonComplianceLetter,
  findNonComplianceReport,
  outlineNonCompliance,
  validateNonComplianceExport,
} from './nonComplianceLetter';
import { findSecondAppealFiling, validateSecondAppealExport } from './secondAppealForm';
import { buildSecondAppealLetter, outlineSecondAppeal } from './secondAppealLetter';

interface FollowUpDefinition extends LetterDefinition {
  outline: (record: CaseRecord, context: LetterContext) => LetterOutline;
  /** The event that sent the current letter of this kind. */
  findFiling: (record: CaseRecord) => CaseEvent | undefined;
}

function bindForm(kind: FollowUpKind): Pick<LetterDefinition, 'setLanguage' | 'isWritten'> {
  return {
    setLanguage: (record, language) => updateLetterForm(record, kind, { language }),
    isWritten: (record) => record[`${kind}Form`] !== undefined,
  };
}

function isApplicantAt(record: CaseRecord, ...statuses: CaseStatus[]): boolean {
  return record.direction === 'outgoing' && statuses.includes(getStatus(record));
}

/** A complete draft qualifies, because the office may not have accepted it (s.18(1)(a)). */
function hasComplaintCause(record: CaseRecord, now: LocalDateTime): boolean {
  if (isApplicantAt(record, 'draft')) return validateRequestExport(record).length === 0;
  return (
    isApplicantAt(record, 'filed', 'replied', 'firstAppeal', 'secondAppeal') &&
    !isFirstAppealPremature(record, now)
  );
}

export const FOLLOW_UP_DEFINITIONS: Record<FollowUpKind, FollowUpDefinition> = {
  firstAppeal: {
    ...bindForm('firstAppeal'),
    build: buildFirstAppealLetter,
    outline: outlineFirstAppeal,
    validateExport: validateFirstAppealExport,
    findFiling: (record) => findFirstEvent(record, 'firstAppealFiled'),
    isApplicable: (record, now) =>
      isApplicantAt(record, 'filed', 'replied') && !isFirstAppealPremature(record, now),
    filingEventType: 'firstAppealFiled',
    feeRule: 'firstAppealFee',
  },
  secondAppeal: {
    ...bindForm('secondAppeal'),
    build: buildSecondAppealLetter,
    outline: outlineSecondAppeal,
    validateExport: validateSecondAppealExport,
    findFiling: findSecondAppealFiling,
    isApplicable: (record) => isApplicantAt(record, 'firstAppeal'),
    filingEventType: 'secondAppealFiled',
    feeRule: 'secondAppealFee',
  },
  complaint: {
    ...bindForm('complaint'),
    build: buildComplaintLetter,
    outline: outlineComplaint,
    validateExport: validateComplaintExport,
    findFiling: findComplaintFiling,
    isApplicable: (record, now) => hasComplaintCause(record, now) && !findComplaintFiling(record),
    filingEventType: 'complaintFiled',
  },
  nonCompliance: {
    ...bindForm('nonCompliance'),
    build: buildNonComplianceLetter,
    outline: outlineNonCompliance,
    validateExport: validateNonComplianceExport,
    findFiling: findNonComplianceReport,
    isApplicable: (record) =>
      isApplicantAt(record, 'filed', 'replied', 'firstAppeal', 'secondAppeal') &&
      findUnmetOrder(record) !== undefined &&
      !findNonComplianceReport(record),
    filingEventType: 'nonComplianceReported',
  },
};
