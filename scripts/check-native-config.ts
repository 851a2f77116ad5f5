// Runs `expo prebuild` on a copy of the production project, and asserts on the permissions and
// entitlements that it writes. Gradle later merges in the manifests of the native libraries.
import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

import { runExpo } from './run-expo';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const SAMPLE_SETTINGS = {
  APPLICATION_ID: 'com.example.fengshui',
  ADMOB_IOS_APP_ID: 'ca-app-pub-0~1',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-0~2',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'sample.apps.googleusercontent.com',
};

interface AndroidManifest {
  'uses-permission': { name: string; node?: string }[];
  application: { allowBackup: string; 'meta-data': { name: string; value?: string }[] };
}

async function checkIosProject(appDirectory: string): Promise<void> {
  const readPlist = async (fileName: string) =>
    plist.parse(await readFile(path.join(appDirectory, fileName), 'utf8')) as plist.PlistObject;

  const info = await readPlist('Info.plist');
  const reasonKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasonKeys.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSUserTrackingUsageDescription',
  ]);
  // The plugins' default reasons all read "Allow $(PRODUCT_NAME) to ...".
  for (const key of reasonKeys) assert.doesNotMatch(info[key] as string, /PRODUCT_NAME/);
  assert.equal(info.UIBackgroundModes, undefined);
  assert.equal(info.GADDelayAppMeasurementInit, true);
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"com\.googleusercontent\.apps\.sample"/);

  const entitlements = await readPlist('FengShuiFortune.entitlements');
  assert.deepEqual(Object.keys(entitlements), ['com.apple.developer.applesignin']);
}

async function checkAndroidManifest(manifestPath: string): Promise<void> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const { manifest } = parser.parse(await readFile(manifestPath)) as { manifest: AndroidManifest };

  const permissions = manifest['uses-permission'].filter(({ node }) => node !== 'remove');
  assert.deepEqual(permissions.map(({ name }) => name).sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
  assert.equal(manifest.application.allowBackup, 'false');
  const measurementDelay = manifest.application['meta-data'].find(({ name }) =>
    name.endsWith('DELAY_APP_MEASUREMENT_INIT'),
  );
  assert.equal(measurementDelay?.value, 'true');
}

const workspaceDirectory = await mkdtemp(path.join(tmpdir(), 'fsf-prebuild-'));
try {
  const projectDirectory = path.join(workspaceDirectory, 'mobile');
  await mkdir(projectDirectory);
  for (const fileName of ['package.json', 'app.config.js']) {
    const source = path.join(ROOT_DIRECTORY, 'production/mobile', fileName);
    await cp(source, path.join(projectDirectory, fileName));
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(workspaceDirectory, 'node_modules'),
  );

  await runExpo(projectDirectory, ['prebuild', '--no-install'], SAMPLE_SETTINGS);

  await checkIosProject(path.join(projectDirectory, 'ios/FengShuiFortune'));
  await checkAndroidManifest(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  assert.match(
    await readFile(
      path.join(projectDirectory, 'android/app/src/main/res/values/strings.xml'),
      'utf8',
    ),
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
  console.log('The native projects declare exactly the expected permissions.');
} finally {
  await rm(workspaceDirectory, { recursive: true, force: true });
}
