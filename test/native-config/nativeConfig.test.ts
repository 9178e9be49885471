/** Checks the native projects that `expo prebuild` generates, which `expo config` does not predict exactly. */
import { DOMParser } from '@xmldom/xmldom';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/styles'];
const PREBUILD_TIMEOUT_MS = 300_000;
const ANDROID_MAIN = 'android/app/src/main';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'verdue-prebuild-'));

function readProjectFile(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readElements(filePath: string, tagName: string) {
  const document = new DOMParser().parseFromString(readProjectFile(filePath), 'text/xml');

  return Array.from(document.getElementsByTagName(tagName));
}

function readInfoPlist() {
  return readProjectFile('ios/Verdue/Info.plist');
}

beforeAll(() => {
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }

  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
    timeout: PREBUILD_TIMEOUT_MS,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
    },
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('requests only network, vibration and foreground location permissions', () => {
    const permissions = readElements(`${ANDROID_MAIN}/AndroidManifest.xml`, 'uses-permission')
      .filter((element) => element.getAttribute('tools:node') !== 'remove')
      .map((element) => element.getAttribute('android:name'));

    expect(permissions.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('lifts the storage limit', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=2048$/m,
    );
  });

  it.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    'backs up the records and not the session token through %s',
    (attribute) => {
      const [application] = readElements(`${ANDROID_MAIN}/AndroidManifest.xml`, 'application');
      const rulesPath = `${ANDROID_MAIN}/res/${application.getAttribute(attribute).replace('@', '')}.xml`;

      const domains = readElements(rulesPath, 'include').map((rule) => rule.getAttribute('domain'));

      expect(new Set(domains)).toEqual(new Set(['database']));
    },
  );

  it('has a monochrome launcher icon', () => {
    expect(
      readElements(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`, 'monochrome'),
    ).toHaveLength(1);
  });
});

describe('iOS', () => {
  it('has a location usage string only for "When In Use"', () => {
    expect(readInfoPlist().match(/NSLocation\w+/g)).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    expect(readInfoPlist()).not.toContain('UIBackgroundModes');
  });

  it("includes the records in the phone's backup", () => {
    expect(readInfoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  it("registers the URL scheme of Google's client ID", () => {
    expect(readInfoPlist()).toContain('<string>com.googleusercontent.apps.123-abc</string>');
  });

  it('has only the Sign in with Apple entitlement', () => {
    const keys = readElements('ios/Verdue/Verdue.entitlements', 'key');

    expect(keys.map(({ textContent }) => textContent)).toEqual(['com.apple.developer.applesignin']);
  });
});
