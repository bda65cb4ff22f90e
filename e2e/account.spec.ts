import { createEmailAddress, readLatestMail, signIn } from './support/account';
import { API_URL } from './support/addresses';
import { enterText, expect, getVisibleText, openApp, press, test } from './support/app';

/** Returns the `{ token, userId }` that the server issued. */
async function signInFromSettings(page, email) {
  const response = page.waitForResponse(`${API_URL}/auth/verify`);
  await press(page, /Sign in/);
  await signIn(page, email);
  return (await response).json();
}

async function getTokenStatus({ token }) {
  return (await fetch(`${API_URL}/progress`, { headers: { Authorization: `Bearer ${token}` } }))
    .status;
}

test('a session survives a reload, and signing out revokes its token', async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page, { path: 'settings' });
  const session = await signInFromSettings(page, email);
  await page.reload();
  await expect(getVisibleText(page, email)).toBeVisible();
  expect(await getTokenStatus(session)).toBe(200);

  await press(page, /Sign out/);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => getTokenStatus(session)).toBe(401);
});

test('a deleted account is gone from the server', async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page, { path: 'settings' });
  const session = await signInFromSettings(page, email);
  await press(page, /Delete account/);
  await press(page, 'Delete');
  await expect(getVisibleText(page, 'Account deleted')).toBeVisible();
  expect(await getTokenStatus(session)).toBe(401);
  expect((await signInFromSettings(page, email)).userId).not.toBe(session.userId);
});

test('in Hindi, the mail is in Hindi, a wrong code is refused and a pasted one accepted', async ({
  page,
}) => {
  const email = createEmailAddress();
  await openApp(page, { path: 'sign-in', profile: { language: 'hi' } });
  await enterText(page, 'ईमेल पता', ` ${email.toUpperCase()}`);
  await press(page, 'कोड भेजें');
  const codeInput = page.getByLabel('6 अंकों का कोड');
  await expect(codeInput).toBeFocused();
  const { subject, code } = await readLatestMail(email);
  expect(subject).toContain('कोड');

  await codeInput.pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(getVisibleText(page, 'यह कोड गलत है')).toBeVisible();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('tab', { name: 'होम' })).toBeVisible();
});
