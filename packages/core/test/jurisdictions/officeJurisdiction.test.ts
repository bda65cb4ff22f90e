import { expect, test } from 'vitest';

import { findOfficeJurisdiction } from '../../src/jurisdictions/officeJurisdiction';
import { searchJurisdictions } from '../../src/jurisdictions/searchJurisdictions';

const JURISDICTIONS = [
  ['IN', 'union', 'Union of India', 'भारत संघ'],
  ['GA', 'state', 'Goa', 'गोवा'],
  ['JK', 'unionTerritory', 'Jammu and Kashmir', 'जम्मू और कश्मीर'],
  ['OD', 'state', 'Odisha', 'ओडिशा'],
  ['TN', 'state', 'Tamil Nadu', 'तमिलनाडु'],
].map(([code, kind, en, hi]) => ({
  code,
  kind,
  name: { en, hi },
  applicationFee: { value: 10, confidence: 'confirmed' },
  portalUrl: { value: 'https://portal.example/', confidence: 'confirmed' },
}));

test.each([
  ['Supreme Court of India', 'central', 'court'],
  ['Registrar, bombay highcourt', 'state', 'court'],
  ['District and Sessions Court, Margao', 'state', 'court'],
  ['ज़िला न्यायालय, पणजी', 'state', 'court'],
  ['जिला न्यायालय', 'state', 'court'],
  ['भारत का उच्चतम न्यायालय', 'central', 'court'],
  ['Bombay HC', 'state', 'court'],
  ['Registrar, Punjab & Haryana H.C.', 'state', 'court'],
  ['Primary HC, Margao', 'state', undefined],
  ['UCO Bank, Delhi H.C. Branch', 'central', undefined],
  ['Lok Sabha Secretariat', 'central', 'legislature'],
  ['गोवा विधानसभा सचिवालय', 'state', 'legislature'],
  ['Election Commission of India', 'central', 'electionCommission'],
  ['भारत निर्वाचन आयोग', 'central', 'electionCommission'],
  ['Goa State Election Commission', 'state', undefined],
  ['Staff Selection Commission', 'central', undefined],
  ['State Bank of India, High Court Branch', 'central', undefined],
  ['Police Station, Vidhan Sabha Marg', 'state', undefined],
  ['निर्वाचन कार्यालय, पणजी विधानसभा क्षेत्र', 'state', undefined],
])('%s at the %s level is the separate body %s', (authorityName, level, expected) => {
  const result = findOfficeJurisdiction(JURISDICTIONS, { authorityName, level, stateCode: 'GA' });
  expect(result.separateBody).toBe(expected);
  expect(result.portalUrl.value).toBe(expected ? null : 'https://portal.example/');
  expect(result.applicationFee.value).toBe(['court', 'legislature'].includes(expected) ? null : 10);
});

test.each([
  ['RTI fee in GOA', ['GA']],
  ['goal', []],
  ['tamilnadu portal', ['TN']],
  ['tami', ['TN']],
  ['कश्मीर में शुल्क', ['JK']],
  ['orissa', ['OD']],
  ['tn', ['TN']],
  ['', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(searchJurisdictions(JURISDICTIONS, query).map(({ code }) => code)).toEqual(expected);
});
