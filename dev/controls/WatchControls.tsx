import { type ReactElement } from 'react';
import { usePreview } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { ControlGroup } from './inputs/ControlGroup';
import { ControlRow } from './inputs/ControlRow';
import { SelectRow } from './inputs/SelectRow';
import { SwitchRow } from './inputs/SwitchRow';

const PAIRING_CHOICES = [
  { value: 'installed', title: 'Paired' },
  { value: 'notInstalled', title: 'No watch app' },
  { value: 'notPaired', title: 'Not paired' },
  { value: 'unsupported', title: 'None (iPad)' },
] as const;

export function WatchControls(): ReactElement {
  const { scenario, watch } = usePreview();
  const isAppRunning = useObservable(watch.app.isRunning);
  return (
    <ControlGroup title="Watch conditions">
      <SwitchRow label="Flight mode" setting={scenario.flightMode} />
      <SwitchRow label="GPS signal" setting={scenario.gps} />
      <SwitchRow label="Wrist down (Always On)" setting={scenario.alwaysOn} />
      <SelectRow label="Pairing" setting={scenario.watch} choices={PAIRING_CHOICES} />
      <ControlRow
        label={isAppRunning ? 'Force quit the watch app' : 'Relaunch the watch app'}
        icon={isAppRunning ? 'power' : 'refresh'}
        onPress={isAppRunning ? watch.app.killApp : watch.app.launchApp}
      />
    </ControlGroup>
  );
}
