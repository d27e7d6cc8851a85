import { type ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { colors } from '@/theme/colors';

const BAR_HEIGHTS = [30, 62, 92, 56, 28];
const BAR_WIDTH = 12;
const BAR_PITCH = 19;

/** Five bars of a voice waveform that lean forward like a runner. */
export function LogoMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <G transform="skewX(-14)" fill={colors.accent}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={(index - 2) * BAR_PITCH - BAR_WIDTH / 2}
            y={-height / 2}
            width={BAR_WIDTH}
            height={height}
            rx={BAR_WIDTH / 2}
          />
        ))}
      </G>
    </Svg>
  );
}
