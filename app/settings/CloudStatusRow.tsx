import { type ReactElement, useState } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { Pill } from '@/components/Pill';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getLocalDate, getLocalTime, type Timestamp } from '@/core/calendar/timestamp';
import { formatDate, formatTimeOfDay } from '@/core/format/date';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectLastSyncAt, selectSyncStatus } from '@/store/sync/syncSlice';
import { colors } from '@/theme/colors';
import { type SyncProblem, SyncProblemOverlay } from './SyncProblemOverlay';

const STATUS_COLORS = { synced: colors.accent, syncing: colors.textSecondary };

function formatLastSync(lastSyncAt: Timestamp, today: CalendarDate): string {
  const date = getLocalDate(lastSyncAt);
  return getText(date === today ? 'sync.lastSyncToday' : 'sync.lastSyncEarlier', {
    date: formatDate(date, 'shortMonthDay'),
    time: formatTimeOfDay(getLocalTime(lastSyncAt)),
  });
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
        title={getText('sync.title')}
        subtitle={hasProblem || !lastSyncText ? getText(`sync.${status}.summary`) : lastSyncText}
        trailing={
          <Pill
            label={getText(`sync.${status}.label`)}
            color={hasProblem ? colors.warning : STATUS_COLORS[status]}
          />
        }
        onPress={hasProblem ? () => setOpenProblem(status) : undefined}
      />
      {openProblem && (
        <SyncProblemOverlay
          problem={openProblem}
          lastSyncText={lastSyncText}
          onDismiss={() => setOpenProblem(null)}
        />
      )}
    </>
  );
}
