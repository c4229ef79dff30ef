import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { TAB_BAR_HEIGHT } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { INDICATOR_SPRING } from '@/constants/motion';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: 'home' },
  { routeName: 'shops', labelKey: 'shops', icon: 'storefront' },
  { routeName: 'products', labelKey: 'products', icon: 'cube' },
  { routeName: 'movements', labelKey: 'movements', icon: 'swap-vertical' },
  { routeName: 'reports', labelKey: 'reports', icon: 'stats-chart' },
] as const;

const INDICATOR_WIDTH = 28;

function TabIndicator({ offset }: { offset: number }) {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offset, INDICATOR_SPRING) }],
  }));
  return <Animated.View style={[styles.indicator, { backgroundColor: colors.accent }, slideStyle]} />;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [barWidth, setBarWidth] = useState(0);
  const selectedIndex = TABS.findIndex((tab) => tab.routeName === state.routes[state.index]?.name);
  const indicatorOffset = (barWidth / TABS.length) * (selectedIndex + 0.5) - INDICATOR_WIDTH / 2;

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <View
        role="tablist"
        style={styles.tabs}
        onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      >
        {barWidth > 0 && <TabIndicator offset={indicatorOffset} />}
        {TABS.map(({ routeName, labelKey, icon }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'accent' : 'secondaryText';
          const label = t(`common.tabs.${labelKey}`);
          return (
            <Touchable
              key={routeName}
              label={label}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={colors[color]} size={24} />
              {/* Five labels fit only at a fixed size. iOS shows the large content viewer instead. */}
              <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT,
    paddingTop: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    left: 0,
    width: INDICATOR_WIDTH,
    height: 3,
    borderRadius: RADIUS.pill,
  },
});
