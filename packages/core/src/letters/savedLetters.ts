import type { CaseRecord, FiledLetter } from '../cases/caseSchema';
import { clearChecklist } from './checklist';
import { COMMON_WORDING } from './commonParts';
import type { Letter } from './letter';
import type { LetterKind } from './letterKinds';
import { parseLetterText } from './parseText';
import { renderLetterText } from './renderText';

/** The version of a letter to show, copy and print. */
export interface ResolvedLetter {
  letter: Letter;
  text: string;
  isEdited: boolean;
  /** The case changed after the edit. Ask the user, then call `keepLetterEdit` or `discardLetterEdit`. */
  isOutdated: boolean;
}

/** Omits the date of signing, which changes every day without any input changing. */
function renderUndatedText({ language, blocks }: Letter): string {
  const { dateLabel } = COMMON_WORDING[language];
  const undatedBlocks = blocks.map((block) => {
    if (block.type !== 'signature') return block;
    const placeAndDateLines = block.placeAndDateLines.filter((line) => !line.startsWith(dateLabel));
    return { ...block, placeAndDateLines };
  });
  return renderLetterText({ language, blocks: undatedBlocks });
}

/** The user's edit of the `generated` letter if there is one, else `generated` itself. */
export function resolveLetter(
  record: CaseRecord,
  kind: LetterKind,
  generated: Letter,
): ResolvedLetter {
  const edit = record.letterEdits[kind];
  return {
    letter: edit ? parseLetterText(edit.text, edit.language) : generated,
    text: edit?.text ?? renderLetterText(generated),
    isEdited: edit !== undefined,
    isOutdated: edit !== undefined && edit.sourceText !== renderUndatedText(generated),
  };
}

export function discardLetterEdit(record: CaseRecord, kind: LetterKind): CaseRecord {
  const { [kind]: discardedEdit, ...letterEdits } = record.letterEdits;
  return { ...record, letterEdits };
}

/** Blank text, or the generated letter's, is no edit. Editing an outdated edit leaves it outdated. */
export function saveLetterEdit(
  record: CaseRecord,
  kind: LetterKind,
  generated: Letter,
  text: string,
): CaseRecord {
  if (!text.trim() || text === renderLetterText(generated)) return discardLetterEdit(record, kind);
  const source = { language: generated.language, sourceText: renderUndatedText(generated) };
  const edit = { ...(record.letterEdits[kind] ?? source), text };
  return { ...record, letterEdits: { ...record.letterEdits, [kind]: edit } };
}

/** Records that the user prefers their edit to the regenerated letter. */
export function keepLetterEdit(
  record: CaseRecord,
  kind: LetterKind,
  generated: Letter,
): CaseRecord {
  const edit = record.letterEdits[kind];
  return edit
    ? saveLetterEdit(discardLetterEdit(record, kind), kind, generated, edit.text)
    : record;
}

/** Stores the text as sent, edits included, so that later changes to the case leave it alone. */
export function saveFiledLetter(
  record: CaseRecord,
  kind: LetterKind,
  generated: Letter,
  eventId: string,
): CaseRecord {
  const { letter, text } = resolveLetter(record, kind, generated);
  const otherLetters = record.filedLetters.filter((filed) => filed.eventId !== eventId);
  const filedLetter = { eventId, kind, language: letter.language, text };
  return { ...clearChecklist(record, kind), filedLetters: [...otherLetters, filedLetter] };
}

export function findFiledLetter(record: CaseRecord, kind: LetterKind): FiledLetter | undefined {
  return record.filedLetters.findLast((letter) => letter.kind === kind);
}
