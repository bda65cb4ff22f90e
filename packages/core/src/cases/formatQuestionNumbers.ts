/** `1, 3–5` for questions in ascending order. */
export function formatQuestionNumbers(questions: readonly { number: number }[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const { number } of questions) {
    const range = ranges.at(-1);
    if (range?.last === number - 1) range.last = number;
    else ranges.push({ first: number, last: number });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
