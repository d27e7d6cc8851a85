import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { Pill } from '@/components/Pill';
import { KindTile } from '@/components/workout/KindTile';
import { formatDate } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { type Session } from '@/core/plan/schema';
import { getSessionStatus, type SessionStatus } from '@/core/plan/sessionStatus';
import { formatRunTotals } from '@/core/runs/formatRunTotals';
import { formatWorkoutTotals, getWorkoutName } from '@/core/workout/describeWorkout';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectRunById } from '@/store/runs/runsSlice';
import { selectFiveKSeconds, selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { sessionStatusStyles } from '@/theme/sessionStatuses';
import { useWindowLayout } from '@/theme/useWindowLayout';

export interface SessionSelection {
  /** The session that is open beside the list. Without one, today's session is highlighted. */
  selectedSessionId: string | null;
  onSelectSession(sessionId: string): void;
}

/** A planned session has a badge only on its own day. */
function StatusBadge({ status }: { status: SessionStatus }): ReactElement {
  const { isNarrow } = useWindowLayout();
  if (status === 'planned') return <Pill label={getText('format.today')} color={colors.text} />;
  const { icon, color } = sessionStatusStyles[status];
  return isNarrow ? (
    <Icon name={icon} color={color} />
  ) : (
    <Pill label={getText(`common.status.${status}`)} icon={icon} color={color} />
  );
}

function SessionRow({
  session,
  selectedSessionId,
  onSelectSession,
}: { session: Session } & SessionSelection): ReactElement {
  const today = useAppSelector(selectToday);
  const units = useAppSelector(selectUnits);
  const fiveKSeconds = useAppSelector(selectFiveKSeconds);
  const run = useAppSelector((state) => selectRunById(state, session.runId));
  const { date } = session;
  const status = getSessionStatus(session, today);
  const name = getWorkoutName(session, units);
  const totals = run
    ? formatRunTotals(run, units)
    : formatWorkoutTotals(session, fiveKSeconds, units);

  return (
    <ListRow
      aria-label={joinDetails(
        formatDate(date, 'weekdayMonthDay'),
        name,
        totals,
        getText(`common.status.${status}`),
      )}
      leading={
        <>
          <View style={styles.date}>
            <AppText
              variant="overline"
              color={colors.textMuted}
              allowFontScaling={false}
              style={styles.weekday}
            >
              {formatDate(date, 'shortWeekday')}
            </AppText>
            <AppText variant="label" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'day')}
            </AppText>
          </View>
          <KindTile kind={session.kind} />
        </>
      }
      title={name}
      subtitle={totals}
      trailing={(status !== 'planned' || date === today) && <StatusBadge status={status} />}
      isHighlighted={selectedSessionId === null ? date === today : selectedSessionId === session.id}
      onPress={() => onSelectSession(session.id)}
    />
  );
}

export function SessionRows({
  sessions,
  ...selection
}: { sessions: Session[] } & SessionSelection): ReactElement {
  return (
    <ListGroup>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} {...selection} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  date: { width: 30, alignItems: 'center' },
  weekday: { letterSpacing: 0.2 },
});
