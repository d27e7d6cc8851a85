import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { contentColumnStyle } from '@/components/screen/ScreenContent';
import { TextButton } from '@/components/TextButton';
import { type Program } from '@/core/plan/schema';
import { getWeekIndex } from '@/core/plan/weekCalendar';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectPlanWeeks } from '@/store/training/planSelectors';
import { spacing } from '@/theme/spacing';
import { EarlierMiss } from './EarlierMiss';
import { PlanHeader } from './PlanHeader';
import { PlanProgressCard } from './PlanProgressCard';
import { type SessionSelection } from './SessionRows';
import { WeekSection } from './WeekSection';

/** Lists the weeks from the current one on. A bar of the chart starts the list at its week. */
export function WeekList({
  program,
  ...selection
}: { program: Program } & SessionSelection): ReactElement {
  const today = useAppSelector(selectToday);
  const weeks = useAppSelector(selectPlanWeeks);
  const [chosenWeekIndex, setChosenWeekIndex] = useState<number | null>(null);

  const { goal, plan } = program;
  const calendar = { goal, startDate: plan.startDate };
  const currentWeekIndex = getWeekIndex(calendar, today);
  const firstWeekIndex =
    chosenWeekIndex ?? Math.min(currentWeekIndex, getWeekIndex(calendar, plan.endDate));
  const listedWeeks = weeks.filter((week) => week.weekIndex >= firstWeekIndex);
  const earlierWeekCount = weeks.length - listedWeeks.length;

  return (
    <FlatList
      data={listedWeeks}
      keyExtractor={(week) => week.startDate}
      renderItem={({ item: week }) => (
        <WeekSection week={week} isCurrent={week.weekIndex === currentWeekIndex} {...selection} />
      )}
      initialNumToRender={3}
      windowSize={5}
      contentContainerStyle={[contentColumnStyle, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          <PlanHeader program={program} />
          <PlanProgressCard
            program={program}
            currentWeekIndex={currentWeekIndex}
            onSelectWeek={setChosenWeekIndex}
          />
          {earlierWeekCount > 0 && (
            <TextButton
              title={getText('plan.earlierWeeks', { count: earlierWeekCount })}
              onPress={() => setChosenWeekIndex(0)}
            />
          )}
          {chosenWeekIndex === null && (
            <EarlierMiss plan={plan} firstWeekIndex={firstWeekIndex} {...selection} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { gap: spacing.md },
});
