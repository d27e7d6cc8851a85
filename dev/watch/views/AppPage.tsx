import { type ReactElement } from 'react';
import { type WatchView } from '@/core/watch/protocol/views';
import { ControlsPage } from './ControlsPage';
import { CountdownPage } from './CountdownPage';
import { HomePage } from './HomePage';
import { MetricsPage } from './MetricsPage';
import { PromptPage } from './PromptPage';
import { SummaryPage } from './SummaryPage';

interface AppPageProps {
  view: WatchView;
  /** Selects between the two pages of a live view. */
  showsControls: boolean;
}

/** Draws the engine's view model. */
export function AppPage({ view, showsControls }: AppPageProps): ReactElement {
  switch (view.type) {
    case 'home':
      return <HomePage view={view} />;
    case 'prompt':
      return <PromptPage view={view} />;
    case 'countdown':
      return <CountdownPage view={view} />;
    case 'live':
      return showsControls ? <ControlsPage view={view} /> : <MetricsPage view={view} />;
    case 'summary':
      return <SummaryPage view={view} />;
  }
}
