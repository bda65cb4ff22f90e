import { DRAFT_STEPS, type DraftStep } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

interface StepProgressProps {
  step: DraftStep;
  onSelect: (step: DraftStep) => void;
}

export function StepProgress({ step: currentStep, onSelect }: StepProgressProps): ReactElement {
  const { t } = useTranslation('wizard');
  const styles = useStyles();
  return (
    <Row role="tablist" gap="xs" align="flex-start" wrap style={styles.steps}>
      {DRAFT_STEPS.map((step) => (
        <Touchable
          key={step}
          role="tab"
          aria-label={t(`step.${step}`)}
          aria-selected={step === currentStep}
          onPress={() => onSelect(step)}
          style={styles.step}
        >
          <View style={[styles.bar, step <= currentStep && styles.reachedBar]} />
          <AppText
            variant={step === currentStep ? 'tag' : 'caption'}
            color={step === currentStep ? 'primary' : 'onSurfaceMuted'}
          >
            {t(`step.${step}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The touch targets extend into the gap below instead of widening it.
  steps: { marginBottom: -SPACING.md },
  step: { flexGrow: 1, minWidth: '23%', justifyContent: 'flex-start', gap: SPACING.xs },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.outlineVariant },
  reachedBar: { backgroundColor: colors.primary },
}));
