import { getStatus, getWholeTransfers } from '../../cases/caseFacts';
import type { CaseRecord } from '../../cases/caseSchema';
import type { EventType } from '../../cases/eventSchema';
import { findFirstEvent } from '../../cases/timeline';
import { findUndecidedNotice } from '../../deadlines/officerDuties';
import type { LetterDefinition } from '../letterDefinitions';
import {
  buildFeeNoticeBody,
  buildPartialSupplyBody,
  buildRefusalBody,
  buildReplyBody,
} from './applicantLetters';
import { type BodyBuilder, buildOfficerLetter } from './letterFrame';
import {
  findUnsentForm,
  isDecisionKind,
  type OfficerLetterKind,
  updateOfficerForm,
} from './officerForm';
import {
  buildAssistanceRequestBody,
  buildThirdPartyDecisionBody,
  buildThirdPartyNoticeBody,
  buildTransferBody,
} from './referralLetters';
import { validateOfficerExport } from './validateOfficerLetter';

/** After a reply the officer can still supply more and, during an appeal, decide afresh. */
function isLetterApplicable(record: CaseRecord, kind: OfficerLetterKind): boolean {
  const status = getStatus(record);
  if (record.direction !== 'incoming' || status === 'draft' || status === 'closed') return false;
  if (kind === 'thirdPartyDecision') return findUndecidedNotice(record) !== undefined;
  if (status === 'filed') return getWholeTransfers(record).length === 0;
  if (status === 'replied') return kind === 'reply';
  return isDecisionKind(kind) || !findFirstEvent(record, 'replied');
}

function defineLetter(
  kind: OfficerLetterKind,
  filingEventType: EventType,
  buildBody: BodyBuilder,
): LetterDefinition {
  return {
    build: (record, context) => buildOfficerLetter(record, kind, context, buildBody),
    validateExport: (record, now) => validateOfficerExport(record, kind, now),
    setLanguage: (record, language) => updateOfficerForm(record, kind, { language }),
    isApplicable: (record) => isLetterApplicable(record, kind),
    isWritten: (record) => findUnsentForm(record, kind) !== undefined,
    filingEventType,
  };
}

export const OFFICER_DEFINITIONS: Record<OfficerLetterKind, LetterDefinition> = {
  reply: defineLetter('reply', 'replied', buildReplyBody),
  refusal: defineLetter('refusal', 'replied', buildRefusalBody),
  partialSupply: defineLetter('partialSupply', 'replied', buildPartialSupplyBody),
  feeNotice: defineLetter('feeNotice', 'feeDemanded', buildFeeNoticeBody),
  transfer: defineLetter('transfer', 'transferred', buildTransferBody),
  thirdPartyNotice: defineLetter(
    'thirdPartyNotice',
    'thirdPartyNoticeSent',
    buildThirdPartyNoticeBody,
  ),
  thirdPartyDecision: defineLetter(
    'thirdPartyDecision',
    'thirdPartyDecisionSent',
    buildThirdPartyDecisionBody,
  ),
  assistanceRequest: defineLetter(
    'assistanceRequest',
    'assistanceRequested',
    buildAssistanceRequestBody,
  ),
};
