import type { Authority } from '@arzi/core/drafting/authority';
import { tokenizeText } from '@arzi/core/search/text';

import { type BuildContext, listSources, readYamlSource } from '../files';
import { resolveReference } from '../references';
import { authoritiesSchema, type AuthoritySource } from './sourceSchemas';

export function readAuthorities(context: BuildContext): AuthoritySource[] {
  const sources = listSources(context, 'authorities', '.yaml').flatMap((sourcePath) =>
    Object.entries(readYamlSource(context, sourcePath, authoritiesSchema)).map(([id, source]) => ({
      id,
      sourcePath,
      ...source,
    })),
  );
  return sources.map((source) => {
    const lineage = [source.id, ...(source.replaces ?? [])].map((id) =>
      resolveReference(sources, id, source.sourcePath),
    );
    return {
      ...source,
      pioDesignation: lineage.find((entry) => entry.pioDesignation)?.pioDesignation,
    };
  });
}

export function compileAuthority(source: AuthoritySource): Authority {
  const { sourcePath, aliases, regulatedBodies, terms, ...authority } = source;
  const literalAliases = aliases.filter((alias) => !alias.includes('$'));
  const searchNames = [source.shortName ?? '', ...Object.values(source.name), ...literalAliases]
    .map((name) => tokenizeText(name).join(' '))
    .filter(Boolean);
  return { ...authority, searchNames: [...new Set(searchNames)] };
}
