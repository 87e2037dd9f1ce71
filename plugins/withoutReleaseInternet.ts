import { createRunOncePlugin, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidSourceFile } from './withAndroidSourceFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes the INTERNET permission from release builds only, since a debug build loads its bundle
 * from Metro. Billing goes through the Play Store app's process.
 */
const withoutReleaseInternet: ConfigPlugin = (config) =>
  withAndroidSourceFile(config, {
    path: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });

// The name appears in the config's plugin history, where scripts/checks looks for it.
export default createRunOncePlugin(withoutReleaseInternet, 'without-release-internet');
