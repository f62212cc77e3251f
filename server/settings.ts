import { z } from 'zod';

const commaSeparated = (item: z.ZodType<string, string>): z.ZodType<string[], string | undefined> =>
  z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

const wholeNumber = (error: string): z.ZodCoercedNumber =>
  z.coerce.number({ error }).int({ error }).min(0);

const limit = wholeNumber('must be a whole number, or 0 for no limit');

const origin = z
  .url({ protocol: /^https?$/, error: 'must list origins, such as https://app.example.com' })
  .transform((url) => new URL(url).origin);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
});

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string("must be set to PostgreSQL's address, such as postgres://user@localhost/sweephand")
      .regex(/^postgres(ql)?:\/\//),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber('must be a number from 0 to 65535').max(65535).default(8787),
    MAX_KEYS: limit.default(25),
    MAX_KEY_MB: limit.default(300),
    RATE_LIMIT_PER_MINUTE: limit.default(600),
    CORS_ORIGINS: commaSeparated(origin),
    TRUSTED_PROXIES: commaSeparated(proxy),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    maxKeys: env.MAX_KEYS,
    maxKeyMb: env.MAX_KEY_MB,
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    corsOrigins: env.CORS_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
  }));

type ServerSettings = z.output<typeof settingsSchema>;

/** Throws one line that names each wrong setting, and never its value. A blank one is unset. */
export function readSettings(env: Record<string, string | undefined>): ServerSettings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const faults = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error([...new Set(faults)].join('; '));
}
