// A step is the translation key of a button, a function, or an array of steps that lead to one view.
import { API_ERROR_STATUSES } from '@arzi/core/api/errors';

import { createEmailAddress, readLatestMail } from '../support/account';
import { API_URL } from '../support/addresses';
import { expect } from '../support/app';
import { pickFile } from '../support/files';

/** Names `step` for the audit's failure messages. */
function nameStep(name, step) {
  return Object.defineProperty(step, 'name', { value: name });
}

export async function runStep(page, t, step) {
  if (typeof step === 'function') await step(page, t);
  else if (typeof step === 'string') await pressControl(step)(page, t);
  else for (const substep of step) await runStep(page, t, substep);
}

export function getStepName(step) {
  return Array.isArray(step) ? getStepName(step.at(-1)) : (step.name ?? step);
}

export function pressControl(key, { role = 'button', ...values } = {}) {
  // An open sheet comes last in the document.
  return nameStep(key, (page, t) =>
    page
      .getByRole(role, { name: t(key, values) })
      .last()
      .click(),
  );
}

/** The last button is the main action of a screen with a footer, or the last row of a sheet. */
export function pressLastButton(page) {
  return page.getByRole('button').last().click();
}

export function fillField(text, index = 0) {
  return nameStep('fillField', (page) =>
    page.getByRole('textbox').or(page.getByRole('searchbox')).nth(index).fill(text),
  );
}

export function chooseFile(key, file) {
  return nameStep(key, (page, t) => pickFile(page, t(key), file));
}

export function buildFile(name, text, mimeType = 'application/octet-stream') {
  return { name, mimeType, buffer: Buffer.from(text) };
}

export function waitForText(key, values) {
  return nameStep(key, (page, t) =>
    page.getByText(t(key, values)).filter({ visible: true }).first().waitFor(),
  );
}

/** A failure must have the `alert` role, as only the components that announce their text do. */
export function waitForAlert(key, { isInViewport = true } = {}) {
  return nameStep(key ?? 'alert', async (page, t) => {
    const alert = page
      .getByRole('alert')
      .filter({ hasText: key && t(key) })
      .first();
    await alert.waitFor();
    if (isInViewport) await expect(alert).toBeInViewport({ ratio: 0.5 });
  });
}

/** Answers the next request to `path` with `response`, in the form that `route.fulfill` takes. */
export function stubResponse(path, response) {
  return (page) =>
    page.route(`${API_URL}${path}`, (route) => route.fulfill(response), { times: 1 });
}

export function stubError(path, code, retryAfterSeconds) {
  return stubResponse(path, {
    status: API_ERROR_STATUSES[code],
    json: { code, message: 'Injected error' },
    headers: {
      'retry-after': String(retryAfterSeconds),
      'access-control-expose-headers': 'retry-after',
    },
  });
}

/** Leaves every later request to the server unanswered. */
export function holdRequests(page) {
  return page.route(`${API_URL}/**`, () => {});
}

/** Makes the app lock's next prompt end with `result`, an `AuthenticationResult`. */
export function answerPasscodePrompt(result) {
  return (page) => void page.once('dialog', (dialog) => dialog.accept(result));
}

export async function signIn(page, t) {
  const email = createEmailAddress();
  await runStep(page, t, [
    fillField(email),
    'account:email.submit',
    waitForText('account:code.headline'),
  ]);
  await fillField((await readLatestMail(email)).code)(page);
  await page.getByText(t('account:code.headline')).waitFor({ state: 'hidden' });
}
