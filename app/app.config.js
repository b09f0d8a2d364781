const appId = process.env.APP_ID ?? 'com.example.fleetdashboard';

module.exports = {
  name: 'Fleet Dashboard',
  slug: 'fleet-dashboard',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    infoPlist: {
      LSApplicationQueriesSchemes: ['mailto', 'tel'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    // A cloud backup would carry the cached figures off the phone.
    allowBackup: false,
    // Expo asks for these by default. Exports go through the app's own cache folder, which needs none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#ff7a1a' },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: ['./plugins/withContactQueries'],
  extra: { apiUrl: process.env.API_URL, developmentPort: process.env.PORT ?? '4000' },
};
