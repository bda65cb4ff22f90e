import { expect, getVisibleText, goOffline, openApp, press, test } from './support/app';
import { downloadFile, pickFile } from './support/files';

test('offline, a register imports and exports, and its export adds nothing', async ({ page }) => {
  await openApp(page, { path: 'register', now: '2026-09-01T10:00' });
  await goOffline(page);
  await press(page, 'Import a register');
  await pickFile(page, 'Choose a CSV file', 'packages/core/test/fixtures/register.csv');
  await press(page, 'Import 5 cases');
  await expect(getVisibleText(page, '5 cases imported')).toBeVisible();
  await press(page, 'Go back');

  const exportedFile = await downloadFile(page, 'Export as CSV');
  expect(exportedFile.buffer.toString()).toMatch(/^\ufeff"Subject",.*"राशन कार्ड की स्थिति"/s);

  await press(page, 'Import a register');
  await pickFile(page, 'Choose a CSV file', exportedFile);
  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
});
