import { resolve } from 'node:path';
import * as z from 'zod';

import { OperatorError } from './errors';

const PORT_PROBLEM = 'must be a whole number from 0 to 65535';
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;

/** A # / or ? in the password ends the host early, and the message would go to a machine named after the user. */
function endsAtItsHost(url: string): boolean {
  const { pathname, search } = new URL(url);
  return !url.includes('#') && pathname.length <= 1 && !search.includes('@');
}

const environmentSchema = z
  .object({
    HOST: z
      .union([z.hostname(), z.ipv6()], 'must be a host name or an IP address, such as 0.0.0.0')
      .default('127.0.0.1'),
    PORT: z
      .string()
      .regex(/^\d+$/, PORT_PROBLEM)
      .transform(Number)
      .pipe(z.int().max(65535, PORT_PROBLEM))
      .default(8080),
    DATA_DIR: z.string().default('data'),
    // This file runs from server/ in a checkout and from dist/ once bundled.
    WEB_DIR: z.string().default(resolve(__dirname, '../dist/web')),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'must look like smtp://user:password@host:587, with the password percent-encoded',
        abort: true,
      })
      .refine(endsAtItsHost, 'must have # as %23, / as %2F and ? as %3F in its user and password')
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(/^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/, 'must be an address, or Name <address>')
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'must look like https://logs.example.com' })
      .regex(/^[^?#]*$/, 'must have no ? or # part')
      .optional(),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).optional(),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, { path: ['MAIL_FROM'], error: 'must be set when SMTP_URL is' })
  .refine((env) => !env.SMTP_URL || env.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'must be set when SMTP_URL is: emailed links start with it, as in https://logs.example.com',
  });

export type Settings = {
  host: string;
  port: number;
  dataDir: string;
  webDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** Without a closing slash. */
  publicUrl?: string;
  logLevel?: (typeof LOG_LEVELS)[number];
};

/** A blank setting counts as unset. Messages never repeat a value, which may hold a password. */
export function readSettings(env: Partial<Record<string, string>>): Settings {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (error) throw new OperatorError(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    webDir: resolve(data.WEB_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    logLevel: data.LOG_LEVEL,
  };
}
