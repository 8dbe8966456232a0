// Generates the native projects in a temporary directory, which needs no platform SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_FILES = ['app.json', 'package.json', 'assets', 'constants', 'plugins'];
const ANDROID_SOURCE = 'android/app/src';
const MANIFEST = `${ANDROID_SOURCE}/main/AndroidManifest.xml`;

let outputDirectory;

function readGeneratedFile(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function listPermissions(manifestPath, { isRemoved }) {
  return [
    ...readGeneratedFile(manifestPath).matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g),
  ]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name.replace('android.permission.', ''));
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hiyori-prebuild-'));
  for (const fileName of PROJECT_FILES) {
    fs.cpSync(fileName, path.join(outputDirectory, fileName), { recursive: true });
  }
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  it('declares only the permissions that the app uses', () => {
    expect(listPermissions(MANIFEST, { isRemoved: false })).toEqual([
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_MENSTRUATION',
    ]);
  });

  it.each(['INTERNET', 'WRITE_CALENDAR'])('removes %s from merged libraries', (permission) => {
    expect(listPermissions(MANIFEST, { isRemoved: true })).toContain(permission);
  });

  it('gives debug builds INTERNET', () => {
    expect(
      listPermissions(`${ANDROID_SOURCE}/debug/AndroidManifest.xml`, { isRemoved: false }),
    ).toContain('INTERNET');
  });

  it.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
  ])('sets %s', (attribute) => {
    expect(readGeneratedFile(MANIFEST)).toContain(attribute);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (sectionName) => {
    const [, section] = readGeneratedFile(
      `${ANDROID_SOURCE}/main/res/xml/data_extraction_rules.xml`,
    ).split(sectionName);

    expect(section.match(/(?<=<exclude domain=")\w+/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
    ]);
  });

  it.each(['onCreate', 'onNewIntent'])(
    'rewrites the privacy policy intent before %s',
    (methodName) => {
      const mainActivity = readGeneratedFile(
        `${ANDROID_SOURCE}/main/java/app/hiyori/forecast/MainActivity.kt`,
      );

      expect(mainActivity).toContain('Uri.parse("hiyori://privacy")');
      expect(mainActivity).toMatch(
        new RegExp(`rewritePrivacyIntent\\(intent\\)\\n(//.*\\n)?\\s+super\\.${methodName}`),
      );
    },
  );

  it.each([
    'android.minSdkVersion=26',
    'android.enableMinifyInReleaseBuilds=true',
    'android.enableShrinkResourcesInReleaseBuilds=true',
  ])('builds with %s', (property) => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(property);
  });
});

describe('iOS', () => {
  it('has no entitlement, and so none for push', () => {
    expect(readGeneratedFile('ios/Hiyori/Hiyori.entitlements')).not.toContain('<key>');
  });

  it('describes no permission but the calendar and the development client’s local network', () => {
    expect(readGeneratedFile('ios/Hiyori/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it.each([
    ['en', 'Hiyori reads your calendar'],
    ['ja', '予定を予報と並べて'],
  ])('has the calendar permission text in %s', (language, text) => {
    expect(readGeneratedFile(`ios/Hiyori/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`NSCalendarsFullAccessUsageDescription"? = "${text}`),
    );
  });

  it('excludes the database directory from backup at launch', () => {
    expect(readGeneratedFile('ios/Hiyori/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+"SQLite"[^}]+isExcludedFromBackup = true/,
    );
  });
});
