import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlanScreen } from '@/app/plan/PlanScreen';
import { RunsScreen } from '@/app/runs/RunsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { TodayScreen } from '@/app/today/TodayScreen';
import { Icon } from '@/components/Icon';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { fonts } from '@/theme/typography';
import { type TabRoutes } from './routes';
import { useReminderTaps } from './useReminderTaps';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Today: 'today',
  Plan: 'calendar',
  Runs: 'stats-chart',
  Settings: 'settings',
} as const;

export function TabNavigator(): ReactElement {
  useReminderTaps();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: getText(`common.tab.${name}`),
        tabBarAccessibilityLabel: getText(`common.tab.${name}`),
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={color}
          />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Runs" component={RunsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14, flexShrink: 0 },
});
