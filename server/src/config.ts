import { z } from 'zod';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((url) => url.replace(/\/+$/, ''));

const mailboxSchema = z
  .string()
  .regex(/^([^\s@<>]+@[^\s@<>]+|.*<[^\s@<>]+@[^\s@<>]+>)$/, 'must be an email address');

const positiveIntegerSchema = z.coerce.number().int().positive();

const commaSeparatedSchema = z.string().transform((list) => list.split(/\s*,\s*/));

const AI_CONNECTION_VARIABLES = ['AI_BASE_URL', 'AI_API_KEY'] as const;
const AI_MODEL_VARIABLES = ['AI_TEXT_MODEL', 'AI_VISION_MODEL', 'AI_TRANSCRIPTION_MODEL'] as const;

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
    HOST: z
      .union([z.hostname(), z.ipv6()], 'must be a host name or IP address')
      .default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrlSchema,
    AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'must be an smtp:// or smtps:// URL',
      })
      .refine((url) => !/%(?![0-9a-f]{2})/i.test(url), 'must write % as %25'),
    MAIL_FROM: mailboxSchema,
    REPORT_EMAIL: mailboxSchema.optional(),
    TRUSTED_PROXIES: commaSeparatedSchema
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
            'must list addresses or CIDR ranges',
          ),
        ),
      )
      .optional(),
    CORS_ORIGINS: commaSeparatedSchema.optional(),
    SIGN_IN_IP_HOURLY_LIMIT: positiveIntegerSchema.default(1_000),
    SEARCH_IP_MINUTE_LIMIT: positiveIntegerSchema.default(600),
    // No level below info: libraries log request headers at those levels.
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    WIKI_BASE_URL: httpUrlSchema.optional(),
    AI_BASE_URL: httpUrlSchema.optional(),
    AI_API_KEY: z.string().optional(),
    AI_TEXT_MODEL: z.string().optional(),
    AI_VISION_MODEL: z.string().optional(),
    AI_TRANSCRIPTION_MODEL: z.string().optional(),
    AI_PROVIDER_NAME: z.string().optional(),
    AI_DAILY_QUOTA: positiveIntegerSchema.default(30),
    AI_MAX_OUTPUT_TOKENS: positiveIntegerSchema.default(8_192),
    AI_MAX_TOKENS_PARAMETER: z
      .enum(['max_completion_tokens', 'max_tokens'])
      .default('max_completion_tokens'),
    AI_OMIT_STORE_PARAMETER: z.stringbool().default(false),
  })
  .superRefine((config, context) => {
    if (![...AI_CONNECTION_VARIABLES, ...AI_MODEL_VARIABLES].some((name) => config[name])) return;
    for (const name of [...AI_CONNECTION_VARIABLES, 'AI_TEXT_MODEL'] as const) {
      if (!config[name]) context.addIssue({ code: 'custom', path: [name] });
    }
  });

export type Config = z.infer<typeof configSchema>;

/** A start-up failure that the operator can correct. Its message names variables, never values. */
export class ConfigError extends Error {}

/** An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return variables[name] ? `${name}: ${message}` : `${name} is required`;
  });
  throw new ConfigError(lines.join('\n'));
}
