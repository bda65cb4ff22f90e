import type { AuthorityLevel } from '../cases/caseSchema';
import type { FeeMode, PaymentMode } from '../cases/feeModes';
import type { CalendarDate } from '../dates/calendarDate';
import type { Localized } from '../language';

export const UNION_CODE = 'IN';

/** Most certain first. */
export const CONFIDENCE_LEVELS = ['confirmed', 'singleSource', 'conflicting', 'unknown'] as const;

export type Confidence = (typeof CONFIDENCE_LEVELS)[number];

export interface Rule<Value> {
  /**
   * With `confirmed` or `singleSource`, null means that there is none (no form, no limit).
   * With `conflicting` or `unknown`, it means that no value is safe to show.
   */
  value: Value | null;
  confidence: Confidence;
  /** The other values that sources give for a `conflicting` rule. */
  alternatives?: Value[];
  /** User-facing. Always present on a `conflicting` rule. */
  note?: Localized;
}

/** Fees are in rupees, and 0 means free. */
export interface JurisdictionRules {
  applicationFee: Rule<number>;
  firstAppealFee: Rule<number>;
  secondAppealFee: Rule<number>;
  copyFeePerPage: Rule<number>;
  /** An absent mode is unverified, not necessarily barred. */
  feeModes: Rule<PaymentMode[]>;
  /** Whom a postal order, draft or cheque names. `{authority}` is filled by `formatPayee`. */
  payee: Rule<Localized>;
  requestForm: Rule<Localized>;
  firstAppealForm: Rule<Localized>;
  secondAppealForm: Rule<Localized>;
  wordLimit: Rule<number>;
  singleSubject: Rule<boolean>;
  identityProof: Rule<boolean>;
  portalUrl: Rule<string>;
  commissionName: Rule<Localized>;
  commissionUrl: Rule<string>;
  rulesTitle: Rule<Localized>;
}

/** An absent limit is not known. */
export interface PortalLimits {
  maxCharacters?: number;
  maxWords?: number;
  maxAttachmentMegabytes?: number;
  /** The text field takes only the national portal's subset of ASCII. */
  restrictsCharacters?: boolean;
}

/** A kind of authority that has its own rules or portal. */
export type SeparateBody = 'court' | 'legislature' | 'electionCommission';

export interface Jurisdiction extends JurisdictionRules {
  /** ISO 3166-2:IN subdivision code, or `UNION_CODE`. */
  code: string;
  kind: 'union' | 'state' | 'unionTerritory';
  name: Localized;
  checkedOn: CalendarDate;
  portalLimits: PortalLimits;
  /** For a union territory on the national portal, its entry in the portal's ministry menu. */
  nationalPortalMinistry?: string;
  /** Set by `findOfficeJurisdiction`, which marks the rules that do not apply as unknown. */
  separateBody?: SeparateBody;
}

/**
 * The rules that govern a request. `stateCode` is ignored at the central level. At the state level
 * a missing or unrecognised `stateCode` gives undefined, never the Union's rules.
 */
export function findJurisdiction(
  jurisdictions: readonly Jurisdiction[],
  level: AuthorityLevel,
  stateCode?: string | null,
): Jurisdiction | undefined {
  return jurisdictions.find(({ code, kind }) =>
    level === 'central' ? kind === 'union' : kind !== 'union' && code === stateCode,
  );
}

/** The postal order where it is known to be accepted; otherwise undefined, and the user chooses. */
export function getDefaultFeeMode(jurisdiction: Jurisdiction | undefined): FeeMode | undefined {
  return jurisdiction?.feeModes.value?.find((mode) => mode === 'postalOrder');
}

/** False for a mode that no source lists. The s.7(5) exemption holds everywhere. */
export function isFeeModeEstablished(
  jurisdiction: Jurisdiction | undefined,
  feeMode: FeeMode,
): boolean {
  return feeMode === 'exempt' || (jurisdiction?.feeModes.value?.includes(feeMode) ?? false);
}

/** True when sources show that there is no such form, limit or portal, as opposed to not known. */
export function isKnownAbsent(rule: Rule<unknown>): boolean {
  return rule.value === null && ['confirmed', 'singleSource'].includes(rule.confidence);
}

/** The best-supported value, if any, followed by the alternatives. */
export function listRuleValues<Value>({ value, alternatives = [] }: Rule<Value>): Value[] {
  return value === null ? alternatives : [value, ...alternatives];
}
