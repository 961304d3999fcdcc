import { z } from 'zod';

export interface ShareConfig {
  /** Without a trailing slash. */
  baseUrl: string;
  appleTeamId: string;
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidFingerprints: string[];
  storeLinks: { name: string; url: string }[];
}

const urlSchema = z.url({ protocol: /^https?$/ });
const optionalUrlSchema = urlSchema.or(z.literal('')).default('');

const environmentSchema = z.object({
  SHARE_BASE_URL: urlSchema,
  APPLE_TEAM_ID: z.string().default(''),
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().default(''),
  APP_STORE_URL: optionalUrlSchema,
  PLAY_STORE_URL: optionalUrlSchema,
});

/** Call this per request: the environment is not set while the CLI discovers the functions. */
export function readShareConfig(environment: object = process.env): ShareConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid share settings: ${z.prettifyError(result.error)}`);

  const settings = result.data;
  return {
    baseUrl: settings.SHARE_BASE_URL.replace(/\/$/, ''),
    appleTeamId: settings.APPLE_TEAM_ID,
    androidFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS.split(/[,\s]+/).filter(Boolean),
    storeLinks: [
      { name: 'App Store', url: settings.APP_STORE_URL },
      { name: 'Google Play', url: settings.PLAY_STORE_URL },
    ].filter(({ url }) => url !== ''),
  };
}

export function getLinkUrl({ baseUrl }: ShareConfig, slug: string): string {
  return `${baseUrl}/s/${slug}`;
}
