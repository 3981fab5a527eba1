import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as hi from './hi';
import { numberFormatter } from './numberFormatter';

export type Language = 'en' | 'hi';

/** Each name is in its own language, so that a user who cannot read the current one finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en';
}

export const i18n = createInstance();

void i18n
  .use(numberFormatter)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: { ...en } }, hi: { translation: { ...hi } satisfies typeof en } },
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
