import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';

interface DisclaimerConsentProps {
  isAccepted: boolean;
  showsError: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function DisclaimerConsent({
  isAccepted,
  showsError,
  onChange,
}: DisclaimerConsentProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <>
      <RowGroup>
        <Row gap="md" align="flex-start" style={{ paddingVertical: SPACING.md }}>
          <Icon name="information-circle-outline" size={22} color="primary" />
          <AppText grow variant="secondary" color="onSurfaceVariant">
            {t('disclaimer.summary')}
          </AppText>
        </Row>
        <CheckboxRow label={t('onboarding.acknowledge')} checked={isAccepted} onChange={onChange} />
      </RowGroup>
      <ErrorText message={showsError ? t('onboarding.acknowledgeError') : undefined} />
    </>
  );
}
