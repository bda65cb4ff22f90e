import { CANNED_ANSWERS, CANNED_TRANSCRIPT } from '../dev/backend/cannedText';
import { buildCase } from '../test/fixtures/storedData';
import { signIn } from './support/account';
import { API_URL } from './support/addresses';
import { enterText, expect, getVisibleText, openApp, press, test } from './support/app';
import { createGeotaggedPhoto } from './support/photo';
import { listRemoteRequests, recordTraffic } from './support/traffic';

const AI_LABEL = 'AI-generated — review before use';

test.use({ permissions: ['microphone'] });

async function openTool(page, name, storedData) {
  await openApp(page, storedData);
  await press(page, 'More');
  await press(page, /^AI Tools/);
  await press(page, name);
}

/** Presses `label` while signed out, signs in at the prompt, and double-taps it. */
async function submitAfterSignIn(page, label) {
  await press(page, label);
  await press(page, 'Sign in');
  await signIn(page);
  await page.getByRole('button', { name: label }).dblclick();
}

function getBodies(requests, path) {
  return requests.filter(({ url }) => url === API_URL + path).map(({ body }) => body);
}

test('acceptance 8: cancelling the photo notice sends nothing', async ({ page }) => {
  const requests = await recordTraffic(page);
  await openTool(page, 'Document photo');
  await expect(page.getByRole('heading', { name: 'Send a photo to AI?' })).toBeVisible();
  await press(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Document photo');
  await expect(page.getByRole('heading', { name: 'Send a photo to AI?' })).toBeVisible();
  await expect(page.locator('input[type=file]')).toHaveCount(0);
  expect(listRemoteRequests(requests)).toEqual([]);
});

test('acceptance 10: when the AI service fails, Explain keeps the input and shows a toast', async ({
  page,
}) => {
  const input = 'What is a deemed refusal? [error]';
  await openTool(page, 'Explain');
  await press(page, 'Allow');
  await enterText(page, 'Text to explain', input);
  const response = page.waitForResponse(`${API_URL}/ai/explain`, { timeout: 0 });
  await submitAfterSignIn(page, 'Explain this text');
  await expect(getVisibleText(page, 'AI unavailable, try later')).toBeVisible();
  expect((await response).status()).toBe(502);
  await expect(page.getByLabel('Text to explain')).toHaveValue(input);

  await enterText(page, 'Text to explain', 'What is a deemed refusal?');
  await press(page, 'Explain this text');
  await expect(page.getByText(CANNED_ANSWERS.en.explain)).toBeInViewport();
  await press(page, 'Report');
  await press(page, 'Send report');
  await expect(page.getByText('Reported', { exact: true })).toBeVisible();
});

test('a photo is sent without its GPS tags or name, and its explanation becomes a note', async ({
  page,
}) => {
  const requests = await recordTraffic(page);
  await openTool(page, 'Document photo', { cases: [buildCase()] });
  await press(page, 'Allow');
  const photo = await createGeotaggedPhoto(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose photo'),
  ]);
  await fileChooser.setFiles(photo);
  await submitAfterSignIn(page, 'Send photo');
  await press(page, 'Save as a note');
  await press(page, /^Ward 12 road repair/);
  await press(page, 'Open the case');
  await expect(getVisibleText(page, `${AI_LABEL} ${CANNED_ANSWERS.en.photo}`)).toBeVisible();

  const uploads = getBodies(requests, '/ai/photo');
  expect(uploads).toHaveLength(1);
  const findMarkers = (bytes) =>
    ['JFIF', 'Exif', photo.name].filter((marker) => bytes.includes(marker));
  expect(findMarkers(photo.buffer)).toEqual(['JFIF', 'Exif']);
  expect(findMarkers(uploads[0])).toEqual(['JFIF']);
});

test('a recording becomes questions in the wizard', async ({ page }) => {
  await openTool(page, 'Voice');
  await press(page, 'Allow');
  await press(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/^(?!0:0[01])/);
  await press(page, 'Stop recording');
  await submitAfterSignIn(page, 'Send recording');
  await expect(page.getByText(CANNED_TRANSCRIPT)).toBeVisible();
  await press(page, 'Use in a request');
  await enterText(page, 'Public authority', 'Food and Supplies Department');
  await press(page, 'Next');
  await expect(page.getByLabel('Question 2', { exact: true })).toHaveValue(
    'Provide certified copies of all file notings on that application.',
  );
});
