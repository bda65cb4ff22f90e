import { createHash } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { createBufferedSource, createByteSource } from '../../src/attachments/byteSource';
import { BackupError } from '../../src/backup/backupError';
import { createBackupKey, unlockBackup } from '../../src/backup/backupKey';
import { collectContents } from '../../src/backup/contents';
import { readBackup, writeBackup } from '../../src/backup/entries';
import { FRAME_TYPES, writeFrames } from '../../src/backup/frames';
import { readHeader } from '../../src/backup/header';
import { buildCase } from '../cases/caseFixtures';
import { nodeCryptography } from './nodeCryptography';

const LOW_COST_EXPONENT = 2;
const MANIFEST = { type: 'manifest', createdAt: '2026-09-01T06:00:00.000Z' };
const ATTACHMENT = { type: 'attachment', caseId: 'case', attachmentId: 'receipt' };
const ENTRIES = [
  MANIFEST,
  { type: 'case', record: buildCase([['filed', '03-01']], { title: 'सड़क की मरम्मत' }) },
  { ...ATTACHMENT, chunks: [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5, 6)] },
  { type: 'record', key: 'case:broken', text: '{"title":"\ud800' },
];

async function collectItems(iterable) {
  const items = [];
  for await (const item of iterable) items.push(item);
  return items;
}

function createKey(passphrase) {
  return createBackupKey(nodeCryptography, { passphrase }, LOW_COST_EXPONENT);
}

/** The header, then one part for each frame. */
async function writeParts(passphrase) {
  return collectItems(writeBackup(await createKey(passphrase), ENTRIES));
}

async function* readParts(parts, passphrase) {
  const source = createByteSource(new Uint8Array(Buffer.concat(parts)));
  yield* readBackup(
    source,
    await unlockBackup(nodeCryptography, await readHeader(source), { passphrase }),
  );
}

/** Any error but a `BackupError` fails the test. */
async function findFault(parts, passphrase) {
  try {
    await collectContents(readParts(parts, passphrase));
    return undefined;
  } catch (error) {
    if (error instanceof BackupError) return error.fault;
    throw error;
  }
}

describe.each([
  ['encrypted', 'correct horse battery'],
  ['unencrypted', undefined],
])('an %s file', (_, passphrase) => {
  test('gives back its entries, and shows their text only without a passphrase', async () => {
    const parts = await writeParts(passphrase);
    expect(await collectItems(readParts(parts, passphrase))).toEqual(ENTRIES);
    expect(Buffer.concat(parts).includes('Asha Verma')).toBe(!passphrase);
  });

  test('is reported as truncated at every shorter length', async () => {
    const bytes = Buffer.concat(await writeParts(passphrase));
    for (let length = 0; length < bytes.length; length++) {
      expect(await findFault([bytes.subarray(0, length)], passphrase), `length ${length}`).toBe(
        'truncated',
      );
    }
  }, 120_000);

  test('is reported as damaged after a bit flip in any byte past the signature', async () => {
    const bytes = Buffer.concat(await writeParts(passphrase));
    for (let offset = 0; offset < bytes.length; offset++) {
      const damagedBytes = bytes.with(offset, bytes[offset] ^ (1 << (offset % 8)));
      expect(await findFault([damagedBytes], passphrase), `offset ${offset}`).toBe(
        offset < 8 ? 'notBackup' : 'damaged',
      );
    }
  }, 120_000);

  test('is reported as damaged when a frame is moved, dropped, repeated or from another file', async () => {
    const parts = await writeParts(passphrase);
    const otherParts = await writeParts(passphrase);
    for (let index = 1; index < parts.length - 1; index++) {
      for (const changedParts of [
        parts.toSpliced(index, 2, parts[index + 1], parts[index]),
        parts.toSpliced(index, 1),
        parts.toSpliced(index, 0, parts[index]),
        parts.with(index, otherParts[index]),
        [...parts, parts[index]],
      ]) {
        expect(await findFault(changedParts, passphrase)).toBe('damaged');
      }
    }
  });

  test('is refused after any splice of random bytes', async () => {
    const bytes = Buffer.concat(await writeParts(passphrase));
    const property = fc.asyncProperty(
      fc.nat(bytes.length),
      fc.nat(64),
      fc.uint8Array({ maxLength: 64 }),
      async (offset, removedCount, inserted) => {
        const parts = [bytes.subarray(0, offset), inserted, bytes.subarray(offset + removedCount)];
        fc.pre(!Buffer.concat(parts).equals(bytes));
        expect(['notBackup', 'truncated', 'damaged']).toContain(await findFault(parts, passphrase));
      },
    );
    await fc.assert(property, { numRuns: 300 });
  }, 120_000);
});

test('a passphrase ignores Unicode form and outer spaces, and nothing else', async () => {
  const parts = await writeParts('मेरी अर्\u095Bी Secret');
  expect(await findFault(parts, ' मेरी अर्\u091C\u093Cी Secret ')).toBeUndefined();
  expect(await findFault(parts, 'मेरी अर्\u095Bी secret')).toBe('wrongPassphrase');
  expect(await findFault(parts, '')).toBe('wrongPassphrase');
});

test.each([
  ['format version 2', 8, 2, 'newerFormat'],
  ['a cost above the limit', 9, 30, 'damaged'],
])('a valid header with %s is refused', async (_, offset, value, expectedFault) => {
  const [header, ...frames] = await writeParts('correct horse battery');
  const fields = header.subarray(0, -32).with(offset, value);
  expect(await findFault([fields, createHash('sha256').update(fields).digest(), ...frames])).toBe(
    expectedFault,
  );
});

describe('authentic frames with invalid content', () => {
  async function findContentFault(values) {
    const frames = values.map((value) =>
      value instanceof Uint8Array
        ? { type: FRAME_TYPES.chunk, payload: value }
        : { type: FRAME_TYPES.entry, payload: Buffer.from(JSON.stringify(value)) },
    );
    return findFault(await collectItems(writeFrames(await createKey(), frames)));
  }

  test.each([
    ['a newer case', [{ type: 'case', record: { schemaVersion: 2 } }], 'newerFormat'],
    ['an invalid case', [{ type: 'case', record: { schemaVersion: 1 } }], 'damaged'],
    ['a repeated case', [ENTRIES[1], ENTRIES[1]], 'damaged'],
    [
      'a path as attachment id',
      [{ ...ATTACHMENT, attachmentId: '../packs', byteCount: 1 }, Uint8Array.of(1)],
      'damaged',
    ],
    ['too few bytes', [{ ...ATTACHMENT, byteCount: 2 }, Uint8Array.of(1)], 'damaged'],
    ['too many bytes', [{ ...ATTACHMENT, byteCount: 1 }, Uint8Array.of(1, 2)], 'damaged'],
    ['a chunk without an attachment', [Uint8Array.of(1)], 'damaged'],
  ])('%s is refused', async (_, values, expectedFault) => {
    expect(await findContentFault([MANIFEST, ...values])).toBe(expectedFault);
  });

  test.each([
    ['a record as long as the largest case', '['.repeat(1_000_000), '', undefined],
    ['an unknown field', '', '{},'.repeat(2 ** 20), 'damaged'],
    ['Unicode escapes', '\\u005b'.repeat(2 ** 20 + 1), '', 'damaged'],
  ])('the bracket limit is applied to %s', async (_, text, items, expectedFault) => {
    const entryJson = `{"type":"record","key":"case:a","text":"${text}","extra":[${items}0]}`;
    const frames = [JSON.stringify(MANIFEST), entryJson].map((json) => ({
      type: FRAME_TYPES.entry,
      payload: Buffer.from(json),
    }));
    const parts = await collectItems(writeFrames(await createKey(), frames));
    expect(await findFault(parts)).toBe(expectedFault);
  });

  test('arbitrary JSON and chunks are refused', async () => {
    const values = fc.array(fc.oneof(fc.jsonValue(), fc.uint8Array()), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(values, async (items) => (await findContentFault(items)) === 'damaged'),
    );
  });
});

test('writing and reading never run ahead by more than one attachment', async () => {
  const chunkLength = 100_000;
  const key = await createKey();
  let producedCount = 0;
  function* generateEntries() {
    while (producedCount++ < 10) yield { ...ATTACHMENT, chunks: [new Uint8Array(chunkLength)] };
  }
  const parts = [];
  for await (const part of writeBackup(key, generateEntries())) {
    expect(producedCount).toBeLessThanOrEqual(Math.ceil(parts.push(part) / 2));
  }

  const source = createByteSource(new Uint8Array(Buffer.concat(parts)));
  let readByteCount = 0;
  const read = (offset, length) => {
    readByteCount += length;
    return source.read(offset, length);
  };
  await readBackup({ ...source, read }, key).next();
  expect(Math.round(readByteCount / chunkLength)).toBe(1);
});

test('a file of many small frames is read in a few blocks', async () => {
  const records = Array.from({ length: 300 }, (_, index) => ({
    type: 'record',
    key: `${index}`,
    text: 'x'.repeat(1000),
  }));
  const key = await createKey();
  const parts = await collectItems(writeBackup(key, records));
  const source = createByteSource(new Uint8Array(Buffer.concat(parts)));
  const read = vi.spyOn(source, 'read');
  expect(await collectItems(readBackup(source, key))).toEqual(records);
  expect(read).toHaveBeenCalledTimes(3);
});

test('a buffered source returns the bytes of its source for any sequence of reads', async () => {
  const source = createByteSource(Uint8Array.from({ length: 50 }, (_, index) => index));
  const ranges = fc.array(fc.tuple(fc.nat(source.byteCount), fc.nat(30)));
  await fc.assert(
    fc.asyncProperty(fc.nat(60), ranges, async (bufferLength, readRanges) => {
      const bufferedSource = createBufferedSource(source, bufferLength);
      for (const range of readRanges) {
        expect(await bufferedSource.read(...range)).toEqual(await source.read(...range));
      }
    }),
  );
});
