import { type ReactElement } from 'react';
import { colors } from '@/theme/colors';
import { type TextVariant } from '@/theme/typography';
import { AppText } from './AppText';

interface QuantityTextProps {
  value: string;
  unit?: string;
  variant: TextVariant;
  isTabular?: boolean;
}

/** A value, followed by its unit in smaller type. */
export function QuantityText({ value, unit, ...textProps }: QuantityTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {value}
      {unit !== undefined && (
        <AppText variant="unit" color={colors.textSecondary}>{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}
