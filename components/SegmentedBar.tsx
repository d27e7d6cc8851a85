import times from 'lodash/times';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/spacing';
import { ProgressBar } from './ProgressBar';

interface SegmentedBarProps {
  filledCount: number;
  segmentCount: number;
  color?: string;
  height?: number;
}

export function SegmentedBar({
  filledCount,
  segmentCount,
  ...barProps
}: SegmentedBarProps): ReactElement {
  return (
    <View style={styles.row}>
      {times(segmentCount, (index) => (
        <View key={index} style={styles.segment}>
          <ProgressBar fraction={index < filledCount ? 1 : 0} {...barProps} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1 },
});
