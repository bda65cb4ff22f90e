import catalogue from '@arzi/content/guide/catalogue.en.json';
import dailyCards from '@arzi/content/guide/daily-cards.en.json';
import { calculateReplyDeadline } from '@arzi/core/deadlines/replyDeadline';
import { TOPICS } from '@arzi/core/guide/article';
import { LANGUAGES } from '@arzi/core/language';
import { act, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import MarkdownIt from 'markdown-it';
import { Linking } from 'react-native';

import { RESOURCES } from '@/i18n/i18n';

import { setOnline } from '../fakes/fakeNetInfo';
import { advanceTime, enterText, press, readStoredRecord, renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const SEARCH_LABEL = 'Search the Act, guides and decisions';
const FIRST_APPEAL_TITLE = 'How to file a first appeal';
const SECOND_APPEAL_TITLE = 'How to file a second appeal';

const findHeading = (name) => screen.findByRole('heading', { name });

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
      const copyLabel = RESOURCES[language].guide.copy.label;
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

describe('search', () => {
  test('waits for 2 characters and for 300 ms without typing', async () => {
    await renderApp({ path: 'search' });
    await screen.findByText('Try searching for');
    await enterText(SEARCH_LABEL, ' f ');
    await advanceTime(300);
    expect(screen.getByText('Type at least 2 characters.')).toBeOnTheScreen();

    await enterText(SEARCH_LABEL, 'first');
    await advanceTime(200);
    await enterText(SEARCH_LABEL, 'first appeal');
    await advanceTime(299);
    expect(screen.queryByText('Curated')).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('Curated')).toBeOnTheScreen();
    expect(screen.getByText('Live results need a connection')).toBeOnTheScreen();
  });

  test('highlights matches, and shows further results on request', async () => {
    await renderApp({ path: 'search' });
    await enterText(SEARCH_LABEL, 'pratham apeel');
    const title = await screen.findByText(FIRST_APPEAL_TITLE);
    expect(within(title).getByText('first appeal')).toHaveStyle({ backgroundColor: '#FEF3C7' });
    expect(screen.getAllByText(/min read/)).toHaveLength(5);
    await press(/^Show \d+ more/);
    const resultCount = screen.getAllByText(/min read/).length;
    expect(screen.getByText(`${resultCount} articles`)).toBeOnTheScreen();
  });

  test('offers suggestions when nothing is found', async () => {
    await renderApp({ path: 'search' });
    await enterText(SEARCH_LABEL, 'zzqqxx');
    expect(await screen.findByText('Nothing found in the guide')).toBeOnTheScreen();
    await press(jest.requireActual('@arzi/content/guide/search-index.json').suggestions.en[0]);
    expect(await screen.findByText('Curated')).toBeOnTheScreen();
  });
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

describe('the deadline calculator', () => {
  test('counts 48 hours from the time of receipt', async () => {
    await renderApp({ path: 'topic/deadlines' });
    await press(/^Deadline calculator/);
    await enterText('Date the request reached the office', '2026-04-18');
    expect(await findHeading('18 May 2026')).toBeOnTheScreen();
    await press('Life or liberty', 'checkbox');
    await enterText('Time it reached the office (optional)', '16:30');
    expect(await findHeading('20 Apr 2026, 4:30 pm')).toBeOnTheScreen();
  });

  test('shows no deadline until an impossible date is corrected', async () => {
    await renderApp({ path: 'calculator' });
    await press('First appeal', 'radio');
    await enterText('Date the first appeal was filed', '2026-03-10');
    await enterText('Date you got the order (optional)', '2026-03-01');
    expect(screen.getByText(/1 March 2026 cannot come before/)).toBeOnTheScreen();
    expect(screen.queryByText('Your deadlines')).toBeNull();
    await enterText('Date you got the order (optional)', '2026-04-01');
    expect(await findHeading('30 Jun 2026')).toBeOnTheScreen();
  });

  test('a tracked case keeps the flags and the fee pause, and refuses a later filing', async () => {
    const services = await renderApp({ path: 'calculator' });
    await enterText('Date the request reached the office', '2026-04-01');
    await press('Filed via an assistant PIO (APIO)', 'checkbox');
    await press('Add a transfer or a further fee');
    await enterText('Date the fee notice was sent (optional)', '2026-04-05');
    await enterText('Date the fee was paid (optional)', '2026-04-15');
    expect(await findHeading('16 May 2026')).toBeOnTheScreen();

    await press(/^Track it in the Case Desk/);
    await enterText('Public authority', 'Central Public Works Department');
    await enterText('Date of filing', '2026-04-02');
    await press('Save to Case Desk');
    expect(await screen.findByText(/1 April 2026 cannot come before/)).toBeOnTheScreen();
    await enterText('Date of filing', '2026-03-28');
    await press('Save to Case Desk');

    const key = [...services.keyValueStore.entries.keys()].find((name) => name.startsWith('case:'));
    expect(calculateReplyDeadline(readStoredRecord(services, key)).date).toBe('2026-05-16');
  });

  test('an officer tracks a request as incoming, from its date of receipt', async () => {
    await renderApp({ path: 'calculator', profile: { role: 'authority' } });
    await enterText('Date the request reached the office', '2026-04-01');
    await press(/^Track it in the Case Desk/);
    expect(await screen.findByLabelText('Date of receipt')).toHaveDisplayValue('2026-04-01');
  });

  test('offers to track only dates that a case can hold', async () => {
    await renderApp({ path: 'calculator' });
    await press('First appeal', 'radio');
    await enterText('Date you got the order (optional)', '2026-04-01');
    expect(screen.getByText(/cannot be saved as a case yet/)).toBeOnTheScreen();
    await enterText('Date the first appeal was filed', '2026-03-10');
    expect(screen.getByText('Track it in the Case Desk')).toBeOnTheScreen();
    await enterText('Date you got the order (optional)', '2026-04-20');
    expect(screen.queryByText('Track it in the Case Desk')).toBeNull();
  });
});
