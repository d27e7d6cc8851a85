import { type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { colors } from '@/theme/colors';
import { typography } from '@/theme/typography';

/** Half the height of a digit. */
const BASELINE_OFFSET = 4;

/** SVG text whose digits are centered on `y`. */
export function ChartLabel({ y, ...props }: TextProps & { y: number }): ReactElement {
  const { fontFamily, fontSize } = typography.axis;
  return (
    <Text
      y={y + BASELINE_OFFSET}
      fill={colors.textMuted}
      fontFamily={fontFamily}
      fontSize={fontSize}
      {...props}
    />
  );
}
