import { type Units } from '@/core/format/units';
import { type SeriesPoint } from '@/core/runs/analysis/series';
import { type RunRecord } from '@/core/runs/schema';

export interface RunCardProps {
  run: RunRecord;
  units: Units;
}

export interface SeriesCardProps extends RunCardProps {
  series: SeriesPoint[];
}
