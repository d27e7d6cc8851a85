import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/list/ListRow';
import { FormHeader } from '@/components/screen/FormHeader';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { RECOMMENDED_WEEK_COUNTS } from '@/core/plan/goalLimits';
import { GOAL_TYPES, type GoalType } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { type StepProps } from './goalDraft';

function describeGoalType(type: GoalType): string {
  const values = type === 'habit' ? undefined : { weekCount: RECOMMENDED_WEEK_COUNTS[type] };
  return getText(`goalSetup.goal.detail.${type}`, values);
}

function GoalBadge({ type }: { type: GoalType }): ReactElement {
  const units = useAppSelector(selectUnits);
  return (
    <View style={styles.badge} aria-hidden>
      {type === 'habit' ? (
        <Icon name="infinite" size={24} color={colors.accent} />
      ) : (
        <AppText variant="button" color={colors.accent} allowFontScaling={false}>
          {getText(`goalSetup.goal.badge.${units}.${type}`)}
        </AppText>
      )}
    </View>
  );
}

export function GoalStep({ draft, onChange, onContinue }: StepProps): ReactElement {
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const { isShort } = useWindowLayout();

  function selectType(type: GoalType): void {
    haptics.playHaptic('selection');
    onChange({ type });
  }

  const skipButton = (
    <Button title={getText('common.notNow')} variant="plain" onPress={navigation.goBack} />
  );

  return (
    <ScreenContent
      footer={
        <>
          <Button title={getText('common.continue')} onPress={onContinue} />
          {!isShort && skipButton}
        </>
      }
    >
      <FormHeader
        title={getText('goalSetup.goal.title')}
        subtitle={getText('goalSetup.goal.subtitle')}
      />
      {GOAL_TYPES.map((type) => (
        <Card
          key={type}
          role="radio"
          aria-checked={type === draft.type}
          isSelected={type === draft.type}
          onPress={() => selectType(type)}
          style={styles.card}
        >
          <ListRow
            leading={<GoalBadge type={type} />}
            title={getText(`common.goal.${type}`)}
            subtitle={describeGoalType(type)}
            trailing={
              type === draft.type && (
                <Icon name="checkmark-circle" size={22} color={colors.accent} />
              )
            }
          />
        </Card>
      ))}
      {isShort && skipButton}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  badge: {
    width: 48,
    height: 48,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
