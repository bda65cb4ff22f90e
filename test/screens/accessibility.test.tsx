import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildCase } from '../fixtures/storedData';
import { advanceTime, enterText, press, renderApp } from '../support/renderApp';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMock.mockClear());

test('the errors of a form are spoken in one announcement', async () => {
  await renderApp({ path: 'case-editor' });
  await press('Save to Case Desk');
  const messages = screen.getAllByRole('alert').map(({ props }) => props.children);
  expect(messages.length).toBeGreaterThan(1);
  expect(announceMock.mock.calls).toEqual([[messages.join('\n')]]);
});

test('a failed autosave is announced once', async () => {
  const notes = [{ id: 'call', text: 'Phoned', createdAt: '2026-04-01T06:00:00.000Z' }];
  const services = await renderApp({
    path: 'case/road-repair/note/call',
    cases: [buildCase({ notes })],
  });
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));
  await enterText('Note', 'Phoned twice');
  await advanceTime(3000);
  expect(announceMock.mock.calls).toEqual([[expect.stringMatching(/^Could not save/)]]);
});

test('a toast is announced once', async () => {
  const services = await renderApp({ path: 'settings' });
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));
  await press('Dark', 'radio');
  expect(announceMock.mock.calls).toEqual([[expect.stringMatching(/^Could not save/)]]);
});
