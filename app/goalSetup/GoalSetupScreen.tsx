import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type RootScreenProps } from '@/app/navigation/routes';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { StepTransition } from '@/components/screen/StepTransition';
import { getRaceDateRange } from '@/core/plan/goalLimits';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectTraining } from '@/store/training/trainingSlice';
import { FiveKStep } from './FiveKStep';
import { createGoalDraft } from './goalDraft';
import { GoalStep } from './GoalStep';
import { LongestRunStep } from './LongestRunStep';
import { PreviewStep } from './PreviewStep';
import { RaceDateStep } from './RaceDateStep';
import { StepProgress } from './StepProgress';
import { WeekStep } from './WeekStep';

const RACE_STEPS = [GoalStep, RaceDateStep, WeekStep, FiveKStep, LongestRunStep, PreviewStep];
const HABIT_STEPS = RACE_STEPS.filter((step) => step !== RaceDateStep);

export function GoalSetupScreen({ navigation }: RootScreenProps<'GoalSetup'>): ReactElement {
  const today = useAppSelector(selectToday);
  const training = useAppSelector(selectTraining);
  const [draft, setDraft] = useState(() => createGoalDraft(training));
  const [stepIndex, setStepIndex] = useState(0);

  // The race date of the current goal, or one chosen before midnight, can be too close by now.
  const isRaceDateTooEarly =
    draft.raceDate !== null && draft.raceDate < getRaceDateRange(today).minDate;
  const validDraft = isRaceDateTooEarly ? { ...draft, raceDate: null } : draft;
  const steps = draft.type === 'habit' ? HABIT_STEPS : RACE_STEPS;
  const needsRaceDate = draft.type !== 'habit' && validDraft.raceDate === null;
  const visibleIndex = needsRaceDate ? Math.min(stepIndex, steps.indexOf(RaceDateStep)) : stepIndex;
  const Step = steps[visibleIndex];

  // Going back, by button or swipe, returns to the previous step and keeps the answers.
  usePreventRemove(visibleIndex > 0, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setStepIndex(visibleIndex - 1);
    else navigation.dispatch(action);
  });

  function advanceStep(): void {
    if (Step === PreviewStep) navigation.popTo('Tabs', { screen: 'Today' });
    else setStepIndex(visibleIndex + 1);
  }

  return (
    <Screen isCompact>
      <NavigationBar onExit={navigation.goBack}>
        <StepProgress stepIndex={visibleIndex} stepCount={steps.length} />
      </NavigationBar>
      <StepTransition key={visibleIndex}>
        <Step
          draft={validDraft}
          onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
          onContinue={advanceStep}
        />
      </StepTransition>
    </Screen>
  );
}
