import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { SpacedRow } from '@/components/SpacedRow';
import { type Button, type SummaryView } from '@/core/watch/protocol/views';
import { colors } from '@/theme/colors';
import { radius, sizes } from '@/theme/spacing';
import { WATCH_COLORS, WATCH_ICONS } from './appearance';
import { ActionButton, WatchButtons } from './WatchButtons';
import { WatchMetric } from './WatchMetric';
import { WatchPage } from './WatchPage';
import { WatchText } from './WatchText';

function StepperButton({ button }: { button: Button }): ReactElement {
  return (
    <ActionButton button={button} style={styles.stepperButton}>
      {button.icon && <Icon name={WATCH_ICONS[button.icon]} />}
    </ActionButton>
  );
}

export function SummaryPage({ view }: { view: SummaryView }): ReactElement {
  const { effort } = view;
  return (
    <WatchPage title={view.title}>
      <WatchMetric metric={view.distance} size={40} />
      <SpacedRow style={styles.totals}>
        <WatchMetric metric={view.elapsed} size={17} />
        <WatchMetric metric={view.pace} size={17} />
        {view.heartRate && <WatchMetric metric={view.heartRate} size={17} isHeartRate />}
      </SpacedRow>
      <SpacedRow role="group" aria-label={effort.accessibilityLabel} style={styles.stepper}>
        <StepperButton button={effort.decreaseButton} />
        <WatchText size={18}>
          {effort.title}{' '}
          <WatchText size={18} color={WATCH_COLORS[effort.tint]}>
            {effort.value}
          </WatchText>
        </WatchText>
        <StepperButton button={effort.increaseButton} />
      </SpacedRow>
      <WatchButtons buttons={view.buttons} />
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  totals: { columnGap: 0 },
  stepper: { borderRadius: radius.button, backgroundColor: colors.card },
  stepperButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
