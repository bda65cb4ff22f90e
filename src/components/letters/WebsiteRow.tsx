import type { Confidence } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenLink } from '@/hooks/useOpenLink';

import { ConfidenceTag } from './ConfidenceTag';

interface WebsiteRowProps {
  title: string;
  caption?: string;
  url: string;
  confidence: Confidence;
}

export function WebsiteRow({ url, confidence, ...rowProps }: WebsiteRowProps): ReactElement {
  const openLink = useOpenLink();
  return (
    <ListRow {...rowProps} role="link" icon="globe-outline" onPress={() => openLink(url)}>
      <AppText variant="caption" color="primary" style={{ textDecorationLine: 'underline' }}>
        {new URL(url).host}
      </AppText>
      <ConfidenceTag confidence={confidence} />
    </ListRow>
  );
}
