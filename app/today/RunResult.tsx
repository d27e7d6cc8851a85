import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { StatRow } from '@/components/StatRow';
import { getMeasuredDistanceQuantity } from '@/core/format/distance';
import { formatDuration } from '@/core/format/duration';
import { getPaceQuantity } from '@/core/format/pace';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectRunById } from '@/store/runs/runsSlice';
import { selectUnits } from '@/store/training/trainingSlice';

/** The totals of a session's run. It is empty when this device has no such run. */
export function RunResult({ runId }: { runId: string | null }): ReactElement | null {
  const navigation = useRootNavigation();
  const units = useAppSelector(selectUnits);
  const run = useAppSelector((state) => selectRunById(state, runId));
  if (!run) return null;
  return (
    <>
      <StatRow
        stats={[
          {
            label: getText('today.done.distance'),
            ...getMeasuredDistanceQuantity(run.distanceM, units),
          },
          { label: getText('today.done.time'), value: formatDuration(run.durationS) },
          { label: getText('today.done.pace'), ...getPaceQuantity(run.avgPaceS, units) },
        ]}
      />
      <Button
        variant="secondary"
        icon="map-outline"
        title={getText('today.done.openRun')}
        onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      />
    </>
  );
}
