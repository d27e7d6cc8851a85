import times from 'lodash/times';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { KindDot } from '@/components/workout/KindDot';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getCalendarWeekStart,
  getWeekday,
} from '@/core/calendar/calendarDate';
import { formatDate, formatWeekdayInitial } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { type Plan, type Session } from '@/core/plan/schema';
import { getSessionStatus } from '@/core/plan/sessionStatus';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { sessionStatusStyles } from '@/theme/sessionStatuses';
import { spacing } from '@/theme/spacing';

const MARKER_SIZE = 14;

function SessionMarker({
  session,
  today,
}: {
  session: Session;
  today: CalendarDate;
}): ReactElement {
  const status = getSessionStatus(session, today);
  if (status === 'planned') return <KindDot kind={session.kind} />;
  const { icon, color } = sessionStatusStyles[status];
  return <Icon name={icon} color={color} size={MARKER_SIZE} />;
}

function describeDay(session: Session | undefined, today: CalendarDate): string {
  if (!session) return getText('today.restDay');
  return joinDetails(
    getText(`workout.kind.${session.kind}`),
    getText(`common.status.${getSessionStatus(session, today)}`),
  );
}

interface WeekStripProps {
  plan: Plan;
  today: CalendarDate;
  onSelectSession(sessionId: string): void;
}

/** The current calendar week, from Monday to Sunday. */
export function WeekStrip({ plan, today, onSelectSession }: WeekStripProps): ReactElement {
  const weekStart = getCalendarWeekStart(today);
  return (
    <View style={styles.strip}>
      {times(DAYS_PER_WEEK, (dayIndex) => {
        const date = addDays(weekStart, dayIndex);
        const session = plan.sessions.find((candidate) => candidate.date === date);
        return (
          <SpringPressable
            key={date}
            aria-label={joinDetails(
              formatDate(date, 'weekdayMonthDay'),
              describeDay(session, today),
            )}
            disabled={!session}
            onPress={session && (() => onSelectSession(session.id))}
            style={[styles.day, date === today && styles.today]}
          >
            <AppText variant="axis" color={colors.textMuted}>
              {formatWeekdayInitial(getWeekday(date))}
            </AppText>
            <AppText variant="label" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'day')}
            </AppText>
            <View style={styles.marker}>
              {session && <SessionMarker session={session} today={today} />}
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent, backgroundColor: colors.card },
  marker: { height: MARKER_SIZE + 2, justifyContent: 'center' },
});
