import Constants from 'expo-constants';
import * as v from 'valibot';
import type { AppInfo } from '@/services/Services';

const appConfigSchema = v.object({
  version: v.string(),
  extra: v.object({
    termsUrl: v.optional(v.string()),
    privacyPolicyUrl: v.optional(v.string()),
    monthlyProductId: v.string(),
    yearlyProductId: v.string(),
  }),
});

interface BuildSettings {
  appInfo: AppInfo;
  productIds: string[];
}

/** Reads the values that app.config.ts embedded in the build. */
export function readBuildSettings(): BuildSettings {
  const { version, extra } = v.parse(appConfigSchema, Constants.expoConfig);
  return {
    appInfo: {
      version,
      termsUrl: extra.termsUrl ?? null,
      privacyPolicyUrl: extra.privacyPolicyUrl ?? null,
    },
    productIds: [extra.monthlyProductId, extra.yearlyProductId],
  };
}
