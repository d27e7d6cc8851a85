import { type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { type Units } from '@/core/format/units';
import { type PlanWeek } from '@/core/plan/planWeeks';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { VolumeChart } from './VolumeChart';

/** The weekly distances of a plan that has not started yet. */
export function VolumeCard({ weeks, units }: { weeks: PlanWeek[]; units: Units }): ReactElement {
  return (
    <Card>
      <AppText variant="overline" color={colors.textMuted}>
        {getText(`plan.chart.title.${units}`)}
      </AppText>
      <VolumeChart weeks={weeks} units={units} />
    </Card>
  );
}
