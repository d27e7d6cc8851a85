import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogoMark } from '@/components/LogoMark';
import { getText } from '@/i18n';

/** Matches the native launch screen, which it replaces while the stored data loads. */
export function SplashScreen(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={getText('common.loading')}
      style={styles.screen}
    >
      <LogoMark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
