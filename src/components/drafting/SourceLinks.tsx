import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';

interface SourceLinksProps {
  subjectsLabel: string;
  onOpen: (source: 'subjects' | 'cases') => void;
}

export function SourceLinks({ subjectsLabel, onOpen }: SourceLinksProps): ReactElement {
  const { t } = useTranslation('drafting');
  return (
    <Row justify="space-between" wrap style={{ rowGap: 0, marginVertical: -SPACING.sm }}>
      <TextButton icon="grid-outline" label={subjectsLabel} onPress={() => onOpen('subjects')} />
      <TextButton icon="copy-outline" label={t('reuse.open')} onPress={() => onOpen('cases')} />
    </Row>
  );
}
