import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { type PlanFileError } from '@/core/planFile/parsePlanFile';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectProgram } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';

interface ImportErrorProps {
  error: PlanFileError;
  exitTitle: string;
  onExit(): void;
}

export function ImportError({ error, exitTitle, onExit }: ImportErrorProps): ReactElement {
  const hasPlan = useAppSelector(selectProgram) !== null;
  const cause = getText(`importPlan.error.${error}`);
  return (
    <ScreenContent>
      <EmptyState
        icon={error === 'newerVersion' ? 'arrow-up-circle' : 'document'}
        color={colors.warning}
        title={getText('importPlan.error.title')}
        message={hasPlan ? getText('importPlan.error.withCurrentPlan', { cause }) : cause}
      >
        <Button title={exitTitle} variant="secondary" onPress={onExit} />
      </EmptyState>
    </ScreenContent>
  );
}
