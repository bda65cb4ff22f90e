import { screen } from '@testing-library/react-native';

import { buildCase } from '../fixtures/storedData';
import {
  changeAppState,
  enterText,
  press,
  readStoredCases,
  readStoredRecord,
  renderApp,
} from '../support/renderApp';

const RECORD = buildCase({ events: [{ type: 'filed', date: '2026-04-01' }] });
const CASE_PATH = `case/${RECORD.id}`;
const OFFICE_LABEL = 'Name of the new office';
const RESTORED_TEXT = /not saved yet/;

async function relaunchApp(services, path) {
  await changeAppState('background');
  screen.unmount();
  await renderApp({ services, path, now: '2026-04-20T10:00' });
}

async function openTransferEditor() {
  await press('Add event');
  await press(/^Transferred/);
}

async function interruptTransferEditor() {
  const services = await renderApp({ path: CASE_PATH, cases: [RECORD] });
  await openTransferEditor();
  await enterText(OFFICE_LABEL, 'Town Cou');
  await relaunchApp(services, CASE_PATH);
  return services;
}

test('an interrupted event editor reopens with its values, and Save removes the draft', async () => {
  const services = await interruptTransferEditor();
  expect(readStoredRecord(services, `case:${RECORD.id}`)).toEqual(RECORD);
  await openTransferEditor();
  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
  await press('Save');
  expect(readStoredRecord(services, `case:${RECORD.id}`).events[1]).toMatchObject({
    date: '2026-04-19',
    officeName: 'Town Cou',
  });
  expect(readStoredRecord(services, 'formDrafts').drafts).toEqual([]);
});

test('discarding restored or typed values removes the draft', async () => {
  const services = await interruptTransferEditor();
  await openTransferEditor();
  await press('Start again');
  expect(screen.getByLabelText(OFFICE_LABEL)).toHaveDisplayValue('');
  expect(readStoredRecord(services, 'formDrafts').drafts).toEqual([]);

  await enterText(OFFICE_LABEL, 'Tehsil');
  await changeAppState('background');
  await changeAppState('active');
  expect(readStoredRecord(services, 'formDrafts').drafts).toHaveLength(1);
  await press('Go back');
  await press('Discard');
  expect(readStoredRecord(services, 'formDrafts').drafts).toEqual([]);
});

test('deleting a case removes its form drafts', async () => {
  const services = await interruptTransferEditor();
  await press('Case options');
  await press('Delete case');
  await press('Delete');
  expect(readStoredRecord(services, 'formDrafts').drafts).toEqual([]);
});

test('an interrupted new-case editor creates no case and reopens with its values', async () => {
  const services = await renderApp({ path: 'case-editor' });
  await enterText('Public authority', 'Ministry of Rail');
  await relaunchApp(services, 'case-editor');
  expect(await screen.findByDisplayValue('Ministry of Rail')).toBeOnTheScreen();
  expect(readStoredCases(services)).toEqual([]);
});

test.each([
  ['outgoing', 'Title (optional)', 'Footbridge au'],
  ['incoming', 'Questions (optional)', 'Please provide:\n1. Work order\n2. Bills'],
])('an interrupted edit of an %s case reopens with its values', async (direction, label, text) => {
  const questions = ['Work order', 'Bills'].map((text) => ({ id: text, text }));
  const events = [{ type: 'received', date: '2026-04-01' }];
  const path = `case-editor?caseId=${RECORD.id}`;
  const services = await renderApp({
    path,
    cases: [buildCase({ direction, events, draft: { questions } })],
  });
  await enterText(label, text);
  await relaunchApp(services, path);
  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});
