import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useCaseText } from '@/hooks/cases/useCaseText';

import { CaseStatusTag } from './CaseStatusTag';

/** The title, the other party and the status. A card truncates what the screen shows in full. */
export function CaseHeading({
  record,
  variant,
}: {
  record: CaseRecord;
  variant: 'card' | 'screen';
}): ReactElement {
  const { title, caption } = useCaseText(record);
  const isCard = variant === 'card';
  const numberOfLines = isCard ? 2 : undefined;
  return (
    <Column>
      <Row align="flex-start" justify="space-between" wrap={!isCard} style={{ rowGap: 0 }}>
        <AppText
          grow={isCard}
          role={isCard ? undefined : 'heading'}
          variant={isCard ? 'title' : 'headline'}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
        <Column style={{ maxWidth: '45%' }}>
          <CaseStatusTag status={getStatus(record)} />
        </Column>
      </Row>
      <AppText
        variant={isCard ? 'caption' : 'secondary'}
        color="onSurfaceMuted"
        numberOfLines={numberOfLines}
      >
        {caption}
      </AppText>
    </Column>
  );
}
