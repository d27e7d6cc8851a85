import { type ReactElement } from 'react';
import { type RootScreenProps } from '@/app/navigation/routes';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectHasCompletedOnboarding } from '@/store/device/deviceSlice';
import { ImportError } from './ImportError';
import { ImportPreview } from './ImportPreview';

export function ImportPlanScreen({
  navigation,
  route,
}: RootScreenProps<'ImportPlan'>): ReactElement {
  const { fileName, result } = route.params;
  const hasCompletedOnboarding = useAppSelector(selectHasCompletedOnboarding);

  /** Today does not exist before Onboarding is complete, so that continues instead. */
  function openStartScreen(): void {
    if (hasCompletedOnboarding) navigation.popTo('Tabs', { screen: 'Today' });
    else navigation.goBack();
  }

  return (
    <Screen isCompact>
      <NavigationBar exitType="close" onExit={navigation.goBack} />
      {result.success ? (
        <ImportPreview
          key={fileName}
          fileName={fileName}
          sharedPlan={result.data}
          onImported={openStartScreen}
          onCancel={navigation.goBack}
        />
      ) : (
        <ImportError
          error={result.error}
          exitTitle={getText(hasCompletedOnboarding ? 'importPlan.backToToday' : 'common.continue')}
          onExit={openStartScreen}
        />
      )}
    </Screen>
  );
}
