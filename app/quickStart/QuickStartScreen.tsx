import { type ReactElement } from 'react';
import { type RootScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QUICK_START_KINDS } from '@/core/workout/quickStart';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectFiveKSeconds } from '@/store/training/trainingSlice';
import { selectNoWatchReason } from '@/store/watch/selectWatchStatus';
import { colors } from '@/theme/colors';
import { QuickStartCard } from './QuickStartCard';

export function QuickStartScreen({ navigation }: RootScreenProps<'QuickStart'>): ReactElement {
  const noWatchReason = useAppSelector(selectNoWatchReason);
  const fiveKSeconds = useAppSelector(selectFiveKSeconds);
  return (
    <Screen isCompact>
      <NavigationBar onExit={navigation.goBack} />
      <ScreenContent>
        <ScreenHeader
          overline={getText('quickStart.overline')}
          title={getText('quickStart.title')}
        />
        {noWatchReason ? (
          <Notice
            icon="watch"
            isWarning={noWatchReason !== 'unsupported'}
            title={getText(`watchLink.noWatch.${noWatchReason}.title`)}
            message={getText(`watchLink.noWatch.${noWatchReason}.message`)}
          />
        ) : (
          <AppText color={colors.textSecondary}>{getText('quickStart.subtitle')}</AppText>
        )}
        {QUICK_START_KINDS.map((kind) => (
          <QuickStartCard key={kind} kind={kind} canSend={noWatchReason === null} />
        ))}
        {fiveKSeconds === null && (
          <AppText variant="caption" color={colors.textMuted} isCentered>
            {getText('quickStart.estimate')}
          </AppText>
        )}
      </ScreenContent>
    </Screen>
  );
}
