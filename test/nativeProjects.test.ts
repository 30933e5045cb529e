import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '../app.json';
import { dependencies } from '../package.json';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Ebba/Info.plist';

function resolveProjectPath(relativePath: string) {
  return path.join(__dirname, '..', relativePath);
}

function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

function readXmlWithoutComments(relativePath: string) {
  return readProjectFile(relativePath).replace(/<!--.*?-->/gs, '');
}

function listRequestedPermissions(manifestPath: string) {
  const elements = readXmlWithoutComments(manifestPath).match(/<uses-permission[^>]*>/g) ?? [];
  return elements
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => /android:name="([^"]+)"/.exec(element)?.[1]);
}

describe('permissions', () => {
  test('the Android app requests only network access', () => {
    expect(listRequestedPermissions(APP_MANIFEST_PATH)).toEqual(['android.permission.INTERNET']);
  });

  test('library manifests add only network state and biometric permissions', () => {
    const permissions = Object.keys(dependencies)
      .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(resolveProjectPath(manifestPath)))
      .flatMap(listRequestedPermissions);

    expect(new Set(permissions)).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ]),
    );
  });

  test('the iOS app requests no protected resource', () => {
    expect(readXmlWithoutComments(INFO_PLIST_PATH)).not.toContain('UsageDescription');
  });

  test('the iOS app does not expose its files to other apps', () => {
    expect(readXmlWithoutComments(INFO_PLIST_PATH)).not.toContain('UIFileSharingEnabled');
  });

  test('the iOS app keeps App Transport Security on', () => {
    expect(readXmlWithoutComments(INFO_PLIST_PATH)).toMatch(
      /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
    );
  });
});

describe('Android backup', () => {
  test('is disabled', () => {
    expect(readXmlWithoutComments(APP_MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('follows the data extraction rules', () => {
    expect(readXmlWithoutComments(APP_MANIFEST_PATH)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (sectionName) => {
    const rules = readXmlWithoutComments('android/app/src/main/res/xml/data_extraction_rules.xml');
    const section = new RegExp(`<${sectionName}>.*</${sectionName}>`, 's').exec(rules)?.[0];

    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(section).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });
});

test.each([
  ['13 and later', 'setRecentsScreenshotEnabled(false)'],
  ['12 and earlier', 'addFlags(WindowManager.LayoutParams.FLAG_SECURE)'],
])('MainActivity disables the app switcher preview on Android %s', (_versions, expectedCall) => {
  expect(readProjectFile('android/app/src/main/java/app/ebba/MainActivity.kt')).toContain(
    expectedCall,
  );
});

test('the installed PDF library does not log the report HTML', () => {
  const source = readProjectFile(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
  );

  expect(source).not.toMatch(/Log\.\w+\(.*\$\{?(options|htmlString)/);
});

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Ebba.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('%s has the version of app.json', (projectPath, versionPattern) => {
  const matches = [...readProjectFile(projectPath).matchAll(versionPattern)];

  expect(new Set(matches.map((match) => match[1]))).toEqual(new Set([version]));
});
