import { z } from 'zod';

const DEFAULT_PASS_MARK = 70;
export const ASSESSMENT_QUESTION_COUNT = 10;

/** Stored progress refers to courses, lessons and questions by id, so an id is never reused. */
export const permanentIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const textSchema = z.string().trim().min(1);

export const lessonSchema = z.object({
  id: permanentIdSchema,
  title: textSchema,
  /** Markdown. */
  body: textSchema,
});

export const questionSchema = z
  .object({
    id: permanentIdSchema,
    prompt: textSchema,
    /** Answers refer to options by index, so their order is permanent and equal in all languages. */
    options: z.array(textSchema).min(2),
    answerIndex: z.int().nonnegative(),
    explanation: textSchema,
    lessonId: permanentIdSchema,
  })
  .refine((question) => question.answerIndex < question.options.length, {
    path: ['answerIndex'],
    error: 'answerIndex must be less than the number of options',
  });

export const courseSchema = z
  .object({
    id: permanentIdSchema,
    title: textSchema,
    summary: textSchema,
    /** Percent. */
    passMark: z.int().min(1).max(100).default(DEFAULT_PASS_MARK),
    lessons: z.array(lessonSchema).min(1),
    questions: z.array(questionSchema).min(ASSESSMENT_QUESTION_COUNT),
  })
  .superRefine((course, context) => {
    const addIssue = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });

    for (const listName of ['lessons', 'questions'] as const) {
      const ids = course[listName].map(({ id }) => id);
      ids.forEach((id, index) => {
        if (ids.indexOf(id) < index) addIssue([listName, index, 'id'], `Duplicate id "${id}"`);
      });
    }
    course.questions.forEach(({ lessonId }, index) => {
      if (!course.lessons.some(({ id }) => id === lessonId)) {
        addIssue(['questions', index, 'lessonId'], `Unknown lessonId "${lessonId}"`);
      }
    });
  });

export type Lesson = z.infer<typeof lessonSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Course = z.infer<typeof courseSchema>;
