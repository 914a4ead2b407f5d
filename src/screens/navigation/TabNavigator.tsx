import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/colors';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';

const TABS = [
  { routeName: 'index', label: 'Home', Icon: House },
  { routeName: 'history', label: 'History', Icon: ChartColumn },
  { routeName: 'settings', label: 'Settings', Icon: Settings },
];

/** iOS has no trait for 'tablist' or 'tab'. VoiceOver announces the children of a 'tabbar' as tabs. */
const TAB_BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabNavigator(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

/** The default tab bar has a fixed height, which clips enlarged text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      {...TAB_BAR_ROLE_PROPS}
      collapsable={false}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ routeName, label, Icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.accentSurface : colors.surface },
              ]}
            >
              <Icon color={colors[color]} size={24} strokeWidth={isSelected ? 2.4 : 2} />
            </View>
            <Text variant="chartLabel" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 4,
  },
  indicator: { borderRadius: 16, paddingHorizontal: 18, paddingVertical: 4 },
});
