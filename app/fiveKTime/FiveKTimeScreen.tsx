import { type ReactElement, useState } from 'react';
import { type RootScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { FormHeader } from '@/components/screen/FormHeader';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { createTimeTrial, TIME_TRIAL } from '@/core/workout/timeTrial';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectLongestRecentRunM } from '@/store/training/planSelectors';
import { updateFiveKTime } from '@/store/training/settingsThunks';
import { selectPaceProfile, selectProgram } from '@/store/training/trainingSlice';
import { selectNoWatchReason } from '@/store/watch/selectWatchStatus';
import { sendWorkoutToWatch } from '@/store/watch/sendWorkoutToWatch';
import { selectRequestStatus } from '@/store/watch/watchSlice';
import { createFiveKInput, type FiveKInput, parseFiveKInput } from './fiveKInput';
import { FiveKTimeForm } from './FiveKTimeForm';

export function FiveKTimeScreen({ navigation }: RootScreenProps<'FiveKTime'>): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectPaceProfile);
  const longestRunM = useAppSelector((state) =>
    Math.max(
      selectLongestRecentRunM(state) ?? 0,
      selectProgram(state)?.goal.longestRecentRunM ?? 0,
    ),
  );
  const noWatchReason = useAppSelector(selectNoWatchReason);
  const trialStatus = useAppSelector((state) => selectRequestStatus(state, TIME_TRIAL.kind));
  const [editedInput, setEditedInput] = useState<FiveKInput | null>(null);
  // An untouched field follows the profile, which a trial that is started here can change.
  const input = editedInput ?? createFiveKInput(profile);
  const fiveKTime = parseFiveKInput(input);

  async function saveTime(): Promise<void> {
    if (fiveKTime && (await dispatch(updateFiveKTime(fiveKTime)))) navigation.popTo('Tabs');
  }

  function sendTrial(): void {
    dispatch(sendWorkoutToWatch(createTimeTrial(profile?.fiveKSeconds ?? null, longestRunM), null));
  }

  const trial = noWatchReason
    ? { subtitle: getText(`watchLink.noWatch.${noWatchReason}.message`) }
    : {
        subtitle: getText(
          trialStatus ? `watchLink.request.${trialStatus}.message` : 'fiveKTime.trial.onWatch',
        ),
        onPress: sendTrial,
      };

  return (
    <Screen isCompact>
      <NavigationBar onExit={navigation.goBack} />
      <ScreenContent
        footer={
          <Button
            title={getText('fiveKTime.save')}
            isDisabled={fiveKTime === null}
            onPress={saveTime}
          />
        }
      >
        <FormHeader title={getText('fiveKTime.title')} subtitle={getText('fiveKTime.saveNote')} />
        <FiveKTimeForm input={input} onChange={setEditedInput} trial={trial} />
      </ScreenContent>
    </Screen>
  );
}
