import { courseSchema } from '../../src/learning/course';

export function createCourse(overrides = {}) {
  return courseSchema.parse({
    id: 'basics',
    title: 'RTI basics',
    summary: 'What the Act gives you.',
    lessons: Array.from({ length: 5 }, (_, index) => ({
      id: `lesson-${index}`,
      title: `Lesson ${index}`,
      body: 'Body',
    })),
    questions: Array.from({ length: 20 }, (_, index) => ({
      id: `question-${index}`,
      prompt: `Prompt ${index}`,
      options: ['A', 'B', 'C', 'D'],
      answerIndex: index % 4,
      explanation: 'Explanation',
      lessonId: `lesson-${index % 5}`,
    })),
    ...overrides,
  });
}

/** Answers to the first ten questions, of which `correctCount` are right. */
export function createAnswers(course, correctCount) {
  return course.questions.slice(0, 10).map(({ id, answerIndex, options }, index) => ({
    questionId: id,
    optionIndex: index < correctCount ? answerIndex : (answerIndex + 1) % options.length,
  }));
}
