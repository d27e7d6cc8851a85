import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SpringPressable } from '@/components/SpringPressable';
import { KindDot } from '@/components/workout/KindDot';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { formatDate } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { type WorkoutKind } from '@/core/workout/schema';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/spacing';

interface CalendarDayProps {
  date: CalendarDate;
  isSelected: boolean;
  isDisabled: boolean;
  /** The kind of the session on this day. */
  kind?: WorkoutKind;
  onPress(): void;
}

export function CalendarDay({
  date,
  isSelected,
  isDisabled,
  kind,
  onPress,
}: CalendarDayProps): ReactElement {
  const textColor = isDisabled ? colors.inactive : colors.text;
  return (
    <SpringPressable
      role="radio"
      aria-label={joinDetails(
        formatDate(date, 'weekdayMonthDay'),
        kind && getText(`workout.kind.${kind}`),
      )}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.day}
    >
      {isSelected && <View style={styles.selection} />}
      <AppText
        variant="label"
        color={isSelected ? colors.onAccent : textColor}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'day')}
      </AppText>
      {kind && !isSelected && (
        <View style={styles.dot}>
          <KindDot kind={kind} />
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '100%',
    maxWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selection: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  dot: { position: 'absolute', bottom: spacing.xs / 2 },
});
