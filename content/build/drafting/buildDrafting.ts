import type { Authority } from '@arzi/core/drafting/authority';
import type { RoutingIndex } from '@arzi/core/drafting/routingIndex';
import type { SubjectCatalogue } from '@arzi/core/drafting/subject';
import type { Template } from '@arzi/core/drafting/template';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';

import { type BuildContext, writeOutput } from '../files';
import { compileAuthority, readAuthorities } from './authorities';
import { compileJurisdictions } from './jurisdictions';
import { compileRoutingIndex } from './routingIndex';
import { compileCatalogue, compileTemplates, readSubjects } from './subjects';
import { readVocabulary } from './vocabulary';

export interface DraftingContent {
  jurisdictions: Jurisdiction[];
  authorities: Authority[];
  catalogue: SubjectCatalogue;
  templates: Template[];
  index: RoutingIndex;
}

export function compileDrafting(context: BuildContext): DraftingContent {
  const jurisdictions = compileJurisdictions(context);
  const authorities = readAuthorities(context);
  const subjects = readSubjects(context);
  return {
    jurisdictions,
    authorities: authorities.map(compileAuthority),
    catalogue: compileCatalogue(context, subjects, authorities),
    templates: compileTemplates(context, subjects),
    index: compileRoutingIndex(readVocabulary(context, subjects, authorities, jurisdictions)),
  };
}

export function buildDrafting(context: BuildContext): void {
  const content = compileDrafting(context);
  writeOutput(context, 'jurisdictions.json', content.jurisdictions);
  writeOutput(context, 'drafting/authorities.json', content.authorities);
  writeOutput(context, 'drafting/subjects.json', content.catalogue);
  writeOutput(context, 'drafting/templates.json', content.templates);
  writeOutput(context, 'drafting/routing-index.json', content.index);
}
