import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroPanel } from '@/components/ui/HeroPanel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Progress } from '@/stores/runInBatches';

export function ImportProgress({
  label,
  progress,
}: {
  label: string;
  progress: Progress;
}): ReactElement {
  const { t } = useTranslation('register');
  return (
    <HeroPanel overline={label} headline={t('import.progress', { ...progress })}>
      <ProgressBar
        tone="hero"
        label={label}
        fraction={progress.completedCount / progress.totalCount}
      />
    </HeroPanel>
  );
}
