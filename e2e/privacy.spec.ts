import { signIn } from './support/account';
import { API_URL } from './support/addresses';
import {
  enterText,
  expect,
  getExportedHtml,
  getVisibleText,
  openApp,
  press,
  test,
} from './support/app';
import { listRemoteRequests, recordTraffic } from './support/traffic';

/** Part of every value that is typed into the case. No URL or JSON encoding changes it. */
const MARKER = 'zqxcasedata';

test('no request holds case data while a signed-in user creates, edits and exports a case', async ({
  page,
}) => {
  const enterMarkedText = (label) => enterText(page, label, `${label} ${MARKER}`);
  const requests = await recordTraffic(page);
  await openApp(page, { path: 'sign-in' });
  await signIn(page);

  await press(page, 'Draft request');
  for (const labels of [['Public authority'], ['Question 1'], ['Full name', 'Postal address']]) {
    for (const label of labels) await enterMarkedText(label);
    await press(page, 'Next');
  }
  await press(page, 'Copy');
  await press(page, 'Share PDF');
  expect(await getExportedHtml(page)).toContain(`Postal address ${MARKER}`);
  await press(page, 'Save to Case Desk');

  await press(page, 'Mark as filed');
  await press(page, 'Save');
  await press(page, /^Notes/, 'tab');
  await enterMarkedText('New note');
  await press(page, 'Add note');
  await press(page, 'Case options');
  await press(page, /^Edit case/);
  await enterMarkedText('Title (optional)');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: `Title (optional) ${MARKER}` })).toBeVisible();
  await page.goto('/cases');
  await expect(getVisibleText(page, `Title (optional) ${MARKER}`)).toBeVisible();

  const traffic = requests.map(
    ({ url, headers, body }) => `${url} ${JSON.stringify(headers)} ${body}`,
  );
  expect(traffic.filter((entry) => entry.toLowerCase().includes(MARKER))).toEqual([]);
  // An encoded copy would escape the search for the marker, so no other request may carry data.
  const accountReads = [`GET ${API_URL}/progress`, `GET ${API_URL}/certificates`];
  expect(listRemoteRequests(requests).filter((request) => !accountReads.includes(request))).toEqual(
    [`POST ${API_URL}/auth/request-code`, `POST ${API_URL}/auth/verify`],
  );
});
