import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { FormHeader } from '@/components/screen/FormHeader';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { WEEKDAYS } from '@/core/calendar/calendarDate';
import { formatWeekday, formatWeekdayInitial } from '@/core/format/date';
import { useServices } from '@/hooks/useServices';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { type StepProps } from './goalDraft';
import { TypicalWeekCard } from './TypicalWeekCard';

const FIELDS = [
  { name: 'daysPerWeek', choices: [3, 4, 5, 6].map((value) => ({ value, title: String(value) })) },
  {
    name: 'longRunDay',
    choices: WEEKDAYS.map((value) => ({
      value,
      title: formatWeekdayInitial(value),
      label: formatWeekday(value),
    })),
  },
] as const;

export function WeekStep({ draft, onChange, onContinue }: StepProps): ReactElement {
  const { haptics } = useServices();
  return (
    <ScreenContent footer={<Button title={getText('common.continue')} onPress={onContinue} />}>
      <FormHeader
        title={getText('goalSetup.week.title')}
        subtitle={getText('goalSetup.week.subtitle')}
      />
      {FIELDS.map(({ name, choices }) => (
        <View key={name} style={styles.field}>
          <AppText variant="overline" color={colors.textMuted}>
            {getText(`goalSetup.week.${name}`)}
          </AppText>
          <ChoiceGroup
            label={getText(`goalSetup.week.${name}`)}
            choices={choices}
            selectedValue={draft[name]}
            onSelect={(value) => {
              haptics.playHaptic('selection');
              onChange({ [name]: value });
            }}
          />
        </View>
      ))}
      <TypicalWeekCard daysPerWeek={draft.daysPerWeek} longRunDay={draft.longRunDay} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, marginBottom: spacing.md },
});
