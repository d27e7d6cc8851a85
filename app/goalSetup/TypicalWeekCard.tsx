import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { TitledCard } from '@/components/TitledCard';
import { KindTile } from '@/components/workout/KindTile';
import { WEEKDAYS } from '@/core/calendar/calendarDate';
import { formatWeekday, formatWeekdayInitial } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { type Goal } from '@/core/plan/schema';
import { getTypicalWeek } from '@/core/plan/weekTemplate';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

export function TypicalWeekCard(props: Pick<Goal, 'daysPerWeek' | 'longRunDay'>): ReactElement {
  const kindsByWeekday = getTypicalWeek(props);
  return (
    <TitledCard title={getText('goalSetup.week.typicalWeek')}>
      <View style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const kind = kindsByWeekday[weekday];
          const activity = getText(kind ? `workout.kind.${kind}` : 'goalSetup.week.rest');
          return (
            <View
              key={weekday}
              accessible
              role="img"
              aria-label={joinDetails(formatWeekday(weekday), activity)}
              style={styles.day}
            >
              {kind ? (
                <KindTile kind={kind} />
              ) : (
                <IconTile icon="remove" color={colors.placeholder} />
              )}
              <AppText variant="caption" color={colors.textMuted}>
                {formatWeekdayInitial(weekday)}
              </AppText>
            </View>
          );
        })}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
