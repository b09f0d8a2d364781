// Expo reads app/.env before this file, also when Android Studio or Xcode runs the build.
const { version } = require('./package.json');

const appId = process.env.APP_ID ?? 'com.example.fleetdashboard';
const ICON = './assets/icon.png';
const ICON_BACKGROUND = '#ff7a1a';

// A store takes an update only with a higher build number. Version 1.2.3 is build 1002003.
const [major, minor, patch] = version.split('.').map((part) => parseInt(part, 10));
const buildNumber = major * 1000000 + minor * 1000 + patch;

module.exports = {
  name: 'Fleet Dashboard',
  slug: 'fleet-dashboard',
  version,
  orientation: 'portrait',
  // Android obeys this only with expo-system-ui installed.
  userInterfaceStyle: 'light',
  icon: ICON,
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    infoPlist: {
      LSApplicationQueriesSchemes: ['mailto', 'tel'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    // A cloud backup would carry the cached figures off the phone.
    allowBackup: false,
    // Expo asks for these by default. Exports go through the app's own cache folder, which needs none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: ICON, backgroundColor: ICON_BACKGROUND },
  },
  web: { favicon: ICON, output: 'single' },
  plugins: [
    // An app built with Xcode 27 does not start without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // From Android 12, a move to a new phone ignores allowBackup. These rules leave tokens and cache behind.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    ['expo-splash-screen', { image: ICON, imageWidth: 160, backgroundColor: ICON_BACKGROUND }],
    './plugins/withContactQueries',
    './plugins/withReleaseKey',
    './plugins/withSecureAddress',
  ],
  extra: { apiUrl: process.env.API_URL, developmentPort: process.env.PORT ?? '4000' },
};
