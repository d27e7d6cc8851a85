import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { acceptRebuildOffer, dismissRebuildOffer } from '@/store/training/planThunks';

export function RebuildOffer(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Notice
      icon="refresh"
      title={getText('today.longBreak.title')}
      message={getText('today.longBreak.message')}
    >
      <Button
        title={getText('today.longBreak.rebuild')}
        onPress={() => dispatch(acceptRebuildOffer())}
      />
      <Button
        variant="secondary"
        title={getText('today.longBreak.keep')}
        onPress={() => dispatch(dismissRebuildOffer())}
      />
    </Notice>
  );
}
