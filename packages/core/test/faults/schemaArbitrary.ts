import fc from 'fast-check';
import { z } from 'zod';

import { addCalendarDays } from '../../src/dates/calendarDate';

const EXTREME_DATES = ['0000-01-01', '0001-01-01', '1900-01-01', '2999-12-31', '9999-12-31'];

/** Few enough that ids collide and references resolve. */
const TEXTS = [
  '',
  ' ',
  'a',
  'b',
  'MH',
  'constructor',
  '__proto__',
  '-1',
  '1e999',
  '\ud800',
  'सूचना\n<b>',
];

const dateArbitrary = fc.nat(40).map((offset) => addCalendarDays('2026-03-01', offset * 5));

function createStringArbitrary({ format, pattern, allOf = [] }) {
  const patterns = [{ pattern }, ...allOf]
    .flatMap((part) => part.pattern ?? [])
    .map((source) => new RegExp(source));
  if (format === 'date') {
    const validDates = EXTREME_DATES.filter((date) => patterns.every((regex) => regex.test(date)));
    return fc.oneof({ weight: 12, arbitrary: dateArbitrary }, fc.constantFrom(...validDates));
  }
  if (format === 'date-time') {
    return fc
      .oneof(dateArbitrary, fc.constantFrom(...EXTREME_DATES))
      .map((date) => `${date}T23:59:59Z`);
  }
  return patterns[0] ? fc.stringMatching(patterns[0]) : fc.constantFrom(...TEXTS);
}

function createArbitrary(node) {
  if ('const' in node) return fc.constant(node.const);
  if (node.enum) return fc.constantFrom(...node.enum);
  const variants = node.anyOf ?? node.oneOf;
  if (variants) return fc.oneof(...variants.map(createArbitrary));
  switch (node.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.constantFrom(node.minimum, node.maximum);
    case 'number':
      return fc.constantFrom(0, 1, 2, 40, -1, 0.1, Number.MAX_VALUE);
    case 'string':
      return createStringArbitrary(node);
    case 'array':
      return fc.array(createArbitrary(node.items), { maxLength: node.items.oneOf ? 10 : 3 });
    case 'object':
      return node.properties
        ? fc.record(
            Object.fromEntries(
              Object.entries(node.properties).map(([name, child]) => [
                name,
                createArbitrary(child),
              ]),
            ),
            { requiredKeys: node.required ?? [] },
          )
        : fc.dictionary(
            createArbitrary(node.propertyNames),
            createArbitrary(node.additionalProperties),
            { maxKeys: 3 },
          );
    default:
      throw new Error(`Unsupported JSON Schema node: ${JSON.stringify(node)}`);
  }
}

/** Any value that `schema` accepts, whether or not the app could produce it. */
export function createSchemaArbitrary(schema) {
  return fc.noBias(createArbitrary(z.toJSONSchema(schema))).map((value) => schema.parse(value));
}
