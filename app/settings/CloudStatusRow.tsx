import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { ConfirmationDialog } from '@/components/overlay/ConfirmationDialog';
import { Sheet } from '@/components/overlay/Sheet';
import { Pill } from '@/components/Pill';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getLocalDate, getLocalTime, type Timestamp } from '@/core/calendar/timestamp';
import { formatDate, formatTimeOfDay } from '@/core/format/date';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import {
  accountConfirmed,
  selectLastSyncAt,
  selectSyncStatus,
  type SyncStatus,
} from '@/store/sync/syncSlice';
import { colors } from '@/theme/colors';

type SyncProblem = Exclude<SyncStatus, 'synced' | 'syncing'>;

const STATUS_COLORS = { synced: colors.accent, syncing: colors.textSecondary };

function formatLastSync(lastSyncAt: Timestamp, today: CalendarDate): string {
  const date = getLocalDate(lastSyncAt);
  return translate(date === today ? 'sync.lastSyncToday' : 'sync.lastSyncEarlier', {
    date: formatDate(date, 'shortMonthDay'),
    time: formatTimeOfDay(getLocalTime(lastSyncAt)),
  });
}

interface ProblemOverlayProps {
  problem: SyncProblem;
  lastSyncText: string | null;
  onDismiss(): void;
}

function ProblemOverlay({ problem, lastSyncText, onDismiss }: ProblemOverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  const title = translate(`sync.${problem}.title`);
  const advice = translate(`sync.${problem}.advice`);
  if (problem === 'accountChanged') {
    return (
      <ConfirmationDialog
        icon="cloud-upload"
        title={title}
        message={advice}
        confirmTitle={translate('sync.accountChanged.confirm')}
        onConfirm={() => dispatch(accountConfirmed())}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button title={translate('common.close')} variant="secondary" onPress={onDismiss} />}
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

/** The state of iCloud sync. While there is a problem, a tap says what to do about it. */
export function CloudStatusRow(): ReactElement {
  const status = useAppSelector(selectSyncStatus);
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const today = useAppSelector(selectToday);
  const [openProblem, setOpenProblem] = useState<SyncProblem | null>(null);
  const hasProblem = status !== 'synced' && status !== 'syncing';
  const lastSyncText = lastSyncAt && formatLastSync(lastSyncAt, today);
  return (
    <>
      <ListRow
        accessible
        leading={<IconTile icon="cloud" />}
        title={translate('sync.title')}
        subtitle={hasProblem || !lastSyncText ? translate(`sync.${status}.summary`) : lastSyncText}
        trailing={
          <Pill
            label={translate(`sync.${status}.label`)}
            color={hasProblem ? colors.warning : STATUS_COLORS[status]}
          />
        }
        onPress={hasProblem ? () => setOpenProblem(status) : undefined}
      />
      {openProblem && (
        <ProblemOverlay
          problem={openProblem}
          lastSyncText={lastSyncText}
          onDismiss={() => setOpenProblem(null)}
        />
      )}
    </>
  );
}
