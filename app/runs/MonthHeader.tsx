import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '@/components/list/SectionHeader';
import { formatMonth } from '@/core/format/date';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type RunMonth } from '@/store/runs/selectRunMonths';
import { selectUnits } from '@/store/training/trainingSlice';
import { spacing } from '@/theme/spacing';
import { formatRunTotal } from './formatRunTotal';

export function MonthHeader({ month }: { month: RunMonth }): ReactElement {
  const today = useAppSelector(selectToday);
  const units = useAppSelector(selectUnits);
  return (
    <View style={styles.header}>
      <SectionHeader
        title={formatMonth(month.key, today)}
        detail={formatRunTotal(month.total, units, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
});
