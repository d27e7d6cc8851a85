import { type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { PermissionControls } from '@/dev/controls/PermissionControls';
import { usePreview } from '@/dev/page/usePreview';
import { colors } from '@/theme/colors';

/** Opens where a phone would open its Settings or Health app. */
export function SettingsApp(): ReactElement {
  const { foreground } = usePreview();
  return (
    <ScreenContent
      footer={<Button title="Back to Pacenote" onPress={() => foreground.setValue('app')} />}
    >
      <ScreenHeader overline="Simulated" title="iPhone Settings" />
      <AppText color={colors.textSecondary}>
        On an iPhone, you would now be in the Settings or Health app, choosing what Pacenote may
        use.
      </AppText>
      <PermissionControls />
    </ScreenContent>
  );
}
