import { type ReactElement } from 'react';
import { RouteMap } from '@/components/charts/RouteMap';
import { formatSpokenMeasuredDistance } from '@/core/cues/spokenQuantities';
import { listContinuousSegments } from '@/core/runs/analysis/continuousSegments';
import { hasRoute } from '@/core/runs/analysis/routeGeometry';
import { getText } from '@/i18n';
import { type SeriesCardProps } from './cardProps';
import { MissingDataNotice } from './MissingDataNotice';

export function RouteCard({ run, series, units }: SeriesCardProps): ReactElement {
  if (!hasRoute(run)) return <MissingDataNotice type="route" />;
  const summary = getText('runDetail.route.summary', {
    distance: formatSpokenMeasuredDistance(run.distanceM, units),
    count: listContinuousSegments(run).length,
  });
  return <RouteMap run={run} series={series} units={units} summary={summary} />;
}
