import { enterText, expect, getVisibleText, goOffline, openApp, press, test } from './support/app';

const ARTICLE_TITLE = /^How to file a first appeal/;
const EMPTY_BOOKMARKS_TEXT = 'Bookmark articles to find them here';
const OFFLINE_NOTE = 'Live results need a connection';

test('acceptance 5: offline, a search shows only curated results with the connection note', async ({
  page,
}) => {
  await openApp(page);
  await goOffline(page);
  await press(page, 'Topics', 'tab');
  await press(page, 'Search the Act, guides and decisions');
  await page.getByRole('searchbox').fill('first appeal');

  await expect(page.getByRole('heading', { name: 'Curated' })).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_NOTE)).toBeVisible();
  await expect(page.getByText('Live wiki')).toHaveCount(0);

  await press(page, ARTICLE_TITLE);
  await expect(page.getByRole('heading', { name: 'Official sources' })).toBeVisible();
  await press(page, 'Go back');
  await page.context().setOffline(false);
  await expect(page.getByText(OFFLINE_NOTE)).toHaveCount(0);
});

test('acceptance 6: removing the only bookmark shows the empty state', async ({ page }) => {
  await openApp(page, { path: 'topics' });
  await press(page, /^Appeals First appeal/);
  await press(page, ARTICLE_TITLE);
  await press(page, 'Bookmark');
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();

  await page.goto('/topics');
  await press(page, 'Bookmarks');
  await press(page, 'Remove bookmark: How to file a first appeal');
  await expect(getVisibleText(page, EMPTY_BOOKMARKS_TEXT)).toBeVisible();
});

test('a swipe removes a bookmark without opening its article', async ({ page }) => {
  const bookmarks = [{ articleId: 'first-appeal', savedAt: '2026-04-01T06:00:00.000Z' }];
  await openApp(page, {
    path: 'bookmarks',
    records: { bookmarks: { schemaVersion: 1, bookmarks } },
  });
  const { y, height } = await page.getByRole('button', { name: ARTICLE_TITLE }).boundingBox();
  await page.mouse.move(330, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(getVisibleText(page, EMPTY_BOOKMARKS_TEXT)).toBeVisible();
});

test('the calculator follows from a deadline article', async ({ page }) => {
  await openApp(page, { path: 'article/reply-deadline' });
  await press(page, 'Calculate a deadline');
  await enterText(page, 'Date the request reached the office', '2026-03-01');
  await press(page, 'Filed via an assistant PIO (APIO)', 'checkbox');
  await expect(page.getByRole('heading', { name: '5 Apr 2026' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '5 May 2026' })).toBeVisible();
});
