import { screen } from '@testing-library/react-native';

import { buildIncomingCase, OFFICE_RECORD } from '../fixtures/officerData';
import { buildCaseWithReminders } from '../fixtures/reminderCases';
import { buildCase } from '../fixtures/storedData';
import { launchDevice } from '../support/backupDevice';
import {
  advanceTime,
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

async function relaunchApp(services, path, now = '2026-04-20T10:00') {
  await changeAppState('background');
  screen.unmount();
  await renderApp({ services, path, now });
}

async function openTransferEditor() {
  await press('Add event');
  await press(/^Transferred/);
}

async function interruptTransferEditor(records = {}) {
  const services = await renderApp({ path: CASE_PATH, cases: [RECORD], records });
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

test("the draft of another transfer does not replace a letter's values", async () => {
  const record = buildIncomingCase();
  const services = await renderApp({
    path: `case/${record.id}`,
    now: '2026-07-03T10:00',
    profile: { role: 'authority' },
    cases: [record],
    records: { office: OFFICE_RECORD },
  });
  await openTransferEditor();
  await enterText(OFFICE_LABEL, 'Town Cou');
  await relaunchApp(services, `officer-letter/${record.id}/transfer`, '2026-07-03T11:00');
  await enterText('Authority that holds the records', 'Northern Railway');
  await press('Preview letter');
  await press(/^Sent it/);
  await press('Save');
  expect(readStoredRecord(services, `case:${record.id}`).events.at(-1)).toMatchObject({
    type: 'transferred',
    officeName: 'Northern Railway',
  });
});

test("an imported event's editor and a new event of its type keep separate drafts", async () => {
  const transfer = { id: 'transferred', type: 'transferred', date: '2026-04-03' };
  const record = { ...RECORD, events: [...RECORD.events, { ...transfer, officeName: 'PWD' }] };
  const services = await renderApp({ path: CASE_PATH, cases: [record] });
  await openTransferEditor();
  await enterText(OFFICE_LABEL, 'Town Cou');
  await relaunchApp(services, `${CASE_PATH}/event?eventId=transferred`);
  expect(await screen.findByLabelText(OFFICE_LABEL)).toHaveDisplayValue('PWD');
  await enterText(OFFICE_LABEL, 'PWD Division 2');
  await relaunchApp(services, CASE_PATH);
  await openTransferEditor();
  expect(await screen.findByLabelText(OFFICE_LABEL)).toHaveDisplayValue('Town Cou');
});

test('a restored edit keeps a value that another form has changed since', async () => {
  const receipt = { id: 'receipt', type: 'received', date: '2026-04-01' };
  const record = { ...buildIncomingCase(), events: [receipt] };
  const path = `case-editor?caseId=${record.id}`;
  const services = await renderApp({ path, cases: [record] });
  await enterText('Questions (optional)', 'Work order');
  await relaunchApp(services, `case/${record.id}/event?eventId=receipt`);
  await enterText(/number/i, 'RTI/42');
  await press('Save');
  await relaunchApp(services, path);
  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
  await press(/^Save/);
  expect(readStoredRecord(services, `case:${record.id}`)).toMatchObject({
    draft: { questions: [{ text: 'Work order' }] },
    events: [{ referenceNumber: 'RTI/42' }],
  });
});

test('a restored edit of one flag keeps another flag that was saved since', async () => {
  const record = buildIncomingCase();
  const path = `case-editor?caseId=${record.id}`;
  const services = await renderApp({ path, cases: [record] });
  await press('Filed via an assistant PIO (APIO)', 'checkbox');
  await relaunchApp(services, `case/${record.id}`, '2026-07-03T10:00');
  await press('Third party involved', 'checkbox');
  await relaunchApp(services, path, '2026-07-03T11:00');
  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
  await press(/^Save/);
  expect(readStoredRecord(services, `case:${record.id}`)).toMatchObject({
    viaApio: true,
    thirdParty: true,
  });
});

test('a restored edit keeps a cleared field empty', async () => {
  const path = `case-editor?caseId=${RECORD.id}`;
  const services = await renderApp({ path, cases: [RECORD] });
  await enterText('Title (optional)', '');
  await relaunchApp(services, path);
  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
  await press(/^Save/);
  expect(readStoredRecord(services, `case:${RECORD.id}`).title).toBe('');
});

test('a reminder edit restored on a later day keeps the default date that it showed', async () => {
  const path = `${CASE_PATH}?tab=reminders`;
  const services = await renderApp({ path, cases: [buildCaseWithReminders()] });
  await press(/3 days before/);
  await press(/^A date that I choose/, 'radio');
  await relaunchApp(services, path, '2026-04-21T10:00');
  await press(/3 days before/);
  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
  await press(/^Save/);
  const { reminders } = readStoredRecord(services, `case:${RECORD.id}`);
  expect(reminders[0].target).toEqual({ type: 'fixed', date: '2026-04-26' });
});

test('deleting a case removes its form drafts and the draft that created it', async () => {
  const draft = { formName: 'filedCase', createdId: RECORD.id, values: { title: 'Ward 12' } };
  const services = await interruptTransferEditor({
    formDrafts: { schemaVersion: 1, drafts: [draft] },
  });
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
  ['citizen', 'Public authority'],
  ['authority', 'Questions (optional)'],
])('a prefilled case of role %s restores only the draft of the same dates', async (role, label) => {
  const path = 'calculator/case?received=2026-04-01&options=viaApio';
  const services = await renderApp({ path, profile: { role } });
  await enterText(label, 'Ministry of Rail');
  for (const otherPath of [path.replace('04-01', '04-02'), path.replace('viaApio', '')]) {
    await relaunchApp(services, otherPath);
    expect(await screen.findByLabelText(label)).toHaveDisplayValue('');
  }
  await relaunchApp(services, path);
  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue('Ministry of Rail');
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

test.each([
  ['new reminder', `${CASE_PATH}?tab=reminders`, ['Add reminder'], 'Note (optional)'],
  ['reminder edit', `${CASE_PATH}?tab=reminders`, [/3 days before/], 'Note (optional)'],
  ['fee check', `fee-check/${RECORD.id}`, [], 'Number of pages'],
  ['attachment edit', CASE_PATH, [/Photo · 1\sKB/, 'Edit attachment'], 'Name'],
])('an interrupted %s reopens with its values', async (_, path, buttonNames, label) => {
  const events = [
    { type: 'received', date: '2026-04-01' },
    { type: 'feeDemanded', date: '2026-04-10', amountInr: 900 },
    { type: 'feePaid', date: '2026-04-11' },
  ];
  const cases = [buildCaseWithReminders({ events })];
  const { services, attachFile } = await launchDevice({ profile: {}, cases });
  await attachFile(RECORD.id, 'photo');
  const storedCases = readStoredCases(services);
  await renderApp({ services, path });
  for (const name of buttonNames) await press(name);
  await enterText(label, '120');
  await advanceTime(500);
  expect(readStoredRecord(services, 'formDrafts').drafts).toHaveLength(1);

  await relaunchApp(services, path);
  for (const name of buttonNames) await press(name);
  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue('120');
  expect(readStoredCases(services)).toEqual(storedCases);
  await press(/^Save/);
  expect(readStoredCases(services)).not.toEqual(storedCases);
  expect(readStoredRecord(services, 'formDrafts').drafts).toEqual([]);
});

test('opening a form removes a draft that outlived its Save', async () => {
  const draft = { formName: 'filedCase', createdId: RECORD.id, values: { title: 'Ward 12' } };
  const records = { formDrafts: { schemaVersion: 1, drafts: [draft] } };
  const services = await renderApp({ path: 'case-editor', cases: [RECORD], records });
  expect(await screen.findByLabelText('Title (optional)')).toHaveDisplayValue('');
  await advanceTime(500);
  expect(readStoredRecord(services, 'formDrafts').drafts).toEqual([]);
});
