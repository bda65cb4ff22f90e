import { formatDate } from '@arzi/core/dates/formatDate';
import type { Language } from '@arzi/core/language';
import type { CurrentLetter } from '@arzi/core/letters/currentLetter';
import { BLANK } from '@arzi/core/letters/letter';
import { LETTER_DEFINITIONS } from '@arzi/core/letters/letterDefinitions';
import { isOfficerLetterKind } from '@arzi/core/letters/officer/officerForm';
import { discardLetterEdit, keepLetterEdit } from '@arzi/core/letters/savedLetters';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { LanguageSwitch } from '@/components/ui/LanguageSwitch';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import type { CaseUpdate } from '@/stores/caseStore';

import { LetterPreview } from './LetterPreview';

interface LetterCardProps {
  caseId: string;
  current: CurrentLetter;
  /** For a letter shown inside its form: stores the form before the letter is changed. */
  flushForm?: () => Promise<boolean>;
}

/** A letter with its language switch and Edit button, or read-only once it is filed. */
export function LetterCard({
  caseId,
  current: { kind, letter, text, generated, isEdited, isOutdated, filing },
  flushForm = () => Promise.resolve(true),
}: LetterCardProps): ReactElement {
  const { t } = useTranslation(['letters', 'common', 'officer']);
  const appLanguage = useLanguage();
  const navigation = useAppNavigation();
  const applyUpdate = useCaseUpdate(caseId);
  /** The language to regenerate in, once the user agrees to discard the edit. */
  const [pendingLanguage, setPendingLanguage] = useState<Language>();

  async function saveChange(update: CaseUpdate): Promise<void> {
    if (await flushForm()) await applyUpdate(update);
  }

  async function openEditor(): Promise<void> {
    if (await flushForm()) navigation.navigate('LetterEditor', { caseId, kind });
  }

  function regenerateLetter(language: Language): void {
    const { setLanguage } = LETTER_DEFINITIONS[kind];
    void saveChange((record) => setLanguage(discardLetterEdit(record, kind), language));
  }

  function changeLanguage(language: Language): void {
    if (language === letter.language) return;
    if (isEdited) setPendingLanguage(language);
    else regenerateLetter(language);
  }

  const regenerateAction = {
    label: t('edit.regenerate'),
    onPress: () => setPendingLanguage(generated.language),
  };
  const keepAction = {
    label: t('edit.keep'),
    onPress: () => void saveChange((record) => keepLetterEdit(record, kind, generated)),
  };

  return (
    <>
      {filing && (
        <InlineNotice
          icon="lock-closed"
          message={t(isOfficerLetterKind(kind) ? 'officer:sentCopy' : 'filedCopy', {
            date: formatDate(filing.date, appLanguage),
          })}
        />
      )}
      {isOutdated && (
        <InlineNotice
          tone="amber"
          title={t('edit.outdated.title')}
          message={t('edit.outdated.message')}
          actions={[regenerateAction, keepAction]}
        />
      )}
      {isEdited && !isOutdated && (
        <InlineNotice icon="create" message={t('edit.notice')} actions={[regenerateAction]} />
      )}
      <SurfaceCard>
        {!filing && (
          <Row gap="xl">
            <Column grow>
              <LanguageSwitch
                label={t('language')}
                value={letter.language}
                onChange={changeLanguage}
              />
            </Column>
            <TextButton
              icon="create-outline"
              label={t('common:action.edit')}
              onPress={() => void openEditor()}
            />
          </Row>
        )}
        <LetterPreview letter={letter} />
        {!filing && text.includes(BLANK) && (
          <InlineNotice tone="neutral" icon="pencil" message={t('blanks')} />
        )}
      </SurfaceCard>
      {pendingLanguage && (
        <ConfirmDialog
          icon="refresh-outline"
          title={t('edit.discard.title')}
          message={t('edit.discard.message')}
          confirmLabel={t('edit.discard.confirm')}
          onConfirm={() => regenerateLetter(pendingLanguage)}
          onClose={() => setPendingLanguage(undefined)}
        />
      )}
    </>
  );
}
