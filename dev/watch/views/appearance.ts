import mapValues from 'lodash/mapValues';
import { type IconName } from '@/components/Icon';
import { type Icon, type Tint } from '@/core/watch/protocol/appearance';
import { colors } from '@/theme/colors';
import { workoutKindStyles } from '@/theme/workoutKinds';

export const WATCH_ICONS: Record<Icon, IconName> = {
  ...mapValues(workoutKindStyles, (style) => style.icon),
  play: 'play',
  pause: 'pause',
  next: 'play-skip-forward',
  close: 'close',
  speaker: 'volume-high',
  minus: 'remove',
  plus: 'add',
  up: 'caret-up',
  down: 'caret-down',
  indoor: 'footsteps',
  location: 'navigate',
  heart: 'heart',
  phone: 'phone-portrait',
  calendar: 'calendar',
  rest: 'moon',
  done: 'checkmark',
  warning: 'warning',
  trash: 'trash',
};

export const WATCH_COLORS: Record<Tint, string> = {
  ...mapValues(workoutKindStyles, (style) => style.color),
  accent: colors.accent,
  warning: colors.warning,
  danger: colors.danger,
  yellow: workoutKindStyles.trial.color,
  blue: colors.rest,
  text: colors.text,
  muted: colors.textMuted,
};

export const WATCH_MARGIN = 16;
