import { type ReactElement } from 'react';
import { RunActions } from './RunActions';
import { RunAnalysis } from './RunAnalysis';
import { RunFallback } from './RunFallback';
import { useRunRecord } from './useRunRecord';

function PaneContent({ runId }: { runId: string }): ReactElement {
  const state = useRunRecord(runId);
  return state.status === 'loaded' ? (
    <RunAnalysis run={state.run} actions={<RunActions run={state.run} />} />
  ) : (
    <RunFallback state={state} />
  );
}

/** Run Detail beside a list. Another `runId` resets the scroll position and the cursor. */
export function RunDetailPane({ runId }: { runId: string }): ReactElement {
  return <PaneContent key={runId} runId={runId} />;
}
