import { type ReactElement } from 'react';
import { VolumeChart } from '@/components/plan/VolumeChart';
import { TitledCard } from '@/components/TitledCard';
import { getPlanProgress } from '@/core/plan/planProgress';
import { type Program } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectPlanWeeks } from '@/store/training/planSelectors';
import { selectUnits } from '@/store/training/trainingSlice';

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
    <TitledCard
      title={getText('plan.progress', { doneCount, sessionCount })}
      detail={getText('plan.weeksToGo', { count: remainingWeekCount })}
    >
      <VolumeChart weeks={weeks} units={units} {...chartProps} />
    </TitledCard>
  );
}
