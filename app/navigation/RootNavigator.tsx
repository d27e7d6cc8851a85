import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement } from 'react';
import { ImportPlanScreen } from '@/app/importPlan/ImportPlanScreen';
import { OpenedFileListener } from '@/app/importPlan/OpenedFileListener';
import { PaceUpdatePrompt } from '@/app/paceUpdate/PaceUpdatePrompt';
import { RunDetailScreen } from '@/app/runDetail/RunDetailScreen';
import { colors } from '@/theme/colors';
import { type RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.tabBar,
    border: colors.hairline,
  },
};

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="RunDetail"
          component={RunDetailScreen}
          // A swipe back from anywhere but the edge would compete with the chart cursor.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="ImportPlan"
          component={ImportPlanScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
      <OpenedFileListener />
      <PaceUpdatePrompt />
    </NavigationContainer>
  );
}
