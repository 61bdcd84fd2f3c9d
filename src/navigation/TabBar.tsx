import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { colors, controlSizes, radii, spacing } from '../constants/theme';
import type { TabRoutes } from './routes';

const TABS = {
  Home: { labelKey: 'common.tabs.home', icon: 'home-variant-outline' },
  Log: { labelKey: 'common.tabs.log', icon: 'dumbbell' },
  Analytics: { labelKey: 'common.tabs.analytics', icon: 'chart-line' },
  Social: { labelKey: 'common.tabs.social', icon: 'account-group-outline' },
  Profile: { labelKey: 'common.tabs.profile', icon: 'account-outline' },
} as const satisfies Record<keyof TabRoutes, { labelKey: string; icon: IconName }>;

/** Five labels share the screen's width, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function openTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? colors.text : colors.textSecondary;
        const badge = descriptors[route.key]?.options.tabBarBadge;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            testID={`tab-${route.name}`}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText
              variant={isSelected ? 'microStrong' : 'micro'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(labelKey)}
            </AppText>
            {badge !== undefined && (
              <View style={styles.badge}>
                <AppText variant="microStrong" color={colors.onPrimary} allowFontScaling={false}>
                  {badge}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: {
    flex: 1,
    minHeight: controlSizes.large,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    start: '55%',
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.red,
  },
});
