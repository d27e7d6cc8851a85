import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SpacedRow } from '@/components/SpacedRow';
import { TitledCard } from '@/components/TitledCard';
import { StepStripe } from '@/components/workout/StepStripe';
import { joinDetails } from '@/core/format/joinDetails';
import { formatPace, getPaceRangeQuantity } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { getAveragePace } from '@/core/pace/averagePace';
import { getTargetDeviationS } from '@/core/runs/analysis/targets';
import { type StepResult } from '@/core/runs/schema';
import { getStepTarget } from '@/core/workout/targets';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { type RunCardProps } from './cardProps';
import { ExpandableList } from './ExpandableList';
import { formatDeviation, formatStepName, formatStepTotals } from './stepText';

interface StepResultProps {
  result: StepResult;
  units: Units;
}

/** Missing the advised pace of a warm-up or cool-down deserves no warning. */
function getDeviationColor(deviationS: number, { step }: StepResult): string {
  if (deviationS === 0) return colors.accent;
  return step.type === 'run' ? colors.warning : colors.textSecondary;
}

function TargetComparison({ result, units }: StepResultProps): ReactElement | null {
  const target = getStepTarget(result.step);
  const deviationS = getTargetDeviationS(result, units);
  if (target === null || deviationS === null) return null;
  return (
    <SpacedRow>
      <AppText variant="caption" color={colors.textMuted}>
        {getText('runDetail.steps.target', { range: getPaceRangeQuantity(target, units).value })}
      </AppText>
      <AppText variant="unit" color={getDeviationColor(deviationS, result)}>
        {formatDeviation(deviationS)}
      </AppText>
    </SpacedRow>
  );
}

function StepItem({ run, stepIndex, units }: RunCardProps & { stepIndex: number }): ReactElement {
  const result = run.stepResults[stepIndex];
  const pace = getAveragePace(result);

  return (
    <View style={styles.step}>
      <StepStripe step={result.step} kind={run.kind} />
      <View style={styles.text}>
        <SpacedRow>
          <AppText variant="label">{formatStepName(run, stepIndex)}</AppText>
          {pace !== null && (
            <AppText variant="label" isTabular>
              {formatPace(pace, units)}
            </AppText>
          )}
        </SpacedRow>
        <TargetComparison result={result} units={units} />
        <AppText variant="caption" color={colors.textMuted}>
          {joinDetails(
            formatStepTotals(result, units),
            result.isComplete ? null : getText('runDetail.steps.endedEarly'),
          )}
        </AppText>
      </View>
    </View>
  );
}

export function StepsCard({ run, units }: RunCardProps): ReactElement {
  return (
    <TitledCard title={getText('runDetail.steps.title')}>
      <ExpandableList
        items={run.stepResults}
        expandTitle={getText('runDetail.steps.showAll', { count: run.stepResults.length })}
        renderItem={(_result, index) => <StepItem run={run} stepIndex={index} units={units} />}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
