import { expect, getVisibleText, goOffline, openApp, press, test } from './support/app';

test('a new user can switch to Hindi, finish onboarding and delete local data, offline', async ({
  page,
}) => {
  await openApp(page, { profile: null });
  await goOffline(page);
  await press(page, 'हिन्दी', 'radio');
  await press(page, 'मैंने इसे पढ़ और समझ लिया है', 'checkbox');
  await press(page, 'आगे बढ़ें');
  await press(page, 'और');
  await press(page, /^सेटिंग/);
  await press(page, /^फ़ोन से डेटा मिटाएँ/);
  await press(page, 'सब मिटाएँ');
  await expect(getVisibleText(page, 'Choose your path')).toBeVisible();
});
