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

test('an officer registers a request, transfers part of it and refuses the rest, offline', async ({
  page,
}) => {
  await openApp(page, { path: 'cases', now: '2026-07-02T10:00', profile: { role: 'authority' } });
  await goOffline(page);
  await press(page, 'Record a received request');
  await enterText(page, 'Date of receipt', '2026-07-01');
  await enterText(page, 'Register number (optional)', 'RTI/42');
  await enterText(page, 'Applicant’s name', 'Asha Verma');
  await enterText(page, 'Applicant’s address', '14 Station Road, Indore');
  await enterText(
    page,
    'Questions (optional)',
    '1. Provide the bills.\n2. Provide the inquiry report.',
  );
  await enterText(page, 'Public authority', 'Ministry of Railways');
  await press(page, 'Save to Case Desk');
  await expect(getVisibleText(page, 'Check the request by 6 Jul')).toBeVisible();

  await press(page, 'Transfer');
  await enterText(page, 'Authority that holds the records', 'Northern Railway');
  await press(page, '2. Provide the inquiry report.', 'checkbox');
  await enterText(page, 'Your name', 'R. K. Meena');
  await enterText(page, 'Your designation', 'Under Secretary');
  await press(page, 'Preview letter');
  await press(page, /^Sent it/);
  await press(page, 'Save');
  await expect(getVisibleText(page, 'Reply by 31 Jul')).toBeVisible();

  await press(page, 'Write reply');
  await press(page, 'Refuse', 'radio');
  await press(page, 'Exemption');
  await press(page, /8\(1\)\(h\)/, 'checkbox');
  await press(page, 'Done');
  await enterText(page, 'Reasons', 'Witnesses <A> and <B> are yet to be examined.');
  await press(page, 'Preview letter');
  await expect(getVisibleText(page, 'Enter the appellate authority’s address.')).toBeInViewport();
  await enterText(page, 'Name and designation', 'S. Iyer, Director');
  await enterText(page, 'Address for appeals', 'Rail Bhawan, New Delhi');
  await press(page, 'Preview letter');
  await press(page, 'Share PDF');
  const html = await getExportedHtml(page);
  expect(html).toMatch(
    /transferred to Northern Railway.*8\(1\)\(h\).*&lt;A&gt;.*within 30 days.*S\. Iyer.*R\. K\. Meena/s,
  );
  expect(html).not.toContain('Provide the bills.');

  await press(page, /^Sent it/);
  await press(page, 'Save');
  await press(page, 'Letters', 'tab');
  await expect(page.getByRole('button', { name: /Sent on 2 Jul 2026/ })).toHaveCount(2);
});
