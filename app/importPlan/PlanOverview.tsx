import { type ReactElement, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { VolumeCard } from '@/components/plan/VolumeCard';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { StatRow } from '@/components/StatRow';
import { formatDate } from '@/core/format/date';
import { listPlanWeeks } from '@/core/plan/planWeeks';
import { type Program } from '@/core/plan/schema';
import { isRaceGoal } from '@/core/plan/weekCalendar';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';

interface PlanOverviewProps {
  program: Program;
  fiveKSeconds: number | null;
  /** Questions and warnings. They precede the chart, so that a small screen shows them first. */
  children: ReactNode;
}

export function PlanOverview({ program, fiveKSeconds, children }: PlanOverviewProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const { goal, plan } = program;
  const weeks = listPlanWeeks(program, fiveKSeconds);
  const title = getText(isRaceGoal(goal) ? 'importPlan.raceTitle' : 'importPlan.habitTitle', {
    goal: getText(`common.goal.${goal.type}`),
    count: weeks.length,
  });
  const stats = [
    { label: getText('importPlan.stat.runs'), value: String(plan.sessions.length) },
    { label: getText('importPlan.stat.days'), value: String(goal.daysPerWeek) },
    {
      label: getText(isRaceGoal(goal) ? 'importPlan.stat.raceDay' : 'importPlan.stat.firstRun'),
      value: formatDate(goal.raceDate ?? plan.startDate, 'shortMonthDay'),
    },
  ];
  return (
    <>
      <ScreenHeader overline={getText('importPlan.overline')} title={title} />
      {children}
      <VolumeCard weeks={weeks} units={units} />
      <Card>
        <StatRow stats={stats} />
      </Card>
    </>
  );
}
