import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { showToast } from '@/services/toast';

import { renderCaseDetail } from '../support/caseDetail';
import { advanceTime, enterText, press, renderApp } from '../support/renderApp';

async function openDeadlineSheet() {
  const { services } = await renderCaseDetail({
    events: [{ type: 'filed', date: '2026-03-01', method: 'online' }],
  });
  await press('Edit date: Reply deadline');
  return services;
}

test('a failed save in a sheet is shown inside its modal, and not again after it expires', async () => {
  const services = await openDeadlineSheet();
  await enterText('Deadline', '2026-04-15');
  services.keyValueStore.setItem.mockRejectedValueOnce(new Error('disk full'));
  await press('Save');
  const modal = screen.UNSAFE_getByType(Modal);
  expect(await within(modal).findByText(/Could not save/)).toBeOnTheScreen();

  await advanceTime(8000);
  await press('Close');
  expect(screen.queryByText(/Could not save/)).toBeNull();
});

test('a toast stays visible when the sheet that shows it closes', async () => {
  await openDeadlineSheet();
  await act(async () => showToast('success', 'Copied'));
  await press('Close');
  expect(screen.queryByLabelText('Deadline')).toBeNull();
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a toast shown before the first frame appears after it', async () => {
  showToast('error', 'Early failure');
  await renderApp();
  expect(screen.getByText('Early failure')).toBeOnTheScreen();
});
