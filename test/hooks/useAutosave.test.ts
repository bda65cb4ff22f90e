import { act, renderHook } from '@testing-library/react-native';

import { useAutosave } from '@/hooks/useAutosave';

import { advanceTime, changeAppState } from '../support/renderApp';

function renderAutosave() {
  jest.useFakeTimers();
  const save = jest.fn(async () => {});
  const { result, unmount } = renderHook(() => useAutosave(save));
  return {
    save,
    result,
    unmount,
    scheduleSave: (value) => act(() => result.current.schedule(value)),
  };
}

test('continuous typing is saved within 500 ms', async () => {
  const { save, scheduleSave } = renderAutosave();
  for (const text of ['a', 'ab', 'abc', 'abcd', 'abcde']) {
    scheduleSave(text);
    await advanceTime(99);
  }
  expect(save).toHaveBeenCalledTimes(1);
});

test('going to the background and unmounting both save at once', async () => {
  const { save, scheduleSave, unmount } = renderAutosave();
  scheduleSave('first');
  await changeAppState('background');
  scheduleSave('second');
  unmount();
  expect(save.mock.calls).toEqual([['first'], ['second']]);
});

test('a failed value is kept and saved by the next flush', async () => {
  const { save, result, scheduleSave } = renderAutosave();
  save.mockRejectedValueOnce(new Error('disk is full'));
  scheduleSave('text');
  await act(async () => expect(await result.current.flush()).toBe(false));
  expect(result.current.status).toBe('failed');
  await act(async () => expect(await result.current.flush()).toBe(true));
  expect(result.current.status).toBe('saved');
  expect(save.mock.calls).toEqual([['text'], ['text']]);
});
