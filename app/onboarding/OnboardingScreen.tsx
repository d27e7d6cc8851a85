import { type ReactElement, useState } from 'react';
import { type RootScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/screen/Screen';
import { StepTransition } from '@/components/screen/StepTransition';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { commitDeviceState } from '@/store/device/deviceStorage';
import { selectProgram } from '@/store/training/trainingSlice';
import { PermissionStep } from './PermissionStep';
import { PlanFoundStep } from './PlanFoundStep';
import { WelcomeStep } from './WelcomeStep';

type OnboardingStep = 'welcome' | 'health' | 'reminders' | 'planFound';

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const dispatch = useAppDispatch();
  const program = useAppSelector(selectProgram);
  const [step, setStep] = useState<OnboardingStep>('welcome');

  function openToday(): void {
    dispatch(commitDeviceState({ hasCompletedOnboarding: true }));
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  function openGoalSetup(): void {
    dispatch(commitDeviceState({ hasCompletedOnboarding: true }));
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'GoalSetup' }] });
  }

  function renderStep(): ReactElement {
    if (step === 'welcome') return <WelcomeStep onContinue={() => setStep('health')} />;
    if (step === 'health') {
      return <PermissionStep service="healthStore" onContinue={() => setStep('reminders')} />;
    }
    if (step === 'planFound' && program) {
      return <PlanFoundStep program={program} onKeep={openToday} onReplace={openGoalSetup} />;
    }
    return (
      <PermissionStep
        service="notifier"
        onContinue={program ? () => setStep('planFound') : openGoalSetup}
      />
    );
  }

  return (
    <Screen isCompact>
      <StepTransition key={step}>{renderStep()}</StepTransition>
    </Screen>
  );
}
