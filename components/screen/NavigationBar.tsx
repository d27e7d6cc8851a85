import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { getText } from '@/i18n';
import { spacing } from '@/theme/spacing';
import { contentColumnStyle } from './ScreenContent';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface NavigationBarProps {
  exitType?: keyof typeof EXIT_ICONS;
  onExit(): void;
  children?: ReactNode;
}

export function NavigationBar({
  exitType = 'back',
  onExit,
  children,
}: NavigationBarProps): ReactElement {
  return (
    <View style={[contentColumnStyle, styles.bar]}>
      <IconButton
        icon={EXIT_ICONS[exitType]}
        label={getText(`common.${exitType}`)}
        onPress={onExit}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
