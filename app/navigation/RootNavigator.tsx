import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement } from 'react';
import { FiveKTimeScreen } from '@/app/fiveKTime/FiveKTimeScreen';
import { GoalSetupScreen } from '@/app/goalSetup/GoalSetupScreen';
import { ImportPlanScreen } from '@/app/importPlan/ImportPlanScreen';
import { OpenedFileListener } from '@/app/importPlan/OpenedFileListener';
import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { PaceUpdatePrompt } from '@/app/paceUpdate/PaceUpdatePrompt';
import { PrivacyScreen } from '@/app/privacy/PrivacyScreen';
import { QuickStartScreen } from '@/app/quickStart/QuickStartScreen';
import { RunDetailScreen } from '@/app/runDetail/RunDetailScreen';
import { WorkoutDetailScreen } from '@/app/workoutDetail/WorkoutDetailScreen';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasCompletedOnboarding } from '@/store/device/deviceSlice';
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
  const hasCompletedOnboarding = useAppSelector(selectHasCompletedOnboarding);
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="GoalSetup" component={GoalSetupScreen} />
        <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
        <Stack.Screen name="QuickStart" component={QuickStartScreen} />
        <Stack.Screen name="FiveKTime" component={FiveKTimeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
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
