import type { PortalLimits } from '../jurisdictions/jurisdiction';
import { countWords } from '../jurisdictions/wordLimit';
import type { TextRange } from '../search/text';
import { type PortalSegment, segmentForPortal } from './portalCharacters';

export type PortalFilingKind = 'request' | 'firstAppeal';

export type PortalProblem = 'tooManyCharacters' | 'tooManyWords' | 'unsupportedCharacters';

export interface PortalReplacement {
  original: string;
  /** Without padding; empty when `original` was removed or became a space. */
  replacement: string;
  count: number;
}

export interface PortalText {
  /** The whole source with equivalents substituted. It is never truncated. */
  text: string;
  /** The source in runs, for marking what was replaced and what has no equivalent. */
  segments: PortalSegment[];
  replacements: PortalReplacement[];
  /** Distinct runs without an equivalent, such as Hindi words. They remain in `text`. */
  unsupportedRuns: string[];
  characterCount: number;
  wordCount: number;
  /** Empty when `text` can be pasted. Otherwise file a PDF with `getPortalAttachment`. */
  problems: PortalProblem[];
}

export interface PortalAttachment {
  /** Valid on every known portal, the strictest of which takes 150 characters. */
  coverText: string;
  /** The national portal rejects a name with spaces. */
  fileName: string;
  maxByteCount?: number;
}

/** The smaller reading of "1 MB", since portals do not say which they apply. */
const BYTES_PER_DECIMAL_MEGABYTE = 1_000_000;

const ATTACHMENTS: Record<PortalFilingKind, PortalAttachment> = {
  request: {
    coverText:
      'Request under section 6(1) of the RTI Act, 2005. The full text is in the attached PDF. Please supply the information sought in each of its items.',
    fileName: 'RTI-request.pdf',
  },
  firstAppeal: {
    coverText:
      'First appeal under section 19(1) of the RTI Act, 2005. The facts, grounds and relief sought are set out in full in the attached PDF.',
    fileName: 'RTI-first-appeal.pdf',
  },
};

function getSegmentText(segment: PortalSegment): string {
  return segment.kind === 'replaced' ? segment.replacement : segment.original;
}

function summarizeReplacements(segments: PortalSegment[]): PortalReplacement[] {
  const replacements = new Map<string, PortalReplacement>();
  for (const segment of segments) {
    if (segment.kind !== 'replaced') continue;
    const { original, replacement } = segment;
    const count = (replacements.get(original)?.count ?? 0) + 1;
    replacements.set(original, { original, replacement: replacement.trim(), count });
  }
  return [...replacements.values()];
}

export function preparePortalText(source: string, limits: PortalLimits): PortalText {
  const original = source.replace(/\r\n?/g, '\n');
  const segments: PortalSegment[] = limits.restrictsCharacters
    ? segmentForPortal(original)
    : [{ kind: 'accepted', original }];
  const text = segments.map(getSegmentText).join('');
  const unsupportedRuns = segments
    .filter((segment) => segment.kind === 'unsupported')
    .map((segment) => segment.original);
  // A browser submits each line break as CR LF, so the portal may count it twice.
  const characterCount = text.replace(/\n/g, '\r\n').length;
  const wordCount = countWords(text);
  const problems: PortalProblem[] = [];
  if (characterCount > (limits.maxCharacters ?? Infinity)) problems.push('tooManyCharacters');
  if (wordCount > (limits.maxWords ?? Infinity)) problems.push('tooManyWords');
  if (unsupportedRuns.length > 0) problems.push('unsupportedCharacters');
  return {
    text,
    segments,
    replacements: summarizeReplacements(segments),
    unsupportedRuns: [...new Set(unsupportedRuns)],
    characterCount,
    wordCount,
    problems,
  };
}

/** The ranges of `text` that were substituted or have no equivalent. */
export function listMarkedRanges({ segments }: PortalText): TextRange[] {
  let end = 0;
  return segments.flatMap((segment) => {
    const start = end;
    end += getSegmentText(segment).length;
    return segment.kind === 'accepted' || start === end ? [] : [{ start, end }];
  });
}

/** What to paste and attach when the text itself cannot go in the portal's field. */
export function getPortalAttachment(
  kind: PortalFilingKind,
  { maxAttachmentMegabytes }: PortalLimits,
): PortalAttachment {
  const maxByteCount =
    maxAttachmentMegabytes && maxAttachmentMegabytes * BYTES_PER_DECIMAL_MEGABYTE;
  return { ...ATTACHMENTS[kind], maxByteCount };
}

/** Rounds up to one decimal place. */
export function toDecimalMegabytes(byteCount: number): number {
  return Math.ceil((byteCount * 10) / BYTES_PER_DECIMAL_MEGABYTE) / 10;
}
