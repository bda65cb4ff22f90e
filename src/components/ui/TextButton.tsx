import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Action {
  icon?: IconName;
  tone?: Tone;
  role?: 'button' | 'link';
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  role,
  accessibilityLabel,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      // Callers pull this padding into their gaps, so it must remain when the text grows.
      style={{ maxWidth: '100%', paddingVertical: 11 }}
    >
      <Row gap="xs">
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}
