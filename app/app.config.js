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
    infoPlist: { LSApplicationQueriesSchemes: ['mailto', 'tel'] },
  },
  android: {
    package: appId,
    // A cloud backup would carry the cached figures off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#ff7a1a' },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: ['./plugins/withContactQueries'],
  extra: { apiUrl: process.env.API_URL, developmentPort: process.env.PORT ?? '4000' },
};
