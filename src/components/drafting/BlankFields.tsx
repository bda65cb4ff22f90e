import { type Blank, formatBlankValue } from '@arzi/core/drafting/template';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DateField } from '@/components/ui/DateField';
import { LabeledField } from '@/components/ui/LabeledField';
import { Column } from '@/components/ui/Layout';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useLanguage } from '@/hooks/useLanguage';

/** Edits the draft session's `blankValues`. */
export function BlankFields({ blanks }: { blanks: Blank[] }): ReactElement {
  const { t } = useTranslation('drafting');
  const language = useLanguage();
  const session = useDraftSession();
  const values = useStore(session, (state) => state.blankValues);
  return (
    <Column gap="md">
      {blanks.map((blank) => {
        const { id, type, label, example, isOptional } = blank;
        const fieldProps = {
          label: isOptional ? t('blanks.optional', { label: label[language] }) : label[language],
          value: values[id] ?? '',
        };
        const setValue = (value: string): void =>
          session.setState({ blankValues: { ...values, [id]: value } });
        return type === 'date' ? (
          <DateField key={id} {...fieldProps} clearable onChange={setValue} />
        ) : (
          <LabeledField
            key={id}
            {...fieldProps}
            placeholder={
              example[language] &&
              t('blanks.example', { example: formatBlankValue(blank, example[language], language) })
            }
            autoCorrect={type === 'text'}
            autoCapitalize={type === 'text' ? 'none' : 'characters'}
            onChangeText={setValue}
          />
        );
      })}
    </Column>
  );
}
