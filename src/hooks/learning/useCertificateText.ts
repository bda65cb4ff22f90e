import type { Certificate } from '@arzi/core/api/certificates';
import { formatDate } from '@arzi/core/dates/formatDate';
import type { CertificateText } from '@arzi/core/learning/certificateHtml';
import { getIssueDate } from '@arzi/core/learning/issueDate';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';

export interface CertificateProps {
  certificate: Certificate;
  courseTitle: string;
}

export function useCertificateText({
  certificate,
  courseTitle,
}: CertificateProps): CertificateText {
  const { t } = useTranslation(['learning', 'common']);
  const date = formatDate(getIssueDate(certificate.issuedAt), useLanguage(), 'long');
  return {
    issuer: t('common:appName'),
    heading: t('certificate.heading'),
    beforeName: t('certificate.beforeName'),
    beforeCourse: t('certificate.beforeCourse'),
    courseTitle,
    date: t('certificate.date', { date }),
    codeLabel: t('certificate.codeLabel'),
    codeHint: t('certificate.codeHint'),
    disclaimer: t('certificate.disclaimer'),
  };
}
