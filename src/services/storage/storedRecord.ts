import { z } from 'zod';

/** `parse` collects every issue, and those of a longer invalid record could exhaust the heap. */
const MAX_UNCHECKED_LENGTH = 20_000;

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
  schema: z.ZodType<Value>,
  schemaVersion: number,
): DecodedRecord<Value> {
  try {
    const record = JSON.parse(json) as { schemaVersion: number };
    if (record.schemaVersion > schemaVersion) return { reason: 'newer' };
    const isDamaged = json.length > MAX_UNCHECKED_LENGTH && !z.validate(schema, record);
    return isDamaged ? { reason: 'damaged' } : { value: schema.parse(record) };
  } catch {
    return { reason: 'damaged' };
  }
}
