import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useCaseText } from '@/hooks/cases/useCaseText';

interface CaseRowProps {
  record: CaseRecord;
  onSelect: (record: CaseRecord) => void;
}

export function CaseRow({ record, onSelect }: CaseRowProps): ReactElement {
  return (
    <ListRow icon="folder-outline" {...useCaseText(record)} onPress={() => onSelect(record)} />
  );
}
