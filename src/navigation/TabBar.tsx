import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import {
  SCREEN_MARGIN,
  TAB_BAR_HEIGHT,
  useIsCompact,
  useTabBarOffset,
} from '@/components/ui/layout';
import { MOTION_TIMING } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { useOptimisticValue } from '@/components/ui/useOptimisticValue';
import type { TabParamList } from '@/routes';
import { t } from '@/translations';

const MAX_TAB_WIDTH = 104;
const BAR_PADDING = 4;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Timeline: 'timeline-clock-outline',
  Devices: 'lightbulb-group-outline',
  Automations: 'lightning-bolt-outline',
  Plans: 'floor-plan',
};

function TabBarBackground() {
  if (isLiquidGlassAvailable()) {
    return <GlassView style={[StyleSheet.absoluteFill, { borderRadius: TAB_BAR_HEIGHT / 2 }]} />;
  }
  return (
    <View className="absolute inset-0 overflow-hidden rounded-full">
      <BlurView intensity={60} style={StyleSheet.absoluteFill} />
      <View className="flex-1 rounded-full border border-glass-edge bg-glass" />
    </View>
  );
}

type TabButtonProps = {
  name: keyof TabParamList;
  isSelected: boolean;
  width: number;
  index: number;
  onSelect(index: number): void;
};

function TabButton({ name, isSelected, width, index, onSelect }: TabButtonProps) {
  const isCompact = useIsCompact();
  const color = isSelected ? 'tab-selected' : 'muted';
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      className="items-center justify-center gap-0.5 active:opacity-60"
      style={{ width }}
    >
      <Icon name={TAB_ICONS[name]} size={24} color={color} />
      <Text
        size={isCompact ? 'micro' : 'caption'}
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
      >
        {t(`common.tab.${name}`)}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const bottom = useTabBarOffset();
  const availableWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + BAR_PADDING);
  const tabWidth = Math.min(MAX_TAB_WIDTH, availableWidth / state.routes.length);
  const [selectedIndex, selectIndex] = useOptimisticValue(state.index, (index) => {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  });
  const pillOffset = selectedIndex * tabWidth;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(pillOffset, MOTION_TIMING) }],
  }));

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 items-center" style={{ bottom }}>
      <View
        // iOS has no traits for the roles "tablist" and "tab"; it announces a tab bar's buttons as tabs.
        accessibilityRole="tabbar"
        className="flex-row rounded-full shadow-floating"
        style={{ height: TAB_BAR_HEIGHT, padding: BAR_PADDING }}
      >
        <TabBarBackground />
        <Animated.View
          className="absolute inset-y-1 left-1 rounded-full bg-selection"
          style={[{ width: tabWidth }, pillStyle]}
        />
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabParamList}
            isSelected={index === selectedIndex}
            width={tabWidth}
            index={index}
            onSelect={selectIndex}
          />
        ))}
      </View>
    </View>
  );
}
