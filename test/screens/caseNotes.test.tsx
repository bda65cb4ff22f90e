import { screen } from '@testing-library/react-native';

import { renderCaseDetail } from '../support/caseDetail';
import { advanceTime, enterText, press, renderApp } from '../support/renderApp';

test('S23: half a note survives a change of status and a kill', async () => {
  const { readCase } = await renderCaseDetail({ now: '2026-11-09T10:00', tab: 'notes' });
  await enterText('New note', 'The clerk said');
  await press('Mark as filed');
  await press('Save');
  expect(await screen.findByText('Filed')).toBeOnTheScreen();
  expect(screen.getByLabelText('New note')).toHaveDisplayValue('The clerk said');

  await enterText('New note', 'The clerk said that the fi');
  await advanceTime(500);
  // Read before unmounting, since a kill runs no cleanup.
  const recordAtKill = readCase();
  screen.unmount();
  await renderApp({
    path: 'case/road-repair?tab=notes',
    now: '2026-11-09T11:00',
    cases: [recordAtKill],
  });
  expect(await screen.findByLabelText('New note')).toHaveDisplayValue('The clerk said that the fi');
});

test('adds, edits and deletes a note', async () => {
  const { readCase } = await renderCaseDetail({ tab: 'notes' });
  await press('Add note');
  expect(screen.getByText('Write the note first.')).toBeOnTheScreen();
  await enterText('New note', 'कार्यालय में फ़ोन किया');
  await press('Add note');
  await advanceTime(500);
  expect(readCase()).toMatchObject({
    pendingNoteText: '',
    notes: [{ text: 'कार्यालय में फ़ोन किया' }],
  });
  expect(screen.queryByText('Write the note first.')).toBeNull();

  await press('Edit note');
  await enterText('Note', '');
  await press('Done');
  await press('Stay');
  await enterText('Note', 'Visited the office');
  await press('Done');
  expect(await screen.findByTestId('note-card')).toHaveTextContent(/Visited the office/);

  await press('Delete note');
  expect(readCase().notes).toHaveLength(1);
  await press('Delete');
  expect(readCase().notes).toEqual([]);
});

test('the 5,001st character gets a message, and nothing is cut', async () => {
  const { readCase } = await renderCaseDetail({ tab: 'notes' });
  await enterText('New note', 'a'.repeat(5001));
  expect(screen.getByText(/can have 5,000 characters, and this has 5,001/)).toBeOnTheScreen();
  await press('Add note');
  await advanceTime(500);
  expect(readCase()).toMatchObject({ notes: [], pendingNoteText: 'a'.repeat(5001) });
  await enterText('New note', 'a'.repeat(5000));
  await press('Add note');
  expect(readCase().notes).toHaveLength(1);
});

test('on a full disk the note stays on screen until it is stored', async () => {
  const { services, readCase } = await renderCaseDetail({ tab: 'notes' });
  const { setItem } = services.keyValueStore;
  const storeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('disk full'));
  await enterText('New note', 'Ask for the file number');
  await press('Add note');
  await advanceTime(500);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();

  await press('Timeline', 'tab');
  await press('Go back');
  await press('Stay');
  await press('Notes', 'tab');
  setItem.mockImplementation(storeItem);
  await press('Add note');
  expect(readCase().notes).toMatchObject([{ text: 'Ask for the file number' }]);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
