import { isUnfiledRequest } from '@arzi/core/cases/caseFacts';
import type { CaseRecord, DraftStep } from '@arzi/core/cases/caseSchema';
import {
  type DraftFault,
  validateDraft,
  validateRequestExport,
} from '@arzi/core/cases/validateText';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Autosave } from '@/hooks/useAutosave';
import { useCase } from '@/hooks/useCase';
import { type ErrorScroll, useErrorScroll } from '@/hooks/useErrorScroll';
import { useFormChange } from '@/hooks/useFormChange';

import { applyDraftValues, type DraftValues, toDraftValues } from './draftValues';
import { type DraftChange, useDraftAutosave } from './useDraftAutosave';

interface DraftWizardState extends Omit<ErrorScroll, 'scrollToFirstError'> {
  form: UseFormReturn<DraftValues>;
  autosave: Autosave<DraftChange>;
  /** Without the changes that are not stored yet. */
  record: CaseRecord;
  step: DraftStep;
  showsErrors: boolean;
  /** Moves to `step` and stores it, or stops at the first earlier step that has a fault. */
  goToStep: (step: DraftStep) => void;
  /** Moves without storing the step, so that backing out of the wizard keeps the step to resume at. */
  showStep: (step: DraftStep) => void;
  showExportFaults: () => void;
  finishDraft: () => Promise<void>;
}

function hasAuthorityText({
  title,
  authorityName,
  pioDesignation,
  officeAddress,
}: DraftValues): boolean {
  return [title, authorityName, pioDesignation, officeAddress].some((text) => text.trim());
}

export function useDraftWizard(initialRecord: CaseRecord): DraftWizardState {
  const caseId = initialRecord.id;
  const navigation = useAppNavigation();
  const storedRecord = useCase(caseId);
  const record = storedRecord ?? initialRecord;
  const [defaultValues] = useState(() => toDraftValues(record));
  const form = useForm({ defaultValues });
  const autosave = useDraftAutosave(initialRecord, storedRecord !== undefined);
  const { scrollRef, scopeProps, scrollToFirstError } = useErrorScroll();
  const [{ step, showsErrors }, setView] = useState({
    step: record.draft.step,
    showsErrors: false,
  });

  useFormChange(form, (values) => {
    const isStarted = storedRecord !== undefined || autosave.status !== 'idle';
    if (isStarted || hasAuthorityText(values)) autosave.schedule({ values, step });
  });

  const isEditable = isUnfiledRequest(record);
  useFocusEffect(
    useCallback(() => {
      if (!isEditable) navigation.popTo('CaseDetail', { caseId });
    }, [isEditable, navigation, caseId]),
  );

  function showStep(nextStep: DraftStep): void {
    setView({ step: nextStep, showsErrors: false });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function showFault(fault: DraftFault | undefined): void {
    setView({ step: fault?.step ?? step, showsErrors: true });
    scrollToFirstError();
  }

  function goToStep(nextStep: DraftStep): void {
    if (nextStep === step) return;
    const values = form.getValues();
    const [fault] = validateDraft(applyDraftValues(record, values));
    if (fault && fault.step < nextStep) return showFault(fault);
    showStep(nextStep);
    autosave.schedule({ values, step: nextStep });
    void autosave.flush();
  }

  function showExportFaults(): void {
    showFault(validateRequestExport(applyDraftValues(record, form.getValues()))[0]);
  }

  async function finishDraft(): Promise<void> {
    autosave.schedule({ values: form.getValues(), step, isFinished: true });
    if (await autosave.flush()) navigation.popTo('CaseDetail', { caseId });
  }

  return {
    form,
    autosave,
    record,
    step,
    showsErrors,
    scrollRef,
    scopeProps,
    goToStep,
    showStep,
    showExportFaults,
    finishDraft,
  };
}
