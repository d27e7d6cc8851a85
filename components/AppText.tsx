import { type ReactElement, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors } from '@/theme/colors';
import { maxFontScales, type TextVariant, typography } from '@/theme/typography';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Gives digits equal widths, for numbers that change or line up in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  isTabular = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
