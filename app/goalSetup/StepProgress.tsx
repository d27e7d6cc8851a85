import times from 'lodash/times';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { translate } from '@/i18n';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('goalSetup.progress', { stepNumber: stepIndex + 1, stepCount })}
      style={styles.row}
    >
      {times(stepCount, (index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.raised },
  reached: { backgroundColor: colors.accent },
});
