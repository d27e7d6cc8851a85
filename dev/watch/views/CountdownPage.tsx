import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { type CountdownView } from '@/core/watch/protocol/views';
import { getTint } from '@/theme/colors';
import { WATCH_COLORS } from './appearance';
import { WatchButtons } from './WatchButtons';
import { WatchPage } from './WatchPage';
import { WatchText } from './WatchText';

const RING_SIZE = 156;
const RING_RADIUS = 45;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function CountdownPage({ view }: { view: CountdownView }): ReactElement {
  const color = WATCH_COLORS[view.tint];
  return (
    <WatchPage title={view.title} titleColor={color}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} viewBox="-50 -50 100 100" aria-hidden>
          <G fill="none" strokeWidth={8} strokeLinecap="round" transform="rotate(-90)">
            <Circle r={RING_RADIUS} stroke={getTint(color)} />
            <Circle
              r={RING_RADIUS}
              stroke={color}
              strokeDasharray={[view.remainingFraction * RING_LENGTH, RING_LENGTH]}
            />
          </G>
        </Svg>
        <WatchText size={76} weight="extraBold" style={styles.count}>
          {view.countText}
        </WatchText>
      </View>
      <WatchButtons buttons={[view.cancelButton]} />
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  ring: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute' },
});
