import {
  CASE_URGENCIES,
  type CaseUrgency,
  summarizeUrgency,
  type UrgencySummary,
} from '@arzi/core/caseSearch/caseUrgency';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-chart-kit/v2';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, RADII, SPACING } from '@/constants/theme';
import type { CaseList } from '@/hooks/cases/useCaseList';
import { useDeskView } from '@/hooks/desk/useDeskView';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

const SLICE_COLORS: Record<CaseUrgency, ColorName> = {
  overdue: 'chartRed',
  dueSoon: 'chartAmber',
  onTrack: 'primary',
  noDeadline: 'outline',
};

/** chart-kit lays out at least this height, and clips a shorter chart. The width sets the radius. */
const MIN_CHART_HEIGHT = 120;

function Pie({ counts, size }: Pick<UrgencySummary, 'counts'> & { size: number }): ReactElement {
  const { colors } = useTheme();
  const sliceCount = CASE_URGENCIES.filter((name) => counts[name] > 0).length;
  return (
    <View aria-hidden style={{ height: size, justifyContent: 'center', overflow: 'hidden' }}>
      <PieChart
        data={CASE_URGENCIES.map((name) => ({
          name,
          count: counts[name],
          color: colors[SLICE_COLORS[name]],
        }))}
        valueKey="count"
        width={size}
        height={MIN_CHART_HEIGHT}
        legend={false}
        theme={{ background: colors.surface }}
        sliceSeparator={{ visible: sliceCount > 1, color: colors.surface, width: 2 }}
      />
    </View>
  );
}

function LegendItem({ urgency, count }: { urgency: CaseUrgency; count: number }): ReactElement {
  const { t } = useTranslation('desk');
  const { colors } = useTheme();
  const styles = useStyles();
  const { view, updateView } = useDeskView();
  const { isVeryNarrow } = useWidthClass();
  const isChecked = view.urgency === urgency;
  const label = t(`urgency.${urgency}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${label} ${count}`}
      onPress={() => updateView({ urgency: isChecked ? 'all' : urgency })}
      style={[
        styles.legendItem,
        { width: isVeryNarrow ? '100%' : '50%' },
        isChecked && styles.checked,
      ]}
    >
      <View style={[styles.swatch, { backgroundColor: colors[SLICE_COLORS[urgency]] }]} />
      <AppText grow variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="label">{count}</AppText>
    </Touchable>
  );
}

/** The open cases by urgency. Each legend item filters the list. */
export const UrgencyChart = memo(function UrgencyChart({
  records,
  now,
}: Pick<CaseList, 'records' | 'now'>): ReactElement | null {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const { isNarrow } = useWidthClass();
  const { counts, openCount, dueTodayCount } = useMemo(
    () => summarizeUrgency(records, now),
    [records, now],
  );
  if (openCount === 0) return null;
  const legend = (
    <View style={styles.legend}>
      {CASE_URGENCIES.map((urgency) => (
        <LegendItem key={urgency} urgency={urgency} count={counts[urgency]} />
      ))}
    </View>
  );
  return (
    <SurfaceCard testID="urgency-chart" style={styles.card}>
      <Row gap="xs">
        <Pie counts={counts} size={isNarrow ? 60 : 88} />
        <Column grow>
          <Row justify="space-between" wrap style={styles.heading}>
            <AppText variant="title">{t('chart.openCount', { count: openCount })}</AppText>
            {dueTodayCount > 0 && (
              <StatusTag tone="amber" icon="time" label={t('chart.dueToday', { dueTodayCount })} />
            )}
          </Row>
          {!isNarrow && legend}
        </Column>
      </Row>
      {isNarrow && legend}
    </SurfaceCard>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, padding: SPACING.xs },
  heading: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap' },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
}));
