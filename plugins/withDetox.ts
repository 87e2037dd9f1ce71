import {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { withAndroidSourceFile } from './withAndroidSourceFile';

const GRADLE_CONFIGURATION = `
// Detox
repositories {
    maven { url "$rootDir/../node_modules/detox/Detox-android" }
}
android.testBuildType = System.getProperty('testBuildType', 'debug')
android.defaultConfig.testInstrumentationRunner = 'androidx.test.runner.AndroidJUnitRunner'
dependencies {
    androidTestImplementation 'com.wix:detox:+'
}
`;

/** 10.0.2.2 is the emulator's address for the host, where the Detox server listens. */
const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">10.0.2.2</domain>
    <domain includeSubdomains="false">localhost</domain>
  </domain-config>
</network-security-config>
`;

function createTestClass(packageName: string): string {
  return `package ${packageName};

import androidx.test.ext.junit.runners.AndroidJUnit4;
import androidx.test.rule.ActivityTestRule;
import com.wix.detox.Detox;
import org.junit.Rule;
import org.junit.Test;
import org.junit.runner.RunWith;

@RunWith(AndroidJUnit4.class)
public class DetoxTest {
  @Rule
  public ActivityTestRule<MainActivity> activityRule =
      new ActivityTestRule<>(MainActivity.class, false, false);

  @Test
  public void runDetoxTests() {
    Detox.runTests(activityRule);
  }
}
`;
}

/** Adds Detox's Android test harness. On iOS, Detox injects its framework at launch. */
const withDetox: ConfigPlugin = (config) => {
  const packageName = config.android?.package;
  if (!packageName) throw new Error('android.package is required to generate DetoxTest.java');

  config = withAndroidSourceFile(config, {
    path: `androidTest/java/${packageName.replaceAll('.', '/')}/DetoxTest.java`,
    contents: createTestClass(packageName),
  });
  config = withAndroidSourceFile(config, {
    path: 'main/res/xml/network_security_config.xml',
    contents: NETWORK_SECURITY_CONFIG,
  });
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return modConfig;
  });
  return withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(GRADLE_CONFIGURATION)) {
      modConfig.modResults.contents += GRADLE_CONFIGURATION;
    }
    return modConfig;
  });
};

export default withDetox;
