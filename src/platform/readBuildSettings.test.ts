import { readBuildSettings } from './readBuildSettings';

jest.mock('expo-constants', () => ({
  // The build embeds the config as JSON, which drops undefined values.
  get expoConfig() {
    let config;
    jest.isolateModules(() => {
      config = require('../../app.config').default;
    });
    return JSON.parse(JSON.stringify(config));
  },
}));

test('has default product ids', () => {
  jest.replaceProperty(process, 'env', {});

  expect(readBuildSettings().productIds).toEqual([
    'caregiver_wellbeing_monthly',
    'caregiver_wellbeing_yearly',
  ]);
});

test('returns null for a URL that is unset or empty', () => {
  jest.replaceProperty(process, 'env', { TERMS_URL: '' });

  expect(readBuildSettings().appInfo).toMatchObject({ termsUrl: null, privacyPolicyUrl: null });
});

test('returns the values of the build environment', () => {
  jest.replaceProperty(process, 'env', {
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
    MONTHLY_PRODUCT_ID: 'monthly',
    YEARLY_PRODUCT_ID: 'yearly',
  });

  expect(readBuildSettings()).toMatchObject({
    appInfo: {
      termsUrl: 'https://example.com/terms',
      privacyPolicyUrl: 'https://example.com/privacy',
    },
    productIds: ['monthly', 'yearly'],
  });
});
