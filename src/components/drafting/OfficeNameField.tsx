import type { Authority } from '@arzi/core/drafting/authority';
import { splitAuthorityName } from '@arzi/core/drafting/authorityName';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabeledField, type LabeledFieldProps } from '@/components/ui/LabeledField';
import { useLanguage } from '@/hooks/useLanguage';
import type { DraftValues } from '@/hooks/wizard/draftValues';

interface OfficeNameFieldProps extends Omit<LabeledFieldProps, 'value'> {
  /** If its name is only a description, the hint asks for the real name. */
  authority: Authority | undefined;
}

/** Edits `authorityName`, hiding its blank. */
export function OfficeNameField({
  authority,
  error,
  onChangeText,
  ...fieldProps
}: OfficeNameFieldProps): ReactElement {
  const { t } = useTranslation('drafting');
  const language = useLanguage();
  const { control, setValue } = useFormContext<DraftValues>();
  const { text } = splitAuthorityName(useWatch({ control, name: 'authorityName' }));
  const hint =
    authority?.nameExample &&
    t('officeName.hint', {
      description: authority.name[language],
      example: authority.nameExample[language],
    });
  return (
    <LabeledField
      {...fieldProps}
      hint={hint}
      // An error replaces the hint, which is the more specific message.
      error={error && (hint ?? error)}
      autoCapitalize="words"
      value={text}
      onChangeText={(name) => {
        setValue('authorityName', name);
        onChangeText?.(name);
      }}
    />
  );
}
