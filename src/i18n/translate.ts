import { I18n } from 'i18n-js';

import { en } from './en';

interface PluralMessage {
  one: string;
  other: string;
}

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

export function t(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Joins the details that are present with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
