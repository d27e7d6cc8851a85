import { type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { getDistanceQuantity } from '@/core/format/distance';
import { formatMinutesAndSeconds } from '@/core/format/duration';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectRunStatistics } from '@/store/runs/runsSlice';
import { selectUnits } from '@/store/training/trainingSlice';
import { WeeklyDistanceChart } from './WeeklyDistanceChart';

export function StatisticsCard(): ReactElement {
  const units = useAppSelector(selectUnits);
  const { recentWeeks, bestFiveKSeconds, streakWeekCount } = useAppSelector(selectRunStatistics);
  const currentWeek = recentWeeks[recentWeeks.length - 1];
  const bestFiveK =
    bestFiveKSeconds === null
      ? getText('format.noPace')
      : formatMinutesAndSeconds(bestFiveKSeconds);
  const stats = [
    { label: getText('runs.thisWeek'), ...getDistanceQuantity(currentWeek.distanceM, units) },
    { label: getText('runs.bestFiveK'), value: bestFiveK },
    {
      label: getText('runs.streak'),
      value: String(streakWeekCount),
      unit: getText('runs.streakUnit', { count: streakWeekCount }),
    },
  ];
  return (
    <Card>
      <StatRow stats={stats} />
      <WeeklyDistanceChart weeks={recentWeeks} units={units} />
    </Card>
  );
}
