import { FOLLOW_UP_DEFINITIONS } from '../../src/letters/followUpDefinitions';
import { renderLetterText } from '../../src/letters/renderText';
import { createNow } from '../cases/caseFixtures';

const CENTRAL_FEES = {
  applicationFeeInr: 10,
  firstAppealFeeInr: 0,
  payee: { en: 'the Accounts Officer', hi: 'लेखा अधिकारी' },
};

export const UNKNOWN_FEES = { applicationFeeInr: null, firstAppealFeeInr: null, payee: null };

export function createContext(monthDay, fees = CENTRAL_FEES) {
  return { now: createNow(monthDay), fees };
}

export const UNION = {
  copyFeePerPage: { value: 2, confidence: 'confirmed' },
  secondAppealFee: { value: 0 },
  commissionName: { value: { en: 'Central Information Commission', hi: 'केंद्रीय सूचना आयोग' } },
};

export function buildFollowUp(kind, record, monthDay, jurisdiction = UNION) {
  return FOLLOW_UP_DEFINITIONS[kind].build(record, { ...createContext(monthDay), jurisdiction });
}

export function renderFollowUp(...parameters) {
  return renderLetterText(buildFollowUp(...parameters));
}
