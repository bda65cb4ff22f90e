import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface HeroPanelProps {
  overline: string;
  headline: string;
  description?: string;
  children?: ReactNode;
}

export function HeroPanel({
  overline,
  headline,
  description,
  children,
}: HeroPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <HeroRings />
      <AppText variant="overline" color="onHeroMuted">
        {overline}
      </AppText>
      <AppText variant="headline" color="onHero">
        {headline}
      </AppText>
      {description ? (
        <AppText variant="secondary" color="onHeroMuted">
          {description}
        </AppText>
      ) : null}
      {children ? <View style={styles.footer}>{children}</View> : null}
    </View>
  );
}

/** The two faint rings in the top right corner of a hero-coloured surface. */
export function HeroRings(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rings}>
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  footer: { gap: SPACING.sm, marginTop: SPACING.sm },
  rings: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 120,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  ring: { position: 'absolute', borderRadius: RADII.pill, borderColor: colors.heroRing },
  outerRing: { top: -52, right: -44, width: 160, height: 160, borderWidth: 20 },
  innerRing: { top: -18, right: -10, width: 92, height: 92, borderWidth: 14 },
}));
