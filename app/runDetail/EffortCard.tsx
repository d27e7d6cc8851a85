import { type ReactElement } from 'react';
import { type ViewStyle } from 'react-native';
import { QuantityText } from '@/components/QuantityText';
import { SegmentedBar } from '@/components/SegmentedBar';
import { TitledCard } from '@/components/TitledCard';
import { joinDetails } from '@/core/format/joinDetails';
import { getEffortLevel } from '@/core/runs/effortLevel';
import { MAX_EFFORT } from '@/core/runs/schema';
import { getText } from '@/i18n';
import { effortColors } from '@/theme/runColors';

export function EffortCard({ effort, style }: { effort: number; style: ViewStyle }): ReactElement {
  const level = getEffortLevel(effort);
  const description = joinDetails(
    getText('runDetail.effort.scale', { maxEffort: MAX_EFFORT }),
    getText(`runDetail.effort.level.${level}`),
  );
  return (
    <TitledCard
      style={style}
      title={getText('runDetail.effort.title')}
      detail={<QuantityText variant="button" value={String(effort)} unit={description} />}
    >
      <SegmentedBar filledCount={effort} segmentCount={MAX_EFFORT} color={effortColors[level]} />
    </TitledCard>
  );
}
