import { LANGUAGES, type Localized, mapLanguages } from '@arzi/core/language';
import { permanentIdSchema, type Question, questionSchema } from '@arzi/core/learning/course';
import { z } from 'zod';

import { type BuildContext, readYamlSource } from '../files';

export const OPTION_COUNT = 4;

/** Phrases whose meaning depends on the other options or on their order. */
const CROSS_REFERENCE_PATTERN =
  /\b(all|none|both|either|neither) of (the above|these)\b|\boption [a-d1-4]\b|उपर्युक्त|उपरोक्त|इनमें से कोई नहीं|ये सभी/i;

const optionSchema = questionSchema.shape.options.element.refine(
  (option) => !CROSS_REFERENCE_PATTERN.test(option),
  'Options are shuffled, so an option must not refer to another',
);

const translationSchema = z.strictObject({
  prompt: questionSchema.shape.prompt,
  options: z
    .array(optionSchema)
    .length(OPTION_COUNT)
    .refine((options) => new Set(options).size === options.length, 'Duplicate option'),
  explanation: questionSchema.shape.explanation,
});

/** The numbers in each option. Unequal signatures reveal a mistranslated or reordered option. */
function getNumberSignature({ options }: Pick<Question, 'options'>): string {
  return JSON.stringify(options.map((option) => option.match(/\d+/g)?.sort()));
}

const questionSourceSchema = z.strictObject({
  id: permanentIdSchema,
  answerIndex: questionSchema.shape.answerIndex.lt(OPTION_COUNT),
  text: z
    .record(z.enum(LANGUAGES), translationSchema)
    .refine(
      (text) => new Set(Object.values(text).map(getNumberSignature)).size === 1,
      'Each option must contain the same numbers in every language',
    ),
});

/** The questions of one lesson, from `<courseDirectory>/<lessonId>.questions.yaml`. */
export function readQuestions(
  context: BuildContext,
  courseDirectory: string,
  lessonId: string,
): Localized<Question>[] {
  const sourcePath = `${courseDirectory}/${lessonId}.questions.yaml`;
  return readYamlSource(context, sourcePath, z.array(questionSourceSchema).min(1)).map(
    ({ text, ...question }) =>
      mapLanguages((language) => ({ ...question, ...text[language], lessonId })),
  );
}
