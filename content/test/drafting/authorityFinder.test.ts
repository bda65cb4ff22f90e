import { findAuthorities } from '@arzi/core/drafting/authorityFinder';
import { isInstanceOf } from '@arzi/core/drafting/authority';
import { suggestAuthorities } from '@arzi/core/drafting/suggestAuthorities';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parse as parseYaml } from 'yaml';

import { compileDrafting } from '../../build/drafting/buildDrafting';
import { readSource } from '../../build/files';
import { context } from '../support';

const { authorities, catalogue, index } = compileDrafting(context);
const problems = parseYaml(readSource(context, 'test/fixtures/routing-problems.yaml'));
const routeProblem = (text) =>
  findAuthorities({ authorities, index, subjects: catalogue.subjects }, text);

describe('findAuthorities', () => {
  it.each([
    ['routing-queries.json', 1],
    ['routing-queries-development.json', 3],
  ])('has each authority of %s in the top %d', (fileName, resultCount) => {
    const { items } = JSON.parse(readSource(context, `test/fixtures/${fileName}`));
    const failures = items.filter(
      ({ query, expectedLevel, expectedAuthorityPattern }) =>
        !routeProblem(query)
          .slice(0, resultCount)
          .some(
            ({ level, authority }) =>
              level === expectedLevel &&
              new RegExp(expectedAuthorityPattern, 'i').test(authority.name.en),
          ),
    );
    expect(failures).toEqual([]);
  });

  it.each(catalogue.subjects)('ranks $id first for its problems', ({ id }) => {
    expect(
      problems.bySubject[id].filter((text) => routeProblem(text)[0]?.subject.id !== id),
    ).toEqual([]);
  });

  it.each(Object.entries(problems.byAuthority))(
    'has %s in the top 3 for its problems',
    (id, texts) => {
      const failures = texts.filter(
        (text) =>
          !routeProblem(text)
            .slice(0, 3)
            .some(({ authority }) => isInstanceOf(authority, id)),
      );
      expect(failures).toEqual([]);
    },
  );

  it.each([
    ['police in Kanpur not giving FIR copy', 'police', 'state', 'UP'],
    ['police in Delhi not giving FIR copy', 'delhi-police', 'central', undefined],
    ['दिल्ली में राशन कार्ड नहीं बना', 'supply-office', 'state', 'DL'],
    ['I live in Delhi, my FIR is in Patna', 'police', 'state', undefined],
    ['BMC has not filled potholes', 'bmc', 'state', 'MH'],
    ['rajasthan board marksheet', 'school-board', 'state', 'RJ'],
    ['Punjab National Bank loan', 'pnb', 'central', undefined],
    ['widow pension not in my Punjab National Bank account', 'social-welfare', 'state', undefined],
    ['SSC board marksheet', 'school-board', 'state', undefined],
    ['SSC CGL marks', 'ssc', 'central', undefined],
    ['HDFC home loan', 'rbi', 'central', undefined],
    ['HDFC Life policy', 'irdai', 'central', undefined],
    ['garbage near AIIMS', 'municipality', 'state', undefined],
    ['garbage in our village', 'gram-panchayat', 'state', undefined],
    ['follow up on my ration card', 'supply-office', 'state', undefined],
    ['form bhara fir bhi pension nahi aayi', 'social-welfare', 'state', undefined],
  ])('routes "%s" to %s', (text, id, level, stateCode) => {
    expect(routeProblem(text)[0]).toMatchObject({ authority: { id }, level, stateCode });
  });

  it('gives the designation and trap that fit the authority', () => {
    expect(routeProblem('pf ka paisa nahi aaya')[0].pioDesignation.en).toBe(
      'Assistant Provident Fund Commissioner',
    );
    expect(routeProblem('potholes')[0].pioDesignation.en).toBe('Executive Engineer');
    expect(routeProblem('potholes in village')[0].pioDesignation.en).toBe('Panchayat Secretary');
    expect(routeProblem('ICICI loan')[0].trap.en).toMatch(/private bank has no PIO/);
    expect(routeProblem('CBI file')[0].trap.en).toMatch(/section 24/);
  });

  it.each(['', '  ', 'hello', 'mera paisa nahi aaya', 'constructor __proto__ toString', '😀 ???'])(
    'suggests nothing for %j',
    (text) => {
      expect(routeProblem(text)).toEqual([]);
    },
  );

  it('is unaffected by letter case, spacing and repetition', () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.values(problems.bySubject).flat()), (text) => {
        fc.pre(!/\bfir\b/.test(text));
        const [expected] = routeProblem(text);
        expect(routeProblem(` ${text.toUpperCase().replaceAll(' ', ' \n ')}!!`)[0]).toEqual(
          expected,
        );
      }),
    );
    expect(routeProblem('road broken '.repeat(10_000))[0].subject.id).toBe('road-repair');
  });

  it('returns at most five distinct authorities for any text', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        'police',
        'दिल्ली',
        'bank',
        'near',
        'ke',
        'paas',
        'sbi',
        'gaon',
        'road',
        'exam',
      ),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 20 }), (words) => {
        const ids = routeProblem(words.join(' ')).map(({ authority }) => authority.id);
        expect(ids).toEqual([...new Set(ids)].slice(0, 5));
      }),
    );
  });
});

describe('suggestAuthorities', () => {
  it.each([
    ['epf', 'epfo'],
    ['E.P.F.O.', 'epfo'],
    ['provident', 'epfo'],
    ['भविष्य नि', 'epfo'],
    ['state ban', 'sbi'],
    ['bank baroda', 'bank-of-baroda'],
    ['passp', 'passport-office'],
    ['दिल्ली पु', 'delhi-police'],
    ['तहसी', 'tehsil'],
    ['post off', 'india-post'],
  ])('completes "%s" to %s', (text, expected) => {
    expect(suggestAuthorities(authorities, text)[0]?.id).toBe(expected);
  });

  it('ranks each authority first for its own names', () => {
    for (const { id, name, shortName = name.en } of authorities) {
      for (const text of [name.en, name.hi, shortName]) {
        expect.soft(suggestAuthorities(authorities, text)[0].id, text).toBe(id);
      }
    }
  });

  it.each(['', 's', 'of the', 'Rampur Weavers Guild'])('suggests nothing for %j', (text) => {
    expect(suggestAuthorities(authorities, text)).toEqual([]);
  });
});
