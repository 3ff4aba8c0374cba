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
  expect(linked('resolve').modules).toContainEqual(
    expect.objectContaining({packageName: 'expo-sqlite'}),
  );
  expect(linked('react-native-config').dependencies).toHaveProperty(
    'react-native-maps',
  );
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

  it('asks for the local network in development builds alone', () => {
    expect(read('ios/CrowdCapacity.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });
});
