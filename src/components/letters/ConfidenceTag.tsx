import type { Confidence } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';
import { SPACING } from '@/constants/theme';

/** Marks a jurisdiction's rule that the user must check. A confirmed rule has no tag. */
export function ConfidenceTag({ confidence }: { confidence: Confidence }): ReactElement | null {
  const { t } = useTranslation('letters');
  if (confidence === 'confirmed') return null;
  return (
    <Row style={{ marginTop: SPACING.xs }}>
      <StatusTag tone="amber" icon="help-circle" label={t(`confidence.${confidence}`)} />
    </Row>
  );
}
