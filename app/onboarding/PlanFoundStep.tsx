import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { GoalProgressCard } from '@/components/plan/GoalProgressCard';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { type Program } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { colors } from '@/theme/colors';
import { StepIntroduction } from './StepIntroduction';

const SOURCE_ICONS = { cloud: 'cloud-done', file: 'document-text' } as const;

interface PlanFoundStepProps {
  program: Program;
  onKeep(): void;
  onReplace(): void;
}

export function PlanFoundStep({ program, onKeep, onReplace }: PlanFoundStepProps): ReactElement {
  const today = useAppSelector(selectToday);
  const source = program.plan.sharedFrom === null ? 'cloud' : 'file';
  return (
    <ScreenContent
      footer={
        <>
          <Button title={getText('onboarding.planFound.action')} onPress={onKeep} />
          <Button title={getText('common.setNewGoal')} variant="plain" onPress={onReplace} />
        </>
      }
    >
      <StepIntroduction
        icon={SOURCE_ICONS[source]}
        color={colors.accent}
        title={getText(`onboarding.planFound.${source}.title`)}
        message={getText(`onboarding.planFound.${source}.message`)}
      >
        <GoalProgressCard program={program} today={today} />
      </StepIntroduction>
    </ScreenContent>
  );
}
