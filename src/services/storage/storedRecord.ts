import { parseUntrusted } from '@arzi/core/parseUntrusted';
import type { z } from 'zod/mini';

/** `newer`: written by a later release. `damaged`: not valid in the version that it declares. */
export type UnreadableReason = 'newer' | 'damaged';

export type DecodedRecord<Value> = { value: Value } | { reason: UnreadableReason };

/** A write refused by one of the app's own rules, as opposed to a failure of the device. */
export class WriteRefusedError extends Error {
  constructor(
    readonly reason: 'caseTooLarge' | 'newerFormat',
    message: string,
  ) {
    super(message);
  }
}

export function decodeRecord<Value>(
  json: string,
  schema: z.core.$ZodType<Value>,
  schemaVersion: number,
): DecodedRecord<Value> {
  try {
    const record = JSON.parse(json) as { schemaVersion: number };
    if (record.schemaVersion > schemaVersion) return { reason: 'newer' };
    return { value: parseUntrusted(schema, record, json.length) };
  } catch {
    return { reason: 'damaged' };
  }
}
