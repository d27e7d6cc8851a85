import { type ReactElement } from 'react';
import { useIsWindowWide } from '@/dev/page/useIsWindowWide';
import { usePreview } from '@/dev/page/usePreview';
import { DateRow } from './DateRow';
import { ControlGroup } from './inputs/ControlGroup';
import { FileRow } from './inputs/FileRow';
import { SelectRow } from './inputs/SelectRow';
import { SwitchRow } from './inputs/SwitchRow';
import { SiriRow } from './SiriRow';

const DEVICE_CHOICES = [
  { value: 'phone', title: 'Phone' },
  { value: 'tablet', title: 'Tablet' },
  { value: 'window', title: 'Full window' },
] as const;

const CLOUD_CHOICES = [
  { value: 'online', title: 'Online' },
  { value: 'offline', title: 'Offline' },
  { value: 'signedOut', title: 'Signed out' },
  { value: 'quotaExceeded', title: 'Full' },
] as const;

const FAULT_CHOICES = [
  { value: 'none', title: 'None' },
  { value: 'storageError', title: 'Storage fails' },
  { value: 'slowStorage', title: 'Slow storage' },
  { value: 'slowHealth', title: 'Slow Health' },
  { value: 'slowWatch', title: 'Slow watch' },
  { value: 'slowCloud', title: 'Slow iCloud' },
  { value: 'crash', title: 'Settings crash' },
] as const;

export function PhoneControls(): ReactElement {
  const { scenario, services, foreground } = usePreview();
  const isWindowWide = useIsWindowWide();

  function openPlanFile(name: string, text: string): void {
    foreground.setValue('app');
    services.files.openFile(name, text);
  }

  return (
    <ControlGroup title="Phone conditions">
      {isWindowWide && (
        <SelectRow label="Screen size" setting={scenario.device} choices={DEVICE_CHOICES} />
      )}
      <DateRow />
      <SelectRow label="iCloud" setting={scenario.cloud} choices={CLOUD_CHOICES} />
      <SelectRow label="Fault" setting={scenario.fault} choices={FAULT_CHOICES} />
      <SwitchRow label="Large text" setting={scenario.largeText} />
      <FileRow label="Open a plan file" onOpen={openPlanFile} />
      <SiriRow />
    </ControlGroup>
  );
}
