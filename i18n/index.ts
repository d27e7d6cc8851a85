import { I18n } from 'i18n-js';
import { en } from './en';

type Message = string | { one: string; other: string };

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n({ en });

/** Returns the text for `key`. `values` fills its placeholders, and `count` selects the plural. */
export function getText(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
