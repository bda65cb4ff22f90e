import type { CaseDocument } from '@arzi/core/caseFile/documents';
import type { Annexure, CaseFile } from '@arzi/core/caseFile/renderCaseFile';
import { getCurrentOffice, getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { getTimeline } from '@arzi/core/cases/timeline';
import { toCalendarDate } from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import { useTranslation } from 'react-i18next';

import { useCaseText } from '@/hooks/cases/useCaseText';
import { useEventDetails } from '@/hooks/cases/useEventDetails';
import { useEventText } from '@/hooks/cases/useEventText';
import { useStatusText } from '@/hooks/cases/useStatusText';
import { useDateText } from '@/hooks/useDateText';
import { useLanguage } from '@/hooks/useLanguage';
import { getNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useStores';
import { readPhotoUri } from '@/services/storage/attachmentRepository';

import { useDocumentText } from './useDocumentText';

export interface CaseFileSelection {
  record: CaseRecord;
  documents: CaseDocument[];
  /** Covers the notes and the remarks on events. */
  includesNotes: boolean;
}

/** Returns a function that words the case file in the current language and loads its photos. */
export function useCaseFile({
  record,
  documents,
  includesNotes,
}: CaseFileSelection): () => Promise<CaseFile> {
  const { t } = useTranslation('caseFile');
  const language = useLanguage();
  const services = useServices();
  const { title } = useCaseText(record);
  const { getEventText } = useEventText(record.direction);
  const { formatDateTime } = useDateText();
  const getEventDetails = useEventDetails(record);
  const describeDocument = useDocumentText();
  const describeStatus = useStatusText();

  function getLabel(caseDocument: CaseDocument): string {
    return t('annexure', { number: documents.indexOf(caseDocument) + 1 });
  }

  async function loadContent(caseDocument: CaseDocument): Promise<Annexure['content']> {
    if (caseDocument.type === 'letter') return { letter: caseDocument.letter };
    if (caseDocument.attachment.kind === 'pdf') return undefined;
    return { photoUri: await readPhotoUri(services, record.id, caseDocument.attachment) };
  }

  return async () => {
    const office = getCurrentOffice(record);
    const annexures: Annexure[] = [];
    for (const caseDocument of documents) {
      annexures.push({
        ...describeDocument(caseDocument),
        label: getLabel(caseDocument),
        date: caseDocument.event ? formatDateTime({ date: caseDocument.event.date }) : '',
        content: await loadContent(caseDocument),
      });
    }
    return {
      language,
      title,
      annexures,
      labels: t('label', { returnObjects: true }),
      footnote: t('footnote', { date: formatDate(getNow().date, language) }),
      facts: [
        { label: t('fact.applicant'), value: record.draft.applicantName },
        { label: t('fact.authority'), value: office.name },
        { label: t('fact.reference'), value: office.referenceNumber ?? '' },
        { label: t('fact.status'), value: describeStatus(getStatus(record), record.direction) },
      ],
      chronology: getTimeline(record).map((event) => ({
        date: formatDateTime(event),
        title: getEventText(event.type, 'title'),
        details: getEventDetails(event, { omitsDate: true, omitsRemarks: !includesNotes }),
        annexureLabels: documents.filter((item) => item.event?.id === event.id).map(getLabel),
      })),
      notes: (includesNotes ? record.notes : []).map(({ text, createdAt }) => ({
        text,
        date: formatDateTime({ date: toCalendarDate(new Date(createdAt)) }),
      })),
    };
  };
}
