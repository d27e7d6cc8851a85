import { useFonts } from 'expo-font';
import { type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LogoMark } from '@/components/LogoMark';
import { type PreviewStartup } from '@/dev/startPreview';
import { type Observable, useObservable } from '@/dev/state/observable';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { fontSources } from '@/theme/typography';
import { CompactPage } from './CompactPage';
import { useIsWindowWide } from './useIsWindowWide';
import { PreviewContext, usePreview } from './usePreview';
import { WidePage } from './WidePage';

function ResponsivePage(): ReactElement {
  const device = useObservable(usePreview().scenario.device);
  const isWindowWide = useIsWindowWide();
  return isWindowWide && device !== 'window' ? <WidePage /> : <CompactPage />;
}

export function PreviewPage(props: { startup: Observable<PreviewStartup> }): ReactElement | null {
  const startup = useObservable(props.startup);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!areFontsLoaded && fontError === null) return null;

  switch (startup.status) {
    case 'loading':
      return (
        <View style={styles.loading}>
          <LogoMark size={120} />
          <AppText color={colors.textSecondary}>Setting up the phone and the watch…</AppText>
          <ActivityIndicator color={colors.accent} aria-hidden />
        </View>
      );
    case 'blocked':
      return (
        <EmptyState
          icon="browsers"
          title="Pacenote is open in another tab"
          message="The preview runs in one tab at a time. Close the other tab, and it continues here."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="warning"
          color={colors.warning}
          title="The preview couldn’t start"
          message={startup.message}
        >
          <Button title="Reload" onPress={() => location.replace(location.pathname)} />
        </EmptyState>
      );
    case 'ready':
      return (
        <PreviewContext value={startup.preview}>
          <ResponsivePage />
        </PreviewContext>
      );
  }
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
