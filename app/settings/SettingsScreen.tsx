import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useServices } from '@/hooks/useServices';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { ConnectionsSection } from './ConnectionsSection';
import { CuesSection } from './CuesSection';
import { DataSection } from './DataSection';
import { RemindersSection } from './RemindersSection';
import { TrainingSection } from './TrainingSection';

export function SettingsScreen(): ReactElement {
  const { system } = useServices();
  const { isWide } = useWindowLayout();
  const columnStyle = [styles.column, isWide && styles.half];
  return (
    <Screen hasTabBar>
      <ScreenContent>
        <ScreenHeader overline={getText('common.appName')} title={getText('common.tab.Settings')} />
        <View style={[styles.columns, isWide && styles.row]}>
          <View style={columnStyle}>
            <TrainingSection />
            <RemindersSection />
            <CuesSection />
          </View>
          <View style={columnStyle}>
            <ConnectionsSection />
            <DataSection />
          </View>
        </View>
        <AppText variant="caption" color={colors.textMuted} isCentered>
          {getText('settings.data.version', { version: system.appVersion })}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { rowGap: spacing.md, columnGap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { gap: spacing.md },
  half: { flex: 1 },
});
