import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';

const MISSING_SETTING_MESSAGE = 'Missing setting; see apps/mobile/.env.example';
const settingsSchema = z.record(
  z.string(),
  z.string(MISSING_SETTING_MESSAGE).trim().min(1, MISSING_SETTING_MESSAGE),
);

/** Throws an error that names each missing setting. */
export function readFirebaseOptions(): FirebaseOptions {
  // Expo inlines a setting only where its full name is written out.
  const { data: settings, error } = settingsSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  if (error) throw new Error(z.prettifyError(error));

  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
