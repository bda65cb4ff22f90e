// Run by readerLimits.test.ts in a process with a capped heap. The argument names the reader.
import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { MAX_FEED_BYTES } from '../../../../server/src/search/wikiClient';
import { parseWikiFeed } from '../../../../server/src/search/wikiFeed';
import {
  createCorruptionArbitrary,
  createMutationArbitrary,
} from '../../../../server/test/support/arbitraries';
import { parsePack } from '../../../../src/services/storage/packRepository';
import '../../../../test/support/seedPropertyTests';
import { createByteSource } from '../../src/attachments/byteSource';
import { BackupError } from '../../src/backup/backupError';
import { createBackupKey } from '../../src/backup/backupKey';
import { collectContents } from '../../src/backup/contents';
import { readBackup } from '../../src/backup/entries';
import { FRAME_TYPES, writeFrames } from '../../src/backup/frames';
import { MAX_FILE_MEGABYTES } from '../../src/register/faults';
import { nodeCryptography } from '../backup/nodeCryptography';
import { buildCase } from '../cases/caseFixtures';
import { planFile, SAMPLE } from '../register/registerFixtures';

const MANIFEST = '{"type":"manifest","createdAt":"2026-09-01T06:00:00.000Z"}';
const PACK = JSON.parse(readFileSync('content/dist/packs/decisions.json', 'utf8'));

/** `read` resolves to whether the input was accepted, and throws only on a fault of the reader. */
const READERS = {
  backup: {
    validInput: { type: 'case', record: buildCase([['filed', '03-01']]) },
    fragments: ['[', '{},', '0,', ' ', 'a'],
    floodLength: 2_000_000,
    *generateLargeInputs() {
      yield '['.repeat(7_500_000) + ']'.repeat(7_500_000);
      yield `[${'{},'.repeat(5_000_000)}0]`;
      // Just within the bracket limit, so this one is parsed.
      yield `${'['.repeat(1_000_000)}${'0,'.repeat(6_500_000)}0${']'.repeat(1_000_000)}`;
    },
    // The frames are sealed correctly, so that the entry reaches the parser behind the checksum.
    async read(text) {
      const key = await createBackupKey(nodeCryptography, {});
      const frames = [MANIFEST, text].map((json) => ({
        type: FRAME_TYPES.entry,
        payload: Buffer.from(json),
      }));
      const parts = [];
      for await (const part of writeFrames(key, frames)) parts.push(part);
      const source = createByteSource(new Uint8Array(Buffer.concat(parts)));
      return collectContents(readBackup(source, key)).catch((error) => {
        if (!(error instanceof BackupError)) throw error;
      });
    },
  },
  pack: {
    validInput: { ...PACK, articles: { en: [PACK.articles.en[0]], hi: [] } },
    fragments: ['[', '{},', '0,', ' ', 'a-'],
    floodLength: 2_000_000,
    read: parsePack,
  },
  register: {
    validInput: SAMPLE,
    fragments: [',', '"', '\n', ' ', '1/', 'a,\n', 'क'],
    floodLength: MAX_FILE_MEGABYTES * 990_000,
    read: (text) => !('code' in planFile(text)),
  },
  wiki: {
    validInput: readFileSync('server/test/fixtures/wiki/hits.xml', 'utf8'),
    fragments: ['<', '<a>', '<item/>', '&amp;', '<!--', ' ', ' a="b"'],
    floodLength: MAX_FEED_BYTES,
    read(xml) {
      try {
        return parseWikiFeed(xml);
      } catch {
        // The parser refuses a feed by throwing.
        return false;
      }
    },
  },
};

/** Small corruptions, then each fragment repeated to `floodLength` bytes at structural offsets. */
function* generateInputs({ validInput, fragments, floodLength, generateLargeInputs }) {
  const isJson = typeof validInput !== 'string';
  const text = isJson ? JSON.stringify(validInput) : validInput;
  yield* fc.sample(createMutationArbitrary(text), 300);
  if (isJson) yield* fc.sample(createCorruptionArbitrary(validInput).map(JSON.stringify), 300);
  const offsets = [text.search(/(?<=\[|<channel>|\n)./), text.search(/(?<="id":"|<title>|\n.*,)./)];
  for (const fragment of fragments) {
    const flood = fragment.repeat(floodLength / Buffer.byteLength(fragment));
    for (const offset of offsets) yield text.slice(0, offset) + flood + text.slice(offset);
  }
  yield* generateLargeInputs?.() ?? [];
}

async function fuzzReader(reader) {
  const counts = { acceptedCount: 0, refusedCount: 0 };
  for (const input of generateInputs(reader)) {
    counts[(await reader.read(input)) ? 'acceptedCount' : 'refusedCount'] += 1;
  }
  process.stdout.write(JSON.stringify(counts));
}

void fuzzReader(READERS[process.argv[2]]);
