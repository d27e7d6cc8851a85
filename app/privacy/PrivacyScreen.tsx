import { type ReactElement } from 'react';
import { type RootScreenProps } from '@/app/navigation/routes';
import { Notice } from '@/components/Notice';
import { FormHeader } from '@/components/screen/FormHeader';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { getText } from '@/i18n';

const DATA_LOCATIONS = [
  { name: 'device', icon: 'phone-portrait' },
  { name: 'health', icon: 'heart' },
  { name: 'cloud', icon: 'cloud' },
  { name: 'sharing', icon: 'share' },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen isCompact>
      <NavigationBar onExit={navigation.goBack} />
      <ScreenContent>
        <FormHeader
          title={getText('settings.privacy.title')}
          subtitle={getText('settings.privacy.subtitle')}
        />
        {DATA_LOCATIONS.map(({ name, icon }) => (
          <Notice
            key={name}
            icon={icon}
            title={getText(`settings.privacy.${name}.title`)}
            message={getText(`settings.privacy.${name}.detail`)}
          />
        ))}
      </ScreenContent>
    </Screen>
  );
}
