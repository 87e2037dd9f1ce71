import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TodayScreen } from '@/features/today/TodayScreen';
import { ToolsScreen } from '@/features/tools/ToolsScreen';
import { TrendsScreen } from '@/features/trends/TrendsScreen';
import type { ReactElement } from 'react';
import { TabAccessGate } from './AccessGate';
import { TabLayout } from './layouts';
import { TabBar } from './TabBar';

// A screen's `layout` replaces the navigator's `screenLayout`.
function renderGatedTab({ children }: { children: ReactElement }): ReactElement {
  return (
    <TabLayout>
      <TabAccessGate>{children}</TabAccessGate>
    </TabLayout>
  );
}

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <TabLayout>{children}</TabLayout>,
  screens: {
    Today: TodayScreen,
    Tools: { screen: ToolsScreen, layout: renderGatedTab },
    Trends: { screen: TrendsScreen, layout: renderGatedTab },
    Settings: SettingsScreen,
  },
});
