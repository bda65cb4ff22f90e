import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useCaseText } from '@/hooks/cases/useCaseText';

import { CaseStatusTag } from './CaseStatusTag';

interface TaggedHeadingProps {
  title: string;
  caption: string;
  tag: ReactElement;
  variant: 'card' | 'screen';
}

/** A card truncates what the screen shows in full. */
export function TaggedHeading({ title, caption, tag, variant }: TaggedHeadingProps): ReactElement {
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
        <Column style={{ maxWidth: '45%' }}>{tag}</Column>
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

/** The title, the other party and the status. */
export function CaseHeading({
  record,
  variant,
}: Pick<TaggedHeadingProps, 'variant'> & { record: CaseRecord }): ReactElement {
  return (
    <TaggedHeading
      {...useCaseText(record)}
      variant={variant}
      tag={<CaseStatusTag record={record} />}
    />
  );
}
