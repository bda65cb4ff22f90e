import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { useAttachmentActions } from '@/hooks/attachments/useAttachmentActions';
import { useAttachmentText } from '@/hooks/attachments/useAttachmentText';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { showToast } from '@/services/toast';

import { ATTACHMENT_ICONS } from './attachmentIcons';
import type { AttachmentProps } from './AttachmentLoader';
import { PhotoPreview } from './PhotoPreview';

export function AttachmentViewer({ record, attachment }: AttachmentProps): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const navigation = useAppNavigation();
  const { title } = useCaseText(record);
  const { describeFile, describeOwner } = useAttachmentText(record);
  const { pendingMethod, exportAttachment, deleteAttachment } = useAttachmentActions(
    record.id,
    attachment,
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const isPdf = attachment.kind === 'pdf';

  async function confirmDeletion(): Promise<void> {
    if (!(await deleteAttachment())) return;
    showToast('success', t('delete.done'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('header')}
      caption={title}
      trailing={
        <IconButton
          icon="trash-outline"
          tone="red"
          label={t('delete.action')}
          onPress={() => setIsDeleting(true)}
        />
      }
      footer={
        <>
          <Button
            grow
            variant={isPdf ? 'outlined' : 'filled'}
            icon="share-outline"
            label={t('common:action.share')}
            busy={pendingMethod === 'shareFile'}
            disabled={pendingMethod !== undefined}
            onPress={() => exportAttachment('shareFile')}
          />
          {isPdf && (
            <Button
              grow
              icon="eye-outline"
              label={t('openPdf')}
              busy={pendingMethod === 'viewPdf'}
              disabled={pendingMethod !== undefined}
              onPress={() => exportAttachment('viewPdf')}
            />
          )}
        </>
      }
    >
      {isPdf ? (
        <EmptyPlaceholder
          icon="document-text-outline"
          title={t('pdf.title')}
          message={t('pdf.message')}
        />
      ) : (
        <PhotoPreview record={record} attachment={attachment} />
      )}
      <RowGroup>
        <ListRow
          {...ATTACHMENT_ICONS[attachment.kind]}
          title={attachment.name}
          caption={`${describeFile(attachment)}\n${describeOwner(attachment)}`}
          trailing={
            <TextButton
              label={t('common:action.edit')}
              accessibilityLabel={t('editor.header')}
              onPress={() =>
                navigation.navigate('AttachmentEditor', {
                  caseId: record.id,
                  attachmentId: attachment.id,
                })
              }
            />
          }
        />
        <FactRow icon="lock-closed-outline" title={t('privacy.title')} text={t('privacy.text')} />
      </RowGroup>
      {isDeleting && (
        <ConfirmDialog
          title={t('delete.title')}
          message={t('delete.message', { name: attachment.name })}
          confirmLabel={t('common:action.delete')}
          onClose={() => setIsDeleting(false)}
          onConfirm={() => void confirmDeletion()}
        />
      )}
    </Screen>
  );
}
