import { type ReactElement } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { formatDate, formatWeekday } from '@/core/format/date';
import { formatMinutesAndSeconds } from '@/core/format/duration';
import { formatPaceRange } from '@/core/format/pace';
import { getPaceRange } from '@/core/pace/paceZones';
import { type Program } from '@/core/plan/schema';
import { isRaceGoal } from '@/core/plan/weekCalendar';
import { canKeepRaceDate } from '@/core/planFile/adoptPlan';
import { type SharedPlan } from '@/core/planFile/schema';
import { type TrainingData } from '@/core/sync/trainingData';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { colors } from '@/theme/colors';

interface ImportEffectsProps {
  sharedPlan: SharedPlan;
  /** The result of adopting `sharedPlan`. */
  program: Program;
  /** The recipient's data before the import. */
  training: TrainingData;
}

/** Returns null when the whole plan starts today on its own dates. */
function describeDates(
  { sharedPlan, program: { goal, plan } }: ImportEffectsProps,
  today: CalendarDate,
): { title: string; subtitle: string } | null {
  const pastSessionCount = sharedPlan.sessions.length - plan.sessions.length;
  if (pastSessionCount > 0) {
    return {
      title: translate('importPlan.pastSessions.title', { count: pastSessionCount }),
      subtitle: translate('importPlan.pastSessions.message'),
    };
  }
  if (plan.startDate > today) {
    const date = formatDate(plan.startDate, 'monthDay');
    return {
      title: translate('importPlan.laterStart.title', { date }),
      subtitle: translate('importPlan.laterStart.message'),
    };
  }
  const title = translate('importPlan.startsToday.title');
  const weekday = formatWeekday(goal.longRunDay);
  if (!isRaceGoal(goal)) {
    return { title, subtitle: translate('importPlan.startsToday.habit', { weekday }) };
  }
  if (goal.raceDate === sharedPlan.goal.raceDate) return null;
  const reason = canKeepRaceDate(sharedPlan, today) ? 'race' : 'pastRace';
  const date = formatDate(goal.raceDate, 'weekdayMonthDay');
  return { title, subtitle: translate(`importPlan.startsToday.${reason}`, { date }) };
}

/** Lists what an import does to the plan's dates, to its paces and to the current plan. */
export function ImportEffects(props: ImportEffectsProps): ReactElement | null {
  const today = useAppSelector(selectToday);
  const { program: currentProgram, paceProfile, settings } = props.training;
  const dateText = describeDates(props, today);
  if (!dateText && !paceProfile && !currentProgram) return null;
  return (
    <ListGroup>
      {dateText && (
        <ListRow leading={<IconTile icon="calendar" color={colors.rest} />} {...dateText} />
      )}
      {paceProfile && (
        <ListRow
          leading={<IconTile icon="speedometer" color={colors.accent} />}
          title={translate('importPlan.paces.title')}
          subtitle={translate('importPlan.paces.message', {
            time: formatMinutesAndSeconds(paceProfile.fiveKSeconds),
            pace: formatPaceRange(getPaceRange('easy', paceProfile.fiveKSeconds), settings.units),
          })}
        />
      )}
      {currentProgram && (
        <ListRow
          leading={<IconTile icon="swap-horizontal" color={colors.warning} />}
          title={translate('plan.replacement.title', {
            goal: translate(`common.goalInSentence.${currentProgram.goal.type}`),
          })}
          subtitle={translate('plan.replacement.message')}
        />
      )}
    </ListGroup>
  );
}
