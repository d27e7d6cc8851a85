import { type ReactElement } from 'react';
import { usePreview } from '@/dev/page/usePreview';
import { ControlGroup } from './inputs/ControlGroup';
import { SelectRow } from './inputs/SelectRow';

const CHOICES = [
  { value: 'undetermined', title: 'Not asked' },
  { value: 'granted', title: 'Allowed' },
  { value: 'denied', title: 'Denied' },
] as const;

export function PermissionControls(): ReactElement {
  const { scenario } = usePreview();
  return (
    <ControlGroup title="Permissions">
      <SelectRow label="Health" setting={scenario.health} choices={CHOICES} />
      <SelectRow label="Notifications" setting={scenario.notifications} choices={CHOICES} />
      <SelectRow label="Location, motion" setting={scenario.location} choices={CHOICES} />
    </ControlGroup>
  );
}
