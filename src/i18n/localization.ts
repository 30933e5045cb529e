import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { DeviceLocale } from '@/platform/deviceLocale';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { de } from './de';
import { en } from './en';

export type Language = 'en' | 'de';

export interface Localization {
  language: Language;
  /** ISO 3166 code of the phone's region, if its locale has one. */
  region: string | undefined;
  i18n: I18n;
  t: TFunction;
  dateFormatter: DateFormatter;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function selectLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.map((tag) => tag.split('-')[0]);
  return languages.find((language) => language === 'en' || language === 'de') ?? 'en';
}

export function createLocalization({ languageTags, uses24HourClock }: DeviceLocale): Localization {
  const language = selectLanguage(languageTags);
  const region = languageTags[0]?.match(/-([A-Z]{2})\b/)?.[1];
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: language === 'de' ? de : en } },
    initAsync: false,
    // React Native renders strings as text; HTML output escapes them where it is built.
    interpolation: { escapeValue: false },
  });
  return {
    language,
    region,
    i18n,
    t: i18n.t,
    dateFormatter: createDateFormatter({ language, region, uses24HourClock }),
  };
}
