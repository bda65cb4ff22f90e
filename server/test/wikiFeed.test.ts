import fc from 'fast-check';
import { expect, it } from 'vitest';

import { liveResultListSchema } from '@arzi/core/api/search';

import { parseWikiFeed } from '../src/search/wikiFeed';
import { readFixture } from './support/files';
import { createMutationArbitrary } from './support/arbitraries';

const readFeed = (name) => readFixture(`wiki/${name}.xml`).toString();
const createFeed = (items) => `<rss><channel><title>Wiki</title>${items.join('')}</channel></rss>`;
const createItem = (link, description = '') =>
  `<item><title>2005</title><link>${link}</link><description>${description}</description></item>`;

it.each(['hits', 'hits-useheading', 'hits-release-2026'])(
  'reads headings and text from %s',
  (name) => {
    const results = parseWikiFeed(readFeed(name));
    expect(results.map(({ title }) => title)).toEqual(['Filing a first appeal', 'Reply deadline']);
    expect(results[0].summary).toMatch(/^A first appeal goes .* request & the .* <b>this<\/b> is/);
    expect(results[0].url).toMatch(/doku\.php\?id=guide:first_appeal$/);
  },
);

it('reads a feed with one item and a feed with none', () => {
  expect(parseWikiFeed(readFeed('hindi'))).toMatchObject([
    { title: 'प्रथम अपील', summary: 'सूचना 30 दिनों में न मिले तो प्रथम अपील करें।' },
  ]);
  expect(parseWikiFeed(readFeed('no-hits'))).toEqual([]);
});

it('skips repeated links and links that are not web addresses', () => {
  const url = 'https://wiki.test/a';
  const feed = createFeed(['javascript:void(0)', '', url, url].map((link) => createItem(link)));
  expect(parseWikiFeed(feed)).toEqual([{ id: url, url, title: '2005', summary: '' }]);
});

it('bounds the number and length of results', () => {
  const items = Array.from({ length: 30 }, (_, index) =>
    createItem(`https://wiki.test/${index}`, `PIO&#039;s duty\n${'a'.repeat(1_000)}`),
  );
  const results = parseWikiFeed(createFeed(items));
  expect(results).toHaveLength(20);
  expect(results[0]).toMatchObject({ title: "PIO's duty", summary: `${'a'.repeat(299)}…` });
});

it('gives valid results or throws for any corruption of a feed', () => {
  let parsedCount = 0;
  fc.assert(
    fc.property(createMutationArbitrary(readFeed('hits')), (xml) => {
      let results;
      try {
        results = parseWikiFeed(xml);
      } catch {
        return;
      }
      parsedCount += 1;
      expect(liveResultListSchema.parse(results)).toEqual(results);
      for (const { title, summary } of results) expect(title + summary).not.toMatch(/[\0\p{Cs}]/u);
    }),
    { numRuns: 1_000 },
  );
  expect(parsedCount).toBeGreaterThan(50);
});
