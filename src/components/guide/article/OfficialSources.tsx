import type { SourceKind, SourceRef } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useOpenLink } from '@/hooks/useOpenLink';

const SOURCE_ICONS: Record<SourceKind, IconName> = {
  law: 'book-outline',
  portal: 'globe-outline',
  commission: 'business-outline',
  department: 'document-text-outline',
};

export function OfficialSources({ sources }: { sources: SourceRef[] }): ReactElement {
  const { t } = useTranslation('guide');
  const openLink = useOpenLink();
  return (
    <RowGroup>
      <Row style={{ paddingVertical: SPACING.md }}>
        <Icon name="shield-checkmark" size={18} color="primary" />
        <AppText role="heading" variant="title">
          {t('article.sources')}
        </AppText>
      </Row>
      {sources.map(({ label, url, kind }) => (
        <ListRow
          key={label}
          role="link"
          icon={SOURCE_ICONS[kind]}
          title={label}
          caption={new URL(url).hostname.replace(/^www\./, '')}
          onPress={() => openLink(url)}
        />
      ))}
    </RowGroup>
  );
}
