import { expect, it } from 'vitest';

import { emailSchema, signInCodeSchema } from '../../src/api/auth';
import { holderNameSchema } from '../../src/api/certificates';
import { createTextSchema } from '../../src/api/text';

const schemas = {
  email: emailSchema,
  code: signInCodeSchema,
  name: holderNameSchema,
  text: createTextSchema(1, 5),
};

it.each([
  ['email', ' Asha@Example.ORG\n', 'asha@example.org'],
  ['email', 'Asha. Verma @ example. org. ', 'asha.verma@example.org'],
  ['email', '\u200Easha१९८५@example.org\u200B।', 'asha1985@example.org'],
  ['code', '\u200E012–345.', '012345'],
  ['code', 'Enter this code:\n\n012345\n\nIt works once, for 10 minutes.', '012345'],
  ['code', ' 012 345 ', '012345'],
  ['code', '०१२-३४९', '012349'],
  ['name', '  आशा \n देवी ', 'आशा देवी'],
  ['name', 'लक्\u200Dष्मी', 'लक्\u200Dष्मी'],
  ['name', 'क'.repeat(100), 'क'.repeat(100)],
  ['text', ' a😀 ', 'a😀'],
])('normalises the %s %j', (schemaName, input, expected) => {
  expect(schemas[schemaName].parse(input)).toBe(expected);
});

it.each([
  ['email', 'asha@example.org, ravi@example.org'],
  ['email', 'asha@example.org\r\nBcc: ravi@example.org'],
  ['email', 'asha verma@example.org'],
  ['code', '12345'],
  ['code', '1234567'],
  ['code', '123456 or 654321'],
  ['name', '\u200B'],
  ['name', 'Asha\u202E'],
  ['name', 'Asha\0'],
  ['name', 'क'.repeat(101)],
  ['text', '   '],
  ['text', 'a\0'],
  ['text', 'a\uD83D'],
])('refuses the %s %j', (schemaName, input) => {
  expect(schemas[schemaName].safeParse(input).success).toBe(false);
});
