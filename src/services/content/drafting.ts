import type { Authority } from '@arzi/core/drafting/authority';
import type { RoutingData } from '@arzi/core/drafting/authorityFinder';
import type { IndexedTerm, Target } from '@arzi/core/drafting/routingIndex';
import type { SubjectCatalogue } from '@arzi/core/drafting/subject';
import type { Template } from '@arzi/core/drafting/template';

export async function loadAuthorities(): Promise<Authority[]> {
  return (await import('@arzi/content/drafting/authorities.json')).default as Authority[];
}

export async function loadSubjects(): Promise<SubjectCatalogue> {
  return (await import('@arzi/content/drafting/subjects.json')).default;
}

export async function loadTemplates(): Promise<Template[]> {
  return (await import('@arzi/content/drafting/templates.json')).default as Template[];
}

export async function loadRoutingData(): Promise<RoutingData> {
  const [{ default: index }, { subjects }, authorities] = await Promise.all([
    import('@arzi/content/drafting/routing-index.json'),
    loadSubjects(),
    loadAuthorities(),
  ]);
  return {
    index: {
      ...index,
      targets: index.targets as Target[],
      termsByFeature: index.termsByFeature as IndexedTerm[][],
    },
    subjects,
    authorities,
  };
}
