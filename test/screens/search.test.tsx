import { act, screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createDeferredReply, createErrorReply, createFakeApi } from '../fakes/fakeApi';
import { setOnline } from '../fakes/fakeNetInfo';
import { advanceTime, enterText, press, renderApp } from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

describe('curated results', () => {
  const SEARCH_LABEL = 'Search the Act, guides and decisions';
  const FIRST_APPEAL_TITLE = 'How to file a first appeal';

  beforeEach(() => setOnline(false));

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

describe('live results', () => {
  const RESULT = {
    id: 'hearing',
    title: 'The **hearing**',
    summary: '<b>Take</b> the [receipt](https://wiki.test/receipt)',
    url: 'https://wiki.test/hearing',
  };

  async function enterQuery(query) {
    await enterText((await screen.findByRole('searchbox')).props.placeholder, query);
    await advanceTime(300);
  }

  async function startSearch(handler) {
    const { api, services } = createFakeApi({ isSignedIn: true });
    api.onGet('/search').reply(handler);
    await renderApp({ services, path: 'search' });
    await enterQuery('first appeal');
    await screen.findByText('Curated');
    return api;
  }

  test('curated results do not wait, and live results are labelled plain text', async () => {
    const reply = createDeferredReply();
    const api = await startSearch(reply.handler);
    await act(async () => reply.respond(200, [RESULT]));
    expect(await screen.findByText(RESULT.summary)).toBeOnTheScreen();
    expect(screen.getByText('Not reviewed by Arzi')).toBeOnTheScreen();
    expect(api.history.get).toMatchObject([{ params: { q: 'first appeal' }, timeout: 8000 }]);
    expect(api.history.get[0].headers.Authorization).toBeUndefined();
    await press(RESULT.title, 'link');
    expect(openURL).toHaveBeenCalledWith(RESULT.url);

    await setOnline(false);
    expect(screen.getByText('Live results need a connection')).toBeOnTheScreen();
    expect(screen.queryByText('Live wiki')).toBeNull();
  });

  test('the response to an older query is dropped', async () => {
    const firstReply = createDeferredReply();
    const api = await startSearch(firstReply.handler);
    api.onGet('/search').reply(200, []);
    await enterQuery('fee');
    await screen.findByText('The wiki has no page with these words.');
    await act(async () => firstReply.respond(200, [RESULT]));
    await advanceTime(1000);
    expect(screen.queryByText(RESULT.title)).toBeNull();
    expect(api.history.get[0].signal.aborted).toBe(true);
  });

  test.each([
    ['an upstream timeout', createErrorReply('upstreamTimeout')],
    ['a result that is not a web link', () => [200, [{ ...RESULT, url: 'tel:100' }]]],
  ])('%s leaves the curated results, and can be retried', async (_, handler) => {
    const api = await startSearch(handler);
    await screen.findByText('Live results are unavailable right now.');
    expect(screen.queryByText('Live wiki')).toBeNull();
    api.onGet('/search').reply(200, [RESULT]);
    await press('Try again');
    expect(await screen.findByText(RESULT.title)).toBeOnTheScreen();
  });

  test('a server without a wiki shows neither the group nor an error', async () => {
    await startSearch(createErrorReply('notConfigured'));
    await waitFor(() => expect(screen.queryByText('Live wiki')).toBeNull());
    expect(screen.queryByText(/^Live results/)).toBeNull();
  });
});
