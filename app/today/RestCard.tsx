import { type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Purpose } from '@/components/workout/Purpose';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { CardTitle } from './CardTitle';

export function RestCard({ purpose }: { purpose: string }): ReactElement {
  return (
    <Card gradientColor={colors.rest}>
      <CardTitle title={getText('today.restDay')} icon="moon" color={colors.rest} />
      <Purpose title={getText('today.purposeTitle')} text={purpose} />
    </Card>
  );
}
