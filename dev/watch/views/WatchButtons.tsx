import { type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { type Button } from '@/core/watch/protocol/views';
import { usePreview } from '@/dev/page/usePreview';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { WATCH_COLORS, WATCH_ICONS } from './appearance';
import { WatchText } from './WatchText';

interface ActionButtonProps {
  button: Button;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Sends the action of `button` to the engine when it is pressed. */
export function ActionButton({ button, style, children }: ActionButtonProps): ReactElement {
  const { app } = usePreview().watch;
  return (
    <SpringPressable
      aria-label={button.title}
      onPress={() => app.sendAction(button.action)}
      style={style}
    >
      {children}
    </SpringPressable>
  );
}

function getButtonColors(button: Button): { background: string; icon: string; title: string } {
  const tint = WATCH_COLORS[button.tint];
  return button.isProminent
    ? { background: tint, icon: colors.onAccent, title: colors.onAccent }
    : { background: colors.card, icon: tint, title: button.icon ? colors.text : tint };
}

interface WatchButtonsProps {
  buttons: Button[];
  variant?: 'capsule' | 'row';
}

export function WatchButtons({ buttons, variant = 'capsule' }: WatchButtonsProps): ReactElement[] {
  return buttons.map((button) => {
    const { background, icon, title } = getButtonColors(button);
    return (
      <ActionButton
        key={button.action}
        button={button}
        style={[styles.button, styles[variant], { backgroundColor: background }]}
      >
        {button.icon && <Icon name={WATCH_ICONS[button.icon]} color={icon} />}
        <WatchText size={18} weight={button.isProminent ? 'bold' : 'semiBold'} color={title}>
          {button.title}
        </WatchText>
      </ActionButton>
    );
  });
}

const styles = StyleSheet.create({
  button: {
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  capsule: { justifyContent: 'center', borderRadius: radius.pill },
  row: { borderRadius: radius.button },
});
