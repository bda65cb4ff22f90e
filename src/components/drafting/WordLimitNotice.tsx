import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { checkWordLimit } from '@arzi/core/jurisdictions/wordLimit';
import { joinSentences } from '@arzi/core/letters/blocks';
import { memo, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useLanguage } from '@/hooks/useLanguage';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { useDraftJurisdiction } from '@/hooks/wizard/useDraftJurisdiction';

/** Counting the words of 20 full questions is too slow for every keystroke. */
const DEBOUNCE_MS = 500;

const WordLimitWarning = memo(function WordLimitWarning({
  text,
  jurisdictions,
}: {
  text: string;
  jurisdictions: readonly Jurisdiction[];
}): ReactElement | null {
  const { t } = useTranslation('drafting');
  const language = useLanguage();
  const jurisdiction = useDraftJurisdiction(jurisdictions);
  const warning = checkWordLimit([text], jurisdiction);
  if (!warning) return null;
  const { wordCount, wordLimit, requiresSingleSubject, confidence, note } = warning;
  return (
    <InlineNotice
      tone="amber"
      title={t('wordLimit.title', { wordCount, wordLimit, name: jurisdiction?.name[language] })}
      message={joinSentences(
        requiresSingleSubject && t('wordLimit.singleSubject'),
        note?.[language],
        confidence !== 'confirmed' && t('wordLimit.unconfirmed'),
        t('wordLimit.advice'),
      )}
    />
  );
});

/** Warns, without blocking, when the enclosing form's questions exceed the office's word limit. */
export function WordLimitNotice({
  jurisdictions,
}: {
  jurisdictions: readonly Jurisdiction[];
}): ReactElement {
  const { control } = useFormContext<DraftValues>();
  const questions = useWatch({ control, name: 'questions' });
  const [text] = useDebounce(questions.map((question) => question.text).join(' '), DEBOUNCE_MS);
  return <WordLimitWarning text={text} jurisdictions={jurisdictions} />;
}
