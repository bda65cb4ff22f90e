import { API_URL } from './support/addresses';
import { enterText, expect, getVisibleText, openApp, press, test } from './support/app';

async function searchFirstAppeal(page) {
  await openApp(page, { path: 'search' });
  await page.getByRole('searchbox').fill('first appeal');
  await expect(page.getByRole('heading', { name: 'Curated' })).toBeVisible();
}

test('with the server up, search adds labelled results from the wiki', async ({ page }) => {
  await searchFirstAppeal(page);
  await expect(
    page.getByRole('link', { name: 'Preparing for a first appeal hearing' }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Not reviewed by Arzi')).toBeVisible();
});

const OUTAGE_HANDLERS = { down: (route) => route.abort('connectionrefused'), hanging: () => {} };

for (const [outage, handleRequest] of Object.entries(OUTAGE_HANDLERS)) {
  test(`with the server ${outage}, search and the pack list work, and sign-in is unavailable`, async ({
    page,
  }) => {
    await page.route(`${API_URL}/**`, handleRequest);
    await searchFirstAppeal(page);
    await expect(getVisibleText(page, 'Live results are unavailable')).toBeVisible({
      timeout: 45_000,
    });
    await expect(page.getByText('Live wiki')).toBeHidden();

    await page.goto('/packs');
    await expect(page.getByRole('button', { name: /^Download:/ })).toHaveCount(4);

    await page.goto('/sign-in');
    await enterText(page, 'Email address', 'asha@example.test');
    await press(page, 'Send code');
    await expect(getVisibleText(page, 'Sign-in unavailable')).toBeVisible({ timeout: 45_000 });
    await press(page, 'Close');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
}
