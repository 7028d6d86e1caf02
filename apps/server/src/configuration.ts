import { z } from 'zod';

const requiredText = z.string().min(1);

const environmentSchema = z.object({
  DATABASE_URL: z.url(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  HOST: requiredText.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  STORAGE_DIRECTORY: requiredText,
  TOKEN_ENCRYPTION_KEY: z
    .hex()
    .length(64)
    .transform((text) => Buffer.from(text, 'hex')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM_ADDRESS: z.email(),
  EMAIL_WEBHOOK_PASSWORD: z.string().min(16),
  STRIPE_BASE_URL: z.url().default('https://api.stripe.com'),
  STRIPE_CHECKOUT_ORIGIN: z.url().default('https://checkout.stripe.com'),
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_(live|test)_/),
  STRIPE_CONNECT_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
  TWILIO_BASE_URL: z.url().default('https://api.twilio.com'),
  TWILIO_ACCOUNT_SID: requiredText,
  TWILIO_AUTH_TOKEN: requiredText,
  TWILIO_FROM_NUMBER: z.e164(),
  EXPO_PUSH_BASE_URL: z.url().default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  OSRM_URL: z.url().optional(),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[^{}/]+\/.*\{z\}/)
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  MAP_ATTRIBUTION: requiredText.default(
    '© <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> contributors',
  ),
  APPLE_JWKS_URL: z.url().default('https://appleid.apple.com/auth/keys'),
  APPLE_BUNDLE_ID: requiredText,
  GOOGLE_JWKS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  GOOGLE_CLIENT_IDS: requiredText.transform((text) => text.split(',').map((clientId) => clientId.trim())),
});

export type Configuration = z.infer<typeof environmentSchema>;

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
