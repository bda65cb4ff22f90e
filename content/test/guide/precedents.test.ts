import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatCitation } from '@arzi/core/letters/appealArguments';
import { PRECEDENTS } from '@arzi/core/letters/precedents';
import { expect, test } from 'vitest';
import { parse } from 'yaml';

import { context } from '../support';

test.each(Object.keys(PRECEDENTS))('letters cite %s as its article does', (articleId) => {
  const source = readFileSync(
    path.join(context.sourceDirectory, `articles/decisions/${articleId}.en.md`),
    'utf8',
  );
  const { decision, court } = parse(source.split(/^---$/m)[1]);
  expect(formatCitation(articleId, 'en')).toBe(
    `${decision.caseName}, ${decision.citation} (${court})`,
  );
  expect(PRECEDENTS[articleId].year).toBe(Number(decision.decidedOn.slice(0, 4)));
  // An article reports any later doubt or appeal, and the amendment if the decision rests on the former s.8(1)(j).
  expect(source).not.toMatch(/November 2025|doubted|overruled|could not find the outcome/);
});
