import { createPrivateKey } from 'node:crypto';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const listSchema = z.string().transform((text) => text.split(',').map((entry) => entry.trim()));

const serverSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or a CIDR range')))
    .default(['127.0.0.1', '::1']),
  SIGN_IN_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  STORAGE_DIRECTORY: z.string(),
  TOKEN_ENCRYPTION_KEY: z
    .string()
    .regex(/^[\da-f]{64}$/i, 'Expected 64 hexadecimal digits')
    .transform((text) => Buffer.from(text, 'hex')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM_ADDRESS: z.email(),
  EMAIL_WEBHOOK_PASSWORD: z.string().min(16).optional(),
  EXPO_PUSH_BASE_URL: z.url().default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  OSRM_URL: z.url().optional(),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[^{}/]+\/.*\{z\}/)
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  MAP_ATTRIBUTION: z
    .string()
    .default('© <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> contributors'),
  APPLE_JWKS_URL: z.url().default('https://appleid.apple.com/auth/keys'),
  APPLE_BUNDLE_ID: z.string(),
  GOOGLE_JWKS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  GOOGLE_CLIENT_IDS: listSchema,
});

const stripeSchema = z.object({
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_(live|test)_/),
  STRIPE_CONNECT_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
  STRIPE_BASE_URL: z.url().default('https://api.stripe.com'),
  STRIPE_CHECKOUT_ORIGIN: z.url().default('https://checkout.stripe.com'),
});

const subscriptionSchema = z.object({
  STRIPE_PRICE_ID: z.string(),
  STRIPE_BILLING_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
});

const appleKeySchema = z.object({
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z.string().transform((pem, context) => {
    try {
      return createPrivateKey(pem.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('Expected the PEM text of a .p8 file');
      return z.NEVER;
    }
  }),
  APPLE_BASE_URL: z.url().default('https://appleid.apple.com'),
});

const xeroSchema = z.object({
  XERO_CLIENT_ID: z.string(),
  XERO_CLIENT_SECRET: z.string(),
  XERO_LOGIN_URL: z.url().default('https://login.xero.com'),
  XERO_IDENTITY_URL: z.url().default('https://identity.xero.com'),
  XERO_API_URL: z.url().default('https://api.xero.com'),
});

const twilioSchema = z.object({
  TWILIO_ACCOUNT_SID: z.string(),
  TWILIO_AUTH_TOKEN: z.string(),
  TWILIO_FROM_NUMBER: z.e164(),
  TWILIO_BASE_URL: z.url().default('https://api.twilio.com'),
});

export interface Configuration extends z.infer<typeof serverSchema> {
  stripe: z.infer<typeof stripeSchema> | null;
  subscription: z.infer<typeof subscriptionSchema> | null;
  appleKey: z.infer<typeof appleKeySchema> | null;
  twilio: z.infer<typeof twilioSchema> | null;
  xero: z.infer<typeof xeroSchema> | null;
}

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = pickBy(environment, Boolean);
  const subscription = parseOptionalGroup(subscriptionSchema, variables);
  return {
    ...parseVariables(serverSchema, variables),
    stripe: subscription ? parseVariables(stripeSchema, variables) : parseOptionalGroup(stripeSchema, variables),
    subscription,
    appleKey: parseOptionalGroup(appleKeySchema, variables),
    twilio: parseOptionalGroup(twilioSchema, variables),
    xero: parseOptionalGroup(xeroSchema, variables),
  };
}

/** Returns null if none of the group's variables is set. Setting only some of them is an error. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some((name) => name in variables);
  return isConfigured ? parseVariables(schema, variables) : null;
}

function parseVariables<Schema extends z.ZodObject>(schema: Schema, variables: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(variables, { error: ({ input }) => (input === undefined ? 'Not set' : undefined) });
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
