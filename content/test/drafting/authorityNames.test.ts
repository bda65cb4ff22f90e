import { createCase } from '@arzi/core/cases/createCase';
import { validateDraft } from '@arzi/core/cases/validateText';
import {
  findCentralReplacement,
  formatAuthorityName,
  parseAuthorityName,
} from '@arzi/core/drafting/authorityName';
import { LANGUAGES } from '@arzi/core/language';
import { BLANK } from '@arzi/core/letters/letter';
import { LETTER_DEFINITIONS } from '@arzi/core/letters/letterDefinitions';
import { renderLetterText } from '@arzi/core/letters/renderText';
import { describe, expect, it } from 'vitest';

import { compileDrafting } from '../../build/drafting/buildDrafting';
import { context } from '../support';

const { authorities } = compileDrafting(context);
const genericAuthorities = authorities.filter(({ isGeneric }) => isGeneric);

/** Alternatives, or a sector or level of government in place of a proper name. */
const DESCRIPTION_PATTERN = / or |formerly|^(State|Government|Public Sector|Central Government) /;
/** A location completes these names, or they are proper names. */
const COMPLETE_NAME_IDS = ['sbi', 'cghs', 'state-tax', 'livelihood-mission'];

function listFaultCodes(authorityName) {
  const draft = {
    questions: [{ id: 'question-1', text: 'A copy.' }],
    applicantName: '',
    address: '',
  };
  return validateDraft({ authorityName, draft }).map(({ code }) => code);
}

it('has a nameExample for every name that is a description', () => {
  const ids = authorities
    .filter(({ name, nameExample }) => DESCRIPTION_PATTERN.test(name.en) && !nameExample)
    .map(({ id }) => id);
  expect(ids.sort()).toEqual([...COMPLETE_NAME_IDS].sort());
});

it('marks every district or regional office as generic', () => {
  const localOffices = authorities.filter(({ name }) => /^(District|Regional) /.test(name.en));
  expect(localOffices.filter(({ isGeneric }) => !isGeneric)).toEqual([]);
});

describe.each(LANGUAGES)('in %s', (language) => {
  it('validates a suggested name only if its authority is not generic', () => {
    for (const authority of authorities) {
      expect
        .soft(listFaultCodes(formatAuthorityName(authority, language)), authority.id)
        .toEqual(authority.isGeneric ? ['authorityRequired'] : []);
    }
  });

  it('validates a generic name with a location, and parses it with or without one', () => {
    for (const authority of genericAuthorities) {
      expect(listFaultCodes(formatAuthorityName(authority, language, 'Gaya'))).toEqual([]);
      for (const location of ['', 'Gaya']) {
        const name = formatAuthorityName(authority, language, location);
        expect(parseAuthorityName(authorities, name)).toEqual({ authority, language, location });
      }
    }
  });

  it('prints the missing part as BLANK in the letters of a draft that was marked as filed', () => {
    const letterContext = {
      now: { date: '2026-04-19', time: '10:00' },
      fees: { applicationFeeInr: 10, firstAppealFeeInr: 0, payee: null },
    };
    for (const authority of genericAuthorities) {
      const record = createCase({
        id: 'case-1',
        createdAt: '2026-01-01T06:00:00.000Z',
        language,
        authorityName: formatAuthorityName(authority, language),
        events: [{ id: 'event-1', type: 'filed', date: '2026-01-05' }],
      });
      const name = authority.name[language];
      const expected = authority.nameExample ? `${BLANK} (${name})` : `${name}, ${BLANK}`;
      for (const kind of ['request', 'firstAppeal', 'secondAppeal', 'complaint']) {
        const text = renderLetterText(LETTER_DEFINITIONS[kind].build(record, letterContext));
        expect(text).toContain(expected);
        expect(text).not.toContain('[[');
      }
    }
  });

  it.each([
    ['DL', ['police', 'traffic-police']],
    ['UP', []],
    [null, []],
  ])('finds a central replacement in %s for %j', (stateCode, expected) => {
    const replacedAuthorities = genericAuthorities.filter((authority) =>
      findCentralReplacement(authorities, formatAuthorityName(authority, language), stateCode),
    );
    expect(replacedAuthorities.map(({ id }) => id)).toEqual(expected);
  });
});
