import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const TAB_ICONS: Record<string, LucideIcon> = {
  Today: Sunrise,
  Tools: Sprout,
  Trends: ChartSpline,
  Settings: Settings2,
};

// iOS has no trait for a tab; VoiceOver announces the children of a `tabbar` as tabs.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          const icon = TAB_ICONS[name];
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? colors.primaryMuted : colors.surface },
                ]}
              >
                {icon && <Icon icon={icon} color={color} />}
              </View>
              <Text variant="gridLabel" color={color}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACING.sm,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
  indicator: {
    width: 58,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
