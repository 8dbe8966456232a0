import { I18n } from 'i18n-js';

import en from '../assets/locales/en.json';
import ja from '../assets/locales/ja.json';
import type { Language } from '../types/settings';

type KeyPath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Messages[Key]>}`;
}[keyof Messages & string];

/** A key that exists in both languages, so a missing translation fails the type check. */
export type TextKey = KeyPath<typeof en> & KeyPath<typeof ja>;

export type TextParameters = Record<string, string | number>;

const i18n = new I18n({ en, ja });

// The default replaces one placeholder after another, which would expand a placeholder that is
// part of an event title.
i18n.interpolate = (_i18n, message, parameters) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(parameters[name]));

export function translateText(language: Language, key: TextKey, parameters?: TextParameters) {
  return i18n.t(key, { ...parameters, locale: language });
}
