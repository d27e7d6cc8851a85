import { max } from 'd3-array';
import { type ReactElement } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { type CursorReadout } from '@/components/charts/LineChartCursor';
import { TitledCard } from '@/components/TitledCard';
import { createHeartRateChart } from '@/core/runs/analysis/charts';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { type SeriesCardProps } from './cardProps';
import { formatDistanceAndTime } from './formatDistanceAndTime';
import { MissingDataNotice } from './MissingDataNotice';

export function HeartRateCard({ run, series, units }: SeriesCardProps): ReactElement | null {
  if (run.avgHr === null) return <MissingDataNotice type="heartRate" />;
  const chart = createHeartRateChart(series, units);
  const maxBpm = max(run.samples, (sample) => sample.heartRateBpm);
  if (chart === null || maxBpm === undefined) return null;

  function getReadout(pointIndex: number): CursorReadout {
    const bpm = series[pointIndex].heartRateBpm;
    return {
      value:
        bpm === null
          ? getText('runDetail.cursor.noHeartRate')
          : getText('runDetail.heartRate.value', { bpm }),
      position: formatDistanceAndTime(series[pointIndex], units),
    };
  }

  return (
    <TitledCard
      title={getText('runDetail.heartRate.title')}
      detail={getText('runDetail.heartRate.max', { bpm: maxBpm })}
    >
      <LineChart
        data={chart}
        color={colors.health}
        getReadout={getReadout}
        summary={getText('runDetail.heartRate.summary', { averageBpm: run.avgHr, maxBpm })}
      />
    </TitledCard>
  );
}
