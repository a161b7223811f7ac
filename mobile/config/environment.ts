import Constants from 'expo-constants';
import { z } from 'zod';

/** The `extra` object of app.config.ts. */
const extraSchema = z.object({
  bugsnag: z.object({ apiKey: z.string().optional() }).optional(),
  hasGoogleMapsKey: z.object({ ios: z.boolean(), android: z.boolean() }),
});

export interface Environment extends z.infer<typeof extraSchema> {
  apiUrl: string;
  appVersion: string;
}

/** Returns the settings that were fixed when the app was built. */
export function readEnvironment(): Environment {
  const apiUrl = z
    .url({
      protocol: __DEV__ ? /^https?$/ : /^https$/,
      error: 'EXPO_PUBLIC_API_URL must be a URL, with HTTPS in a production build',
    })
    .parse(process.env.EXPO_PUBLIC_API_URL);
  return {
    ...extraSchema.parse(Constants.expoConfig?.extra),
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appVersion: z.string().parse(Constants.expoConfig?.version),
  };
}
