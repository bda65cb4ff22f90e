import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfidenceTag } from '@/components/letters/ConfidenceTag';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row, StackingRow } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { type RuleName, useRuleText } from '@/hooks/jurisdictions/useRuleText';
import { useLanguage } from '@/hooks/useLanguage';

interface RuleRowProps {
  jurisdiction: Jurisdiction;
  name: RuleName;
  /** Completes the payee. */
  authorityName?: string;
}

export function RuleRow({ jurisdiction, name, authorityName }: RuleRowProps): ReactElement {
  const { t } = useTranslation('jurisdictions');
  const language = useLanguage();
  const text = useRuleText(jurisdiction, name, authorityName);
  const { confidence, note } = jurisdiction[name];
  return (
    <Column accessible style={{ gap: 2, paddingVertical: SPACING.md }}>
      <StackingRow gap="xs">
        <AppText grow variant="caption" color="onSurfaceMuted">
          {t(`rule.${name}`)}
        </AppText>
        {confidence === 'confirmed' && (
          <Row gap="xs">
            <Icon name="checkmark-circle" size={14} tone="green" />
            <AppText variant="caption" tone="green">
              {t('confirmed')}
            </AppText>
          </Row>
        )}
      </StackingRow>
      <AppText variant="bodyStrong">{text.charAt(0).toUpperCase() + text.slice(1)}</AppText>
      {note && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {note[language]}
        </AppText>
      )}
      <ConfidenceTag confidence={confidence} />
    </Column>
  );
}
