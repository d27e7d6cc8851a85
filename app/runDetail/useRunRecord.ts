import { useEffect, useState } from 'react';
import { type RunRecord } from '@/core/runs/schema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { loadRunRecord } from '@/store/runs/runThunks';
import { selectTraining } from '@/store/training/trainingSlice';

export type RunRecordState =
  | { status: 'loading' }
  | { status: 'loaded'; run: RunRecord }
  | { status: 'deleted' }
  | { status: 'failed'; retry(): void };

/** Reads a run with its samples. Key the calling component by `runId` if that can change. */
export function useRunRecord(runId: string): RunRecordState {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const isDeleted = useAppSelector((state) => selectTraining(state).deletedRunIds.includes(runId));
  const [recordState, setRecordState] = useState<RunRecordState>({ status: 'loading' });
  const isLoading = recordState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    dispatch(loadRunRecord(runId)).then(
      (run) => setRecordState(run ? { status: 'loaded', run } : { status: 'deleted' }),
      (error: unknown) => {
        system.logError(error);
        setRecordState({ status: 'failed', retry: () => setRecordState({ status: 'loading' }) });
      },
    );
  }, [dispatch, isLoading, runId, system]);

  return isDeleted ? { status: 'deleted' } : recordState;
}
