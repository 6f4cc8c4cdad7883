// Checks what can be checked of the phone builds without Xcode or the Android SDK. It writes only to a scratch folder.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_CLI, EXPO_ENV } from './expoCli';
import { checkAndroidProject, checkIosProject } from './nativeProjectChecks';

const CONFIG_FILES = [
  'package.json',
  'app.config.ts',
  'metro.config.js',
  'react-native.config.js',
  'plugins',
  'assets',
];
const APP_ID = 'org.example.checked';
const AUTOLINKING = require.resolve('expo/bin/autolinking');
const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const HEALTH = { ios: '@kingstinct/react-native-healthkit', android: 'react-native-health-connect' };
const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const scratch = mkdtempSync(path.join(tmpdir(), 'meal-planner-native-'));
// The developer's own settings are left out.
const env = {
  ...EXPO_ENV,
  CI: '1',
  EXPO_NO_DOTENV: '1',
  APP_ID,
  BUILD_NUMBER: undefined,
  EXPO_PUBLIC_API_URL: undefined,
  GOOGLE_SERVICES_JSON: undefined,
  GOOGLE_SERVICES_PLIST: undefined,
};

function run(args: string[], cwd = scratch): string {
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { cwd, env, encoding: 'utf8' });
  if (status !== 0) throw new Error(`${args.slice(1).join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

function copyConfig(): void {
  for (const entry of CONFIG_FILES) cpSync(entry, path.join(scratch, entry), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'), 'junction');
}

function addMadeUpGoogleFiles(): void {
  const android = { project_info: { project_id: 'made-up' }, client: [] };
  const ios = '<plist version="1.0"><dict><key>PROJECT_ID</key><string>made-up</string></dict></plist>';
  writeFileSync(path.join(scratch, 'google-services.json'), JSON.stringify(android));
  writeFileSync(path.join(scratch, 'GoogleService-Info.plist'), ios);
}

function linkedPackages(platform: Platform): string[] {
  const ask = (command: string, target: string): string => run([AUTOLINKING, command, '--platform', target, '--json']);
  const expoModules: { packageName: string }[] = JSON.parse(
    ask('resolve', platform === 'ios' ? 'apple' : platform),
  ).modules;
  const others = Object.keys(JSON.parse(ask('react-native-config', platform)).dependencies);
  return [...expoModules.map(({ packageName }) => packageName), ...others];
}

/** The app's packages are devDependencies, so that the server's package doesn't bring them. */
function packagesWithNativeCode(platform: Platform): string[] {
  const { devDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const folders = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  // jest-expo's folders of those names hold presets.
  const names = Object.keys(devDependencies).filter((name) => name !== 'jest-expo');
  return names.filter((name) => readdirSync(path.join('node_modules', name)).some((entry) => folders.includes(entry)));
}

function checkLinking(firebase: boolean): void {
  for (const platform of PLATFORMS) {
    const linked = linkedPackages(platform);
    assert.ok(linked.includes(HEALTH[platform]));
    const unlinked = packagesWithNativeCode(platform).filter((name) => !linked.includes(name));
    assert.deepEqual(unlinked, firebase ? [] : FIREBASE, `Not linked on ${platform}: ${unlinked.join(', ')}`);
  }
}

function checkReleaseNeedsServer(): void {
  const output = ['--bundle-output', path.join(scratch, 'refused.bundle')];
  assert.throws(
    () => run([EXPO_CLI, 'export:embed', '--platform', 'android', '--dev', 'false', ...output], '.'),
    /Set EXPO_PUBLIC_API_URL/,
  );
}

function checkBundles(): void {
  const output = path.join(scratch, 'bundles');
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch.startsWith('arm') ? ['--no-bytecode'] : [];
  run([EXPO_CLI, 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode], '.');
  const { fileMetadata } = JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundle = readFileSync(path.join(output, fileMetadata[platform].bundle));
    assert.ok(bundle.includes('NativeRNFBTurboCrashlytics'), `The ${platform} bundle lacks crash reports.`);
    assert.equal(bundle.includes('HKQuantityTypeIdentifierStepCount'), platform === 'ios');
    assert.equal(bundle.includes('aggregateGroupByPeriod'), platform === 'android');
    console.log(
      `  ${platform}: ${(bundle.length / 1e6).toFixed(1)} MB, ${path.extname(fileMetadata[platform].bundle)}`,
    );
  }
}

async function step(title: string, check: () => unknown): Promise<void> {
  console.log(`${title} (at ${Math.round(process.uptime())} s)`);
  await check();
}

async function main(): Promise<void> {
  const prebuild = (): string => run([EXPO_CLI, 'prebuild', '--no-install', '--clean']);
  copyConfig();
  await step('Native projects without the Google service files', prebuild);
  await step('Autolinking without them', () => checkLinking(false));
  addMadeUpGoogleFiles();
  await step('Native projects with made-up ones', prebuild);
  await step('Android project', () => checkAndroidProject(scratch, APP_ID));
  await step('iOS project', () => checkIosProject(scratch, APP_ID));
  await step('Autolinking', () => checkLinking(true));
  await step('A release build refuses to go without a server', checkReleaseNeedsServer);
  await step('Bundles', checkBundles);
  console.log(`Passed in ${Math.round(process.uptime())} s.`);
}

void main().finally(() => rmSync(scratch, { recursive: true, force: true }));
