import { type Action } from '@/core/watch/protocol/events';
import { type Button } from '@/core/watch/protocol/views';
import { getText, type TranslationKey } from '@/i18n';

type ButtonStyle = Partial<Pick<Button, 'icon' | 'tint' | 'isProminent'>>;

export const PRIMARY_STYLE: ButtonStyle = { tint: 'accent', isProminent: true };

export function createButton(
  action: Action,
  titleKey: TranslationKey,
  { icon = null, tint = 'text', isProminent = false }: ButtonStyle = {},
): Button {
  return { title: getText(titleKey), icon, tint, isProminent, action };
}
