import { type ReactElement } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { type CursorReadout } from '@/components/charts/LineChartCursor';
import { Pill } from '@/components/Pill';
import { TitledCard } from '@/components/TitledCard';
import { formatSpokenPace } from '@/core/cues/spokenQuantities';
import { formatPace } from '@/core/format/pace';
import { createPaceChart } from '@/core/runs/analysis/charts';
import { getBestPace } from '@/core/runs/analysis/series';
import { getOnTargetFraction, listTargetBands } from '@/core/runs/analysis/targets';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { type SeriesCardProps } from './cardProps';
import { formatDistanceAndTime } from './formatDistanceAndTime';

const MIN_HIGHLIGHTED_FRACTION = 0.5;

function OnTargetPill({ fraction }: { fraction: number }): ReactElement {
  return (
    <Pill
      label={getText('runDetail.pace.onTarget', { percent: Math.round(fraction * 100) })}
      color={fraction >= MIN_HIGHLIGHTED_FRACTION ? colors.accent : colors.textSecondary}
    />
  );
}

export function PaceCard({ run, series, units }: SeriesCardProps): ReactElement | null {
  const chart = createPaceChart(series, listTargetBands(run), units);
  const bestPace = getBestPace(series);
  if (chart === null || bestPace === null || run.avgPaceS === null) return null;
  const onTargetFraction = getOnTargetFraction(run);

  function getReadout(pointIndex: number): CursorReadout {
    const pace = series[pointIndex].paceSecondsPerKm;
    return {
      value: pace === null ? getText('runDetail.cursor.noPace') : formatPace(pace, units),
      position: formatDistanceAndTime(series[pointIndex], units),
    };
  }

  return (
    <TitledCard
      title={getText('runDetail.pace.title')}
      detail={
        onTargetFraction === null ? (
          getText('runDetail.pace.best', { pace: formatPace(bestPace, units) })
        ) : (
          <OnTargetPill fraction={onTargetFraction} />
        )
      }
    >
      <LineChart
        data={chart}
        color={colors.accent}
        getReadout={getReadout}
        summary={getText('runDetail.pace.summary', {
          averagePace: formatSpokenPace(run.avgPaceS, units),
          bestPace: formatSpokenPace(bestPace, units),
        })}
      />
    </TitledCard>
  );
}
