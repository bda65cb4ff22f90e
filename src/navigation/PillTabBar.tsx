import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, RADII, SPACING, TAB_BAR_HEIGHT, TAB_BAR_INSET } from '@/constants/theme';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { createStylesHook } from '@/hooks/useTheme';

import type { TabParamList } from './routes/tabs';

const TAB_ICONS = { Home: 'home', Topics: 'grid', Cases: 'folder-open', Learn: 'school' } as const;

function TabLabel({
  label,
  icon,
  isBright,
}: {
  label: string;
  icon: IconName;
  isBright: boolean;
}): ReactElement {
  const color = isBright ? 'onTabBar' : 'onTabBarMuted';
  return (
    <>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="tab" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </>
  );
}

export function PillTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { offset } = useTabBarLayout();
  return (
    <View style={[styles.bar, { bottom: offset }]}>
      <View role="tablist" style={[styles.pill, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`tab.${name}`)}
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <TabLabel
                label={t(`tab.${name}`)}
                icon={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                isBright={isActive}
              />
            </Touchable>
          );
        })}
      </View>
      <Touchable
        aria-label={t('tab.More')}
        onPress={() => navigation.navigate('More')}
        style={[styles.pill, styles.more]}
      >
        <TabLabel label={t('tab.More')} icon="menu" isBright />
      </Touchable>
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
  more: { width: TAB_BAR_HEIGHT, alignItems: 'center' },
}));
