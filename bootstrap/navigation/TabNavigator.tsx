import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Home5Fill from 'react-native-remix-icon/src/icons/Home5Fill';
import Home5Line from 'react-native-remix-icon/src/icons/Home5Line';
import Notification3Fill from 'react-native-remix-icon/src/icons/Notification3Fill';
import Notification3Line from 'react-native-remix-icon/src/icons/Notification3Line';
import User3Fill from 'react-native-remix-icon/src/icons/User3Fill';
import User3Line from 'react-native-remix-icon/src/icons/User3Line';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/api/generated';
import { barHeight, borderWidth, controlHeight, MAX_HEADER_FONT_SCALE, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';

const MAX_BADGE_COUNT = 99;

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: Home5Line, activeIcon: Home5Fill },
  { routeName: 'updates', labelKey: 'tabs.updates', icon: Notification3Line, activeIcon: Notification3Fill },
  { routeName: 'profile', labelKey: 'tabs.profile', icon: User3Line, activeIcon: User3Fill },
] as const;

function TabBar({ state, navigation, insets, unreadCount }: BottomTabBarProps & { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon, activeIcon }) => {
          const isActive = state.routes[state.index]?.name === routeName;
          const color = isActive ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon icon={isActive ? activeIcon : icon} size="navigation" color={color} />
                {routeName === 'updates' && unreadCount > 0 && (
                  <View style={styles.badge}>
                    <Text variant="caption" weight="bold" color="onSolid" allowFontScaling={false}>
                      {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="caption"
                weight={isActive ? 'bold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator(): ReactNode {
  const unreadCount = useCachedQuery(api.endpoints.getUnreadCounts, undefined).data?.total ?? 0;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} unreadCount={unreadCount} />} />
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderTopWidth: borderWidth.default, borderColor: colors.divider, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: barHeight.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  indicator: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  activeIndicator: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    left: 32,
    minWidth: controlHeight.badge,
    height: controlHeight.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
