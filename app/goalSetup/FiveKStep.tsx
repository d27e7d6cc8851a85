import { type ReactElement } from 'react';
import { createFiveKInput, parseFiveKInput } from '@/app/fiveKTime/fiveKInput';
import { FiveKTimeForm } from '@/app/fiveKTime/FiveKTimeForm';
import { Button } from '@/components/Button';
import { FormHeader } from '@/components/screen/FormHeader';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectPaceProfile } from '@/store/training/trainingSlice';
import { type StepProps } from './goalDraft';

export function FiveKStep({ draft, onChange, onContinue }: StepProps): ReactElement {
  // Only a plan without a 5K time starts with a trial. Settings offers one to other runners.
  const hasPaceProfile = useAppSelector(selectPaceProfile) !== null;

  function chooseTrial(): void {
    onChange({ fiveKInput: createFiveKInput(null) });
    onContinue();
  }

  return (
    <ScreenContent
      footer={
        <Button
          title={getText('common.continue')}
          isDisabled={parseFiveKInput(draft.fiveKInput) === null}
          onPress={onContinue}
        />
      }
    >
      <FormHeader title={getText('fiveKTime.title')} subtitle={getText('fiveKTime.subtitle')} />
      <FiveKTimeForm
        input={draft.fiveKInput}
        onChange={(fiveKInput) => onChange({ fiveKInput })}
        trial={
          hasPaceProfile
            ? null
            : { subtitle: getText('fiveKTime.trial.inPlan'), onPress: chooseTrial }
        }
      />
    </ScreenContent>
  );
}
