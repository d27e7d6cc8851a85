import sumBy from 'lodash/sumBy';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { StepStripe } from '@/components/workout/StepStripe';
import { type StepCueText } from '@/core/cues/previewCues';
import { joinDetails } from '@/core/format/joinDetails';
import { formatPaceRange } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { formatStepAmount, getStepActivity, getStepName } from '@/core/workout/describeStep';
import { getRepeatCount, groupSteps, type StepGroup } from '@/core/workout/groupSteps';
import { type Workout, type WorkoutKind, type WorkoutStep } from '@/core/workout/schema';
import { getStepTarget } from '@/core/workout/targets';
import { getText } from '@/i18n';
import { colors, withOpacity } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { workoutKindStyles } from '@/theme/workoutKinds';

function describeEffort(step: WorkoutStep, kind: WorkoutKind, units: Units): string {
  const target = getStepTarget(step);
  const pace = target && formatPaceRange(target, units);
  if (step.type === 'run' && pace) return pace;
  return joinDetails(getText(`workoutDetail.stepHint.${getStepActivity(step, kind)}`), pace);
}

interface StepListProps {
  workout: Workout;
  units: Units;
  /** The row of this cue's step is highlighted and shows its text. */
  spokenCue: StepCueText | null;
}

export function StepList({
  workout: { kind, steps },
  units,
  spokenCue,
}: StepListProps): ReactElement {
  const { color } = workoutKindStyles[kind];
  const bandStyle = { backgroundColor: withOpacity(color, 0.1) };
  const groups = groupSteps(steps);

  function renderSteps({ pattern, stepCount }: StepGroup, groupIndex: number): ReactElement[] {
    const firstStepIndex = sumBy(groups.slice(0, groupIndex), (group) => group.stepCount);
    const spokenOffset = (spokenCue?.stepIndex ?? -1) - firstStepIndex;
    const isGroupSpoken = spokenOffset >= 0 && spokenOffset < stepCount;
    return pattern.map((step, patternIndex) => {
      const cue =
        isGroupSpoken && spokenOffset % pattern.length === patternIndex ? spokenCue : null;
      return (
        <View key={patternIndex} style={[patternIndex > 0 && styles.divided, cue && styles.spoken]}>
          <ListRow
            accessible
            leading={<StepStripe step={step} kind={kind} />}
            title={getStepName(step, kind)}
            subtitle={
              cue
                ? getText('common.quotation', { text: cue.text })
                : describeEffort(step, kind, units)
            }
            trailing={<AppText variant="label">{formatStepAmount(step, units)}</AppText>}
          />
        </View>
      );
    });
  }

  return (
    <ListGroup>
      {groups.map((group, groupIndex) =>
        getRepeatCount(group) === 1 ? (
          renderSteps(group, groupIndex)
        ) : (
          <View key={groupIndex}>
            <View style={[styles.repeatHeader, bandStyle]}>
              <Icon name="repeat" size={16} color={color} />
              <AppText variant="overline" color={color}>
                {getText('workoutDetail.repeat', { count: getRepeatCount(group) })}
              </AppText>
            </View>
            {renderSteps(group, groupIndex)}
            <View style={[styles.repeatFooter, bandStyle]} />
          </View>
        ),
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  spoken: { backgroundColor: withOpacity(colors.accent, 0.07) },
  repeatHeader: {
    flexDirection: 'row',
    gap: spacing.sm,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  repeatFooter: { height: 6 },
});
