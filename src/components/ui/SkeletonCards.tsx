import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { SurfaceCard } from './SurfaceCard';

const BAR_WIDTHS = ['55%', '90%', '70%'] as const;

/** The loading state of a list. It pulses on the focused screen, unless motion is reduced. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    let isMounted = true;
    const pulse = Animated.loop(
      Animated.sequence(
        [0.5, 1].map((toValue) =>
          Animated.timing(opacity, { toValue, duration: 500, useNativeDriver: true }),
        ),
      ),
    );
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isMounted && !isReduced) pulse.start();
    });
    return () => {
      isMounted = false;
      pulse.stop();
    };
  }, [isFocused, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <SurfaceCard key={index}>
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </SurfaceCard>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACING.sm },
  bar: { height: 12, borderRadius: RADII.chip, backgroundColor: colors.surfaceVariant },
}));
