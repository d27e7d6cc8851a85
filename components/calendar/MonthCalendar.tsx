import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import {
  addMonths,
  type CalendarDate,
  getMonthStart,
  WEEKDAYS,
} from '@/core/calendar/calendarDate';
import { formatDate, formatWeekdayInitial } from '@/core/format/date';
import { type DateRange } from '@/core/plan/goalLimits';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

type DayRenderer = (date: CalendarDate) => ReactNode;

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

// The library takes a component type. A context keeps that type stable, so days do not remount.
const DayRendererContext = createContext<DayRenderer>(() => null);

function DayCell({ date }: { date?: DateData }): ReactNode {
  const renderDay = use(DayRendererContext);
  return date && renderDay(date.dateString);
}

function WeekdayHeader(): ReactElement {
  return (
    <View style={styles.weekdays} aria-hidden>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          maxFontSizeMultiplier={1.3}
          color={colors.textMuted}
          isCentered
          style={styles.fill}
        >
          {formatWeekdayInitial(weekday)}
        </AppText>
      ))}
    </View>
  );
}

interface MonthCalendarProps {
  /** The calendar opens at the month of this date. */
  initialDate: CalendarDate;
  /** Only the months of this range can be shown. */
  range: DateRange;
  renderDay: DayRenderer;
}

export function MonthCalendar({ initialDate, range, renderDay }: MonthCalendarProps): ReactElement {
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={getText('common.previousMonth')}
          isDisabled={monthStart <= range.minDate}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <AppText variant="label" role="heading" isCentered style={styles.fill}>
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={getText('common.nextMonth')}
          isDisabled={addMonths(monthStart, 1) > range.maxDate}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </View>
      <DayRendererContext value={renderDay}>
        <Calendar
          initialDate={monthStart}
          firstDay={WEEKDAYS[0]}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
        />
      </DayRendererContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  fill: { flex: 1 },
});
