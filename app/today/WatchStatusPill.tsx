import { type ReactElement } from 'react';
import { Pill } from '@/components/Pill';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectWatchStatus } from '@/store/watch/selectWatchStatus';
import { colors } from '@/theme/colors';

const STATUS_STYLES = {
  synced: { color: colors.accent, icon: 'checkmark-circle' },
  pending: { color: colors.warning, icon: 'sync' },
  notPaired: { color: colors.textSecondary, icon: 'watch-outline' },
  notInstalled: { color: colors.warning, icon: 'watch-outline' },
} as const;

export function WatchStatusPill(): ReactElement | null {
  const status = useAppSelector(selectWatchStatus);
  if (status === 'unsupported') return null;
  return <Pill label={getText(`watchLink.statusPill.${status}`)} {...STATUS_STYLES[status]} />;
}
