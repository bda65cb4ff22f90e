import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { searchWiki } from '../../src/search/wikiClient';
import { startProcess } from '../support/processes';

const DOKUWIKI_DIRECTORY = '/usr/share/dokuwiki';
const DATA_DIRECTORIES = 'attic cache index locks log media media_attic media_meta meta tmp'.split(
  ' ',
);

/** Serves the fixture pages from a temporary directory; the system's configuration is not read. */
async function startDokuWiki(settings = {}) {
  if (!existsSync(DOKUWIKI_DIRECTORY)) {
    throw new Error(
      'These tests need the Debian packages dokuwiki, php-cli, php-xml and php-mbstring',
    );
  }
  const directory = mkdtempSync(path.join(tmpdir(), 'arzi-wiki-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const name of ['conf', ...DATA_DIRECTORIES]) mkdirSync(path.join(directory, name));
  cpSync(new URL('../fixtures/wiki/pages', import.meta.url), `${directory}/pages`, {
    recursive: true,
  });

  const allSettings = { savedir: directory, useacl: 0, updatecheck: 0, dnslookups: 0, ...settings };
  const assignments = Object.entries(allSettings).map(
    ([name, value]) => `$conf['${name}'] = '${value}';`,
  );
  writeFileSync(`${directory}/conf/local.php`, `<?php ${assignments.join('\n')}`);
  writeFileSync(`${directory}/prepend.php`, `<?php define('DOKU_CONF', __DIR__ . '/conf/');`);

  const phpOptions = ['-d', `auto_prepend_file=${directory}/prepend.php`, '-d', 'display_errors=0'];
  execFileSync('php', [...phpOptions, `${DOKUWIKI_DIRECTORY}/bin/indexer.php`, '-q'], {
    stdio: 'pipe',
  });
  const php = startProcess('php', [...phpOptions, '-S', '127.0.0.1:0', '-t', DOKUWIKI_DIRECTORY]);
  const [url] = await php.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  const searchPages = (query) => searchWiki(url, query, 30_000);
  const searchTitles = async (query) => (await searchPages(query)).map(({ title }) => title);
  return { url, searchPages, searchTitles };
}

it.each([0, 1])('returns headings, summaries and links with useheading=%i', async (useheading) => {
  const wiki = await startDokuWiki({ useheading });
  const url = `${wiki.url}/doku.php?id=guide:first_appeal`;
  expect(await wiki.searchPages('first appeal')).toEqual([
    {
      id: url,
      url,
      title: 'Filing a first appeal',
      summary: expect.stringMatching(/^A first .* & the receipt/),
    },
    expect.objectContaining({ title: 'Reply deadline' }),
  ]);
});

it.each([
  ['प्रथम अपील', ['प्रथम अपील']],
  ['करें', ['प्रथम अपील']],
  ['senior offic', ['Filing a first appeal']],
  ['-senior or "officer" @appeal', ['Filing a first appeal']],
  ['nonexistentword', []],
])('finds the pages for %s', async (query, expectedTitles) => {
  expect(await (await startDokuWiki()).searchTitles(query)).toEqual(expectedTitles);
});

it('fails when the wiki disables its feed', async () => {
  const wiki = await startDokuWiki({ disableactions: 'rss' });
  await expect(wiki.searchPages('appeal')).rejects.toMatchObject({ code: 'upstreamFailed' });
});
