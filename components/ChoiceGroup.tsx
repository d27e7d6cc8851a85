import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/spacing';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface Choice<Value> {
  value: Value;
  title: string;
  /** Spoken in place of an abbreviated `title`. */
  label?: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  /** Draws the choices as one segmented control that fits in a list row. */
  isCompact?: boolean;
  onSelect(value: Value): void;
}

/** A row of radio buttons. */
export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  selectedValue,
  isCompact = false,
  onSelect,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={isCompact ? styles.segments : styles.tiles}>
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        return (
          <SpringPressable
            key={choice.value}
            role="radio"
            aria-label={choice.label ?? choice.title}
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onSelect(choice.value)}
            style={[isCompact ? styles.segment : styles.tile, isSelected && styles.selected]}
          >
            <AppText
              variant="button"
              color={isSelected ? colors.onAccent : colors.text}
              maxFontSizeMultiplier={1.2}
              isCentered
            >
              {choice.title}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  segments: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
  segment: {
    minWidth: 52,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile - 2,
  },
  selected: { backgroundColor: colors.accent },
});
