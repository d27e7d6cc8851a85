import { type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Purpose } from '@/components/workout/Purpose';
import { translate } from '@/i18n';
import { colors } from '@/theme/colors';
import { CardTitle } from './CardTitle';

export function RestCard({ purpose }: { purpose: string }): ReactElement {
  return (
    <Card gradientColor={colors.rest}>
      <CardTitle title={translate('today.restDay')} icon="moon" color={colors.rest} />
      <Purpose title={translate('today.purposeTitle')} text={purpose} />
    </Card>
  );
}
