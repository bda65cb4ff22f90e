import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { attachmentSchema } from '../attachments/attachmentSchema';
import type { Bytes, ByteSource } from '../attachments/byteSource';
import { CASE_SCHEMA_VERSION, caseSchema } from '../cases/caseSchema';
import { parseUntrusted } from '../parseUntrusted';
import { BackupError } from './backupError';
import type { BackupKey, ProgressListener } from './backupKey';
import { type Frame, FRAME_TYPES, readFrames, writeFrames } from './frames';

/**
 * Above the byte limit of a stored case. `JSON.parse` allocates about 60 bytes for each array or
 * object, so a frame full of brackets would exhaust the heap.
 */
const MAX_BRACKET_COUNT = 2 ** 20;

/** Counts every "[" and "{", those inside strings included, and stops at the limit. */
function isWithinBracketLimit(json: string): boolean {
  if (json.length <= MAX_BRACKET_COUNT) return true;
  const bracketPattern = /[[{]/g;
  let bracketCount = 0;
  while (bracketCount <= MAX_BRACKET_COUNT && bracketPattern.test(json)) bracketCount += 1;
  return bracketCount <= MAX_BRACKET_COUNT;
}

/** The restore parses this text in turn, and Unicode escapes hide its brackets in the entry. */
const recordTextSchema = z.string().refine(isWithinBracketLimit);

const dataEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('manifest'), createdAt: z.iso.datetime() }),
  z.object({ type: z.literal('case'), record: caseSchema }),
  /** Any other stored value, or a case that could not be parsed, exactly as it was stored. */
  z.object({ type: z.literal('record'), key: z.string(), text: recordTextSchema }),
]);

const entrySchema = z.discriminatedUnion('type', [
  dataEntrySchema,
  /** Chunk frames with a total of `byteCount` bytes follow. */
  z.object({
    type: z.literal('attachment'),
    caseId: z.string(),
    attachmentId: attachmentSchema.shape.id,
    byteCount: attachmentSchema.shape.byteCount,
  }),
]);

const newerCaseEntrySchema = z.object({
  record: z.object({ schemaVersion: z.number().gt(CASE_SCHEMA_VERSION) }),
});

export interface AttachmentEntry {
  type: 'attachment';
  caseId: string;
  attachmentId: string;
  chunks: Bytes[];
}

export type BackupEntry = z.infer<typeof dataEntrySchema> | AttachmentEntry;

function encodeEntry(entry: z.infer<typeof entrySchema>): Frame {
  // Parsing first guarantees that the reader accepts whatever is written.
  return {
    type: FRAME_TYPES.entry,
    payload: utf8ToBytes(JSON.stringify(entrySchema.parse(entry))),
  };
}

function decodeEntry(payload: Bytes): z.infer<typeof entrySchema> {
  const json = new TextDecoder().decode(payload);
  if (!isWithinBracketLimit(json)) {
    throw new BackupError('damaged', `An entry has over ${MAX_BRACKET_COUNT} opening brackets`);
  }
  let value: unknown;
  try {
    value = JSON.parse(json);
    return parseUntrusted(entrySchema, value, json.length);
  } catch {
    throw newerCaseEntrySchema.safeParse(value).success
      ? new BackupError('newerFormat', `A case has a schemaVersion above ${CASE_SCHEMA_VERSION}`)
      : new BackupError('damaged', 'An entry does not match its schema');
  }
}

async function* encodeEntries(
  entries: Iterable<BackupEntry> | AsyncIterable<BackupEntry>,
): AsyncGenerator<Frame> {
  for await (const entry of entries) {
    if (entry.type === 'attachment') {
      const { chunks, ...fields } = entry;
      const byteCount = chunks.reduce((sum, { length }) => sum + length, 0);
      yield encodeEntry({ ...fields, byteCount });
      for (const payload of chunks) yield { type: FRAME_TYPES.chunk, payload };
    } else {
      yield encodeEntry(entry);
    }
  }
}

/** Yields the file in parts, and takes each entry only when the previous one is written. */
export function writeBackup(
  key: BackupKey,
  entries: Iterable<BackupEntry> | AsyncIterable<BackupEntry>,
): AsyncGenerator<Bytes> {
  return writeFrames(key, encodeEntries(entries));
}

/** Holds at most one attachment in memory. Throws a `BackupError` for an invalid file. */
export async function* readBackup(
  source: ByteSource,
  key: BackupKey,
  onProgress?: ProgressListener,
): AsyncGenerator<BackupEntry> {
  let attachment: AttachmentEntry | undefined;
  let remainingByteCount = 0;
  for await (const { type, payload } of readFrames(source, key, onProgress)) {
    if (type !== (remainingByteCount === 0 ? FRAME_TYPES.entry : FRAME_TYPES.chunk)) {
      throw new BackupError('damaged', `Unexpected frame type ${type}`);
    }
    if (attachment && type === FRAME_TYPES.chunk) {
      attachment.chunks.push(payload);
      remainingByteCount -= payload.length;
      if (remainingByteCount < 0) break;
      if (remainingByteCount === 0) yield attachment;
      continue;
    }
    const entry = decodeEntry(payload);
    if (entry.type === 'attachment') {
      const { byteCount, ...fields } = entry;
      attachment = { ...fields, chunks: [] };
      remainingByteCount = byteCount;
    } else {
      yield entry;
    }
  }
  if (remainingByteCount !== 0) {
    throw new BackupError('damaged', "An attachment's chunks do not add up to its byteCount");
  }
}
