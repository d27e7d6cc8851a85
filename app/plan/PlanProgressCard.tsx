import { type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { VolumeChart } from '@/components/plan/VolumeChart';
import { SpacedRow } from '@/components/SpacedRow';
import { getPlanProgress } from '@/core/plan/planProgress';
import { type Program } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectPlanWeeks } from '@/store/training/planSelectors';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';

interface PlanProgressCardProps {
  program: Program;
  currentWeekIndex: number;
  onSelectWeek(weekIndex: number): void;
}

export function PlanProgressCard({ program, ...chartProps }: PlanProgressCardProps): ReactElement {
  const weeks = useAppSelector(selectPlanWeeks);
  const units = useAppSelector(selectUnits);
  const { doneCount, sessionCount, remainingWeekCount } = getPlanProgress(
    program,
    useAppSelector(selectToday),
  );
  return (
    <Card>
      <SpacedRow>
        <AppText variant="label">{translate('plan.progress', { doneCount, sessionCount })}</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {translate('plan.weeksToGo', { count: remainingWeekCount })}
        </AppText>
      </SpacedRow>
      <VolumeChart weeks={weeks} units={units} {...chartProps} />
    </Card>
  );
}
