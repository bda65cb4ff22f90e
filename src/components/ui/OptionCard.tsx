import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { LeadingTile } from './IconTile';
import { Column, Row } from './Layout';
import { SelectionMark } from './SelectionMark';
import { SurfaceCard } from './SurfaceCard';

interface OptionCardProps {
  role?: 'radio' | 'checkbox';
  label: string;
  description?: string;
  icon?: IconName;
  checked: boolean;
  onPress: () => void;
  /** Shown under the description. Controls must not nest, so put none here. */
  children?: ReactNode;
}

export function OptionCard({
  role = 'radio',
  label,
  description,
  icon,
  checked,
  onPress,
  children,
}: OptionCardProps): ReactElement {
  const mark = <SelectionMark role={role} checked={checked} />;
  return (
    <SurfaceCard
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={checked}
      selected={checked}
      onPress={() => onPress()}
      style={{ paddingVertical: SPACING.md }}
    >
      <Row gap="md" align={role === 'radio' ? 'center' : 'flex-start'}>
        {role === 'checkbox' && mark}
        {icon && <LeadingTile icon={icon} size={48} solid={checked} />}
        <Column grow style={{ gap: 2 }}>
          <AppText variant={icon ? 'title' : 'bodyStrong'}>{label}</AppText>
          {description ? (
            <AppText variant="secondary" color="onSurfaceVariant">
              {description}
            </AppText>
          ) : null}
          {children}
        </Column>
        {role === 'radio' && mark}
      </Row>
    </SurfaceCard>
  );
}
