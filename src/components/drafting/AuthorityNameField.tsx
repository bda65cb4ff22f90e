import { type Authority, parseAuthorityName } from '@arzi/core/drafting/authority';
import { suggestAuthorities } from '@arzi/core/drafting/suggestAuthorities';
import type { Language } from '@arzi/core/language';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { LabeledField } from '@/components/ui/LabeledField';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useAuthorityAutofill } from '@/hooks/drafting/useAuthorityAutofill';
import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { loadAuthorities } from '@/services/content/drafting';

import { OfficeLocationField } from './OfficeLocationField';

/** As many as fit between the field and the keyboard. */
const MAX_COMPLETION_COUNT = 3;

interface AuthorityNameFieldProps {
  letterLanguage: Language;
  error: string | undefined;
}

/** Free text with completions. */
export function AuthorityNameField({
  letterLanguage,
  error,
}: AuthorityNameFieldProps): ReactElement {
  const { t } = useTranslation('wizard');
  const language = useLanguage();
  const { control } = useFormContext<DraftValues>();
  const { value: name, onChange: setName } = useController({
    control,
    name: 'authorityName',
  }).field;
  const authorities = useLazyValue(loadAuthorities).value ?? [];
  const finderTrap = useStore(useDraftSession(), (state) => state.suggestion?.trap);
  const fillAuthority = useAuthorityAutofill();
  const [typedName, setTypedName] = useState<string>();
  const trap = parseAuthorityName(authorities, name)?.authority.trap;
  const completions =
    name === typedName ? suggestAuthorities(authorities, name, MAX_COMPLETION_COUNT) : [];

  function selectAuthority({ level, stateCode, ...authority }: Authority): void {
    const authorityName = authority.name[letterLanguage];
    const pioDesignation = authority.pioDesignation?.[letterLanguage];
    setTypedName(undefined);
    fillAuthority({ authorityName, pioDesignation, level, stateCode }, ['authorityName']);
  }

  return (
    <>
      <LabeledField
        label={t('authority.name')}
        placeholder={t('authority.namePlaceholder')}
        error={error}
        autoCapitalize="words"
        value={name}
        onChangeText={(text) => {
          setName(text);
          setTypedName(text);
        }}
        onSubmitEditing={() => setTypedName(undefined)}
      />
      {completions.length > 0 && (
        <RowGroup>
          {completions.map((authority) => (
            <ListRow
              key={authority.id}
              title={authority.name[letterLanguage]}
              caption={[authority.shortName, t(`level.${authority.level}`)]
                .filter(Boolean)
                .join(' · ')}
              trailing={<Icon name="arrow-up" size={18} color="onSurfaceMuted" />}
              onPress={() => selectAuthority(authority)}
            />
          ))}
        </RowGroup>
      )}
      <OfficeLocationField />
      {trap && trap !== finderTrap && <InlineNotice tone="amber" message={trap[language]} />}
    </>
  );
}
