import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HealthBanner } from '@/app/health/HealthBanner';
import { RestoreNotice } from '@/app/health/RestoreNotice';
import { PaceUpdateNotice } from '@/app/paceUpdate/PaceUpdateNotice';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectRunStatistics } from '@/store/runs/runsSlice';
import { selectUnits } from '@/store/training/trainingSlice';
import { spacing } from '@/theme/spacing';
import { ExportButton } from './ExportButton';
import { formatRunTotal } from './formatRunTotal';
import { StatisticsCard } from './StatisticsCard';

export function RunsHeader(): ReactElement {
  const units = useAppSelector(selectUnits);
  const { allTimeTotal } = useAppSelector(selectRunStatistics);
  const hasRuns = allTimeTotal.runCount > 0;
  return (
    <View style={styles.header}>
      <ScreenHeader
        overline={hasRuns ? formatRunTotal(allTimeTotal, units, 0) : getText('runs.overline')}
        title={getText('common.tab.Runs')}
      >
        {hasRuns && <ExportButton />}
      </ScreenHeader>
      <HealthBanner />
      <RestoreNotice />
      <PaceUpdateNotice />
      {hasRuns && <StatisticsCard />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
