import { type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmationDialog } from '@/components/overlay/ConfirmationDialog';
import { Sheet } from '@/components/overlay/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { accountConfirmed, type SyncStatus } from '@/store/sync/syncSlice';
import { colors } from '@/theme/colors';

export type SyncProblem = Exclude<SyncStatus, 'synced' | 'syncing'>;

interface SyncProblemOverlayProps {
  problem: SyncProblem;
  lastSyncText: string | null;
  onDismiss(): void;
}

export function SyncProblemOverlay({
  problem,
  lastSyncText,
  onDismiss,
}: SyncProblemOverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  const title = getText(`sync.${problem}.title`);
  const advice = getText(`sync.${problem}.advice`);
  if (problem === 'accountChanged') {
    return (
      <ConfirmationDialog
        icon="cloud-upload"
        title={title}
        message={advice}
        confirmTitle={getText('sync.accountChanged.confirm')}
        onConfirm={() => dispatch(accountConfirmed())}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button title={getText('common.close')} variant="secondary" onPress={onDismiss} />}
    >
      <AppText color={colors.textSecondary} isCentered>
        {advice}
      </AppText>
      {lastSyncText !== null && (
        <AppText variant="caption" color={colors.textMuted} isCentered>
          {lastSyncText}
        </AppText>
      )}
    </Sheet>
  );
}
