import { type ComponentProps, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { fonts } from '@/theme/typography';

const MIN_NUMERAL_SIZE = 40;

interface WatchTextProps extends Omit<ComponentProps<typeof AppText>, 'variant'> {
  size?: number;
  weight?: keyof typeof fonts;
}

export function WatchText({
  size = 15,
  weight = 'semiBold',
  style,
  ...props
}: WatchTextProps): ReactElement {
  const fontStyle = {
    fontFamily: fonts[weight],
    fontSize: size,
    lineHeight: size >= MIN_NUMERAL_SIZE ? size : Math.round(size * 1.22),
    letterSpacing: size * -0.02,
  };
  return <AppText style={[fontStyle, style]} {...props} />;
}
