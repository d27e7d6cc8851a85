import { type ReactElement } from 'react';
import { Toggle } from '@/components/Toggle';
import { type Observable, useObservable } from '@/dev/state/observable';
import { ControlRow } from './ControlRow';

interface SwitchRowProps {
  label: string;
  setting: Observable<boolean>;
}

export function SwitchRow({ label, setting }: SwitchRowProps): ReactElement {
  const isOn = useObservable(setting);
  return (
    <ControlRow label={label}>
      <Toggle label={label} isOn={isOn} onChange={setting.setValue} />
    </ControlRow>
  );
}
