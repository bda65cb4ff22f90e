import { compareCases, type Resolution } from '@arzi/core/backup/mergePlan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useDateText } from '@/hooks/useDateText';
import { useAppRuntime } from '@/hooks/useStores';
import type { ValidatedBackup } from '@/stores/backup/validateBackup';
import { createCaseStore } from '@/stores/caseStore';

import { ConflictList } from './ConflictList';
import { TaskScreen, type TaskStatus } from './TaskScreen';

const OUTCOME_ROWS = [
  { outcome: 'absent', icon: 'add-circle-outline', tone: 'green' },
  { outcome: 'conflict', icon: 'git-compare-outline', tone: 'amber' },
  { outcome: 'equal', icon: 'checkmark-done-outline', tone: 'neutral' },
] as const;

interface RestorePreviewProps extends TaskStatus {
  backup: ValidatedBackup;
  onRestore: (resolutions: ReadonlyMap<string, Resolution>) => void;
}

export function RestorePreview({
  backup,
  onRestore,
  ...status
}: RestorePreviewProps): ReactElement {
  const { t } = useTranslation('backup');
  const { formatTimestamp } = useDateText();
  const caseStore = useAppRuntime().registry.resolve(createCaseStore);
  const [comparisons] = useState(() => compareCases(backup.cases, caseStore.getState()));
  const [resolutions, setResolutions] = useState<ReadonlyMap<string, Resolution>>(new Map());
  const [isConfirming, setIsConfirming] = useState(false);
  const conflicts = comparisons.filter((comparison) => comparison.outcome === 'conflict');
  const replacementCount = [...resolutions.values()].filter(
    (value) => value === 'useBackup',
  ).length;
  return (
    <TaskScreen
      title={t('restore.header')}
      {...status}
      buttons={
        <Button
          grow
          icon="download-outline"
          label={t('preview.submit')}
          onPress={() => (replacementCount > 0 ? setIsConfirming(true) : onRestore(resolutions))}
        />
      }
    >
      <HeroPanel
        overline={t('preview.overline')}
        headline={`${t('count.case', { count: backup.cases.length })} · ${t('count.attachment', { count: backup.attachmentCount })}`}
        description={t('preview.createdAt', { time: formatTimestamp(backup.createdAt) })}
      />
      <GroupHeading title={t('preview.title')} />
      <RowGroup>
        {OUTCOME_ROWS.map(({ outcome, ...iconProps }) => {
          const count = comparisons.filter((comparison) => comparison.outcome === outcome).length;
          return (
            count > 0 && (
              <ListRow key={outcome} {...iconProps} title={t(`preview.${outcome}`, { count })} />
            )
          );
        })}
        {backup.unreadableRecords.size > 0 && (
          <ListRow
            icon="help-circle-outline"
            tone="amber"
            title={t('preview.unreadable', { count: backup.unreadableRecords.size })}
            caption={t('preview.unreadableCaption')}
          />
        )}
        <ListRow
          icon="bookmarks-outline"
          tone="blue"
          title={t('preview.sections')}
          caption={t('preview.sectionsCaption')}
        />
      </RowGroup>
      {conflicts.length > 0 && (
        <ConflictList conflicts={conflicts} resolutions={resolutions} onChange={setResolutions} />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon="swap-horizontal"
          title={t('replace.title', { count: replacementCount })}
          message={t('replace.message')}
          confirmLabel={t('replace.confirm')}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => onRestore(resolutions)}
        />
      )}
    </TaskScreen>
  );
}
