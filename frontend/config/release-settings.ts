import { z } from 'zod';

const API_URL_HELP =
  "API_URL must be the server's https address, such as https://api.example.com. Phones refuse plain http.";
const MAPS_KEY_HELP =
  'ANDROID_MAPS_KEY must be a Google key with the Maps SDK for Android enabled. The map crashes without one.';
const SENTRY_DSN_HELP = "SENTRY_DSN must be a Sentry project's DSN, or be left out.";

const Environment = z.object({
  API_URL: z.url({ protocol: /^https$/, error: API_URL_HELP }),
  ANDROID_MAPS_KEY: z.string(MAPS_KEY_HELP).trim().min(1, MAPS_KEY_HELP),
  SENTRY_DSN: z.preprocess((dsn) => dsn || undefined, z.url(SENTRY_DSN_HELP).optional()),
});

interface ReleaseSettings {
  apiUrl: string;
  androidMapsKey: string;
  sentryDsn: string | undefined;
}

export function readReleaseSettings(env: NodeJS.ProcessEnv): ReleaseSettings {
  const { data, error } = Environment.safeParse(env);
  if (error) {
    const problems = error.issues.map(({ message }) => `- ${message}`).join('\n');
    throw new Error(
      `A release build needs these in its environment (see docs/phones.md):\n${problems}\n`,
    );
  }
  return {
    apiUrl: data.API_URL.replace(/\/+$/, ''),
    androidMapsKey: data.ANDROID_MAPS_KEY,
    sentryDsn: data.SENTRY_DSN,
  };
}
