import { getCurrentOffice } from '../cases/caseFacts';
import type { AuthorityLevel, CaseRecord } from '../cases/caseSchema';
import { findJurisdiction, type Jurisdiction, type Rule, type SeparateBody } from './jurisdiction';

interface OfficeFields {
  authorityName: string;
  level: AuthorityLevel;
  stateCode?: string | null;
}

const UNKNOWN_RULE: Rule<never> = { value: null, confidence: 'unknown' };

/** After a body's name, these make it the location of another office: "SBI, High Court Branch". */
const LOCATION_SUFFIX =
  /^\s*((road|marg|branch|colony|constituency|police|post office)\b|रोड|मार्ग|शाखा|कॉलोनी|क्षेत्र|निर्वाचन क्षेत्र|थाना|डाकघर)/i;

const HIGH_COURT_NAMES =
  'allahabad|andhra|ap|bombay|calcutta|chennai|chhattisgarh|delhi|gauhati|gujarat|guwahati|haryana|himachal|hp|j ?& ?k|jharkhand|karnataka|kashmir|kerala|kolkata|ladakh|madras|manipur|meghalaya|mp|mumbai|odisha|orissa|p ?& ?h|patna|pradesh|rajasthan|sikkim|telangana|tripura|uttarakhand';

const BODY_PATTERNS: [SeparateBody, RegExp][] = [
  [
    'court',
    /\b(supreme|high|district|sessions?|civil|family|magistrate\S{0,2}|causes)[\s-]*courts?\b|\b(district|sessions|civil) judge\b|\bjudicial magistrate\b|(उच्चतम|सर्वोच्च|उच्च|जि\u093C?ला|ज\u093Cिला|सत्र|सिविल|व्यवहार|परिवार|कुटुंब)\s*(न्यायालय|न्यायाधीश|अदालत|कोर्ट)|(हाई|सुप्रीम)\s*कोर्ट/gi,
  ],
  // Only after a seat's name: "HC" alone is also a health centre or a head constable.
  ['court', new RegExp(`\\b(${HIGH_COURT_NAMES})\\s+h\\.?c\\b\\.?`, 'gi')],
  [
    'legislature',
    /\b(lok|rajya|vidhana?)\s*sabha\b|\bvidhan\s*parishad\b|\blegislative (assembly|council)\b|\blegislature\b|\bassembly secretariat\b|\bparliament of india\b|(लोक|राज्य|विधान)\s*सभा|विधान\s*(परिषद|मंडल)/gi,
  ],
  ['electionCommission', /\belection commission\b|^\s*eci\s*$|(निर्वाचन|चुनाव) आयोग/gi],
];

function findSeparateBody({ authorityName, level }: OfficeFields): SeparateBody | undefined {
  const name = authorityName.normalize('NFD');
  const body = BODY_PATTERNS.find(([, pattern]) =>
    [...name.matchAll(pattern)].some(
      (match) => !LOCATION_SUFFIX.test(name.slice(match.index + match[0].length)),
    ),
  )?.[0];
  // A State Election Commission follows its state's rules.
  return body === 'electionCommission' && level === 'state' ? undefined : body;
}

/**
 * `findJurisdiction` without the rules that do not bind this office. Courts and legislatures make
 * their own (s.28), and the Election Commission has its own portal.
 */
export function findOfficeJurisdiction(
  jurisdictions: readonly Jurisdiction[],
  office: OfficeFields,
): Jurisdiction | undefined {
  const jurisdiction = findJurisdiction(jurisdictions, office.level, office.stateCode);
  const separateBody = findSeparateBody(office);
  if (!jurisdiction || !separateBody) return jurisdiction;
  const withoutPortal = {
    ...jurisdiction,
    separateBody,
    portalUrl: UNKNOWN_RULE,
    portalLimits: {},
    nationalPortalMinistry: undefined,
  };
  if (separateBody === 'electionCommission') return withoutPortal;
  return {
    ...withoutPortal,
    applicationFee: UNKNOWN_RULE,
    firstAppealFee: UNKNOWN_RULE,
    copyFeePerPage: UNKNOWN_RULE,
    feeModes: UNKNOWN_RULE,
    payee: UNKNOWN_RULE,
    requestForm: UNKNOWN_RULE,
    firstAppealForm: UNKNOWN_RULE,
    wordLimit: UNKNOWN_RULE,
    singleSubject: UNKNOWN_RULE,
    identityProof: UNKNOWN_RULE,
    rulesTitle: UNKNOWN_RULE,
  };
}

/** The rules of the office that holds the request after any transfers. */
export function findCaseJurisdiction(
  jurisdictions: readonly Jurisdiction[],
  record: CaseRecord,
): Jurisdiction | undefined {
  const authorityName = getCurrentOffice(record).name;
  return findOfficeJurisdiction(jurisdictions, { ...record, authorityName });
}
