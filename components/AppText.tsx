import { type ReactElement, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors } from '@/theme/colors';
import { maxFontScales, type TextVariant, typography } from '@/theme/typography';

const SPACE_BEFORE_UNIT = /(\d\+?) (?=[a-z/×])/g;
const NO_BREAK_SPACE = '\u00A0';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Gives digits equal widths, for numbers that change or line up in a column. */
  isTabular?: boolean;
}

/** A line never breaks between a number and its unit, and rarely before a last single word. */
export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  isTabular = false,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {typeof children === 'string'
        ? children.replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
