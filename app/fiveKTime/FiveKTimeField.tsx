import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { QuantityText } from '@/components/QuantityText';
import { useChangeAnnouncement } from '@/components/useChangeAnnouncement';
import { ZoneLabel } from '@/components/workout/ZoneLabel';
import { formatMinutesAndSeconds } from '@/core/format/duration';
import { getPaceQuantity, getPaceRangeQuantity } from '@/core/format/pace';
import { getPaceRange, PACE_ZONES } from '@/core/pace/paceZones';
import { parseFiveKTime } from '@/core/pace/parseFiveKTime';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { maxFontScales, typography } from '@/theme/typography';

interface FiveKTimeFieldProps {
  text: string;
  onChangeText(text: string): void;
}

/** A 5K time input that shows the pace zones of a valid time, and the error of an invalid one. */
export function FiveKTimeField({ text, onChangeText }: FiveKTimeFieldProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const [isFocused, setIsFocused] = useState(false);
  const result = parseFiveKTime(text);
  const placeholder = getText('fiveKTime.placeholder');
  const isIncomplete = text === '' || (isFocused && text.length < placeholder.length);
  const errorText =
    result.success || isIncomplete ? null : getText(`fiveKTime.error.${result.error}`);
  useChangeAnnouncement(errorText);

  function finishEditing(): void {
    setIsFocused(false);
    if (!result.success) return;
    const formattedText = formatMinutesAndSeconds(result.fiveKSeconds);
    if (formattedText !== text) onChangeText(formattedText);
  }

  return (
    <Card isSelected={isFocused || result.success} style={errorText !== null && styles.invalid}>
      <TextInput
        aria-label={getText('fiveKTime.fieldLabel')}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={finishEditing}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.accent}
        keyboardType="numbers-and-punctuation"
        keyboardAppearance="dark"
        returnKeyType="done"
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScales.numeral}
        style={styles.input}
      />
      {errorText !== null && (
        <AppText role="alert" variant="detail" color={colors.warning} isCentered>
          {errorText}
        </AppText>
      )}
      <View style={styles.zones}>
        {PACE_ZONES.map((zone) => {
          const pace = result.success
            ? getPaceRangeQuantity(getPaceRange(zone, result.fiveKSeconds), units)
            : getPaceQuantity(null, units);
          return (
            <View key={zone} accessible style={styles.zone}>
              <ZoneLabel zone={zone} isCaption />
              <QuantityText variant="label" {...pace} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.warning, backgroundColor: colors.card },
  input: {
    ...typography.numeral,
    color: colors.text,
    textAlign: 'center',
    // The card's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  zones: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  zone: { flexGrow: 1, minWidth: '45%' },
});
