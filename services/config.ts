import Constants from 'expo-constants';
import type { Language } from '@/i18n';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  version: string;
  hasAndroidMapsKey: boolean;
  organisationName: Record<Language, string>;
}

/** Reads the values that app.config.ts embeds at build time. */
export function readAppConfig(): AppConfig {
  const { version = '', extra = {} } = Constants.expoConfig ?? {};
  if (typeof extra.apiUrl !== 'string') throw new Error('KSHETRA_API_URL was not set when the app was built.');
  return {
    apiUrl: extra.apiUrl.replace(/\/$/, ''),
    version,
    hasAndroidMapsKey: extra.hasAndroidMapsKey === true,
    organisationName: extra.organisationName,
  };
}
