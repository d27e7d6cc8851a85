import { type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/list/ListRow';
import { getLocalDate } from '@/core/calendar/timestamp';
import {
  formatSpokenDuration,
  formatSpokenMeasuredDistance,
  formatSpokenPace,
} from '@/core/cues/spokenQuantities';
import { formatDate } from '@/core/format/date';
import { formatMeasuredDistance } from '@/core/format/distance';
import { formatDuration } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { formatPace } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { type StoredRun } from '@/store/runs/runQueries';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { RouteThumbnail } from './RouteThumbnail';

interface RunRowProps {
  run: StoredRun;
  isSelected: boolean;
  onSelect(runId: string): void;
}

function describeRun(run: StoredRun, units: Units): string {
  return getText('runs.rowLabel', {
    kind: getText(`workout.kind.${run.kind}`),
    date: formatDate(getLocalDate(run.start), 'weekdayMonthDay'),
    distance: formatSpokenMeasuredDistance(run.distanceM, units),
    duration: formatSpokenDuration(run.durationS),
    pace: run.avgPaceS === null ? getText('runs.noPace') : formatSpokenPace(run.avgPaceS, units),
    effort: run.effort,
  });
}

export function RunRow({ run, isSelected, onSelect }: RunRowProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const { isNarrow } = useWindowLayout();
  const date = formatDate(getLocalDate(run.start), 'shortWeekdayMonthDay');
  const pace = run.avgPaceS === null ? null : formatPace(run.avgPaceS, units);
  const timeAndPace = joinDetails(formatDuration(run.durationS), pace);
  return (
    <ListRow
      aria-label={describeRun(run, units)}
      leading={<RouteThumbnail run={run} />}
      title={joinDetails(
        formatMeasuredDistance(run.distanceM, units),
        getText(`workout.kind.${run.kind}`),
      )}
      subtitle={isNarrow ? `${date}\n${timeAndPace}` : joinDetails(date, timeAndPace)}
      trailing={
        <View>
          <AppText variant="button" isCentered isTabular>
            {run.effort}
          </AppText>
          <AppText variant="axis" color={colors.textMuted} isCentered>
            {getText('runs.effort')}
          </AppText>
        </View>
      }
      isHighlighted={isSelected}
      onPress={() => onSelect(run.id)}
    />
  );
}
