import type { Authority } from '@arzi/core/drafting/authority';
import { findCentralReplacement, formatAuthorityName } from '@arzi/core/drafting/authorityName';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { showToast } from '@/services/toast';

/** Readdresses the draft when a central authority does its office's work in the chosen state. */
export function useCentralReplacement(authorities: readonly Authority[]): void {
  const { t } = useTranslation('drafting');
  const appLanguage = useLanguage();
  const { control, setValue } = useFormContext<DraftValues>();
  const [authorityName, stateCode] = useWatch({ control, name: ['authorityName', 'stateCode'] });
  useEffect(() => {
    const replacement = findCentralReplacement(authorities, authorityName, stateCode);
    if (!replacement) return;
    const { authority, language, location } = replacement;
    setValue('authorityName', formatAuthorityName(authority, language, location));
    setValue('pioDesignation', authority.pioDesignation?.[language] ?? '');
    setValue('level', authority.level);
    // A hidden state would replace the next office that the user chooses, too.
    setValue('stateCode', null);
    showToast('success', t('centralReplacement', { name: authority.name[appLanguage] }));
  }, [authorities, authorityName, stateCode, appLanguage, setValue, t]);
}
