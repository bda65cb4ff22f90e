import catalogue from '@arzi/content/guide/catalogue.en.json';
import dailyCards from '@arzi/content/guide/daily-cards.en.json';
import { TOPICS } from '@arzi/core/guide/article';
import { LANGUAGES } from '@arzi/core/language';
import { act, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import MarkdownIt from 'markdown-it';
import { Linking } from 'react-native';

import { TRANSLATION_LOADERS } from '@/i18n/i18n';

import { setOnline } from '../fakes/fakeNetInfo';
import { findHeading } from '../support/queries';
import { advanceTime, press, readStoredRecord, renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const FIRST_APPEAL_TITLE = 'How to file a first appeal';
const SECOND_APPEAL_TITLE = 'How to file a second appeal';

beforeEach(() => setOnline(false));

describe('browsing', () => {
  test('a topic leads to an article, its links, its sources and its action', async () => {
    await renderApp({ path: 'topics' });
    await press(/^Appeals/);
    await press(new RegExp(FIRST_APPEAL_TITLE));
    expect(await screen.findByText('Not legal advice')).toBeOnTheScreen();
    await press(/rtionline\.gov\.in/, 'link');
    expect(openURL).toHaveBeenCalledWith('https://rtionline.gov.in/guidelines.php?appeal');

    await press('second appeal', 'link');
    expect(await findHeading(SECOND_APPEAL_TITLE)).toBeOnTheScreen();
    await press('Go back');
    expect(await findHeading(FIRST_APPEAL_TITLE)).toBeOnTheScreen();
    await press(new RegExp(catalogue.find(({ id }) => id === 'first-appeal-deadlines').title));
    await press('Calculate a deadline');
    expect(await findHeading('Deadline calculator')).toBeOnTheScreen();
  });

  test('the daily card changes at midnight and opens its article', async () => {
    await renderApp({ now: '2027-01-01T23:50' });
    expect(await screen.findByText(dailyCards[0].text)).toBeOnTheScreen();
    await advanceTime(10 * 60_000);
    expect(screen.getByText(dailyCards[1].text)).toBeOnTheScreen();
    await press(/Today’s card · 2 January/);
    const { title } = catalogue.find(({ id }) => id === dailyCards[1].articleId);
    expect(await findHeading(title)).toBeOnTheScreen();
  });

  test.each([
    ['authority', 'pio-duties'],
    ['citizen', 'who-is-covered'],
  ])('for the role %s, the authorities topic starts with %s', async (role, articleId) => {
    await renderApp({ path: 'topic/authorities', profile: { role } });
    const [firstCard] = await screen.findAllByRole('button', { name: /min read/ });
    const { title } = catalogue.find(({ id }) => id === articleId);
    expect(within(firstCard).getByText(title)).toBeOnTheScreen();
  });

  test('decisions filter by forum and section together', async () => {
    await renderApp({ path: 'topic/decisions' });
    await press(/^High Courts/, 'radio');
    await press('Section 24', 'radio');
    const decisions = catalogue.filter(({ decision }) => decision);
    const expectedEntries = decisions.filter(
      ({ decision, sections }) => decision.forum === 'highCourt' && sections.includes('24'),
    );
    expect(expectedEntries.length).toBeGreaterThan(0);
    expect(decisions.filter(({ title }) => screen.queryByText(title))).toEqual(expectedEntries);

    await press('Commissions 0', 'radio');
    await press('Clear filters');
    expect(screen.getByRole('radio', { name: `All ${decisions.length}` })).toBeChecked();
  });

  test.each(['article/unknown', 'topic/unknown'])('the link %s offers a search', async (path) => {
    await renderApp({ path });
    await press('Search the guide');
    expect(await screen.findByText('Try searching for')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  test('keeps "8(1)(c)" as typed', async () => {
    await renderApp({ path: 'article/exemption-courts-and-legislatures' });
    const body = await screen.findByTestId('markdown-body');
    expect(body).toHaveTextContent('8(1)(c)', { exact: false });
    expect(body).not.toHaveTextContent(/©/);
  });

  test('copies quoted wording with its paragraphs, and reports a refused copy', async () => {
    await renderApp({ path: 'article/first-request' });
    await press('Copy wording');
    expect(setStringAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^To the Public Information Officer.*\n\nSubject: /),
    );
    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    jest.mocked(setStringAsync).mockResolvedValueOnce(false);
    await press('Copy wording');
    expect(await screen.findByText(/Could not copy/)).toBeOnTheScreen();
  });

  test('cites a decision by case name, court, date and citation', async () => {
    await renderApp({ path: 'article/bhagat-singh-v-cic' });
    expect(await screen.findByText('3 December 2007')).toBeOnTheScreen();
    await press('Copy citation');
    expect(setStringAsync).toHaveBeenLastCalledWith(
      'Bhagat Singh v. Chief Information Commissioner, High Court of Delhi, 3 December 2007, 146 (2008) DLT 385',
    );
  });

  test('omits the citation of a decision that has none', async () => {
    const { id, decision } = catalogue.find((entry) => entry.decision && !entry.decision.citation);
    await renderApp({ path: `article/${id}` });
    expect(await screen.findByText(decision.caseName)).toBeOnTheScreen();
    expect(screen.queryByText('Citation')).toBeNull();
  });

  test.each(LANGUAGES)(
    'renders all its text, for every bundled article in %s',
    async (language) => {
      const parser = new MarkdownIt();
      const copyLabel = (await TRANSLATION_LOADERS[language]()).guide.copy.label;
      // Icons are private-use characters.
      const normalizeText = (text) => text.replace(/[\s\p{Private_Use}]/gu, '');
      const articles = TOPICS.flatMap((topic) =>
        jest.requireActual(`@arzi/content/guide/articles/${topic}.${language}.json`),
      );
      expect(articles).toHaveLength(catalogue.filter(({ packId }) => !packId).length);
      await renderApp({ path: `article/${articles[0].id}`, profile: { language } });
      const consoleError = jest.spyOn(console, 'error');

      for (const { id, body } of articles) {
        const [, openLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
        await act(async () => openLink({ url: `arzi://article/${id}` }));
        // The `info` of an ordered list item is its number.
        const tokens = parser.parse(body, {}).flatMap((token) => token.children ?? token);
        const expectedText = tokens
          .map(
            ({ type, info, content }) =>
              ({ list_item_open: info, blockquote_close: copyLabel })[type] ?? content,
          )
          .join('');
        expect(await screen.findByTestId('markdown-body')).toHaveTextContent(expectedText, {
          normalizer: normalizeText,
        });
      }
      expect(consoleError).not.toHaveBeenCalled();
      consoleError.mockRestore();
    },
    600_000,
  );
});

describe('bookmarks', () => {
  const storedBookmarks = {
    schemaVersion: 1,
    bookmarks: [
      { articleId: 'second-appeal', savedAt: '2026-04-03T06:00:00.000Z' },
      { articleId: 'first-appeal', savedAt: '2026-04-02T06:00:00.000Z' },
      { articleId: 'unknown-article', savedAt: '2026-04-01T06:00:00.000Z' },
    ],
  };
  const renderBookmarks = () =>
    renderApp({ path: 'bookmarks', records: { bookmarks: storedBookmarks } });

  test('survive a relaunch', async () => {
    const services = await renderApp({ path: 'article/first-appeal' });
    await press('Bookmark');
    screen.unmount();
    await renderApp({ services, path: 'more' });
    await press(/^Bookmarks/);
    await press(new RegExp(`^${FIRST_APPEAL_TITLE}`));
    await press('Remove bookmark');
    await press('Go back');
    expect(await screen.findByText('Bookmark articles to find them here')).toBeOnTheScreen();
  });

  test('undo restores the original order, and an unknown article id is kept', async () => {
    const services = await renderBookmarks();
    await press(`Remove bookmark: ${FIRST_APPEAL_TITLE}`);
    expect(screen.queryByText(FIRST_APPEAL_TITLE)).toBeNull();
    await press('Undo');
    expect(screen.getByText(FIRST_APPEAL_TITLE)).toBeOnTheScreen();
    expect(readStoredRecord(services, 'bookmarks')).toEqual(storedBookmarks);
  });

  test('a failed removal is reported and keeps the bookmark', async () => {
    const services = await renderBookmarks();
    await screen.findByText(FIRST_APPEAL_TITLE);
    services.keyValueStore.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await press(`Remove bookmark: ${FIRST_APPEAL_TITLE}`);
    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByText(FIRST_APPEAL_TITLE)).toBeOnTheScreen();
  });
});
