import { readFileSync } from 'node:fs';

import { API_URL } from './support/addresses';
import { expect, getVisibleText, goOffline, openApp, press, test } from './support/app';

const pack = JSON.parse(readFileSync('content/dist/packs/decisions.json', 'utf8'));
const [article] = pack.articles.en;

async function openArticleFromTopics(page) {
  await press(page, /^Search/);
  await page.getByRole('searchbox').fill(article.title);
  await page.getByRole('button', { name: article.title }).click();
}

test('a downloaded pack opens offline after a reload, until it is deleted', async ({ page }) => {
  await openApp(page, { path: 'topics' });
  await press(page, /Offline packs/);
  await press(page, `Download: ${pack.title.en}`);
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();

  await page.goto('/topics');
  await goOffline(page);
  await openArticleFromTopics(page);
  await expect(page.getByText('Official sources', { exact: true })).toBeVisible();

  await press(page, 'Go back');
  await press(page, 'Go back');
  await press(page, /Offline packs/);
  await press(page, `Delete: ${pack.title.en}`);
  await press(page, 'Delete');
  await press(page, 'Go back');
  await openArticleFromTopics(page);
  await expect(getVisibleText(page, 'Available when online')).toBeVisible();
});

test('a pack article opens without the download once the connection returns', async ({ page }) => {
  await openApp(page, { path: 'topics' });
  await goOffline(page);
  await openArticleFromTopics(page);
  await expect(getVisibleText(page, 'Available when online')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Official sources', { exact: true })).toBeVisible();
  await press(page, 'Download pack');
  await expect(page.getByText('You are reading this online')).toBeHidden();
});

test('an altered download is refused, and every intact pack passes its checksum', async ({
  page,
}) => {
  await page.route(
    `${API_URL}/packs/decisions`,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replace('Court', 'Caurt') });
    },
    { times: 1 },
  );
  await openApp(page, { path: 'packs' });
  await press(page, `Download: ${pack.title.en}`);
  await expect(getVisibleText(page, 'The download arrived damaged')).toBeVisible();

  for (const card of await page.getByTestId(/^pack-/).all()) await press(card, /^Download:/);
  await expect(page.getByText('Downloaded', { exact: true })).toHaveCount(4);
});
