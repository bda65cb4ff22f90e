import { readFile } from 'node:fs/promises';

export async function pickFile(page, buttonName, file) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await pendingChooser).setFiles(file);
}

/** Resolves to the file in the form that `pickFile` takes. */
export async function downloadFile(page, buttonName) {
  const pendingDownload = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: buttonName }).click();
  const download = await pendingDownload;
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}
