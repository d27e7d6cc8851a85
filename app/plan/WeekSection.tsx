import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SectionHeader } from '@/components/list/SectionHeader';
import { formatDateRange } from '@/core/format/date';
import { formatDistance } from '@/core/format/distance';
import { joinDetails } from '@/core/format/joinDetails';
import { type PlanWeek } from '@/core/plan/planWeeks';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { SessionRows, type SessionSelection } from './SessionRows';

interface WeekSectionProps extends SessionSelection {
  week: PlanWeek;
  isCurrent: boolean;
}

export function WeekSection({ week, isCurrent, ...selection }: WeekSectionProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const name = getText('common.weekNumber', { number: week.weekIndex + 1 });
  const volume =
    week.sessions.length > 0 ? formatDistance(week.distanceM, units, 0) : getText('plan.emptyWeek');
  return (
    <View role="group" aria-label={name} style={styles.section}>
      <SectionHeader
        title={
          <>
            {name}
            <AppText variant="label" color={isCurrent ? colors.accent : colors.textSecondary}>
              {` · ${getText(`common.phase.${week.phase}`)}`}
            </AppText>
          </>
        }
        detail={joinDetails(formatDateRange(week.startDate, week.endDate), volume)}
      />
      <SessionRows sessions={week.sessions} {...selection} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.md },
});
