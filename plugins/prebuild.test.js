const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = path.join(__dirname, '..');
const MAPS_KEY = 'key-for-this-test';
/** From the map's WorkManager, whose manifest only Gradle fetches. */
const ASKED_BY_WORK_MANAGER = [
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
];
let folder;

const read = file => fs.readFileSync(path.join(folder, file), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(m => m[1]);
const expo = (...args) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: folder,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_API_KEY: MAPS_KEY,
    },
  });

/** Android's build merges these manifests into the app's own. */
function libraryManifests() {
  const modules = path.join(root, 'node_modules');
  return fs
    .readdirSync(modules)
    .map(name =>
      path.join(modules, name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(file => fs.existsSync(file))
    .map(file => fs.readFileSync(file, 'utf8'));
}

beforeAll(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(root, name), path.join(folder, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(root, 'node_modules'),
    path.join(folder, 'node_modules'),
  );
  expo('prebuild', '--no-install');
});
afterAll(() => fs.rmSync(folder, {recursive: true}));

it.each(['android', 'ios'])('links native modules for %s', platform => {
  const linked = command =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [
          require.resolve('expo/bin/autolinking'),
          command,
          '-p',
          platform,
          '--json',
        ],
        {cwd: root},
      ),
    );
  expect(linked('resolve').modules.map(one => one.packageName)).toEqual(
    expect.arrayContaining([
      'expo-document-picker',
      'expo-file-system',
      'expo-print',
      'expo-sharing',
      'expo-sqlite',
    ]),
  );
  expect(Object.keys(linked('react-native-config').dependencies)).toEqual(
    expect.arrayContaining([
      'react-native-keyboard-controller',
      'react-native-maps',
    ]),
  );
});

it('leaves package.json as it is', () => {
  expect(JSON.parse(read('package.json'))).toEqual(require('../package.json'));
});

describe('Android', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  it('asks only for the network and for location while in use', () => {
    const all = [manifest(), ...libraryManifests()].join('');
    const asked = matches(
      all,
      /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
    ).concat(ASKED_BY_WORK_MANAGER);
    const removed = matches(manifest(), /\.(\w+)" tools:node="remove"/g);
    expect(new Set(asked.filter(name => !removed.includes(name)))).toEqual(
      new Set([
        'INTERNET',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
      ]),
    );
  });

  it('may share a file from the cache folder, where exports are written', () => {
    expect(libraryManifests().join('')).toContain(
      '@xml/sharing_provider_paths',
    );
    expect(
      read(
        'node_modules/expo-sharing/android/src/main/res/xml/sharing_provider_paths.xml',
      ),
    ).toMatch(/<cache-path [^>]*path="\."/);
  });

  it('allows no http:// in a release, as Settings says', () => {
    expect(manifest()).not.toMatch(/usesCleartextTraffic="true"/);
  });

  it('is not backed up', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  it('takes the map key from the environment', () => {
    expect(manifest()).toContain(`geo.API_KEY" android:value="${MAPS_KEY}"`);
  });

  it('is light whatever the system theme', () => {
    const styles = read('android/app/src/main/res/values/styles.xml');
    expect(styles).toContain('Theme.AppCompat.Light');
    expect(styles).not.toMatch(/DayNight|splashscreen_logo/);
  });
});

describe('iOS', () => {
  it('asks only for the network and for location while in use', () => {
    const plist = read('ios/CrowdCapacity/Info.plist');
    expect(matches(plist, /<key>(\w+)UsageDescription</g)).toEqual([
      'NSLocalNetwork',
      'NSLocationWhenInUse',
    ]);
    expect(plist).not.toContain('UIBackgroundModes');
  });

  it('starts in a scene', () => {
    expect(read('ios/CrowdCapacity/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName/,
    );
  });

  it('keeps no request in the system’s cache', () => {
    expect(read('ios/CrowdCapacity/AppDelegate.swift')).toMatch(
      /-> Bool \{\s+URLCache.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)/,
    );
  });

  it('allows no http:// on the internet, as Settings says', () => {
    expect(read('ios/CrowdCapacity/Info.plist')).toMatch(
      /NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
    );
  });

  it('asks for the local network in development builds alone', () => {
    expect(read('ios/CrowdCapacity.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });
});
