import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { LeadingTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';

interface SignInHeadingProps {
  icon: IconName;
  headline: string;
  description: string;
}

export function SignInHeading({ icon, headline, description }: SignInHeadingProps): ReactElement {
  return (
    <Column gap="md" style={{ paddingVertical: SPACING.sm }}>
      <Row gap="md">
        <LeadingTile solid icon={icon} size={44} />
        <AppText grow role="heading" variant="headline">
          {headline}
        </AppText>
      </Row>
      <AppText color="onSurfaceVariant">{description}</AppText>
    </Column>
  );
}
