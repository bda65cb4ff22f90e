import { screen } from '@testing-library/react-native';

import { buildCase } from '../fixtures/storedData';
import { enterText, press, readStoredRecord, renderApp } from './renderApp';

/** Opens Case detail for a case built from `caseFields`. */
export async function renderCaseDetail({ now = undefined, tab = 'timeline', ...caseFields }) {
  const record = buildCase(caseFields);
  const services = await renderApp({ path: `case/${record.id}?tab=${tab}`, now, cases: [record] });
  await screen.findByRole('button', { name: 'Case options' });
  return { services, readCase: () => readStoredRecord(services, `case:${record.id}`) };
}

/** Adds the event whose title matches `title`. `valuesByLabel` fills the editor's fields. */
export async function addEvent(title, valuesByLabel) {
  await press('Add event');
  await press(title);
  for (const [label, value] of Object.entries(valuesByLabel)) await enterText(label, value);
  await press('Save');
}

export async function expectDeadline(kind, expectedText) {
  expect(await screen.findByTestId(`deadline-${kind}`)).toHaveTextContent(expectedText);
}
