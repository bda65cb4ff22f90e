import { z } from 'zod/mini';

/** `parse` collects every issue, and those of a longer invalid value could exhaust the heap. */
const MAX_UNCHECKED_LENGTH = 20_000;

/** `schema.parse` in bounded memory, for a `value` read from `jsonLength` characters of JSON. */
export function parseUntrusted<Value>(
  schema: z.core.$ZodType<Value>,
  value: unknown,
  jsonLength: number,
): Value {
  if (jsonLength > MAX_UNCHECKED_LENGTH && !z.validate(schema, value)) {
    throw new TypeError(`The value of jsonLength ${jsonLength} does not match its schema`);
  }
  return z.parse(schema, value);
}
