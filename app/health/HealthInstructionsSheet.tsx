import { type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { attemptAction } from '@/store/toast/attemptAction';
import { colors } from '@/theme/colors';

const STEPS = [
  { key: 'openProfile', icon: 'person-circle' },
  { key: 'choosePacenote', icon: 'apps' },
  { key: 'turnOn', icon: 'toggle' },
] as const;

export function HealthInstructionsSheet({ onDismiss }: { onDismiss(): void }): ReactElement {
  const dispatch = useAppDispatch();

  function openHealthApp(): void {
    onDismiss();
    dispatch(
      attemptAction(({ system }) => system.openHealthApp(), 'runs.health.instructions.openFailed'),
    );
  }

  return (
    <Sheet
      title={getText('runs.health.instructions.title')}
      onDismiss={onDismiss}
      footer={
        <>
          <Button title={getText('runs.health.instructions.open')} onPress={openHealthApp} />
          <Button title={getText('common.notNow')} variant="plain" onPress={onDismiss} />
        </>
      }
    >
      <ListGroup>
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} color={colors.health} />}
            title={getText(`runs.health.instructions.${key}`)}
          />
        ))}
      </ListGroup>
      <AppText variant="detail" color={colors.textSecondary} isCentered>
        {getText('runs.health.instructions.result')}
      </AppText>
    </Sheet>
  );
}
