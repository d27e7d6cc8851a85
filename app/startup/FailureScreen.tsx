import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';

const FAILURE_ICONS = { storageError: 'file-tray-full', crash: 'bandage' } as const;

interface FailureScreenProps {
  failure: keyof typeof FAILURE_ICONS;
  onRetry(): void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon={FAILURE_ICONS[failure]}
          color={colors.warning}
          title={getText(`startup.${failure}.title`)}
          message={getText(`startup.${failure}.message`)}
        >
          <Button title={getText('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
