import { formatAuthorityName, parseAuthorityName } from '@arzi/core/drafting/authorityName';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabeledField } from '@/components/ui/LabeledField';
import type { ChainProps } from '@/hooks/useFieldChain';
import { useLazyValue } from '@/hooks/useLazyValue';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { loadAuthorities } from '@/services/content/drafting';

/** Extends the name of a generic authority. Renders nothing for a description or another name. */
export function OfficeLocationField(
  fieldProps: Partial<ChainProps> & { error?: string },
): ReactElement | null {
  const { t } = useTranslation('drafting');
  const { control, setValue } = useFormContext<DraftValues>();
  const authorities = useLazyValue(loadAuthorities).value ?? [];
  const listed = parseAuthorityName(authorities, useWatch({ control, name: 'authorityName' }));
  if (!listed?.authority.isGeneric || listed.authority.nameExample) return null;
  return (
    <LabeledField
      {...fieldProps}
      label={t('location.label')}
      hint={t('location.hint')}
      autoCapitalize="words"
      value={listed.location}
      onChangeText={(location) =>
        setValue('authorityName', formatAuthorityName(listed.authority, listed.language, location))
      }
    />
  );
}
