import { readFileSync } from 'node:fs';

import { getCaseFacts, getCurrentOffice } from '../../src/cases/caseFacts';
import { readRegister } from '../../src/register/planImport';

export const SAMPLE = readFileSync(new URL('../fixtures/register.csv', import.meta.url), 'utf8');
export const NOW = { date: '2026-12-31', time: '10:00' };
export const OPTIONS = {
  direction: 'outgoing',
  level: 'central',
  language: 'en',
  now: NOW,
  createdAt: '2026-12-31T04:30:00.000Z',
};

/** `content` is text or bytes. */
export function planFile(content, { storedCases = [], ...options } = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return readRegister(
    bytes,
    { ...OPTIONS, ...options },
    storedCases.map((record) => ({ id: record.id, record })),
  );
}

export function importCases(content, options) {
  return planFile(content, options).newRows.map(({ record }) => record);
}

export function summarizeCase(record) {
  const { filedOn, replyOn } = getCaseFacts(record);
  return [
    record.title,
    record.authorityName,
    getCurrentOffice(record).referenceNumber,
    filedOn,
    replyOn,
  ];
}
