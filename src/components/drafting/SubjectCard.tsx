import type { AuthoritySuggestion } from '@arzi/core/drafting/authorityFinder';
import { splitAuthorityName } from '@arzi/core/drafting/authorityName';
import type { Language } from '@arzi/core/language';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useLanguage } from '@/hooks/useLanguage';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { showToast } from '@/services/toast';

import { OFFICE_FIELD_NAMES, type OfficeFieldName } from './OfficeFields';
import { TemplateSheet } from './TemplateSheet';

interface SubjectCardProps {
  suggestion: AuthoritySuggestion;
  letterLanguage: Language;
  /** Not called while the office still lacks its name, location or state. */
  onTemplateUsed: () => void;
}

/**
 * The chosen subject with its usual mistake and its template. Hidden once the template is used, which
 * moves the location and state fields into the viewport.
 */
export function SubjectCard({
  suggestion,
  letterLanguage,
  onTemplateUsed,
}: SubjectCardProps): ReactElement | null {
  const { t } = useTranslation('drafting');
  const language = useLanguage();
  const { getValues } = useFormContext<DraftValues>();
  // Set while the sheet is open, and not updated, so that a field stays once it has a value.
  const [sheetFields, setSheetFields] = useState<OfficeFieldName[]>();
  const [usedSuggestion, setUsedSuggestion] = useState<AuthoritySuggestion>();
  const { subject, trap } = suggestion;

  function listEmptyFields(): OfficeFieldName[] {
    const { authorityName, officeAddress, level, stateCode } = getValues();
    const { text, isLocationMissing } = splitAuthorityName(authorityName);
    const isEmpty = {
      authorityName: text.trim() === '',
      officeLocation: isLocationMissing,
      officeAddress: officeAddress.trim() === '',
      stateCode: level === 'state' && !stateCode,
    };
    return OFFICE_FIELD_NAMES.filter((name) => isEmpty[name]);
  }

  function continueDraft(): void {
    setUsedSuggestion(suggestion);
    if (listEmptyFields().some((name) => name !== 'officeAddress'))
      showToast('success', t('template.added'));
    else onTemplateUsed();
  }

  if (usedSuggestion === suggestion) return null;
  return (
    <SurfaceCard>
      <AppText variant="title">{subject.title[language]}</AppText>
      <InlineNotice tone="amber" message={trap[language]} />
      <Button
        compact
        variant="tinted"
        icon="document-text-outline"
        label={t('template.offer')}
        onPress={() => setSheetFields(listEmptyFields())}
      />
      {sheetFields && (
        <TemplateSheet
          subject={subject}
          letterLanguage={letterLanguage}
          officeFieldNames={sheetFields}
          onUsed={continueDraft}
          onClose={() => setSheetFields(undefined)}
        />
      )}
    </SurfaceCard>
  );
}
