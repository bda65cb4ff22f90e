import { getRequestQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import {
  type AuthoritySuggestion,
  listSubjectAuthorities,
} from '@arzi/core/drafting/authorityFinder';
import { formatAuthorityName, splitAuthorityName } from '@arzi/core/drafting/authorityName';
import type { Subject } from '@arzi/core/drafting/subject';
import type { Language } from '@arzi/core/language';
import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { runAfterOverlayCloses } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { QueryField } from '@/components/ui/QueryField';
import { type AuthorityTextField, useDraftSession } from '@/hooks/drafting/draftSession';
import { useAddQuestions } from '@/hooks/drafting/useAddQuestions';
import { type AuthorityValues, useAuthorityAutofill } from '@/hooks/drafting/useAuthorityAutofill';
import { useLazyValue } from '@/hooks/useLazyValue';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { loadAuthorities } from '@/services/content/drafting';
import { showToast } from '@/services/toast';

import { CasePickerSheet } from './CasePickerSheet';
import { ProblemResults, SuggestionList } from './FinderResults';
import { SourceLinks } from './SourceLinks';
import { SubjectCard } from './SubjectCard';
import { SubjectSheet } from './SubjectSheet';

interface AuthorityFinderProps {
  letterLanguage: Language;
  scrollRef: RefObject<ScrollView | null>;
  onTemplateUsed: () => void;
}

function formatConflictText(value = ''): string {
  const { text, description } = splitAuthorityName(value);
  return description ?? text;
}

/** Fills step 1 from a described problem, a subject or an earlier case. */
export function AuthorityFinder({
  letterLanguage,
  scrollRef,
  onTemplateUsed,
}: AuthorityFinderProps): ReactElement {
  const { t } = useTranslation('drafting');
  const { getValues } = useFormContext<DraftValues>();
  const session = useDraftSession();
  const selection = useStore(session, (state) => state.suggestion);
  const authorities = useLazyValue(loadAuthorities).value ?? [];
  const fillAuthority = useAuthorityAutofill();
  const addQuestions = useAddQuestions();
  const [problem, setProblem] = useState('');
  const [subjectSuggestions, setSubjectSuggestions] = useState<AuthoritySuggestion[]>();
  const [openSheet, setOpenSheet] = useState<'subjects' | 'cases'>();
  const [conflict, setConflict] = useState<{
    values: AuthorityValues;
    fields: AuthorityTextField[];
  }>();
  const queryOffset = useRef(0);
  const closeSheet = (): void => setOpenSheet(undefined);
  const isSearching = problem.trim() !== '';

  function changeProblem(text: string): void {
    // On a small screen the keyboard would cover the results.
    if (problem === '') scrollRef.current?.scrollTo({ y: queryOffset.current });
    setProblem(text);
  }

  function requestAutofill(values: AuthorityValues): void {
    const fields = fillAuthority(values);
    if (fields.length > 0) runAfterOverlayCloses(() => setConflict({ values, fields }));
  }

  function showSelection(suggestion: AuthoritySuggestion | undefined): void {
    Keyboard.dismiss();
    setProblem('');
    setSubjectSuggestions(undefined);
    session.setState({ suggestion });
  }

  function selectSuggestion(suggestion: AuthoritySuggestion): void {
    const { authority, subject, level, stateCode, pioDesignation } = suggestion;
    showSelection(suggestion);
    requestAutofill({
      level,
      stateCode,
      authorityName: formatAuthorityName(authority, letterLanguage),
      pioDesignation: pioDesignation[letterLanguage],
      title: subject.title[letterLanguage],
    });
  }

  function selectSubject(subject: Subject): void {
    const suggestions = listSubjectAuthorities(subject, authorities);
    if (suggestions[0] && suggestions.length === 1) return selectSuggestion(suggestions[0]);
    showSelection(undefined);
    setSubjectSuggestions(suggestions);
  }

  function reuseCase(record: CaseRecord): void {
    const { authorityName, level, stateCode } = record;
    const { pioDesignation, officeAddress } = record.draft;
    showSelection(undefined);
    addQuestions(getRequestQuestions(record).map(({ text }) => text));
    requestAutofill({ authorityName, level, stateCode, pioDesignation, officeAddress });
    showToast('success', t('reuse.copied'));
  }

  return (
    <>
      <View onLayout={({ nativeEvent }) => (queryOffset.current = nativeEvent.layout.y)}>
        <QueryField label={t('finder.label')} value={problem} onChangeText={changeProblem} />
      </View>
      {isSearching && <ProblemResults problem={problem} onSelect={selectSuggestion} />}
      <SourceLinks subjectsLabel={t('finder.browse')} onOpen={setOpenSheet} />
      {!isSearching && subjectSuggestions && (
        <SuggestionList suggestions={subjectSuggestions} onSelect={selectSuggestion} />
      )}
      {!isSearching && selection && (
        <SubjectCard
          suggestion={selection}
          letterLanguage={letterLanguage}
          onTemplateUsed={onTemplateUsed}
        />
      )}
      {openSheet === 'subjects' && <SubjectSheet onSelect={selectSubject} onClose={closeSheet} />}
      {openSheet === 'cases' && <CasePickerSheet onSelect={reuseCase} onClose={closeSheet} />}
      {conflict && (
        <ConfirmDialog
          icon="swap-horizontal-outline"
          tone="primary"
          title={t('overwrite.title')}
          message={conflict.fields
            .map((field) =>
              t('overwrite.change', {
                typed: formatConflictText(getValues(field)),
                suggested: formatConflictText(conflict.values[field]),
              }),
            )
            .join('\n')}
          cancelLabel={t('keepMine')}
          confirmLabel={t('overwrite.confirm')}
          onConfirm={() => fillAuthority(conflict.values, conflict.fields)}
          onClose={() => setConflict(undefined)}
        />
      )}
    </>
  );
}
