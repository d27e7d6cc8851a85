import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LogoMark } from '@/components/LogoMark';
import { Notice } from '@/components/Notice';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { WatchIllustration } from './WatchIllustration';

export function WelcomeStep({ onContinue }: { onContinue(): void }): ReactElement {
  return (
    <ScreenContent
      footer={
        <>
          <Button title={getText('onboarding.welcome.action')} onPress={onContinue} />
          <AppText variant="caption" color={colors.textMuted} isCentered>
            {getText('onboarding.welcome.promise')}
          </AppText>
        </>
      }
    >
      <View style={styles.brand}>
        <LogoMark size={34} />
        <AppText variant="heading">{getText('common.appName')}</AppText>
      </View>
      <WatchIllustration />
      <AppText variant="display" role="heading">
        {getText('onboarding.welcome.titleStart')}
        {'\n'}
        <AppText variant="display" color={colors.accent}>
          {getText('onboarding.welcome.titleEnd')}
        </AppText>
      </AppText>
      <AppText color={colors.textSecondary}>{getText('onboarding.welcome.message')}</AppText>
      <Notice
        icon="watch"
        title={getText('onboarding.welcome.watchTitle')}
        message={getText('onboarding.welcome.watchMessage')}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
});
