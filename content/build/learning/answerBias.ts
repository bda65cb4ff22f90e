import type { Question } from '@arzi/core/learning/course';

import { OPTION_COUNT } from './questions';

/** Highest expected score, in percent, for a strategy that ignores meaning. Chance scores 25. */
const MAX_GUESSING_SCORE = 40;
/** A correct option stands out when it differs from every wrong one by more than both limits. */
const MAX_LENGTH_RATIO = 1.25;
const MAX_LENGTH_DIFFERENCE = 6;

type Choice = Pick<Question, 'id' | 'options' | 'answerIndex'>;

interface GuessingStrategy {
  description: string;
  getSuccessProbability: (question: Choice) => number;
}

/** Omits non-spacing marks, such as Devanagari vowel signs above or below a letter. */
function getVisibleLength(text: string): number {
  return text.replace(/\p{Mn}/gu, '').length;
}

function measureOptions(question: Choice): { answerLength: number; wrongLengths: number[] } {
  const wrongLengths = question.options.map(getVisibleLength);
  const [answerLength = 0] = wrongLengths.splice(question.answerIndex, 1);
  return { answerLength, wrongLengths };
}

function isMuchLonger(length: number, otherLength: number): boolean {
  return length > otherLength * MAX_LENGTH_RATIO && length > otherLength + MAX_LENGTH_DIFFERENCE;
}

function hasOutlierAnswer(question: Choice): boolean {
  const { answerLength, wrongLengths } = measureOptions(question);
  return (
    isMuchLonger(answerLength, Math.max(...wrongLengths)) ||
    isMuchLonger(Math.min(...wrongLengths), answerLength)
  );
}

/** Probability that the option at `rank` (0 is the longest) is correct, with ties drawn at random. */
function getLengthRankProbability(question: Choice, rank: number): number {
  const { answerLength, wrongLengths } = measureOptions(question);
  const longerCount = wrongLengths.filter((length) => length > answerLength).length;
  const tieCount = wrongLengths.filter((length) => length === answerLength).length;
  return rank >= longerCount && rank <= longerCount + tieCount ? 1 / (tieCount + 1) : 0;
}

const GUESSING_STRATEGIES = Array.from({ length: OPTION_COUNT }, (_, index): GuessingStrategy[] => [
  {
    description: `the option at index ${index}`,
    getSuccessProbability: ({ answerIndex }) => Number(answerIndex === index),
  },
  {
    description: `the option of length rank ${index} (0 is the longest)`,
    getSuccessProbability: (question) => getLengthRankProbability(question, index),
  },
]).flat();

/** One message for each way in which option position or length reveals the correct answers. */
export function findAnswerBias(questions: Choice[]): string[] {
  const messages = questions
    .filter(hasOutlierAnswer)
    .map(({ id }) => `The correct option of "${id}" is much longer or shorter than the others`);
  for (const { description, getSuccessProbability } of GUESSING_STRATEGIES) {
    const total = questions.reduce((sum, question) => sum + getSuccessProbability(question), 0);
    const score = Math.round((total * 100) / questions.length);
    if (score > MAX_GUESSING_SCORE) {
      messages.push(
        `Always choosing ${description} scores ${score}%; the limit is ${MAX_GUESSING_SCORE}%`,
      );
    }
  }
  return messages;
}
