import { signIn } from './support/account';
import { API_URL } from './support/addresses';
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
import { answerAssessment, COURSE, readContent } from './support/learning';

const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

async function startAssessment(page, holderName) {
  await press(page, /^Take the assessment/);
  await enterText(page, 'Name on the certificate', holderName);
  await press(page, 'Start assessment');
}

test('acceptance 9: 60% issues no certificate, and 80% while signed in shows one', async ({
  page,
}) => {
  const holderName = 'Asha <b>D’Souza</b>';
  await openApp(page, { path: 'sign-in' });
  const sessionResponse = page.waitForResponse(`${API_URL}/auth/verify`);
  await signIn(page);
  const headers = { Authorization: `Bearer ${(await (await sessionResponse).json()).token}` };
  const fetchJson = async (path) => (await fetch(`${API_URL}${path}`, { headers })).json();

  await page.goto(`/course/${COURSE.id}`);
  await startAssessment(page, holderName);
  await answerAssessment(page, 6);
  await expect(getVisibleText(page, '6 of 10 correct · Pass mark 70%')).toBeVisible();
  await expect
    .poll(() => fetchJson('/progress'))
    .toMatchObject([{ latestAttempt: { score: 60, passed: false } }]);
  expect(await fetchJson('/certificates')).toEqual([]);
  await expect(page.getByText('This certifies that')).toBeHidden();

  await press(page, 'Retake the assessment');
  await expect(page.getByLabel('Name on the certificate')).toHaveValue(holderName);
  await press(page, 'Start assessment');
  await answerAssessment(page, 8);
  await expect(getVisibleText(page, 'You passed with 80%')).toBeVisible();
  await expect(getVisibleText(page, holderName)).toBeVisible();
  const [{ verifyCode, verifyUrl }] = await fetchJson('/certificates');
  await expect(getVisibleText(page, CODE_PATTERN)).toHaveText(verifyCode);
  await press(page, 'Share');
  expect(await getExportedHtml(page)).toContain(verifyUrl);
  expect(await getExportedHtml(page)).not.toContain('<b>');
});

test('an offline pass is certified after sign-in, verified by code and restored on a new phone', async ({
  page,
  browser,
}) => {
  const holderName = 'आशा वर्मा';
  await openApp(page);
  await goOffline(page);
  await press(page, 'Learn', 'tab');
  await press(page, 'Start');
  await press(page, 'Done, next lesson');
  await expect(getVisibleText(page, /^Lesson 2 of/)).toBeVisible();
  await press(page, 'All lessons');
  await startAssessment(page, holderName);
  await answerAssessment(page, 7);
  await expect(getVisibleText(page, 'Sign in to get your certificate')).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await press(page, 'Sign in');
  const email = await signIn(page);
  const verifyCode = await getVisibleText(page, CODE_PATTERN).textContent();

  const newPhone = await browser.newPage();
  await openApp(newPhone, { path: 'certificates' });
  await expect(getVisibleText(newPhone, 'No certificates yet')).toBeVisible();
  await press(newPhone, /^Check a certificate/);
  await enterText(newPhone, 'Verification code', verifyCode.toLowerCase().replaceAll('-', ''));
  await press(newPhone, 'Check code');
  await expect(getVisibleText(newPhone, holderName)).toBeVisible();

  await press(newPhone, 'Go back');
  await press(newPhone, /^Restore from your account/);
  await signIn(newPhone, email);
  await press(newPhone, new RegExp(holderName));
  await expect(getVisibleText(newPhone, verifyCode)).toBeVisible();
  await newPhone.goto('/learn');
  await expect(getVisibleText(newPhone, 'Scored 70%')).toBeVisible();
  await expect(getVisibleText(newPhone, `1 of ${COURSE.lessons.length}`)).toBeVisible();
  await newPhone.close();
});

test('an earlier pass is certified although another phone has uploaded a later failure', async ({
  page,
  browser,
}) => {
  await openApp(page, { path: `course/${COURSE.id}`, now: '2026-04-01T10:00' });
  await startAssessment(page, 'Asha Verma');
  await answerAssessment(page, 10);

  const otherPhone = await browser.newPage();
  await openApp(otherPhone, { path: 'sign-in', now: '2026-04-02T10:00' });
  const email = await signIn(otherPhone);
  await otherPhone.goto(`/course/${COURSE.id}`);
  await startAssessment(otherPhone, 'Asha Verma');
  await Promise.all([
    otherPhone.waitForResponse(`${API_URL}/progress/${COURSE.id}`, { timeout: 0 }),
    answerAssessment(otherPhone, 2),
  ]);
  await otherPhone.close();

  await press(page, 'Sign in');
  await signIn(page, email);
  await expect(getVisibleText(page, CODE_PATTERN)).toBeVisible();
});

test('a downloaded book opens offline at the page, scroll position and text size last used', async ({
  page,
}) => {
  const { title, book, articles } = readContent('packs/citizens-handbook.json');
  const firstArticle = articles.en.find(({ id }) => id === book.chapters[0].articleIds[0]);
  const heading = page.getByRole('heading', { name: firstArticle.title, exact: true });
  await openApp(page, { path: 'learn' });
  await press(page, new RegExp(title.en));
  await press(page, `Download: ${title.en}`);
  await expect(getVisibleText(page, 'Downloaded')).toBeVisible();
  for (const label of ['Start reading', 'Next', 'Next', 'Previous']) await press(page, label);
  await expect(heading).toBeVisible();
  const footnote = getVisibleText(page, 'Not legal advice');
  await expect(footnote).toHaveCSS('font-size', '12px');
  await press(page, 'Text size');
  await press(page, 'Largest', 'radio');
  await expect(footnote).toHaveCSS('font-size', '16.8px');
  await footnote.scrollIntoViewIfNeeded();
  await press(page, 'Contents');
  await press(page, 'Continue reading');
  await expect(footnote).toBeInViewport();

  await page.goto('/');
  await goOffline(page);
  await press(page, 'Learn', 'tab');
  await press(page, /Desk Guide Online only/);
  await expect(getVisibleText(page, 'Available when online')).toBeVisible();
  await press(page, 'Go back');
  await press(page, `${title.en} On phone`);
  await expect(page.getByRole('button', { name: 'You stopped here' })).toContainText(
    firstArticle.title,
  );
  await press(page, 'Continue reading');
  await expect(footnote).toHaveCSS('font-size', '16.8px');
  await expect(footnote).toBeInViewport();
  await expect(heading).not.toBeInViewport();
  for (const label of ['Next', 'Previous']) await press(page, label);
  await expect(heading).toBeInViewport();
});
