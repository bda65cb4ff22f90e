import { getCurrentOffice, getQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { useTranslation } from 'react-i18next';

/**
 * How a case is named in lists and headings. Without a title it takes the other party's name. A part
 * of a split request shows its own office and number, unless `scope` is the whole `request`.
 */
export function useCaseText(
  record: CaseRecord,
  scope: 'case' | 'request' = 'case',
): { title: string; caption: string } {
  const { t } = useTranslation('cases');
  const isIncoming = record.direction === 'incoming';
  const isPart = scope === 'case' && Boolean(record.parentCaseId ?? record.assignment);
  const office = isIncoming || isPart ? getCurrentOffice(record) : undefined;
  const partyName = (
    isIncoming ? record.draft.applicantName : (office?.name ?? record.authorityName)
  ).trim();
  const title =
    record.title.trim() || partyName || (getQuestions(record)[0]?.text ?? t('untitled'));
  const captionParts = [
    isIncoming && t('incoming'),
    office?.referenceNumber,
    partyName !== title && partyName,
    !isIncoming && t(`level.${record.level}`),
  ];
  return { title, caption: captionParts.filter(Boolean).join(' · ') };
}
