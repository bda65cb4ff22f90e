import {
  findBlankByLabel,
  formatBlankValue,
  replaceUnfilledBlank,
} from '@arzi/core/drafting/template';
import { listUnfilledLabels } from '@arzi/core/drafting/unfilledLabels';
import type { Language } from '@arzi/core/language';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useLazyValue } from '@/hooks/useLazyValue';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { loadTemplates } from '@/services/content/drafting';

import { BlankSheet } from './BlankSheet';

function listBlankLabels({ questions }: DraftValues): string[] {
  return listUnfilledLabels(questions.map(({ text }) => text).join('\n'));
}

/** Names the blanks left in the questions, and fills them through a form. */
export function UnfilledBlanks({
  letterLanguage,
}: {
  letterLanguage: Language;
}): ReactElement | null {
  const { t } = useTranslation(['drafting', 'common']);
  const { getValues, setValue } = useFormContext<DraftValues>();
  const session = useDraftSession();
  const labels = useWatch({ compute: listBlankLabels });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: templates, ...loadState } = useLazyValue(isSheetOpen ? loadTemplates : undefined);
  if (labels.length === 0) return null;

  function substituteBlank(text: string, label: string): string {
    const blank = findBlankByLabel(templates ?? [], label);
    const value = session.getState().blankValues[blank.id] ?? '';
    return replaceUnfilledBlank(text, label, blank, formatBlankValue(blank, value, letterLanguage));
  }

  function applyValues(): void {
    setIsSheetOpen(false);
    getValues('questions').forEach(({ text }, index) =>
      setValue(`questions.${index}.text`, labels.reduce(substituteBlank, text)),
    );
  }

  return (
    <>
      <InlineNotice
        tone="blue"
        icon="pencil"
        title={t('blanks.remaining', { count: labels.length })}
        message={labels.join(', ')}
        actions={[{ label: t('blanks.fill'), onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && (
        <BlankSheet
          title={t('blanks.fill')}
          caption={t('blanks.caption')}
          blanks={templates && labels.map((label) => findBlankByLabel(templates, label))}
          loadState={loadState}
          submitAction={{ label: t('common:action.done'), onPress: applyValues }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
