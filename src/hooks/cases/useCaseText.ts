import { getQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { useTranslation } from 'react-i18next';

/** How a case is named in lists and headings. Without a title it takes the other party's name. */
export function useCaseText(record: CaseRecord): { title: string; caption: string } {
  const { t } = useTranslation('cases');
  const isIncoming = record.direction === 'incoming';
  const partyName = (isIncoming ? record.draft.applicantName : record.authorityName).trim();
  const title =
    record.title.trim() || partyName || (getQuestions(record)[0]?.text ?? t('untitled'));
  const category = t(isIncoming ? 'incoming' : `level.${record.level}`);
  return {
    title,
    caption: partyName && partyName !== title ? `${partyName} · ${category}` : category,
  };
}
