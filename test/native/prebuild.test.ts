/** Runs `expo prebuild` on a copy of the project, and inspects the files that it writes. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'modules', 'targets'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'tidemark-prebuild-'));

const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
const readProjectFile = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');

function runScript(script, ...args) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APPLE_TEAM_ID: 'TESTTEAM00',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function listPermissions(buildType) {
  const manifest = readProjectFile(`android/app/src/${buildType}/AndroidManifest.xml`);
  return manifest
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/([A-Z_]+)"/)[1]);
}

function listAutolinkedModules(platform) {
  const script = 'expo/bin/autolinking';
  return JSON.parse(runScript(script, 'resolve', '--platform', platform, '--json')).modules;
}

beforeAll(() => {
  for (const input of PROJECT_INPUTS) cpSync(input, resolvePath(input), { recursive: true });
  rmSync(resolvePath('targets/watch/Assets.xcassets'), { recursive: true, force: true });
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'), 'junction');
  runScript('expo/bin/cli', 'prebuild', '--no-install');
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('iOS has no push entitlement', () => {
  expect(readProjectFile('ios/Tidemark/Tidemark.entitlements')).not.toContain('aps-environment');
});

test('Android keeps the diary out of cloud backups', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  );
});

test('the main manifest asks only for exact alarms and vibration', () => {
  expect(listPermissions('main')).toEqual(['SCHEDULE_EXACT_ALARM', 'VIBRATE']);
});

test('the main manifest removes INTERNET, which libraries declare', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android.permission.INTERNET" tools:node="remove"',
  );
});

test('a debug build can reach Metro', () => {
  expect(listPermissions('debug')).toContain('INTERNET');
});

test('the Android storage limit is 100 MB', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=100$/m);
});

test.each([
  ['drawable-xxhdpi', 'notification_icon.png'],
  ['mipmap-xxhdpi', 'ic_launcher_monochrome.webp'],
  ['drawable-night-xxhdpi', 'splashscreen_logo.png'],
])('Android’s %s has %s', (directory, fileName) => {
  expect(readdirSync(resolvePath(`android/app/src/main/res/${directory}`))).toContain(fileName);
});

test('the watch app is embedded in the iOS app', () => {
  const xcodeProject = readProjectFile('ios/Tidemark.xcodeproj/project.pbxproj');

  expect(xcodeProject).toContain('TidemarkWatch.app in Embed Watch Content');
  expect(xcodeProject).toContain('WKCompanionAppBundleIdentifier = app.tidemark.diary;');
});

test('the watch app has all 22 drawings', () => {
  const imageFiles = readdirSync('assets/expressions').flatMap((fileName) =>
    readdirSync(
      resolvePath(`targets/watch/Assets.xcassets/${path.basename(fileName, '.svg')}.imageset`),
    ),
  );

  expect(imageFiles.filter((fileName) => fileName.endsWith('.png'))).toHaveLength(22);
});

test('the watch link is autolinked on iOS', () => {
  expect(
    listAutolinkedModules('apple').find(({ packageName }) => packageName === 'watch-link'),
  ).toMatchObject({
    modules: [{ class: 'WatchLinkModule' }],
    appDelegateSubscribers: ['WatchLinkAppDelegateSubscriber'],
  });
});

test('the watch link is absent on Android', () => {
  expect(listAutolinkedModules('android').map(({ packageName }) => packageName)).not.toContain(
    'watch-link',
  );
});
