import { randomUUID } from 'node:crypto';

import { INBOX_URL } from './addresses';
import { enterText, expect, press } from './app';

/** All tests share one server, whose limits apply per address. */
export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.test`;
}

/** The newest message to `email`, as `{ subject, text, code }`. */
export async function readLatestMail(email) {
  const response = await fetch(`${INBOX_URL}/messages?to=${encodeURIComponent(email)}`);
  return (await response.json())[0];
}

/** Completes the open sign-in screen, in English, with the mailed code. Returns the address. */
export async function signIn(page, email = createEmailAddress()) {
  await enterText(page, 'Email address', email);
  await press(page, 'Send code');
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();
  await codeInput.fill((await readLatestMail(email)).code);
  await expect(codeInput).toBeHidden();
  return email;
}
