import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SpacedRow } from '@/components/SpacedRow';
import { formatDuration } from '@/core/format/duration';
import { useObservable } from '@/dev/state/observable';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { usePreview } from './usePreview';

const TITLE = 'Spoken cues';

/** What the watch has said during the latest run, newest first. */
export function CueList(): ReactElement {
  const { scenario, watch } = usePreview();
  const cues = useObservable(watch.cues);
  const isVoiceOn = useObservable(scenario.voice);
  return (
    <Card style={styles.card}>
      <SpacedRow style={styles.header}>
        <AppText variant="label">{TITLE}</AppText>
        <IconButton
          icon={isVoiceOn ? 'volume-high' : 'volume-mute'}
          label={isVoiceOn ? 'Mute the voice' : 'Unmute the voice'}
          onPress={() => scenario.voice.setValue(!isVoiceOn)}
        />
      </SpacedRow>
      <ScrollView role="log" aria-label={TITLE} tabIndex={0} contentContainerStyle={styles.list}>
        {cues.length === 0 && (
          <AppText variant="detail" color={colors.textMuted}>
            Start a workout on the phone or the watch. A simulated runner sets off, and you’ll hear
            the coach and see each cue here.
          </AppText>
        )}
        {cues.toReversed().map(({ elapsedS, text }, index) => (
          <View key={cues.length - index} style={styles.cue}>
            <AppText
              variant="detail"
              color={index === 0 ? colors.accent : colors.textMuted}
              isTabular
              style={styles.time}
            >
              {formatDuration(elapsedS)}
            </AppText>
            <AppText variant="detail" color={index === 0 ? colors.text : colors.textSecondary}>
              {text}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 190, gap: 0, padding: 0 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  cue: { flexDirection: 'row', gap: spacing.sm },
  time: { minWidth: 40, flexShrink: 0 },
});
