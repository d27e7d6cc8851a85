import { type ReactElement } from 'react';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { KindTile } from '@/components/workout/KindTile';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { createFiveKInput, type FiveKInput } from './fiveKInput';
import { FiveKTimeField } from './FiveKTimeField';
import { HealthRunPicker } from './HealthRunPicker';

interface FiveKTimeFormProps {
  input: FiveKInput;
  onChange(input: FiveKInput): void;
  /** The time trial option, or null to leave it out. */
  trial: { subtitle: string; onPress?(): void } | null;
}

/** The three ways to give a 5K time: typed, picked from Health, or measured by a time trial. */
export function FiveKTimeForm({ input, onChange, trial }: FiveKTimeFormProps): ReactElement {
  const healthPermission = useAppSelector(selectHealthPermission);
  return (
    <>
      <FiveKTimeField
        text={input.text}
        onChangeText={(text) => onChange({ text, source: 'typed' })}
      />
      <ListGroup>
        {healthPermission !== 'denied' && (
          <HealthRunPicker
            onSelect={(fiveKSeconds) =>
              onChange(createFiveKInput({ fiveKSeconds, source: 'health' }))
            }
          />
        )}
        {trial && (
          <ListRow
            leading={<KindTile kind="trial" />}
            title={getText('fiveKTime.trial.title')}
            {...trial}
          />
        )}
      </ListGroup>
    </>
  );
}
