import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartCursorProvider } from '@/components/charts/ChartCursor';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { KindPill } from '@/components/workout/KindPill';
import { getLocalDate, getLocalTime } from '@/core/calendar/timestamp';
import { formatDate, formatTimeOfDay } from '@/core/format/date';
import { formatMeasuredDistance } from '@/core/format/distance';
import { formatEstimatedDuration } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { createSeries } from '@/core/runs/analysis/series';
import { type RunRecord } from '@/core/runs/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUnits } from '@/store/training/trainingSlice';
import { spacing } from '@/theme/spacing';
import { CuesCard } from './CuesCard';
import { EffortCard } from './EffortCard';
import { HeartRateCard } from './HeartRateCard';
import { MissingDataNotice } from './MissingDataNotice';
import { PaceCard } from './PaceCard';
import { RouteCard } from './RouteCard';
import { SplitsCard } from './SplitsCard';
import { StepsCard } from './StepsCard';
import { TotalsCard } from './TotalsCard';

interface RunAnalysisProps {
  run: RunRecord;
  /** Shown in the header, where there is no navigation bar to hold them. */
  actions?: ReactNode;
}

export function RunAnalysis({ run, actions }: RunAnalysisProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const series = createSeries(run);
  const hasDistance = run.avgPaceS !== null;
  return (
    <ChartCursorProvider>
      <ScreenContent>
        <ScreenHeader
          overline={joinDetails(
            formatDate(getLocalDate(run.start), 'weekdayShortMonthDay'),
            formatTimeOfDay(getLocalTime(run.start)),
          )}
          title={
            hasDistance
              ? formatMeasuredDistance(run.distanceM, units)
              : formatEstimatedDuration(run.durationS)
          }
        >
          <View style={styles.kind}>
            <KindPill kind={run.kind} />
          </View>
          {actions}
        </ScreenHeader>
        <RouteCard run={run} series={series} units={units} />
        <View style={styles.summary}>
          <TotalsCard run={run} units={units} style={styles.summaryItem} />
          <EffortCard effort={run.effort} style={styles.summaryItem} />
        </View>
        {series.length > 0 ? (
          <>
            <PaceCard run={run} series={series} units={units} />
            <HeartRateCard run={run} series={series} units={units} />
            {hasDistance && <SplitsCard run={run} units={units} />}
          </>
        ) : (
          <MissingDataNotice type="series" />
        )}
        {run.stepResults.length > 0 && <StepsCard run={run} units={units} />}
        {run.cues.length > 0 && <CuesCard cues={run.cues} />}
      </ScreenContent>
    </ChartCursorProvider>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The two cards share a line only on a tablet.
  summaryItem: { flexGrow: 1, flexBasis: 280 },
  kind: { justifyContent: 'center' },
});
