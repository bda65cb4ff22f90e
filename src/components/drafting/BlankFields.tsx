import type { DateFault } from '@arzi/core/drafting/dateFaults';
import { type Blank, formatBlankValue } from '@arzi/core/drafting/template';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LabeledField } from '@/components/ui/LabeledField';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useFieldChain } from '@/hooks/useFieldChain';
import { useLanguage } from '@/hooks/useLanguage';

import { DateBlankField } from './DateBlankField';
import { type OfficeFieldName, OfficeFields } from './OfficeFields';

interface BlankFieldsProps {
  blanks: Blank[];
  officeFieldNames?: OfficeFieldName[];
  dateFaults: ReadonlyMap<string, DateFault>;
  isSubmitted: boolean;
}

/** Edits the draft session's `blankValues`, starting at the first unfilled required blank. */
export function BlankFields({
  blanks,
  officeFieldNames = [],
  dateFaults,
  isSubmitted,
}: BlankFieldsProps): ReactElement {
  const { t } = useTranslation('drafting');
  const language = useLanguage();
  const session = useDraftSession();
  const values = useStore(session, (state) => state.blankValues);
  const firstUnfilledBlank = blanks.find(
    (blank) => !blank.isOptional && !formatBlankValue(blank, values[blank.id] ?? '', language),
  );
  const getChainProps = useFieldChain(
    [...blanks.map(({ id }) => id), ...officeFieldNames],
    firstUnfilledBlank?.id,
  );
  return (
    <>
      {blanks.map((blank) => {
        const { id, type, label, example, isOptional } = blank;
        const fieldProps = {
          ...getChainProps(id),
          label: isOptional ? t('blanks.optional', { label: label[language] }) : label[language],
          value: values[id] ?? '',
          onChangeText: (value: string) =>
            session.setState({ blankValues: { ...values, [id]: value } }),
        };
        return type === 'date' ? (
          <DateBlankField
            key={id}
            {...fieldProps}
            blank={blank}
            fault={dateFaults.get(id)}
            isSubmitted={isSubmitted}
          />
        ) : (
          <LabeledField
            key={id}
            {...fieldProps}
            placeholder={example[language] && t('blanks.example', { example: example[language] })}
            autoCorrect={type === 'text'}
            autoCapitalize={type === 'text' ? 'none' : 'characters'}
          />
        );
      })}
      {officeFieldNames.length > 0 && (
        <OfficeFields names={officeFieldNames} getChainProps={getChainProps} />
      )}
    </>
  );
}
