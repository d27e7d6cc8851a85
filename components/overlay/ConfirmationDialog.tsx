import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

export interface ConfirmationDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmTitle: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called before `onConfirm`. */
  onDismiss(): void;
}

/** A question that is open for as long as it is mounted. */
export function ConfirmationDialog({
  icon,
  title,
  message,
  confirmTitle,
  isDestructive = false,
  onConfirm,
  onDismiss,
}: ConfirmationDialogProps): ReactElement {
  return (
    <Overlay label={title} onDismiss={onDismiss} style={styles.overlay}>
      <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} color={isDestructive ? colors.danger : colors.accent} />
          <OverlayTitle title={title} />
          <AppText color={colors.textSecondary} isCentered>
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => {
              onDismiss();
              onConfirm();
            }}
          />
          <Button title={getText('common.cancel')} variant="secondary" onPress={onDismiss} />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  content: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
});
