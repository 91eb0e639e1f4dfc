import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { introspectNativeConfig, runExpoCommand } from './support/expo-cli';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** Lists the Gradle projects of the Expo modules and React Native libraries that are linked. */
function listLibraryDirectories(): string[] {
  const { modules } = runExpoCommand('autolinking', ['resolve', '--platform', 'android']);
  const { dependencies } = runExpoCommand('autolinking', [
    'react-native-config',
    '--platform',
    'android',
  ]);
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects.map((project) => project.sourceDir);
}

function readLibraryManifests(): Promise<Manifest[]> {
  const manifestPaths = listLibraryDirectories()
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Applies the manifest merger's rule: the union of all entries, less those marked for removal. */
function mergePermissions(manifests: Manifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $: attributes }) => attributes['android:name']));
  for (const { $: attributes } of entries) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }
  return [...names].sort();
}

test('the merged manifest holds the permissions that the app uses, and no other', async () => {
  const manifests = [introspectNativeConfig().android.manifest, ...(await readLibraryManifests())];

  expect(mergePermissions(manifests)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});
