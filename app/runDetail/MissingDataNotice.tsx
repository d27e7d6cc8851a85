import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';

const ICONS = {
  route: 'map-outline',
  heartRate: 'heart-outline',
  series: 'analytics-outline',
} as const;

export function MissingDataNotice({ type }: { type: keyof typeof ICONS }): ReactElement {
  return (
    <Notice
      icon={ICONS[type]}
      color={colors.textSecondary}
      title={getText(`runDetail.${type}.missingTitle`)}
      message={getText(`runDetail.${type}.missingMessage`)}
    />
  );
}
