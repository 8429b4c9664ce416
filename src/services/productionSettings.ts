import * as z from 'zod';

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_WEBSITE_URL: z.url({ protocol: /^https?$/ }),
});

/** Throws an error that names each missing or invalid variable of `environment`. */
export function parseProductionSettings(environment: Record<string, string | undefined>) {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const names = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`Missing or invalid environment variables: ${names}. See docs/deployment.md.`);
  }
  return {
    firebaseOptions: {
      apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: result.data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    websiteUrl: result.data.EXPO_PUBLIC_WEBSITE_URL.replace(/\/+$/, ''),
  };
}
