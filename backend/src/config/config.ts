import path from 'node:path';
import { phoneSchema, rulesSchema, upiIdSchema, type Rules } from '@humraah/contract';
import { z } from 'zod';
import { rateLimitsSchema, type RateLimits } from './rate-limits';
import { jsonSetting, readSettings, type Environment } from './read-settings';
import { timeLimitsSchema, type TimeLimits } from './time-limits';

export interface Config {
  port: number;
  databaseUrl: string;
  /** The most connections that this server opens. One of them listens for other servers' events. */
  databasePoolSize: number;
  mapDir: string;
  /** The address at which browsers reach this server. Share links start with it. */
  publicUrl: string;
  /**
   * The secret key for hashing sign-in codes, which are too short to be safe under a plain hash.
   */
  codeSecret: string;
  /** How many proxies stand in front of the server. */
  proxyHops: number;
  logLevel: string;
  /** The address that Prometheus scrapes. Metrics are not served unless a port is set. */
  metrics: { host: string; port?: number };
  notificationRetentionDays: number;
  pingRetentionDays: number;
  support: { phone: string; email: string };
  /** Each safety alert is texted to this mobile number. Without one, it is texted to the staff. */
  onCallPhone?: string;
  operatorUpiId: string;
  operatorName: string;
  operatorAddress?: string;
  grievance: { name: string | null; email: string };
  /** This folder holds the templates of the privacy, terms and account-deletion pages. */
  legalPagesDir: string;
  rules: Rules;
  rateLimits: RateLimits;
  timeLimits: TimeLimits;
}

export const databaseSettings = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

export const mapSettings = databaseSettings.extend({ MAP_DIR: z.string().default('.maps/live') });

const port = z.coerce.number().int().min(0).max(65_535);

export const serverSettings = mapSettings.extend({
  PORT: port.default(4000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  CODE_SECRET: z.string().min(32),
  // It has no default, because a wrong one gives everyone behind the proxy one allowance.
  PROXY_HOPS: z.coerce.number().int().min(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  NOTIFICATION_RETENTION_DAYS: z.coerce.number().int().min(7).default(90),
  PING_RETENTION_DAYS: z.coerce.number().int().min(7).default(90),
  SUPPORT_PHONE: z.string().min(3),
  SUPPORT_EMAIL: z.email(),
  ON_CALL_PHONE: phoneSchema.optional(),
  OPERATOR_UPI_ID: upiIdSchema,
  OPERATOR_NAME: z.string().default('Humraah'),
  OPERATOR_ADDRESS: z.string().optional(),
  GRIEVANCE_OFFICER: z.string().optional(),
  GRIEVANCE_EMAIL: z.email().optional(),
  LEGAL_PAGES_DIR: z.string().default(path.join(import.meta.dirname, '../../legal')),
  RULES: jsonSetting(rulesSchema),
  RATE_LIMITS: jsonSetting(rateLimitsSchema),
  TIME_LIMITS: jsonSetting(timeLimitsSchema),
});

export function loadConfig(env: Environment): Config {
  const settings = readSettings(serverSettings, env);
  return {
    port: settings.PORT,
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    mapDir: settings.MAP_DIR,
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ''),
    codeSecret: settings.CODE_SECRET,
    proxyHops: settings.PROXY_HOPS,
    logLevel: settings.LOG_LEVEL,
    metrics: { host: settings.METRICS_HOST, port: settings.METRICS_PORT },
    notificationRetentionDays: settings.NOTIFICATION_RETENTION_DAYS,
    pingRetentionDays: settings.PING_RETENTION_DAYS,
    support: { phone: settings.SUPPORT_PHONE, email: settings.SUPPORT_EMAIL },
    onCallPhone: settings.ON_CALL_PHONE,
    operatorUpiId: settings.OPERATOR_UPI_ID,
    operatorName: settings.OPERATOR_NAME,
    operatorAddress: settings.OPERATOR_ADDRESS,
    grievance: {
      name: settings.GRIEVANCE_OFFICER ?? null,
      email: settings.GRIEVANCE_EMAIL ?? settings.SUPPORT_EMAIL,
    },
    legalPagesDir: settings.LEGAL_PAGES_DIR,
    rules: settings.RULES,
    rateLimits: settings.RATE_LIMITS,
    timeLimits: settings.TIME_LIMITS,
  };
}
