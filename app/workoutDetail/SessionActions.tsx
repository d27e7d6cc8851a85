import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { type IconName } from '@/components/Icon';
import { canMoveSession, getMoveDateRange } from '@/core/plan/moveSession';
import { type Session } from '@/core/plan/schema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { markSessionSkipped, undoSessionSkip } from '@/store/training/sessionThunks';
import { selectProgram } from '@/store/training/trainingSlice';
import { spacing } from '@/theme/spacing';

const ACTION_ICONS = {
  move: 'calendar-outline',
  skip: 'play-skip-forward-outline',
  undo: 'arrow-undo-outline',
  listen: 'volume-high-outline',
  stop: 'stop',
} satisfies Record<string, IconName>;

function ActionButton({
  action,
  onPress,
}: {
  action: keyof typeof ACTION_ICONS;
  onPress(): void;
}): ReactElement {
  return (
    <Button
      variant="secondary"
      icon={ACTION_ICONS[action]}
      title={getText(`workoutDetail.actions.${action}`)}
      onPress={onPress}
      style={styles.action}
    />
  );
}

interface SessionActionsProps {
  session: Session;
  isListening: boolean;
  onListen(): void;
  onStopListening(): void;
  onMove(): void;
  /** The Start button. */
  children?: ReactNode;
}

export function SessionActions({
  session,
  isListening,
  onListen,
  onStopListening,
  onMove,
  children,
}: SessionActionsProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const program = useAppSelector(selectProgram);
  const today = useAppSelector(selectToday);
  if (program === null) return null;

  const { minDate, maxDate } = getMoveDateRange(program, today);
  const isEditable = canMoveSession(session);
  const isSkipped = session.status === 'skipped';

  return (
    <View style={styles.row}>
      {isEditable && minDate <= maxDate && <ActionButton action="move" onPress={onMove} />}
      {isEditable && (
        <ActionButton
          action={isSkipped ? 'undo' : 'skip'}
          onPress={() =>
            dispatch(isSkipped ? undoSessionSkip(session.id) : markSessionSkipped(session.id))
          }
        />
      )}
      <ActionButton
        action={isListening ? 'stop' : 'listen'}
        onPress={isListening ? onStopListening : onListen}
      />
      {children ? <View style={styles.start}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
  // Start shares the line with the other actions only in a wide pane.
  start: { flexGrow: 2, flexShrink: 1, flexBasis: 300 },
});
