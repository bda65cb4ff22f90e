import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { App } from '@/App';

import { createFakeServices } from '../fakes/fakeServices';
import { writeStoredData } from '../fixtures/storedData';

const FRAME_MS = 16;

/** A string outside `Text` is an error on a phone, but the browser and the test renderer accept it. */
function expectNoRawText(nodes = [screen.toJSON()].flat(), parentType = 'root') {
  for (const node of nodes) {
    if (typeof node === 'string') throw new Error(`Text "${node}" is a child of ${parentType}`);
    if (node?.children && node.type !== 'Text') expectNoRawText(node.children, node.type);
  }
}

/**
 * Renders the whole app at a link's `path`, with the clock set to the local time `now`. Passing the
 * `services` of an earlier render relaunches the app on the data that it stored.
 */
export async function renderApp({
  path = '',
  now = '2026-04-19T10:00',
  services = undefined,
  ...storedData
} = {}) {
  if (!services) {
    services = createFakeServices();
    writeStoredData(services, storedData);
  }
  jest.useFakeTimers({ now: new Date(now) });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`arzi://${path}`);
  render(<App services={services} />);
  await screen.findAllByRole('button');
  await advanceFrame();
  expectNoRawText();
  return services;
}

/** `AfterLaunch` mounts its children on the frame after the interface starts or restarts. */
export function advanceFrame() {
  return advanceTime(FRAME_MS);
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  expectNoRawText();
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function changeAppState(appState) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    subscribedCalls.forEach(([type, listener]) => type === 'change' && listener(appState)),
  );
}

export function readStoredRecord(services, key) {
  return JSON.parse(services.keyValueStore.entries.get(key) ?? 'null');
}

export function readStoredCases(services) {
  return [...services.keyValueStore.entries]
    .filter(([key]) => key.startsWith('case:'))
    .map(([, json]) => JSON.parse(json));
}
