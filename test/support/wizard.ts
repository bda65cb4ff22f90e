import { screen } from '@testing-library/react-native';

import { buildCase } from '../fixtures/storedData';
import { advanceTime, enterText, press, readStoredCases, renderApp } from './renderApp';

export function buildQuestions(texts) {
  return texts.map((text, index) => ({ id: `question-${index}`, text }));
}

export async function renderDraft(draft, fields = {}) {
  const services = await renderApp({
    path: 'draft/road-repair',
    cases: [buildCase({ ...fields, draft })],
  });
  await screen.findByText(/^Step \d of 4$/);
  return services;
}

export async function chooseState(name) {
  await press('State', 'radio');
  await press(/^State or union territory/);
  await enterText('Search', name);
  await press(name, 'radio');
}

export async function describeProblem(text) {
  await enterText('Not sure? Describe your problem', text);
  await advanceTime(500);
}

export async function readDraft(services) {
  await advanceTime(1000);
  return readStoredCases(services).at(-1);
}
