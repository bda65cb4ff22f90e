import { createNow } from '../cases/caseFixtures';

export const CENTRAL_FEES = {
  applicationFeeInr: 10,
  firstAppealFeeInr: 0,
  payee: { en: 'the Accounts Officer', hi: 'लेखा अधिकारी' },
};

export const UNKNOWN_FEES = { applicationFeeInr: null, firstAppealFeeInr: null, payee: null };

export function createContext(monthDay, fees = CENTRAL_FEES) {
  return { now: createNow(monthDay), fees };
}
