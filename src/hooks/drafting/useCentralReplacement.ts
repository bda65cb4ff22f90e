import type { Authority } from '@arzi/core/drafting/authority';
import { findCentralReplacement, formatAuthorityName } from '@arzi/core/drafting/authorityName';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { showToast } from '@/services/toast';

import { useDraftSession } from './draftSession';
import { type AuthorityValues, useAuthorityAutofill } from './useAuthorityAutofill';

/**
 * Readdresses the draft when a central authority does its office's work in the chosen state. Setting
 * `level` back to `state` restores the office.
 */
export function useCentralReplacement(authorities: readonly Authority[]): void {
  const { t } = useTranslation('drafting');
  const appLanguage = useLanguage();
  const session = useDraftSession();
  const fillAuthority = useAuthorityAutofill();
  const { control, setValue } = useFormContext<DraftValues>();
  const [authorityName, level, stateCode] = useWatch({
    control,
    name: ['authorityName', 'level', 'stateCode'],
  });
  useEffect(() => {
    if (level !== 'state') return;
    const { autofilledTexts, replacedOffice } = session.getState();
    function setOffice(values: AuthorityValues): void {
      fillAuthority({ ...autofilledTexts, ...values }, ['authorityName']);
    }
    if (authorityName === replacedOffice?.centralName)
      return setOffice({ ...replacedOffice, level });

    const replacement = findCentralReplacement(authorities, authorityName, stateCode);
    if (!replacement) return;
    const { authority, language, location } = replacement;
    const centralName = formatAuthorityName(authority, language, location);
    const { pioDesignation } = autofilledTexts;
    session.setState({ replacedOffice: { centralName, authorityName, pioDesignation } });
    setOffice({
      authorityName: centralName,
      pioDesignation: authority.pioDesignation?.[language],
      level: authority.level,
    });
    // A hidden state would replace the next office that the user chooses, too.
    setValue('stateCode', null);
    showToast('success', t('centralReplacement', { name: authority.name[appLanguage] }));
  }, [
    authorities,
    authorityName,
    level,
    stateCode,
    appLanguage,
    session,
    fillAuthority,
    setValue,
    t,
  ]);
}
