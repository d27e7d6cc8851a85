import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { RunDetailPane } from '@/app/runDetail/RunDetailPane';
import { Screen } from '@/components/screen/Screen';
import { SplitLayout } from '@/components/screen/SplitLayout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { selectStoredRuns } from '@/store/runs/runsSlice';
import { RunList } from './RunList';

export function RunsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const runs = useAppSelector(selectStoredRuns);
  const { isWide, selectedId, selectItem } = useDetailSelection((runId) =>
    navigation.navigate('RunDetail', { runId }),
  );
  // The pane shows the newest run until one is selected, and again after that one is deleted.
  const shownRun = runs.find((run) => run.id === selectedId) ?? runs.at(0);
  const paneRunId = isWide && shownRun ? shownRun.id : null;

  return (
    <Screen hasTabBar>
      <SplitLayout
        isWide={paneRunId !== null}
        detail={paneRunId !== null && <RunDetailPane runId={paneRunId} />}
      >
        <RunList selectedRunId={paneRunId} onSelectRun={selectItem} />
      </SplitLayout>
    </Screen>
  );
}
