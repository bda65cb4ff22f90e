import { splitText } from '@arzi/core/ai/splitText';
import { countCharacters, MAX_NOTE_LENGTH } from '@arzi/core/cases/limits';
import { saveNote } from '@arzi/core/cases/updateCase';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCase, useCaseActions } from '@/hooks/useCase';
import { useReportedSave } from '@/hooks/useReportedSave';

interface OutputNote {
  /** The case that holds the note, while it exists. */
  savedCaseId: string | undefined;
  saveToCase: (caseId: string) => Promise<void>;
}

/** Saves `output` under the AI label. Output over the note limit becomes several notes. */
export function useOutputNote(output: string): OutputNote {
  const { t } = useTranslation('ai');
  const { updateCase } = useCaseActions();
  const reportSave = useReportedSave();
  const [savedCaseId, setSavedCaseId] = useState<string>();

  async function saveToCase(caseId: string): Promise<void> {
    const heading = `${t('result.label')}\n\n`;
    const createdAt = new Date().toISOString();
    const notes = splitText(output, MAX_NOTE_LENGTH - countCharacters(heading)).map((part) => ({
      id: randomUUID(),
      text: heading + part.trim(),
      createdAt,
    }));
    if (await reportSave(updateCase(caseId, (record) => notes.reduce(saveNote, record)))) {
      setSavedCaseId(caseId);
    }
  }

  return { savedCaseId: useCase(savedCaseId)?.id, saveToCase };
}
