import path from 'node:path';

import {
  type Jurisdiction,
  type JurisdictionRules,
  listRuleValues,
  type Rule,
  UNION_CODE,
} from '@arzi/core/jurisdictions/jurisdiction';

import { type BuildContext, ContentError, listSources, readYamlSource } from '../files';
import {
  type JurisdictionSource,
  jurisdictionSourceSchema,
  rulesSchema,
} from './jurisdictionSchema';

const UNKNOWN_RULE: Rule<never> = { value: null, confidence: 'unknown' };

/** An omitted rule is unknown, unless the central rules govern the territory by law. */
function resolveRule(
  ruleName: keyof JurisdictionRules,
  source: JurisdictionSource,
  union: JurisdictionSource,
): Rule<unknown> {
  const ownRule = source.rules[ruleName];
  if (ownRule) return ownRule;
  const centralRule = union.rules[ruleName];
  if (!source.centralRulesConfidence || !centralRule || ruleName === 'portalUrl') {
    return UNKNOWN_RULE;
  }
  // The Act itself gives every union territory to the Central Information Commission.
  if (ruleName.startsWith('commission') || centralRule.confidence !== 'confirmed') {
    return centralRule;
  }
  return { ...centralRule, confidence: source.centralRulesConfidence };
}

function listPortalHosts({ rules }: JurisdictionSource): string[] {
  return listRuleValues(rules.portalUrl ?? UNKNOWN_RULE).map((url) => new URL(url).host);
}

/** The Union first, then states and territories by English name. */
export function compileJurisdictions(context: BuildContext): Jurisdiction[] {
  const unionPath = `jurisdictions/${UNION_CODE}.yaml`;
  const union = readYamlSource(context, unionPath, jurisdictionSourceSchema);
  const nationalHosts = listPortalHosts(union);
  const getSortKey = ({ kind, name }: Jurisdiction): string => (kind === 'union' ? '' : name.en);
  return listSources(context, 'jurisdictions', '.yaml')
    .map((sourcePath): Jurisdiction => {
      const source = readYamlSource(context, sourcePath, jurisdictionSourceSchema);
      const { kind, name, checkedOn, nationalPortalMinistry } = source;
      const isOnNationalPortal = listPortalHosts(source).some((host) =>
        nationalHosts.includes(host),
      );
      if (isOnNationalPortal && kind !== 'union' && !nationalPortalMinistry) {
        throw new ContentError(
          sourcePath,
          'the national portalUrl requires nationalPortalMinistry',
        );
      }
      const ruleEntries = rulesSchema
        .keyof()
        .options.map((ruleName) => [ruleName, resolveRule(ruleName, source, union)]);
      return {
        code: path.basename(sourcePath, '.yaml'),
        kind,
        name,
        checkedOn,
        nationalPortalMinistry,
        portalLimits: (isOnNationalPortal ? union : source).portalLimits,
        ...rulesSchema.parse(Object.fromEntries(ruleEntries)),
      };
    })
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second), 'en'));
}
