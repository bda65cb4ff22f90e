import path from 'node:path';

import type { Subject, SubjectCatalogue } from '@arzi/core/drafting/subject';
import { BLANK_PATTERN, type Template } from '@arzi/core/drafting/template';
import { DEFAULT_LANGUAGE, LANGUAGES, type Localized } from '@arzi/core/language';

import { type BuildContext, ContentError, listSources, readYamlSource } from '../files';
import { resolveReference } from '../references';
import { textsByIdSchema } from '../schemas';
import {
  type AuthoritySource,
  blanksSchema,
  subjectSchema,
  type SubjectSource,
} from './sourceSchemas';

const MAX_TEMPLATE_QUESTION_COUNT = 6;

interface BlankUse {
  id: string;
  isOptional: boolean;
}

export function readSubjects(context: BuildContext): SubjectSource[] {
  return listSources(context, 'subjects/templates', '.yaml').map((sourcePath) => ({
    id: path.basename(sourcePath, '.yaml'),
    categoryId: path.basename(path.dirname(sourcePath)),
    sourcePath,
    ...readYamlSource(context, sourcePath, subjectSchema),
  }));
}

export function compileCatalogue(
  context: BuildContext,
  sources: SubjectSource[],
  authorities: AuthoritySource[],
): SubjectCatalogue {
  const categories = Object.entries(
    readYamlSource(context, 'subjects/categories.yaml', textsByIdSchema),
  ).map(([id, title]) => ({ id, title }));
  const subjects = sources.map((source): Subject => {
    const { sourcePath, questions, sharedQuestionIds, terms, ...subject } = source;
    resolveReference(categories, subject.categoryId, sourcePath);
    for (const id of [subject.id, ...(subject.inheritsTermsFrom ?? [])]) {
      resolveReference(sources, id, sourcePath);
    }
    for (const id of [...subject.authorityIds, ...(subject.ruralAuthorityIds ?? [])]) {
      resolveReference(authorities, id, sourcePath);
    }
    return subject;
  });
  return { categories, subjects };
}

function listBlankUses(text: string): BlankUse[] {
  return Array.from(text.matchAll(BLANK_PATTERN), ([, , optionalId, , requiredId = '']) => ({
    id: optionalId ?? requiredId,
    isOptional: optionalId !== undefined,
  }));
}

function validateQuestions(questions: Localized[], sourcePath: string): void {
  if (questions.length > MAX_TEMPLATE_QUESTION_COUNT) {
    throw new ContentError(sourcePath, `more than ${MAX_TEMPLATE_QUESTION_COUNT} questions`);
  }
  questions.forEach((question, index) => {
    const signatures = LANGUAGES.map((language) =>
      listBlankUses(question[language])
        .map((use) => JSON.stringify(use))
        .sort()
        .join(),
    );
    if (new Set(signatures).size > 1) {
      throw new ContentError(
        sourcePath,
        `the blanks of question ${index + 1} differ between languages`,
      );
    }
  });
}

export function compileTemplates(context: BuildContext, sources: SubjectSource[]): Template[] {
  const blankDefinitions = Object.entries(
    readYamlSource(context, 'subjects/blanks.yaml', blanksSchema),
  ).map(([id, blank]) => ({ id, ...blank }));
  const sharedQuestions = Object.entries(
    readYamlSource(context, 'subjects/shared-questions.yaml', textsByIdSchema),
  ).map(([id, text]) => ({ id, text }));
  return sources.map(({ id: subjectId, sourcePath, ...source }) => {
    const questions = [
      ...source.questions,
      ...source.sharedQuestionIds.map(
        (id) => resolveReference(sharedQuestions, id, sourcePath).text,
      ),
    ];
    validateQuestions(questions, sourcePath);
    const uses = questions.flatMap((question) => listBlankUses(question[DEFAULT_LANGUAGE]));
    const blanks = [...new Set(uses.map(({ id }) => id))]
      .map((id) => ({
        ...resolveReference(blankDefinitions, id, sourcePath),
        isOptional: uses.every((use) => use.id !== id || use.isOptional),
      }))
      .sort((first, second) => Number(first.isOptional) - Number(second.isOptional));
    return { subjectId, questions, blanks };
  });
}
