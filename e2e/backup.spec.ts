import { buildCase } from '../test/fixtures/storedData';
import {
  enterText,
  expect,
  getExportedHtml,
  getVisibleText,
  goOffline,
  openApp,
  press,
  test,
} from './support/app';
import { downloadFile, pickFile } from './support/files';
import { createGeotaggedPhoto } from './support/photo';

const PASSPHRASE = 'नीम का पेड़ 1947';

test('S21: a case with a photo and a PDF moves to a fresh install, offline', async ({
  page,
  browser,
}) => {
  test.slow();
  const pdfBytes = Buffer.alloc(2_500_000, '%PDF-1.7 reply');
  await openApp(page, {
    path: 'case/road-repair',
    cases: [buildCase({ events: [{ type: 'filed', date: '2026-04-01' }] })],
  });
  await goOffline(page);
  await page.getByRole('button', { name: /^Attach a photo or PDF: / }).click();
  await pickFile(page, 'Choose a photo', await createGeotaggedPhoto(page));
  await expect(getVisibleText(page, 'Photo 1')).toBeVisible();
  await press(page, 'Attach a photo or PDF');
  await pickFile(page, 'Choose a PDF', {
    name: 'जवाब.pdf',
    mimeType: 'application/pdf',
    buffer: pdfBytes,
  });
  await expect(getVisibleText(page, 'जवाब.pdf')).toBeVisible();

  await press(page, 'Go back');
  await press(page, 'Make a backup');
  await enterText(page, 'Passphrase', PASSPHRASE);
  await enterText(page, 'Passphrase again', PASSPHRASE);
  const backup = await downloadFile(page, 'Create backup');
  expect(['Asha Verma', '%PDF-1.7'].filter((text) => backup.buffer.includes(text))).toEqual([]);

  const freshPage = await browser.newPage();
  await openApp(freshPage);
  await goOffline(freshPage);
  await freshPage.getByRole('button', { name: 'Restore a backup' }).click();
  await pickFile(freshPage, 'Choose backup file', backup);
  await enterText(freshPage, 'Passphrase', PASSPHRASE);
  await press(freshPage, 'Unlock');
  await expect(getVisibleText(freshPage, '1 case · 2 attachments')).toBeVisible({
    timeout: 60_000,
  });
  await press(freshPage, 'Restore');
  await press(freshPage, 'Open Case Desk');
  await freshPage.getByRole('button', { name: 'Ward 12 road repair' }).click();

  await getVisibleText(freshPage, 'जवाब.pdf').click();
  expect((await downloadFile(freshPage, 'Open PDF')).buffer.equals(pdfBytes)).toBe(true);
  await press(freshPage, 'Go back');
  await press(freshPage, 'Photo 1');
  await expect(freshPage.getByAltText('Photo 1')).toHaveJSProperty('naturalHeight', 2400);
  const { buffer: photoBytes } = await downloadFile(freshPage, 'Share');
  expect(photoBytes.includes('Exif')).toBe(false);
  await press(freshPage, 'Go back');
  await getVisibleText(freshPage, 'Make a case file').click();
  await press(freshPage, 'Share PDF');
  expect(await getExportedHtml(freshPage)).toContain(photoBytes.toString('base64'));
  await freshPage.close();
});
