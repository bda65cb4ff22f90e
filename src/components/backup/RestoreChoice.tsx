import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';

import { TaskFooter, type TaskStatus } from './TaskFooter';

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
    <Screen
      title={t('header')}
      footer={
        <TaskFooter {...status}>
          <Button grow icon="folder-open-outline" label={t('choose')} onPress={onChoose} />
        </TaskFooter>
      }
    >
      <HeroPanel overline={t('overline')} headline={t('headline')} description={t('description')} />
      <RowGroup>
        {FACTS.map(({ key, icon }) => (
          <FactRow key={key} icon={icon} {...t(`fact.${key}`, { returnObjects: true })} />
        ))}
      </RowGroup>
    </Screen>
  );
}
