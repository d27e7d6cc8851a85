import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedBar } from '@/components/SegmentedBar';
import { getText } from '@/i18n';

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
      aria-label={getText('goalSetup.progress', { stepNumber: stepIndex + 1, stepCount })}
      style={styles.container}
    >
      <SegmentedBar filledCount={stepIndex + 1} segmentCount={stepCount} height={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
