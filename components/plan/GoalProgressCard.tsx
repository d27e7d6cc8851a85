import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { SpacedRow } from '@/components/SpacedRow';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { joinDetails } from '@/core/format/joinDetails';
import { formatGoal } from '@/core/plan/formatGoal';
import { getPlanProgress } from '@/core/plan/planProgress';
import { type Program } from '@/core/plan/schema';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface GoalProgressCardProps {
  program: Program;
  today: CalendarDate;
  onPress?(): void;
}

export function GoalProgressCard({ program, today, onPress }: GoalProgressCardProps): ReactElement {
  const { doneCount, sessionCount, remainingWeekCount } = getPlanProgress(program, today);
  const remainingWeeks =
    remainingWeekCount > 0 ? getText('common.weekCount', { count: remainingWeekCount }) : null;
  return (
    <Card onPress={onPress} style={styles.card}>
      <SpacedRow>
        <View style={styles.goal}>
          <Icon
            name={program.goal.type === 'habit' ? 'infinite' : 'flag'}
            size={16}
            color={colors.accent}
          />
          <AppText variant="label" style={styles.goalName}>
            {formatGoal(program, today, 'monthDay')}
          </AppText>
        </View>
        <AppText variant="detail" color={colors.textSecondary}>
          {joinDetails(getText('plan.progress', { doneCount, sessionCount }), remainingWeeks)}
        </AppText>
      </SpacedRow>
      <ProgressBar fraction={doneCount / Math.max(sessionCount, 1)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  goal: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  goalName: { flexShrink: 1 },
});
