import { type RequestStatus } from '@/store/watch/watchSlice';
import { colors } from '@/theme/colors';

export const REQUEST_COLORS: Record<RequestStatus, string> = {
  sending: colors.textSecondary,
  sent: colors.accent,
  queued: colors.warning,
  failed: colors.warning,
};
