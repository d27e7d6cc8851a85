import { type CSSProperties } from 'react';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { fonts } from '@/theme/typography';

/** For the browser's own form controls. */
export const inputStyle: CSSProperties = {
  height: 32,
  paddingInline: spacing.sm,
  paddingBlock: 0,
  border: 0,
  borderRadius: spacing.sm,
  background: colors.raised,
  color: colors.text,
  font: `14px ${fonts.regular}`,
};
