import { formatByteCount } from '@arzi/core/attachments/byteCount';
import {
  isSelectedByDefault,
  listCaseDocuments,
  MAX_PHOTO_BYTES,
  sumPhotoBytes,
} from '@arzi/core/caseFile/documents';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { createLetterContext } from '@arzi/core/letters/letterContext';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageProvider } from '@/components/app/LanguageProvider';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { LanguageSwitch } from '@/components/ui/LanguageSwitch';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useDocumentText } from '@/hooks/caseFile/useDocumentText';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useNow } from '@/hooks/useNow';
import { UnreadableAttachmentError } from '@/services/storage/attachmentRepository';
import { showToast } from '@/services/toast';

import { CaseFileActions } from './CaseFileActions';

interface CaseFileBuilderProps {
  record: CaseRecord;
  jurisdictions: readonly Jurisdiction[];
}

export function CaseFileBuilder({ record, jurisdictions }: CaseFileBuilderProps): ReactElement {
  const { t } = useTranslation('caseFile');
  const now = useNow();
  const { title } = useCaseText(record);
  const describeDocument = useDocumentText();
  const [language, setLanguage] = useState(record.draft.language);
  const [includesNotes, setIncludesNotes] = useState(false);
  const [selections, setSelections] = useState<ReadonlyMap<string, boolean>>(new Map());
  const allDocuments = useMemo(
    () => listCaseDocuments(record, createLetterContext(record, jurisdictions, now)),
    [record, jurisdictions, now],
  );
  const documents = allDocuments.filter(
    (item) => selections.get(item.id) ?? isSelectedByDefault(item),
  );
  const photoByteCount = sumPhotoBytes(documents);
  const isTooLarge = photoByteCount > MAX_PHOTO_BYTES;
  const hasPdf = documents.some(
    (item) => item.type === 'attachment' && item.attachment.kind === 'pdf',
  );

  function reportFailure(error: unknown): void {
    const isUnreadable = error instanceof UnreadableAttachmentError;
    showToast(
      'error',
      isUnreadable ? t('unreadablePhoto', { name: error.attachment.name }) : t('failure'),
    );
  }

  return (
    <Screen
      title={t('header')}
      footer={
        <Column grow gap="sm">
          {isTooLarge && (
            <ErrorText
              message={t('tooLarge', {
                size: formatByteCount(photoByteCount),
                limit: formatByteCount(MAX_PHOTO_BYTES),
              })}
            />
          )}
          <Row gap="md" wrap>
            <LanguageProvider language={language}>
              <CaseFileActions
                record={record}
                documents={documents}
                includesNotes={includesNotes}
                labels={{ printPdf: t('print'), sharePdf: t('share') }}
                disabled={isTooLarge}
                onFailure={reportFailure}
              />
            </LanguageProvider>
          </Row>
        </Column>
      }
    >
      <HeroPanel overline={t('overline')} headline={title} description={t('description')} />
      <FieldFrame label={t('language')} hint={t('languageHint')}>
        <LanguageSwitch label={t('language')} value={language} onChange={setLanguage} />
      </FieldFrame>
      <GroupHeading title={t('contents')} />
      <RowGroup>
        {allDocuments.map((item) => (
          <CheckboxRow
            key={item.id}
            label={describeDocument(item).title}
            description={describeDocument(item).caption}
            checked={documents.includes(item)}
            onChange={(isSelected) => setSelections(new Map(selections).set(item.id, isSelected))}
          />
        ))}
        <CheckboxRow
          label={t('notes')}
          description={t('notesHint')}
          checked={includesNotes}
          onChange={setIncludesNotes}
        />
      </RowGroup>
      {hasPdf && <InlineNotice message={t('pdfNotice')} />}
    </Screen>
  );
}
