import { I18n } from 'i18n-js';

import { common } from './en/common';
import { failures } from './en/failures';
import { detail, exporting, groups, library, photos } from './en/library';
import { drawing, location, map, recording, saving, values } from './en/measuring';
import { paywall, tools } from './en/premium';
import { settings, startup, units } from './en/settings';

const en = {
  common,
  failures,
  values,
  map,
  drawing,
  recording,
  location,
  saving,
  library,
  detail,
  photos,
  exporting,
  groups,
  paywall,
  tools,
  settings,
  units,
  startup,
};

type Message = string | { one: string; other: string };
type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = MessagePath<typeof en>;
export type TranslationParameters = Record<string, string | number>;
export type FailureReason = keyof typeof failures;

const i18n = new I18n({ en }, { enableFallback: true });

// One pass, so a placeholder inside a user's text stays text.
i18n.interpolate = (_instance, message, parameters) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(parameters[name]));

export function translate(key: TranslationKey, parameters?: TranslationParameters): string {
  return i18n.t(key, parameters);
}
