import { isReusableCase } from '@arzi/core/drafting/reusableCases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useAppStore } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

interface SourceLinksProps {
  subjectsLabel: string;
  onOpen: (source: 'subjects' | 'cases') => void;
}

export function SourceLinks({ subjectsLabel, onOpen }: SourceLinksProps): ReactElement {
  const { t } = useTranslation('drafting');
  const { caseId } = useDraftSession().getState();
  const hasReusableCase = useAppStore(createCaseStore, ({ cases }) =>
    [...cases.values()].some((record) => record.id !== caseId && isReusableCase(record)),
  );
  return (
    <Row justify="space-between" wrap style={{ rowGap: 0, marginVertical: -SPACING.sm }}>
      <TextButton icon="grid-outline" label={subjectsLabel} onPress={() => onOpen('subjects')} />
      {hasReusableCase && (
        <TextButton icon="copy-outline" label={t('reuse.open')} onPress={() => onOpen('cases')} />
      )}
    </Row>
  );
}
