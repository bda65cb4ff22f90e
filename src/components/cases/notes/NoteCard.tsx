import type { Note } from '@arzi/core/cases/caseSchema';
import { removeNote } from '@arzi/core/cases/updateCase';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';

export const NoteCard = memo(function NoteCard({
  caseId,
  note,
}: {
  caseId: string;
  note: Note;
}): ReactElement {
  const { t } = useTranslation(['cases', 'common']);
  const navigation = useAppNavigation();
  const applyUpdate = useCaseUpdate(caseId);
  const { formatTimestamp } = useDateText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SurfaceCard testID="note-card" style={{ gap: 0, paddingTop: SPACING.xs }}>
      <Row gap="xs" style={{ marginRight: -SPACING.sm }}>
        <AppText grow variant="caption" color="onSurfaceMuted">
          {formatTimestamp(note.createdAt)}
        </AppText>
        <IconButton
          plain
          icon="create-outline"
          label={t('notes.edit')}
          onPress={() => navigation.navigate('NoteEditor', { caseId, noteId: note.id })}
        />
        <IconButton
          plain
          icon="trash-outline"
          label={t('notes.delete')}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <AppText selectable>{note.text}</AppText>
      {isConfirming && (
        <ConfirmDialog
          title={t('notes.deleteTitle')}
          message={t('notes.deleteMessage')}
          confirmLabel={t('common:action.delete')}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => void applyUpdate((record) => removeNote(record, note.id))}
        />
      )}
    </SurfaceCard>
  );
});
