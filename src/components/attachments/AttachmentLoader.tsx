import type { Attachment } from '@arzi/core/attachments/attachmentSchema';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';

export interface AttachmentProps {
  record: CaseRecord;
  attachment: Attachment;
}

interface AttachmentLoaderProps {
  caseId: string;
  attachmentId: string;
  Content: ComponentType<AttachmentProps>;
}

export function AttachmentLoader({
  caseId,
  attachmentId,
  Content,
}: AttachmentLoaderProps): ReactElement {
  const { t } = useTranslation('attachments');
  return (
    <CaseLoader caseId={caseId}>
      {(record) => {
        const attachment = record.attachments?.find(({ id }) => id === attachmentId);
        if (attachment)
          return <Content key={attachmentId} record={record} attachment={attachment} />;
        return (
          <Screen title={t('header')}>
            <EmptyPlaceholder icon="attach" title={t('missing')} />
          </Screen>
        );
      }}
    </CaseLoader>
  );
}
