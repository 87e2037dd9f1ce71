import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findNativeConfigViolations } from './nativeConfigRules';
import { reportViolations } from './reportViolations';
import { runExpoBinary } from './runExpoBinary';

interface LinkedPackage {
  name: string;
  directory: string;
}

/** Expo modules, local ones included, and React Native libraries for both platforms. */
function listLinkedPackages(): LinkedPackage[] {
  return ['ios', 'android'].flatMap((platform) => {
    const options = ['--platform', platform, '--json'];
    const expoModules: Record<string, { path: string }> = JSON.parse(
      runExpoBinary('autolinking', ['search', ...options]),
    );
    const libraries: Record<string, { root: string }> = JSON.parse(
      runExpoBinary('autolinking', ['react-native-config', ...options]),
    ).dependencies;
    return [
      ...Object.entries(expoModules).map(([name, { path }]) => ({ name, directory: path })),
      ...Object.entries(libraries).map(([name, { root }]) => ({ name, directory: root })),
    ];
  });
}

async function readPermissions({ directory }: LinkedPackage): Promise<string[]> {
  const manifestPath = join(directory, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => attributes['android:name']);
}

async function checkNativeConfig(): Promise<void> {
  const linkedPackages = listLinkedPackages();
  const violations = findNativeConfigViolations({
    config: JSON.parse(runExpoBinary('cli', ['config', '--type', 'introspect', '--json'])),
    libraryPermissions: (await Promise.all(linkedPackages.map(readPermissions))).flat(),
    linkedPackageNames: [...new Set(linkedPackages.map(({ name }) => name))],
  });
  reportViolations('Native config', violations);
}

void checkNativeConfig();
