// Proves what can be proved of the phone builds without a phone's toolchain: both native projects
// generate with and without Firebase, and both JavaScript bundles build.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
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
];
const MADE_UP_FIREBASE_FILES = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'made-up' }, client: [] }),
  'GoogleService-Info.plist': `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict><key>PROJECT_ID</key><string>made-up</string></dict></plist>`,
};

const scratch = mkdtempSync(join(tmpdir(), 'football-news-native-'));

function checkPrebuild(withFirebase: boolean) {
  const root = mkdtempSync(join(scratch, 'project-'));
  for (const name of CONFIG_INPUTS)
    cpSync(packagePath(name), join(root, name), { recursive: true });
  symlinkSync(packagePath('node_modules'), join(root, 'node_modules'), 'junction');
  for (const [name, text] of withFirebase ? Object.entries(MADE_UP_FIREBASE_FILES) : []) {
    writeFileSync(join(root, name), text);
  }

  const run = (tool: string, ...options: string[]) =>
    execFileSync(process.execPath, [packagePath('node_modules/expo/bin', tool), ...options], {
      cwd: root,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    });
  run('cli', 'prebuild', '--no-install');

  const read = (...path: string[]) => readFileSync(join(root, ...path), 'utf8');
  const iosApp = readdirSync(join(root, 'ios')).find((name) =>
    existsSync(join(root, 'ios', name, 'Info.plist')),
  );
  assert.match(
    read('ios', iosApp, 'Info.plist'),
    /NSUserTrackingUsageDescription<\/key>\s*<string>광고/,
  );
  assert.match(read('android/gradle.properties'), /@notifee\/react-native\/android\/libs/);

  const linked = (platform: string) =>
    run('autolinking', 'react-native-config', '--json', '--platform', platform);
  const signsOfFirebase = {
    'the Gradle plugin': read('android/app/build.gradle').includes('firebase.crashlytics'),
    'the iOS start-up call': read('ios', iosApp, 'AppDelegate.swift').includes('FirebaseApp'),
    'the Android module': linked('android').includes('@react-native-firebase/crashlytics'),
    'the iOS module': linked('ios').includes('@react-native-firebase/crashlytics'),
  };
  for (const [sign, present] of Object.entries(signsOfFirebase)) {
    assert.equal(present, withFirebase, `Crashlytics: ${sign} is ${present ? 'there' : 'missing'}`);
  }
  console.log(`ok: prebuild ${withFirebase ? 'with' : 'without'} Firebase files`);
}

function checkBundles() {
  // The Hermes compiler for Linux is built only for x64.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Expo exports only into the project.
  const output = packagePath('.cache', 'native-bundles');
  expoExport(packagePath(), [...platforms, ...bytecode, '--output-dir', output]);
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
