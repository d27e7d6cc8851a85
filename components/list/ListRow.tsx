import { type ReactElement, type ReactNode } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpacedRow } from '@/components/SpacedRow';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { maxFontScales } from '@/theme/typography';

/** `trailing` moves to its own line when less than this is left for text of the default size. */
const MIN_TEXT_WIDTH = 80;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  isHighlighted?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  isHighlighted = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <SpacedRow style={styles.body}>
        <View
          style={[
            styles.text,
            { flexBasis: MIN_TEXT_WIDTH * Math.min(fontScale, maxFontScales.label) },
          ]}
        >
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color={colors.textMuted}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </SpacedRow>
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </>
  );

  if (onPress === undefined) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || isHighlighted) && styles.highlighted]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  highlighted: { backgroundColor: colors.highlight },
  body: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
});
