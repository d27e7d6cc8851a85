import { type ReactElement } from 'react';
import { RouteMap } from '@/components/charts/RouteMap';
import { Notice } from '@/components/Notice';
import { formatSpokenMeasuredDistance } from '@/core/cues/spokenQuantities';
import { listContinuousSegments } from '@/core/runs/analysis/continuousSegments';
import { hasRoute } from '@/core/runs/analysis/routeGeometry';
import { translate } from '@/i18n';
import { colors } from '@/theme/colors';
import { type SeriesCardProps } from './cardProps';

export function RouteCard({ run, series, units }: SeriesCardProps): ReactElement {
  if (!hasRoute(run)) {
    return (
      <Notice
        icon="map-outline"
        color={colors.textSecondary}
        title={translate('runDetail.route.missingTitle')}
        message={translate('runDetail.route.missingMessage')}
      />
    );
  }
  const summary = translate('runDetail.route.summary', {
    distance: formatSpokenMeasuredDistance(run.distanceM, units),
    count: listContinuousSegments(run).length,
  });
  return <RouteMap run={run} series={series} units={units} summary={summary} />;
}
