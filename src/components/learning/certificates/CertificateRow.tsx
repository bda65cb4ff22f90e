import type { Certificate } from '@arzi/core/api/certificates';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useCertificateText } from '@/hooks/learning/useCertificateText';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface CertificateRowProps {
  title: string;
  certificate: Certificate;
}

export function CertificateRow({ title, certificate }: CertificateRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { date } = useCertificateText({ certificate, courseTitle: title });
  return (
    <ListRow
      icon="ribbon"
      tone="amber"
      title={title}
      caption={`${certificate.holderName} · ${date}`}
      onPress={() => navigation.navigate('Certificate', { courseId: certificate.courseId })}
    />
  );
}
