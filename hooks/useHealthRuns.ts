import { useEffect, useState } from 'react';
import { type HealthRun } from '@/services/healthStore/HealthStore';
import { withTimeout } from '@/services/withTimeout';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

export interface HealthRunsQuery {
  status: 'loading' | 'failed' | 'loaded';
  /** Newest first. */
  runs: HealthRun[];
}

/** Loads the runs from `minKm` to `maxKm` long as soon as Health access is granted. */
export function useHealthRuns(minKm: number, maxKm: number): HealthRunsQuery {
  const { healthStore, system } = useServices();
  const permission = useAppSelector(selectHealthPermission);
  const [query, setQuery] = useState<HealthRunsQuery>({ status: 'loading', runs: [] });

  useEffect(() => {
    if (permission !== 'granted') return;
    withTimeout(healthStore.listRuns(minKm, maxKm)).then(
      (runs) => setQuery({ status: 'loaded', runs }),
      (error: unknown) => {
        system.logError(error);
        setQuery({ status: 'failed', runs: [] });
      },
    );
  }, [permission, minKm, maxKm, healthStore, system]);

  return query;
}
