import { Platform } from 'react-native';
import * as z from 'zod';

const requiredSchema = z.string().min(1);

const settingsSchema = z.object({
  apiUrl: z.url().transform((url) => url.replace(/\/$/, '')),
  operator: z.object({ name: requiredSchema, email: requiredSchema }),
  sentryDsn: requiredSchema,
  google: z.object({ webClientId: requiredSchema, iosClientId: requiredSchema }),
  revenueCatKey: requiredSchema,
  bannerUnitId: requiredSchema,
});

/** Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_NAME`. */
export function readPhoneSettings() {
  const isIos = Platform.OS === 'ios';
  return settingsSchema.parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    operator: {
      name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
      email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
    },
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    google: {
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    revenueCatKey: isIos
      ? process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY
      : process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY,
    bannerUnitId: isIos
      ? process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID
      : process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
  });
}
