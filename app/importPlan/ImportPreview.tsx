import stubString from 'lodash/stubString';
import { type ReactElement, useState } from 'react';
import { FiveKTimeField } from '@/app/fiveKTime/FiveKTimeField';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { SectionHeader } from '@/components/list/SectionHeader';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { parseFiveKTime } from '@/core/pace/parseFiveKTime';
import { adoptPlan, canKeepRaceDate, type PlanTiming } from '@/core/planFile/adoptPlan';
import { type SharedPlan } from '@/core/planFile/schema';
import { type TrainingData } from '@/core/sync/trainingData';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { importPlan } from '@/store/planFile/planFileThunks';
import { selectLongestRecentRunM } from '@/store/training/planSelectors';
import { selectTraining } from '@/store/training/trainingSlice';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { DateNotice } from './DateNotice';
import { FirstWeekWarning } from './FirstWeekWarning';
import { ImportEffects } from './ImportEffects';
import { PlanOverview } from './PlanOverview';

const TIMINGS: PlanTiming[] = ['keepRaceDate', 'startToday'];

interface ImportPreviewProps {
  fileName: string;
  sharedPlan: SharedPlan;
  onImported(): void;
  onCancel(): void;
}

export function ImportPreview({
  fileName,
  sharedPlan,
  onImported,
  onCancel,
}: ImportPreviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { isShort } = useWindowLayout();
  const today = useAppSelector(selectToday);
  const currentTraining = useAppSelector(selectTraining);
  const longestRecentRunM = useAppSelector(selectLongestRecentRunM);
  const [timing, setTiming] = useState<PlanTiming>('keepRaceDate');
  const [fiveKText, setFiveKText] = useState('');
  // Set once the import begins, so that the closing screen does not offer to replace the new plan.
  const [replacedTraining, setReplacedTraining] = useState<TrainingData | null>(null);

  const training = replacedTraining ?? currentTraining;
  const typedTime = parseFiveKTime(fiveKText);
  const typedFiveKSeconds = typedTime.success ? typedTime.fiveKSeconds : null;
  const fiveKSeconds = training.paceProfile?.fiveKSeconds ?? typedFiveKSeconds;
  const choices = { sharedPlan, sharedFrom: fileName, timing };
  // The preview is never stored, so it needs no ids and no time of day.
  const program = adoptPlan({
    ...choices,
    fiveKSeconds,
    longestRecentRunM,
    now: `${today}T00:00:00Z`,
    createId: stubString,
  });

  async function confirmImport(): Promise<void> {
    setReplacedTraining(training);
    if (await dispatch(importPlan(choices, typedFiveKSeconds))) {
      haptics.playHaptic('success');
      onImported();
    } else {
      setReplacedTraining(null);
    }
  }

  return (
    <ScreenContent
      footer={
        <>
          <Button
            title={getText(training.program ? 'importPlan.replace' : 'importPlan.start')}
            isDisabled={fiveKSeconds === null && fiveKText !== ''}
            isBusy={replacedTraining !== null}
            onPress={confirmImport}
          />
          {!isShort && (
            <Button title={getText('common.cancel')} variant="plain" onPress={onCancel} />
          )}
        </>
      }
    >
      <PlanOverview program={program} fiveKSeconds={fiveKSeconds}>
        {training.paceProfile === null && (
          <>
            <SectionHeader
              title={getText('importPlan.fiveKTime.title')}
              detail={getText('importPlan.fiveKTime.message')}
            />
            <FiveKTimeField text={fiveKText} onChangeText={setFiveKText} />
          </>
        )}
        {canKeepRaceDate(sharedPlan, today) && sharedPlan.sessions[0].date !== today && (
          <ChoiceGroup<PlanTiming>
            label={getText('importPlan.timing.label')}
            choices={TIMINGS.map((value) => ({
              value,
              title: getText(`importPlan.timing.${value}`),
            }))}
            selectedValue={timing}
            onSelect={setTiming}
          />
        )}
        <DateNotice sharedPlan={sharedPlan} program={program} />
        <FirstWeekWarning program={program} fiveKSeconds={fiveKSeconds} />
      </PlanOverview>
      <ImportEffects training={training} />
    </ScreenContent>
  );
}
