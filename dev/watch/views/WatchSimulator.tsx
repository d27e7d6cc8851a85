import { type ReactElement, useState } from 'react';
import { type WatchView } from '@/core/watch/protocol/views';
import { SegmentedControl } from '@/dev/controls/inputs/SegmentedControl';
import { usePreview } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { AppPage } from './AppPage';
import { WatchCase } from './WatchCase';
import { WatchFace } from './WatchFace';

const IDLE_PAGES = [
  { value: 'app', title: 'Pacenote' },
  { value: 'face', title: 'Watch face' },
] as const;

const LIVE_PAGES = [
  { value: 'controls', title: 'Pause or end' },
  { value: 'app', title: 'Workout' },
  { value: 'face', title: 'Watch face' },
] as const;

type Page = (typeof LIVE_PAGES)[number]['value'];

/** The control below the watch takes the role of a swipe and of the Digital Crown. */
function PagedWatch({ view }: { view: WatchView }): ReactElement {
  const { scenario, watch } = usePreview();
  const isAlwaysOn = useObservable(scenario.alwaysOn);
  const isAppRunning = useObservable(watch.app.isRunning);
  const [selectedPage, setSelectedPage] = useState<Page>('app');
  const page = isAppRunning ? selectedPage : 'face';

  function openPage(nextPage: Page): void {
    if (nextPage !== 'face') watch.app.launchApp();
    setSelectedPage(nextPage);
  }

  return (
    <>
      <WatchCase isDimmed={isAlwaysOn}>
        {page === 'face' ? (
          <WatchFace onOpenApp={() => openPage('app')} />
        ) : (
          <AppPage view={view} showsControls={page === 'controls'} />
        )}
      </WatchCase>
      <SegmentedControl
        label="Watch page"
        choices={view.type === 'live' ? LIVE_PAGES : IDLE_PAGES}
        selectedValue={page}
        onSelect={openPage}
      />
    </>
  );
}

export function WatchSimulator(): ReactElement {
  const view = useObservable(usePreview().watch.app.view);
  // The key returns to the app's main page whenever a workout starts or ends.
  return <PagedWatch key={view.type} view={view} />;
}
