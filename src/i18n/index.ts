import { I18n } from 'i18n-js';

import { en } from './en';

/** Dotted paths to strings, and to `{ one, other }` objects, which `count` selects from. */
type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
