import { findAadhaarNumbers, maskAadhaar } from '@arzi/core/wording/aadhaar';
import { findProbableAadhaarNumbers } from '@arzi/core/wording/numberLabels';
import type { WordingFault, WordingHint } from '@arzi/core/wording/wordingFault';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { useLazyValue } from '@/hooks/useLazyValue';

import { useDraftSession } from './draftSession';

/** Half-typed text draws false hints, so the check waits for a pause. */
const DEBOUNCE_MS = 900;

export interface QuestionHint extends Pick<WordingHint, 'articleId' | 'suggestion'> {
  /** `labelledNumber` passes the Aadhaar checksum, but the text calls it something else. */
  kind: WordingFault | 'labelledNumber';
  /** The words that caused the hint. */
  excerpt: string;
}

interface WordingHintState {
  /** The most serious hint that the user has not dismissed. */
  hint: QuestionHint | undefined;
  /** The text has changed since the check, so the suggestion must not be applied. */
  isStale: boolean;
  dismissHint: (hint: QuestionHint) => void;
}

function loadWordingCheck(): Promise<{ checkWording: (text: string) => WordingHint[] }> {
  return import('@arzi/core/wording/checkWording');
}

function createQuestionHint(text: string, { fault, span, ...hint }: WordingHint): QuestionHint {
  if (fault !== 'containsAadhaar') {
    return { ...hint, kind: fault, excerpt: text.slice(span.start, span.end) };
  }
  const probableRanges = findProbableAadhaarNumbers(text);
  const isProbable = probableRanges.length > 0;
  const ranges = isProbable ? probableRanges : findAadhaarNumbers(text);
  return {
    ...hint,
    kind: isProbable ? fault : 'labelledNumber',
    excerpt: ranges.map(({ start, end }) => text.slice(start, end)).join(', '),
    suggestion: maskAadhaar(text, ranges),
  };
}

export function useWordingHint(questionId: string, text: string): WordingHintState {
  const session = useDraftSession();
  const dismissedKeys = useStore(session, (state) => state.dismissedHintKeys);
  const checker = useLazyValue(loadWordingCheck).value;
  const [checkedText] = useDebounce(text, DEBOUNCE_MS);
  const hints = useMemo(
    () => checker?.checkWording(checkedText).map((hint) => createQuestionHint(checkedText, hint)),
    [checker, checkedText],
  );
  const getKey = ({ kind, excerpt }: QuestionHint): string => `${questionId}:${kind}:${excerpt}`;
  return {
    hint: hints?.find((hint) => !dismissedKeys.includes(getKey(hint))),
    isStale: checkedText !== text,
    dismissHint: (hint) =>
      session.setState({ dismissedHintKeys: [...dismissedKeys, getKey(hint)] }),
  };
}
