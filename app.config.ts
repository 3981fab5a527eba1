import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#014F8F';
const CAMERA_PURPOSE = 'Kshetra uses the camera to photograph what you report and to scan transit passes.';
const androidMapsKey = process.env.KSHETRA_ANDROID_MAPS_KEY;
const apiUrl = process.env.KSHETRA_API_URL;

// Gradle and Xcode bundle a release with `expo export:embed`. A release app cannot start without the address, and
// Android and iOS refuse plain HTTP.
const isReleaseBuild = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
if (isReleaseBuild && !apiUrl?.startsWith('https://')) {
  throw new Error(`KSHETRA_API_URL must be an https:// URL for a release build, but it is ${apiUrl || 'not set'}.`);
}

const config: ExpoConfig = {
  name: 'Kshetra',
  slug: 'kshetra',
  scheme: 'kshetra',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'org.kshetra.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker requires it for the camera up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: { bundleIdentifier: 'org.kshetra.app', config: { usesNonExemptEncryption: false } },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-camera', { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: 'Kshetra attaches the photos that you choose to your reports.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Kshetra records where a breakdown or an inspection is, and shows your office where your vehicle is on duty.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    'expo-localization',
  ],
  extra: {
    apiUrl,
    hasAndroidMapsKey: Boolean(androidMapsKey),
    organisationName: {
      en: process.env.KSHETRA_ORGANISATION_NAME ?? 'Directorate of Geology and Mining',
      hi: process.env.KSHETRA_ORGANISATION_NAME_HI ?? 'भौमिकी तथा खनिकर्म संचालनालय',
    },
  },
};

export default config;
