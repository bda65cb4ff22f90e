import type { CalendarDate } from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

export function DateTile({ date, tone }: { date: CalendarDate; tone: Tone }): ReactElement {
  const language = useLanguage();
  const { tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <AppText variant="header" tone={tone}>
        {formatDate(date, language, 'day')}
      </AppText>
      <AppText variant="tab" tone={tone} style={styles.month}>
        {formatDate(date, language, 'month')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
  },
  month: { marginTop: -SPACING.xs, textTransform: 'uppercase' },
});
