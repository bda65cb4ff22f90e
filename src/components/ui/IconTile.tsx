import type { ReactElement } from 'react';

import { RADII, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  solid?: boolean;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  solid,
  round,
}: IconTileProps): ReactElement {
  const { accent, tint } = useTheme().tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: round ? RADII.pill : size / 4,
        backgroundColor: solid ? accent : tint,
      }}
    >
      <Icon
        name={icon}
        size={Math.max(size / 2, 15)}
        color="onPrimary"
        tone={solid ? undefined : tone}
      />
    </Column>
  );
}

/** A decorative tile beside text. It gives its width to the text when the layout is very narrow. */
export function LeadingTile(tileProps: IconTileProps): ReactElement | null {
  return useWidthClass().isVeryNarrow ? null : <IconTile {...tileProps} />;
}
