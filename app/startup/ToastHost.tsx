import { type ReactElement } from 'react';
import { Toast } from '@/components/overlay/Toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectToastMessage, toastDismissed } from '@/store/toast/toastSlice';

export function ToastHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectToastMessage);
  if (message === null) return null;
  return <Toast message={message} onDismiss={() => dispatch(toastDismissed())} />;
}
