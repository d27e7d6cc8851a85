import { useTransition } from 'react';
import { exportAllRuns } from '@/store/export/exportThunks';
import { useAppDispatch } from './useAppStore';

export function useRunExport(): { isExporting: boolean; startExport(): void } {
  const dispatch = useAppDispatch();
  const [isExporting, startTransition] = useTransition();

  async function exportRuns(): Promise<void> {
    await dispatch(exportAllRuns());
  }

  return { isExporting, startExport: () => startTransition(exportRuns) };
}
