import clamp from 'lodash/clamp';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { FormHeader } from '@/components/screen/FormHeader';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useChangeAnnouncement } from '@/components/useChangeAnnouncement';
import { getLocalDate } from '@/core/calendar/timestamp';
import { formatDate } from '@/core/format/date';
import { formatDistance, getDistanceQuantity } from '@/core/format/distance';
import { METERS_PER_UNIT } from '@/core/format/units';
import { findLongestRecentRun } from '@/core/runs/findLongestRecentRun';
import { useAppSelector } from '@/hooks/useAppStore';
import { useHealthRuns } from '@/hooks/useHealthRuns';
import { useServices } from '@/hooks/useServices';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectLoadedRuns } from '@/store/runs/runsSlice';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { maxFontScales } from '@/theme/typography';
import { resolveGoalDraft, type StepProps } from './goalDraft';

const PRESET_DISTANCES = { km: [0, 3, 5, 10, 16], mi: [0, 2, 4, 6, 10] };
const MAX_DISTANCES = { km: 42, mi: 26 };

export function LongestRunStep({ draft, onChange, onContinue }: StepProps): ReactElement {
  const { haptics } = useServices();
  const today = useAppSelector(selectToday);
  const units = useAppSelector(selectUnits);
  const ownRuns = useAppSelector(selectLoadedRuns);
  const healthRuns = useHealthRuns(0, Infinity).runs;
  const foundRun = findLongestRecentRun([...healthRuns, ...ownRuns], today);
  const distanceM =
    draft.longestRecentRunM ??
    foundRun?.distanceM ??
    resolveGoalDraft(draft).answers.longestRecentRunM;
  const { value, unit } = getDistanceQuantity(distanceM, units, 0);
  const distance = Number(value);
  useChangeAnnouncement(formatDistance(distanceM, units, 0));

  function setDistance(nextDistance: number): void {
    haptics.playHaptic('selection');
    onChange({
      longestRecentRunM: clamp(nextDistance, 0, MAX_DISTANCES[units]) * METERS_PER_UNIT[units],
    });
  }

  function confirmDistance(): void {
    onChange({ longestRecentRunM: distanceM });
    onContinue();
  }

  return (
    <ScreenContent
      footer={<Button title={getText('goalSetup.preview.build')} onPress={confirmDistance} />}
    >
      <FormHeader
        title={getText('goalSetup.longestRun.title')}
        subtitle={getText('goalSetup.longestRun.subtitle')}
      />
      <Card style={styles.stepper}>
        <IconButton
          icon="remove"
          label={getText('goalSetup.longestRun.decrease')}
          isDisabled={distance <= 0}
          onPress={() => setDistance(distance - 1)}
        />
        <AppText variant="numeral" isTabular>
          {value}
          <AppText
            variant="unit"
            color={colors.textSecondary}
            maxFontSizeMultiplier={maxFontScales.numeral}
            style={styles.unit}
          >{` ${unit}`}</AppText>
        </AppText>
        <IconButton
          icon="add"
          label={getText('goalSetup.longestRun.increase')}
          isDisabled={distance >= MAX_DISTANCES[units]}
          onPress={() => setDistance(distance + 1)}
        />
      </Card>
      <ChoiceGroup
        label={getText('goalSetup.longestRun.presets')}
        choices={PRESET_DISTANCES[units].map((preset) => ({
          value: preset,
          title:
            preset === 0
              ? getText('goalSetup.longestRun.none')
              : formatDistance(preset * METERS_PER_UNIT[units], units),
        }))}
        selectedValue={distance}
        onSelect={setDistance}
      />
      {foundRun && (
        <Notice
          icon="heart"
          color={colors.health}
          title={getText(
            `goalSetup.longestRun.foundTitle.${foundRun.healthId ? 'health' : 'runs'}`,
          )}
          message={getText('goalSetup.longestRun.found', {
            distance: formatDistance(foundRun.distanceM, units),
            date: formatDate(getLocalDate(foundRun.start), 'weekdayMonthDay'),
          })}
        />
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xxl,
  },
  unit: { fontSize: 20 },
});
