import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import {
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { type PlanFileResult } from '@/core/planFile/parsePlanFile';

export type TabRoutes = {
  Today: undefined;
  Plan: undefined;
  Runs: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  GoalSetup: undefined;
  WorkoutDetail: { sessionId: string };
  QuickStart: undefined;
  RunDetail: { runId: string };
  FiveKTime: undefined;
  Privacy: undefined;
  ImportPlan: { fileName: string; result: PlanFileResult };
};

export type RootScreenProps<Route extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Route
>;

/** Overlays render outside the navigator, so pass them callbacks instead of calling this there. */
export function useRootNavigation(): Pick<
  NativeStackNavigationProp<RootRoutes>,
  'navigate' | 'goBack'
> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
