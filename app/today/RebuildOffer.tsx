import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { acceptRebuildOffer, dismissRebuildOffer } from '@/store/training/planThunks';

export function RebuildOffer(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Notice
      icon="refresh"
      title={translate('today.longBreak.title')}
      message={translate('today.longBreak.message')}
    >
      <Button
        title={translate('today.longBreak.rebuild')}
        onPress={() => dispatch(acceptRebuildOffer())}
      />
      <Button
        variant="secondary"
        title={translate('today.longBreak.keep')}
        onPress={() => dispatch(dismissRebuildOffer())}
      />
    </Notice>
  );
}
