import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpacedRow } from '@/components/SpacedRow';
import { type LiveView } from '@/core/watch/protocol/views';
import { usePreview } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { colors } from '@/theme/colors';
import { WATCH_COLORS } from './appearance';
import { FractionBar } from './FractionBar';
import { WatchMetric } from './WatchMetric';
import { WatchNotice } from './WatchNotice';
import { WatchPage } from './WatchPage';
import { WatchText } from './WatchText';

const GAUGE_HEIGHT = 9;

export function MetricsPage({ view }: { view: LiveView }): ReactElement {
  const isAlwaysOn = useObservable(usePreview().scenario.alwaysOn);
  const { gauge, status } = view;
  const stepColor = WATCH_COLORS[view.tint];
  return (
    <WatchPage title={view.title} titleColor={stepColor}>
      <WatchMetric metric={view.remaining} size={25} />
      <View style={isAlwaysOn && styles.hidden}>
        <FractionBar start={0} end={view.stepFraction} color={stepColor} height={4} />
      </View>
      <WatchMetric metric={view.pace} size={62} color={WATCH_COLORS[status.tint]} />
      <View style={styles.gauge}>
        {gauge && !isAlwaysOn && (
          <FractionBar
            start={gauge.rangeStart}
            end={gauge.rangeEnd}
            marker={gauge.position}
            color={colors.accent}
            height={GAUGE_HEIGHT}
          />
        )}
      </View>
      <SpacedRow>
        <WatchNotice notice={status} />
        <WatchText size={14} color={colors.textSecondary}>
          {gauge?.rangeText}
        </WatchText>
      </SpacedRow>
      <SpacedRow style={styles.totals}>
        <WatchMetric metric={view.distance} size={25} />
        <WatchMetric metric={view.heartRate} size={25} isHeartRate />
      </SpacedRow>
      <View style={styles.elapsed}>
        <WatchMetric metric={view.elapsed} size={25} color={WATCH_COLORS.yellow} />
      </View>
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  gauge: { height: GAUGE_HEIGHT },
  totals: { marginTop: 'auto' },
  elapsed: { alignItems: 'center' },
});
