import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useChangeAnnouncement } from '@/components/useChangeAnnouncement';
import { type Session } from '@/core/plan/schema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectNoWatchReason } from '@/store/watch/selectWatchStatus';
import { sendWorkoutToWatch } from '@/store/watch/sendWorkoutToWatch';
import { selectRequestStatus } from '@/store/watch/watchSlice';
import { colors } from '@/theme/colors';
import { requestStatusStyles } from '@/theme/requestStatuses';
import { sizes, spacing } from '@/theme/spacing';

export function StartSessionButton({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const noWatchReason = useAppSelector(selectNoWatchReason);
  const requestStatus = useAppSelector((state) => selectRequestStatus(state, session.id));
  const requestMessage = requestStatus && getText(`watchLink.request.${requestStatus}.message`);
  useChangeAnnouncement(requestMessage);

  if (noWatchReason === 'unsupported') {
    return (
      <View style={styles.instruction}>
        <Icon name="watch-outline" color={colors.textSecondary} />
        <AppText variant="button" color={colors.textSecondary} style={styles.instructionText}>
          {getText('watchLink.noWatch.unsupported.title')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <Button
        icon="watch"
        title={getText('watchLink.start')}
        isDisabled={noWatchReason !== null}
        isBusy={requestStatus === 'sending'}
        onPress={() => dispatch(sendWorkoutToWatch(session, session.id))}
      />
      {noWatchReason && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {getText(`watchLink.noWatch.${noWatchReason}.message`)}
        </AppText>
      )}
      {requestStatus && !noWatchReason && (
        <AppText
          variant="caption"
          role="status"
          color={requestStatusStyles[requestStatus].color}
          isCentered
        >
          {requestMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  instruction: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
  },
  instructionText: { flexShrink: 1 },
});
