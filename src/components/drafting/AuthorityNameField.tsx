import { type Authority, isInstanceOf } from '@arzi/core/drafting/authority';
import {
  formatAuthorityName,
  parseAuthorityName,
  splitAuthorityName,
} from '@arzi/core/drafting/authorityName';
import { suggestAuthorities } from '@arzi/core/drafting/suggestAuthorities';
import type { Language } from '@arzi/core/language';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useAuthorityAutofill } from '@/hooks/drafting/useAuthorityAutofill';
import { useCentralReplacement } from '@/hooks/drafting/useCentralReplacement';
import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { loadAuthorities } from '@/services/content/drafting';

import { OfficeLocationField } from './OfficeLocationField';
import { OfficeNameField } from './OfficeNameField';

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
  const { t } = useTranslation(['wizard', 'drafting']);
  const language = useLanguage();
  const { control } = useFormContext<DraftValues>();
  const name = useWatch({ control, name: 'authorityName' });
  const authorities = useLazyValue(loadAuthorities).value ?? [];
  const session = useDraftSession();
  const suggestion = useStore(session, (state) => state.suggestion);
  const fillAuthority = useAuthorityAutofill();
  const [typedName, setTypedName] = useState<string>();
  const listedAuthority = parseAuthorityName(authorities, name)?.authority;
  const trap = listedAuthority?.trap;
  const { isLocationMissing } = splitAuthorityName(name);
  const completions =
    name === typedName ? suggestAuthorities(authorities, name, MAX_COMPLETION_COUNT) : [];
  useCentralReplacement(authorities);

  function selectAuthority(authority: Authority): void {
    // Naming the office that the finder described keeps the subject's title and designation.
    const details = isInstanceOf(authority, suggestion?.authority.id)
      ? session.getState().autofilledTexts
      : { pioDesignation: authority.pioDesignation?.[letterLanguage] };
    const { level, stateCode } = authority;
    const authorityName = formatAuthorityName(authority, letterLanguage);
    setTypedName(undefined);
    fillAuthority({ ...details, authorityName, level, stateCode }, ['authorityName']);
  }

  return (
    <>
      <OfficeNameField
        label={t('authority.name')}
        placeholder={t('authority.namePlaceholder')}
        error={isLocationMissing ? undefined : error}
        authority={listedAuthority}
        onChangeText={setTypedName}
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
      <OfficeLocationField error={error && t('drafting:location.required')} />
      {trap && trap !== suggestion?.trap && <InlineNotice tone="amber" message={trap[language]} />}
    </>
  );
}
