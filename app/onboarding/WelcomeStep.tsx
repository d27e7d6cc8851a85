import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LogoMark } from '@/components/LogoMark';
import { Notice } from '@/components/Notice';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { translate } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { WatchIllustration } from './WatchIllustration';

export function WelcomeStep({ onContinue }: { onContinue(): void }): ReactElement {
  return (
    <ScreenContent
      footer={
        <>
          <Button title={translate('onboarding.welcome.action')} onPress={onContinue} />
          <AppText variant="caption" color={colors.textMuted} isCentered>
            {translate('onboarding.welcome.promise')}
          </AppText>
        </>
      }
    >
      <View style={styles.brand}>
        <LogoMark size={34} />
        <AppText variant="heading">{translate('common.appName')}</AppText>
      </View>
      <WatchIllustration />
      <AppText variant="display" role="heading">
        {translate('onboarding.welcome.titleStart')}
        {'\n'}
        <AppText variant="display" color={colors.accent}>
          {translate('onboarding.welcome.titleEnd')}
        </AppText>
      </AppText>
      <AppText color={colors.textSecondary}>{translate('onboarding.welcome.message')}</AppText>
      <Notice
        icon="watch"
        title={translate('onboarding.welcome.watchTitle')}
        message={translate('onboarding.welcome.watchMessage')}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
});
