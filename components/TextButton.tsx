import { type ReactElement } from 'react';
import { colors } from '@/theme/colors';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

/** Extends one line of text to the minimum touch target. */
const HIT_SLOP = 13;

export function TextButton({ title, onPress }: { title: string; onPress(): void }): ReactElement {
  return (
    <SpringPressable hitSlop={HIT_SLOP} onPress={() => onPress()}>
      <AppText variant="detail" color={colors.accent} isCentered>
        {title}
      </AppText>
    </SpringPressable>
  );
}
