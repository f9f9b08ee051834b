import Constants from 'expo-constants';
import { z } from 'zod';

const firebaseSettingsSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  functionsUrl: z.string().startsWith('https://'),
});

export type FirebaseSettings = z.infer<typeof firebaseSettingsSchema>;

export function readFirebaseSettings(): FirebaseSettings {
  return firebaseSettingsSchema.parse(Constants.expoConfig?.extra?.firebase);
}
