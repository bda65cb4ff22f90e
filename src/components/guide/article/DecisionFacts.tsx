import type { Decision } from '@arzi/core/guide/article';
import { formatDecisionDate } from '@arzi/core/guide/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyableCard } from '@/components/guide/CopyableCard';
import { AppText } from '@/components/ui/AppText';
import { StackingRow } from '@/components/ui/Layout';
import { useLanguage } from '@/hooks/useLanguage';

export function DecisionFacts({ decision }: { decision: Decision }): ReactElement {
  const { t } = useTranslation('guide');
  const language = useLanguage();
  const facts = [
    {
      label: t(decision.forum === 'commission' ? 'decision.commission' : 'decision.court'),
      value: decision.court,
    },
    { label: t('decision.decidedOn'), value: formatDecisionDate(decision, language) },
    { label: t('decision.citation'), value: decision.citation },
  ].filter(({ value }) => value);
  return (
    <CopyableCard
      copyLabel={t('decision.copy')}
      text={[decision.caseName, ...facts.map(({ value }) => value)].join(', ')}
    >
      <AppText variant="title" tone="pink">
        {decision.caseName}
      </AppText>
      {facts.map(({ label, value }) => (
        <StackingRow key={label} accessible align="flex-start">
          <AppText grow variant="secondary" color="onSurfaceMuted">
            {label}
          </AppText>
          <AppText variant="label" style={{ flex: 3 }}>
            {value}
          </AppText>
        </StackingRow>
      ))}
    </CopyableCard>
  );
}
