import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { netInfoStore } from '../fakes/fakeNetInfo';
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

test('content that cannot load is announced with what to do', async () => {
  netInfoStore.setState({ isConnected: false });
  await renderApp({ path: 'book/rti-act/section-6' });
  await screen.findByText('Available when online');
  expect(announceMock.mock.calls).toEqual([[expect.stringMatching(/^Available when online\n./)]]);
});

test('an empty list is not announced', async () => {
  await renderApp({ path: 'reminders' });
  await screen.findByText(/^No reminders/);
  expect(announceMock).not.toHaveBeenCalled();
});

// React Native's Jest preset reports a font scale of 2.
describe('with large text', () => {
  const WITH_HIDDEN = { includeHiddenElements: true };

  test.each([
    ['settings', 'Your settings'],
    ['cases', 'Case Desk'],
  ])(
    'the title of /%s has no size limit, and the header repeats it after a scroll',
    async (path, title) => {
      await renderApp({ path });
      const heading = await screen.findByRole('heading', { name: title });
      expect(heading.props.maxFontSizeMultiplier).toBeUndefined();
      expect(screen.getAllByText(title, WITH_HIDDEN)).toHaveLength(1);
      const size = { width: 320, height: 640 };
      await fireEvent.scroll(heading, {
        nativeEvent: { contentOffset: { y: 200 }, contentSize: size, layoutMeasurement: size },
      });
      expect(screen.getAllByText(title, WITH_HIDDEN)).toHaveLength(2);
      expect(screen.getAllByText(title)).toHaveLength(1);
    },
  );

  test('a held tab shows its label at full size', async () => {
    await renderApp();
    const tab = await screen.findByRole('tab', { name: 'Topics' });
    expect(tab).toHaveProp('accessibilityShowsLargeContentViewer', true);
    expect(tab).toHaveProp('accessibilityLargeContentTitle', 'Topics');
    const countLabels = () => screen.getAllByText('Topics', WITH_HIDDEN).length;
    const initialCount = countLabels();
    await fireEvent(tab, 'pressIn');
    expect(countLabels()).toBe(initialCount + (Platform.OS === 'ios' ? 0 : 1));
    await fireEvent(tab, 'pressOut');
    expect(countLabels()).toBe(initialCount);
  });
});
