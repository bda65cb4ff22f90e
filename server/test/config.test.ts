import { expect, it } from 'vitest';

import { parseConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://arzi@database.test/arzi',
  PUBLIC_URL: 'https://api.arzi.test/',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://mail.test',
  MAIL_FROM: 'Arzi <mail@arzi.test>',
};

it('has safe defaults', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, PORT: '' });
  expect(config).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'https://api.arzi.test',
  });
  for (const name of ['TRUSTED_PROXIES', 'CORS_ORIGINS', 'AI_BASE_URL', 'WIKI_BASE_URL']) {
    expect(config[name]).toBeUndefined();
  }
});

it('names every missing variable', () => {
  const lines = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is required`);
  expect(() => parseConfig({})).toThrow(lines.join('\n'));
});

it('refuses a partial AI configuration', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, AI_API_KEY: 'key' })).toThrow(
    'AI_BASE_URL is required\nAI_TEXT_MODEL is required',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://user:password@database.test'],
  ['HOST', 'two words'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'api.arzi.test'],
  ['AUTH_SECRET', 'too-short'],
  ['SMTP_URL', 'https://mail.test'],
  ['SMTP_URL', 'smtp://user:100%@mail.test'],
  ['MAIL_FROM', 'Arzi'],
  ['TRUSTED_PROXIES', 'true'],
  ['WIKI_BASE_URL', 'file:///wiki'],
  ['AI_DAILY_QUOTA', '-1'],
  ['LOG_LEVEL', 'trace'],
])('names %s, without its value, when it is %s', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...REQUIRED_VARIABLES, [name]: value });
  expect(parseInvalidConfig).toThrow(new RegExp(`^${name}: .*$`));
  expect(parseInvalidConfig).not.toThrow(value);
});
