import { type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  choices: readonly { value: Value; title: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** Gray where the app's `ChoiceGroup` is lime, so that it does not compete with the devices. */
export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(({ value, title }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="unit" color={isSelected ? colors.text : colors.textSecondary}>
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
  segment: {
    flex: 1,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.inactive },
});
