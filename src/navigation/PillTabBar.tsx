import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import {
  FLOATING_SHADOW,
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
  TAB_BAR_HEIGHT,
  TAB_BAR_INSET,
} from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { createStylesHook } from '@/hooks/useTheme';

import type { TabParamList } from './routes/tabs';

const TAB_ICONS = {
  Home: { active: 'home', inactive: 'home-outline' },
  Topics: { active: 'grid', inactive: 'grid-outline' },
  Cases: { active: 'folder-open', inactive: 'folder-open-outline' },
  Learn: { active: 'school', inactive: 'school-outline' },
} as const;

interface TabButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  /** Called with `label` while the button is held, and with undefined on release. */
  onHoldChange: (label: string | undefined) => void;
}

function TabButton({ label, icon, onHoldChange, ...buttonProps }: TabButtonProps): ReactElement {
  const color = buttonProps['aria-selected'] === false ? 'onTabBarMuted' : 'onTabBar';
  return (
    <Touchable
      {...buttonProps}
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPressIn={() => onHoldChange(label)}
      onPressOut={() => onHoldChange(undefined)}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="tab" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PillTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { offset } = useTabBarLayout();
  // iOS shows the held label in its large content viewer, which Android lacks.
  const hasTooltip = useHasLargeText() && Platform.OS !== 'ios';
  const [tooltipLabel, setTooltipLabel] = useState<string>();

  function showTooltip(label: string | undefined): void {
    setTooltipLabel(hasTooltip ? label : undefined);
  }

  return (
    <View style={[styles.bar, { bottom: offset }]}>
      <View role="tablist" style={[styles.pill, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isActive = index === state.index;
          return (
            <TabButton
              key={route.key}
              role="tab"
              icon={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
              label={t(`tab.${name}`)}
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              onHoldChange={showTooltip}
            />
          );
        })}
      </View>
      <TabButton
        icon="menu"
        label={t('tab.More')}
        onPress={() => navigation.navigate('More')}
        style={[styles.pill, styles.more]}
        onHoldChange={showTooltip}
      />
      {tooltipLabel ? (
        <View aria-hidden style={styles.tooltip}>
          <AppText variant="title" color="onTabBar" align="center">
            {tooltipLabel}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: TAB_BAR_INSET,
    right: TAB_BAR_INSET,
    flexDirection: 'row',
    gap: 10,
  },
  pill: {
    height: TAB_BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBar,
    boxShadow: FLOATING_SHADOW,
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: SPACING.sm },
  tab: { flex: 1, alignItems: 'center' },
  tooltip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: TAB_BAR_HEIGHT + SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.dialog,
    backgroundColor: colors.tabBar,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  more: { width: TAB_BAR_HEIGHT, alignItems: 'center' },
}));
