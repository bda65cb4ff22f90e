import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { RowGroup } from '@/components/ui/SurfaceCard';

import { TaskScreen, type TaskStatus } from './TaskScreen';

const FACTS = [
  { key: 'preview', icon: 'eye-outline' },
  { key: 'merge', icon: 'git-merge-outline' },
  { key: 'offline', icon: 'cloud-offline-outline' },
] as const;

export function RestoreChoice({
  onChoose,
  ...status
}: TaskStatus & { onChoose: () => void }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  return (
    <TaskScreen
      title={t('header')}
      {...status}
      buttons={<Button grow icon="folder-open-outline" label={t('choose')} onPress={onChoose} />}
    >
      <HeroPanel overline={t('overline')} headline={t('headline')} description={t('description')} />
      <RowGroup>
        {FACTS.map(({ key, icon }) => (
          <FactRow key={key} icon={icon} {...t(`fact.${key}`, { returnObjects: true })} />
        ))}
      </RowGroup>
    </TaskScreen>
  );
}
