import { buildCase } from '../fixtures/storedData';
import { launchDevice } from '../support/backupDevice';
import { advanceTime, press } from '../support/renderApp';
import { isControlShown } from './faultHarness';

export const FILED = { type: 'filed', date: '2026-04-01', referenceNumber: 'CPWD/41' };
export const REPLIED = { type: 'replied', date: '2026-04-10', outcome: 'refused' };
export const NOTE = { id: 'note', text: 'Rang the office', createdAt: '2026-04-02T06:00:00.000Z' };

export function openCase(fields = {}, tab = 'timeline') {
  const cases = [buildCase({ events: [FILED], ...fields })];
  return { path: `case/road-repair?tab=${tab}`, storedData: { cases } };
}

export async function chooseSheetAction(buttonName, actionName) {
  await press(buttonName);
  await press(actionName);
  await advanceTime(500);
}

export const isCaseDetailShown = () => isControlShown('Case options');

export const CASE_WITH_ATTACHMENT = {
  ...openCase(),
  async setUp({ services }) {
    await (await launchDevice({ services })).attachFile('road-repair', 'photo');
  },
};
