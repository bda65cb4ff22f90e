import { listAttachments } from '@arzi/core/attachments/attachments';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { CARD_PADDING } from '@/constants/theme';
import { useAttachmentText } from '@/hooks/attachments/useAttachmentText';
import { usePhotoRecovery } from '@/hooks/attachments/usePhotoRecovery';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AttachButton } from './AttachButton';
import { ATTACHMENT_ICONS } from './attachmentIcons';

/** Every attachment of a case, and the way to its case file. */
export function CaseAttachments({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation(['attachments', 'caseFile']);
  const navigation = useAppNavigation();
  const { describeFile, describeOwner } = useAttachmentText(record);
  const attachments = listAttachments(record);
  const caseId = record.id;
  usePhotoRecovery(record);
  return (
    <>
      <GroupHeading title={t('title')} />
      <RowGroup>
        {attachments.map((attachment) => (
          <ListRow
            key={attachment.id}
            {...ATTACHMENT_ICONS[attachment.kind]}
            title={attachment.name}
            caption={`${describeFile(attachment)}\n${describeOwner(attachment)}`}
            onPress={() =>
              navigation.navigate('Attachment', { caseId, attachmentId: attachment.id })
            }
          />
        ))}
        <Column gap="md" style={{ paddingVertical: CARD_PADDING }}>
          {attachments.length === 0 && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {t('empty')}
            </AppText>
          )}
          <AttachButton record={record} />
        </Column>
        <ListRow
          icon="albums-outline"
          title={t('caseFile:action')}
          caption={t('caseFile:actionCaption')}
          onPress={() => navigation.navigate('CaseFile', { caseId })}
        />
      </RowGroup>
    </>
  );
}
