import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListSchema = z
  .string()
  .refine(
    (list) =>
      list.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
    'Expected loopback, or comma-separated IP addresses or CIDR ranges',
  );

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    PUBLIC_URL: httpUrlSchema,
    SECRET_KEY: z.string().min(32),

    MEDIA_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_REGION: z.string().default('us-east-1'),

    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUST_PROXY: proxyListSchema.default('loopback'),
    LOG_LEVEL: z
      .enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'])
      .default('info'),

    PUSH_GATEWAY_URL: httpUrlSchema.optional(),
    APPLICATION_ID: z.string().default('app.bunchline'),

    PRIVACY_POLICY_URL: z.url({ protocol: /^https?$/ }).optional(),
    TERMS_URL: z.url({ protocol: /^https?$/ }).optional(),
    CONTACT_EMAIL: z.email().optional(),

    STRAVA_CLIENT_ID: z.string().optional(),
    STRAVA_CLIENT_SECRET: z.string().optional(),
    STRAVA_LEADERBOARD_ENABLED: z.stringbool({ truthy: ['true'], falsy: ['false'] }).optional(),
    STRAVA_WEBHOOK_VERIFY_TOKEN: z.string().optional(),
    STRAVA_WEBHOOK_SUBSCRIPTION_ID: z.string().optional(),
    STRAVA_API_URL: httpUrlSchema.default('https://www.strava.com/api/v3'),
    STRAVA_OAUTH_URL: httpUrlSchema.default('https://www.strava.com/oauth'),
  })
  .superRefine((config, context) => {
    if ((config.MEDIA_DIRECTORY === undefined) === (config.S3_BUCKET === undefined)) {
      const message = 'Set exactly one of MEDIA_DIRECTORY and S3_BUCKET';
      context.addIssue({ code: 'custom', path: ['MEDIA_DIRECTORY'], message });
    }

    function requireTogether(names: (keyof typeof config)[]): void {
      const presentName = names.find((name) => config[name] !== undefined);
      for (const name of names) {
        if (presentName && config[name] === undefined) {
          context.addIssue({
            code: 'custom',
            path: [name],
            message: `Required with ${presentName}`,
          });
        }
      }
    }
    requireTogether(['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']);
    if (config.STRAVA_CLIENT_ID ?? config.STRAVA_CLIENT_SECRET) {
      requireTogether(['STRAVA_CLIENT_ID', 'STRAVA_CLIENT_SECRET', 'STRAVA_LEADERBOARD_ENABLED']);
    }
  });

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. An empty value counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
