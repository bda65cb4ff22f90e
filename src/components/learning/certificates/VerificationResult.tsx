import type { VerifiedCertificate } from '@arzi/core/api/certificates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCertificateText } from '@/hooks/learning/useCertificateText';

export function VerificationResult({
  certificate,
}: {
  certificate: VerifiedCertificate;
}): ReactElement {
  const { t } = useTranslation('learning');
  const text = useCertificateText({ certificate, courseTitle: certificate.courseTitle });
  return (
    <>
      <InlineNotice
        scrollsIntoView
        tone="green"
        icon="shield-checkmark"
        title={t('check.valid.title')}
        message={t('check.valid.message')}
      />
      <RowGroup>
        <FactRow icon="person-outline" title={certificate.holderName} text={t('check.nameNote')} />
        <FactRow icon="school-outline" title={text.courseTitle} text={text.date} />
        <FactRow icon="qr-code-outline" title={certificate.verifyCode} text={text.codeLabel} />
      </RowGroup>
      <AppText variant="caption" color="onSurfaceMuted" align="center">
        {text.disclaimer}
      </AppText>
    </>
  );
}
