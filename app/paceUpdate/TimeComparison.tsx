import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { formatSpokenDuration } from '@/core/cues/spokenQuantities';
import { formatMinutesAndSeconds } from '@/core/format/duration';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface TimeComparisonProps {
  /** Null shows the new time alone. */
  oldSeconds: number | null;
  newSeconds: number;
  color: string;
}

function describeTimes(oldSeconds: number | null, newSeconds: number): string {
  const newTime = formatSpokenDuration(newSeconds);
  if (oldSeconds === null) return getText('paceUpdate.timeLabel', { time: newTime });
  const oldTime = formatSpokenDuration(oldSeconds);
  return getText('paceUpdate.timeChangeLabel', { oldTime, newTime });
}

export function TimeComparison({
  oldSeconds,
  newSeconds,
  color,
}: TimeComparisonProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={describeTimes(oldSeconds, newSeconds)}
      style={styles.row}
    >
      {oldSeconds !== null && (
        <>
          <AppText variant="title" color={colors.textMuted}>
            {formatMinutesAndSeconds(oldSeconds)}
          </AppText>
          <Icon name="arrow-forward" color={colors.textMuted} />
        </>
      )}
      <AppText variant="numeral" color={color} style={styles.newTime}>
        {formatMinutesAndSeconds(newSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  // The largest size at which both times fit on one line of the narrowest phone.
  newTime: { fontSize: 52, lineHeight: 56 },
});
