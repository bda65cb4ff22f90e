import type { CaseRecord } from '../cases/caseSchema';
import { renderLetterText } from '../letters/renderText';
import type { ResolvedLetter } from '../letters/savedLetters';
import type { PortalFilingKind } from './portalText';

/**
 * The part of a letter that belongs in a portal's text field. The portal collects the addressee,
 * applicant and fee separately. An edited letter is returned whole, since its structure is unknown.
 */
export function getPortalSource(
  record: CaseRecord,
  kind: PortalFilingKind,
  { letter, text, isEdited }: ResolvedLetter,
): string {
  if (isEdited) return text;
  const blocks = letter.blocks.filter(({ type }) => type !== 'signature');
  const subjectIndex = blocks.findIndex(({ type }) => type === 'subject');
  const questionsIndex = blocks.findIndex(({ type }) => type === 'list');
  // In a request, the paragraph on urgency follows the questions, and the fee follows that.
  const end = kind === 'request' ? questionsIndex + (record.lifeOrLiberty ? 2 : 1) : undefined;
  return renderLetterText({ ...letter, blocks: blocks.slice(subjectIndex, end) });
}
