import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useWidthClass } from '@/hooks/useWidthClass';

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
  const { isVeryNarrow } = useWidthClass();
  return (
    <Column>
      <Row align="flex-start">
        <AppText
          grow
          role={isCard ? undefined : 'heading'}
          variant={isCard ? 'title' : 'headline'}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
        {!isVeryNarrow && <Column style={{ maxWidth: '45%' }}>{tag}</Column>}
      </Row>
      <AppText
        variant={isCard ? 'caption' : 'secondary'}
        color="onSurfaceMuted"
        numberOfLines={numberOfLines}
      >
        {caption}
      </AppText>
      {isVeryNarrow && <Row>{tag}</Row>}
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
