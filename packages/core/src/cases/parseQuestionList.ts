import type { NumberedQuestion } from './caseFacts';
import { parseCount } from './parseCount';

export interface QuestionList {
  /** Text above the first numbered question, such as a title. */
  preamble: string;
  questions: Pick<NumberedQuestion, 'number' | 'text'>[];
}

/** `1.`, `1)`, `(1)`, `1 -`, `Q1`, `Q. 1:` or `प्रश्न १।`, but not the start of `1.5` or `1.4.2026`. */
const MARKER_PATTERN =
  /^(\s*)((?:q(?:uestion)?|point|प्रश्न|बिंदु)[.\s]*(?:no\.?|संख्या)?\s*[\d०-९]{1,3}(?![\d०-९])\s*[.):।-]*|\(?[\d०-९]{1,3}\s*(?:\)\.?|[.:।–-](?![\d०-९])\)?))\s*(.*)$/i;
const DIGITS_PATTERN = /[\d०-९]+/;

/** Puts each item of `1. … 2. …` on a line of its own. */
function breakInlineList(text: string): string {
  let expectedNumber = 1;
  return text.replace(/(?:^|\s)\(?([\d०-९]{1,3})[.)](?=\s)/g, (marker, digits: string) => {
    if (parseCount(digits) !== expectedNumber) return marker;
    expectedNumber += 1;
    return `\n${marker.trim()}`;
  });
}

/**
 * Keeps the applicant's numbers, including gaps. A numbered line continues the current question if
 * it belongs to a nested list, which starts where the numbers stop rising. Without numbers, each
 * line is a question.
 */
export function parseQuestionList(text: string): QuestionList {
  const source = /[\r\n]/.test(text.trim()) ? text : breakInlineList(text.trim());
  const lines = source.split(/[\r\n]/).filter((line) => line.trim());
  const unnumberedLines: string[] = [];
  const questions: QuestionList['questions'] = [];
  let outerStyle: string | undefined;
  let nestedStyle: string | undefined;
  for (const line of lines) {
    const [, indent = '', marker, itemText = ''] = MARKER_PATTERN.exec(line) ?? [];
    const previous = questions.at(-1);
    if (marker) {
      const number = parseCount(DIGITS_PATTERN.exec(marker)?.[0] ?? '');
      const style = indent + marker.replace(DIGITS_PATTERN, '');
      if (previous && number <= previous.number) nestedStyle = style;
      else if (style !== nestedStyle || style === outerStyle) {
        questions.push({ number, text: itemText.trim() });
        [outerStyle, nestedStyle] = [style, undefined];
        continue;
      }
    }
    if (previous) previous.text = `${previous.text}\n${line.trim()}`.trim();
    else unnumberedLines.push(line.trim());
  }
  if (questions.length > 0) {
    return {
      preamble: unnumberedLines.join('\n'),
      questions: questions.filter((question) => question.text),
    };
  }
  return {
    preamble: '',
    questions: unnumberedLines.map((line, index) => ({
      number: index + 1,
      text: line.replace(/^[-•*]\s+/, ''),
    })),
  };
}

export function formatQuestionList(questions: QuestionList['questions']): string {
  return questions
    .map(({ number, text }) => `${number}. ${text.replaceAll('\n', '\n   ')}`)
    .join('\n');
}
