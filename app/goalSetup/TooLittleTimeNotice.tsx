import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { formatDate } from '@/core/format/date';
import { formatDistance } from '@/core/format/distance';
import { type PlanAssessment } from '@/core/plan/assessPlan';
import { type GoalType } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';
import { type StepProps } from './goalDraft';

interface TooLittleTimeNoticeProps extends Pick<StepProps, 'onChange'> {
  goalType: GoalType;
  assessment: PlanAssessment & { isLongEnough: false };
}

export function TooLittleTimeNotice({
  goalType,
  assessment,
  onChange,
}: TooLittleTimeNoticeProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const { longestRunM, requiredRunM, shorterRaceType, laterRaceDate } = assessment;
  return (
    <Notice
      isWarning
      icon="hourglass"
      title={getText('goalSetup.tooLittleTime.title')}
      message={getText('goalSetup.tooLittleTime.message', {
        goal: getText(`common.goalInSentence.${goalType}`),
        longest: formatDistance(longestRunM, units),
        required: formatDistance(requiredRunM, units),
      })}
    >
      {laterRaceDate !== null && (
        <Button
          variant="secondary"
          title={getText('goalSetup.tooLittleTime.laterDate', {
            date: formatDate(laterRaceDate, 'monthDay'),
          })}
          onPress={() => onChange({ raceDate: laterRaceDate })}
        />
      )}
      <Button
        variant="secondary"
        title={getText('goalSetup.tooLittleTime.shorterRace', {
          goal: getText(`common.goalInSentence.${shorterRaceType}`),
        })}
        onPress={() => onChange({ type: shorterRaceType })}
      />
    </Notice>
  );
}
