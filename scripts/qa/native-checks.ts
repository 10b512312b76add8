// Proves what can be proved of the phone builds without a phone's toolchain: both native projects
// generate with and without Firebase and the sign-in keys, and both JavaScript bundles build.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoExport } from '@/scripts/build/expo-export';
import { packagePath } from '@/server/paths';

const CONFIG_INPUTS = [
  'package.json',
  'tsconfig.json',
  'app.config.ts',
  'react-native.config.js',
  'assets',
  'config',
  'constants',
  'contract',
];
const MADE_UP_FIREBASE_FILES = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'made-up' }, client: [] }),
  'GoogleService-Info.plist': `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict><key>PROJECT_ID</key><string>made-up</string></dict></plist>`,
};
const MADE_UP_SETTINGS = {
  KAKAO_NATIVE_APP_KEY: 'madeup',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  APPLE_TEAM_ID: 'MADEUP',
  EXPO_PUBLIC_API_URL: 'https://news.example',
};
const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
  NODE_ENV: 'development',
} as const;

const scratch = mkdtempSync(join(tmpdir(), 'football-news-native-'));

function checkPrebuild(withServices: boolean) {
  const root = mkdtempSync(join(scratch, 'project-'));
  for (const name of CONFIG_INPUTS)
    cpSync(packagePath(name), join(root, name), { recursive: true });
  symlinkSync(packagePath('node_modules'), join(root, 'node_modules'), 'junction');
  for (const [name, text] of withServices ? Object.entries(MADE_UP_FIREBASE_FILES) : []) {
    writeFileSync(join(root, name), text);
  }

  const env: NodeJS.ProcessEnv = { ...process.env, ...QUIET_EXPO };
  for (const [name, key] of Object.entries(MADE_UP_SETTINGS)) {
    env[name] = withServices ? key : '';
  }
  const run = (tool: string, ...options: string[]) =>
    execFileSync(process.execPath, [packagePath('node_modules', tool), ...options], {
      cwd: root,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      env,
    });
  run(
    'tsx/dist/cli.mjs',
    '--tsconfig',
    packagePath('tsconfig.server.json'),
    packagePath('scripts/build/prebuild.ts'),
  );
  // Xcode and Gradle run this to put the config into the app.
  run('expo-constants/scripts/getAppConfig.js');

  const read = (...path: string[]) => readFileSync(join(root, ...path), 'utf8');
  const iosApp = readdirSync(join(root, 'ios')).find((name) =>
    existsSync(join(root, 'ios', name, 'Info.plist')),
  );
  const infoPlist = read('ios', iosApp, 'Info.plist');
  const entitlements = read('ios', iosApp, `${iosApp}.entitlements`);
  const appDelegate = read('ios', iosApp, 'AppDelegate.swift');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const { experiments, extra } = JSON.parse(read('app.config'));

  assert.match(infoPlist, /NSUserTrackingUsageDescription<\/key>\s*<string>광고/);
  assert.match(infoPlist, /CFBundleName<\/key>\s*<string>풋볼/);
  assert.equal(read('package.json'), readFileSync(packagePath('package.json'), 'utf8'));
  assert.match(infoPlist, /ITSAppUsesNonExemptEncryption<\/key>\s*<false/);
  const asked = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"\/>/g)];
  assert.deepEqual(asked.map(([, name]) => name).sort(), ['AD_ID', 'INTERNET', 'VIBRATE']);
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE"[^>]*tools:node="remove"/);
  assert.doesNotMatch(entitlements, /aps-environment/);
  assert.match(read('android/gradle.properties'), /@notifee\/react-native\/android\/libs/);
  assert.equal(experiments.baseUrl, undefined, "the web's base path is in a phone build");

  const [onAndroid, onIos] = ['android', 'ios'].map((platform) =>
    run('expo/bin/autolinking', 'react-native-config', '--json', '--platform', platform),
  );
  const signsOfServices = {
    "Crashlytics' Gradle plugin": read('android/app/build.gradle').includes('firebase.crashlytics'),
    "Firebase's iOS start-up call": appDelegate.includes('FirebaseApp'),
    "Crashlytics' Android module": onAndroid.includes('@react-native-firebase/crashlytics'),
    "Crashlytics' iOS module": onIos.includes('@react-native-firebase/crashlytics'),
    "Crashlytics' switch in the app": extra.crashReports,
    "Kakao's Android module": onAndroid.includes('@react-native-kakao/user'),
    "Kakao's iOS module": onIos.includes('@react-native-kakao/user'),
    "Kakao's repository": read('android/gradle.properties').includes('devrepo.kakao.com'),
    "iOS's universal links": entitlements.includes('applinks:news.example'),
    "Android's app links": manifest.includes('android:pathPrefix="/app/news/"'),
    "Kakao's iOS scheme": infoPlist.includes('kakaomadeup'),
    "Kakao's iOS callback": appDelegate.includes('isKakaoTalkLoginUrl'),
    "Kakao's Android scheme": manifest.includes('kakaomadeup'),
    "Kakao's key in the app": 'kakaoAppKey' in extra.signIn,
    "Google's iOS scheme": infoPlist.includes('com.googleusercontent.apps.1-ios'),
    "Apple's entitlement": entitlements.includes('applesignin'),
  };
  for (const [sign, present] of Object.entries(signsOfServices)) {
    assert.equal(present, withServices, `${sign} is ${present ? 'there' : 'missing'}`);
  }
  console.log(`ok: prebuild ${withServices ? 'with' : 'without'} Firebase files and sign-in keys`);
}

function checkBundles() {
  // The Hermes compiler for Linux is built only for x64.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Expo exports only into the project.
  const output = packagePath('.cache', 'native-bundles');
  const options = [...platforms, ...bytecode, '--output-dir', output];
  const unaddressed = spawnSync(
    process.execPath,
    [packagePath('node_modules/expo/bin/cli'), 'export', ...options],
    {
      cwd: packagePath(),
      encoding: 'utf8',
      env: { ...process.env, ...QUIET_EXPO, EXPO_PUBLIC_API_URL: '' },
    },
  );
  assert.notEqual(unaddressed.status, 0);
  assert.match(unaddressed.stderr, /A release build needs EXPO_PUBLIC_API_URL/);

  process.env.EXPO_PUBLIC_API_URL = MADE_UP_SETTINGS.EXPO_PUBLIC_API_URL;
  expoExport(packagePath(), options);
  rmSync(output, { recursive: true });
  console.log('ok: iOS and Android bundles');
}

try {
  checkPrebuild(false);
  checkPrebuild(true);
  checkBundles();
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
