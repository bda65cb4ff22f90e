import { getCurrentOffice, getQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

interface CaseText {
  title: string;
  caption: string;
}

type CaseTextScope = 'case' | 'request';

/**
 * How a case is named in lists and headings. Without a title it takes the other party's name. A part
 * of a split request shows its own office and number, unless `scope` is the whole `request`.
 */
export function describeCase(
  t: TFunction<'cases'>,
  record: CaseRecord,
  scope: CaseTextScope = 'case',
): CaseText {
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

export function useCaseText(record: CaseRecord, scope?: CaseTextScope): CaseText {
  return describeCase(useTranslation('cases').t, record, scope);
}
