const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const APP = path.join(__dirname, '../..');
const COPIED = ['app.config.js', 'assets', 'plugins', 'index.js'];

let folder;

const read = (name) => fs.readFileSync(path.join(folder, name), 'utf8');
const write = (name, text) => fs.writeFileSync(path.join(folder, name), text);

/** Runs a package's script in the copy, with none of the shell's settings, as an IDE would. */
function run(script, args, settings) {
  const env = {
    ...process.env,
    API_URL: undefined,
    APP_ID: undefined,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
    ...settings,
  };
  execFileSync(process.execPath, [path.join(APP, 'node_modules', script), ...args], {
    cwd: folder,
    env,
    stdio: 'pipe',
  });
}

// Expo generates the Android and iOS projects from a copy of the app. Nothing is compiled.
beforeAll(() => {
  folder = fs.mkdtempSync(path.join(tmpdir(), 'fleet-native-'));
  for (const name of COPIED) fs.cpSync(path.join(APP, name), path.join(folder, name), { recursive: true });
  fs.symlinkSync(path.join(APP, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  write('package.json', JSON.stringify({ ...require('../../package.json'), version: '2.13.4' }));
  write('.env', 'API_URL=https://fleet.example.com\nAPP_ID=com.example.fleet\n');
  run('expo/bin/cli', ['prebuild', '--no-install']);
}, 300000);

afterAll(() => fs.rmSync(folder, { recursive: true }));

test('a build reads the server’s address and the app’s id from .env', () => {
  run('expo-constants/scripts/getAppConfig.js', [folder, path.join(folder, 'android')]);
  expect(JSON.parse(read('android/app.config')).extra.apiUrl).toBe('https://fleet.example.com');
  expect(read('android/app/build.gradle')).toMatch(/applicationId 'com.example.fleet'/);
});

test('a plain http address is refused', () => {
  const introspect = () =>
    run('expo/bin/cli', ['config', '--type', 'introspect'], { API_URL: 'http://fleet.example.com' });
  expect(introspect).toThrow('API_URL must start with https://, but it is http://fleet.example.com');
});

test('no command puts Expo offline, which would keep Expo Go on an iPhone from opening the app', () => {
  const root = path.join(APP, '..');
  const scripts = fs.readdirSync(path.join(root, 'scripts')).map((name) => `scripts/${name}`);
  const goesOffline = (name) => /EXPO_OFFLINE|--offline/.test(fs.readFileSync(path.join(root, name), 'utf8'));
  expect([...scripts, 'package.json', 'app/package.json'].filter(goesOffline)).toEqual([]);
});

describe('Android', () => {
  test('a release has a rising version code, and is not signed with the debug key', () => {
    const gradle = read('android/app/build.gradle');
    expect(gradle).toMatch(/versionCode 2013004\b/);
    expect(gradle.match(/signingConfig signingConfigs\.\w+/g).at(-1)).toBe(
      'signingConfig signingConfigs.release',
    );
    expect(gradle).toMatch(/storeFile file\(FLEET_KEYSTORE\)/);
  });

  test('neither a backup nor a move to a new phone carries tokens or figures', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toMatch(/android:allowBackup="false"/);
    const [, name] = manifest.match(/android:dataExtractionRules="@xml\/(\w+)"/);
    const rules = read(`node_modules/expo-secure-store/android/src/main/res/xml/${name}.xml`);
    const [, transfer] = rules.match(/<device-transfer>(.*)<\/device-transfer>/s);
    // The cache is a database, and only what is included moves.
    expect(transfer.match(/<.*?>/g)).toEqual([
      '<include domain="sharedpref" path="."/>',
      '<exclude domain="sharedpref" path="SecureStore"/>',
    ]);
  });

  test('it stays light, has a splash, and may ask for a dialer and a mail app', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /expo_system_ui_user_interface_style[^>]*>light</,
    );
    expect(read('android/app/src/main/res/values/colors.xml')).toMatch(/splashscreen_background">#ff7a1a</);
    expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(/scheme="mailto".*scheme="tel"/s);
  });
});

// Expo generates no iOS project on Windows.
(process.platform === 'win32' ? describe.skip : describe)('iOS', () => {
  const plistValue = (key) =>
    read('ios/FleetDashboard/Info.plist').match(new RegExp(`<key>${key}</key>\\s*(.*)`))?.[1];

  test('it uses the scene life cycle', () => {
    expect(plistValue('UIApplicationSceneManifest')).toBe('<dict>');
    expect(read('ios/FleetDashboard/AppDelegate.swift')).toMatch(/ExpoReactNativeFactoryProvider/);
  });

  test('it has a rising build number and a splash, stays light, and asks for no Face ID', () => {
    expect(plistValue('CFBundleVersion')).toBe('<string>2013004</string>');
    expect(plistValue('UILaunchStoryboardName')).toBe('<string>SplashScreen</string>');
    expect(plistValue('UIUserInterfaceStyle')).toBe('<string>Light</string>');
    expect(plistValue('NSFaceIDUsageDescription')).toBeUndefined();
  });
});
