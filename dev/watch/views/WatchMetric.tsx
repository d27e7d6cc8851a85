import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { type Metric } from '@/core/watch/protocol/views';
import { colors } from '@/theme/colors';
import { WatchText } from './WatchText';

interface WatchMetricProps {
  metric: Metric;
  size: number;
  color?: string;
  /** Draws a heart in place of the unit. */
  isHeartRate?: boolean;
}

export function WatchMetric({ metric, size, color, isHeartRate }: WatchMetricProps): ReactElement {
  return (
    <View role="img" aria-label={metric.accessibilityLabel} style={styles.metric}>
      <WatchText size={size} weight="bold" color={color} isTabular>
        {metric.value}
      </WatchText>
      {isHeartRate ? (
        <Icon name="heart" size={size * 0.65} color={colors.danger} />
      ) : (
        <WatchText color={colors.textSecondary}>{metric.unit}</WatchText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
