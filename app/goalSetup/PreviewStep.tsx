import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useTransition } from 'react';
import { NIL as PLACEHOLDER_ID } from 'uuid';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormHeader } from '@/components/screen/FormHeader';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { formatDate } from '@/core/format/date';
import { assessPlan } from '@/core/plan/assessPlan';
import { generateProgram } from '@/core/plan/generateProgram';
import { getPlanProgress } from '@/core/plan/planProgress';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { startPlan } from '@/store/training/planThunks';
import { selectProgram } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { resolveGoalDraft, type StepProps } from './goalDraft';
import { PlanPreview } from './PlanPreview';
import { TooLittleTimeNotice } from './TooLittleTimeNotice';

export function PreviewStep({ draft, onChange, onContinue }: StepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const today = useAppSelector(selectToday);
  const storedGoalType = useAppSelector(selectProgram)?.goal.type ?? null;
  const [isSaving, startSaving] = useTransition();
  const isFocused = useIsFocused();
  // While the screen closes, the stored plan is already the new one.
  const replacedGoalType = isFocused && !isSaving ? storedGoalType : null;

  const { answers, fiveKTime, fiveKSeconds } = resolveGoalDraft(draft);
  // The generator is deterministic, so `startPlan` stores this plan with real ids.
  const program = generateProgram({
    answers,
    fiveKSeconds,
    now: `${today}T00:00:00Z`,
    createId: () => PLACEHOLDER_ID,
  });
  const { goal } = program;
  const assessment = assessPlan({ goal, fiveKSeconds, startDate: today });
  const weekCount = getPlanProgress(program, today).remainingWeekCount;

  async function savePlan(): Promise<void> {
    if (!(await dispatch(startPlan(answers, fiveKTime)))) return;
    haptics.playHaptic('success');
    onContinue();
  }

  return (
    <ScreenContent
      footer={
        <Button
          title={getText('goalSetup.preview.start')}
          isBusy={isSaving}
          onPress={() => startSaving(savePlan)}
        />
      }
    >
      <FormHeader
        title={
          <>
            {getText(`goalSetup.preview.${goal.raceDate ? 'raceTitle' : 'habitTitle'}`, {
              weekCount,
            })}
            <AppText variant="title" color={colors.accent}>
              {getText(`common.goalInSentence.${goal.type}`)}
            </AppText>
          </>
        }
        subtitle={
          goal.raceDate
            ? getText('goalSetup.preview.raceSubtitle', {
                date: formatDate(goal.raceDate, 'weekdayMonthDay'),
              })
            : getText('goalSetup.preview.habitSubtitle')
        }
      />
      {!assessment.isLongEnough && (
        <TooLittleTimeNotice goalType={goal.type} assessment={assessment} onChange={onChange} />
      )}
      <PlanPreview
        program={program}
        fiveKSeconds={fiveKSeconds}
        replacedGoalType={replacedGoalType}
      />
    </ScreenContent>
  );
}
