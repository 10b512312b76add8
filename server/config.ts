import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import type { TranslatorSettings } from './ingest/write/translator';
import { OperatorError } from './operator-error';

export type Mode = 'sample' | 'live';
export type Role = 'all' | 'api' | 'worker';
export type Environment = Record<string, string | undefined>;

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));
const existingPath = z
  .string()
  .transform((path) => resolve(path))
  .refine(existsSync, 'names no existing file or folder');
const commaList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .default([]);
const OPENFOOTBALL =
  'https://raw.githubusercontent.com/openfootball/football.json/master/{season}/en.1.json';
const PORT_RULE = 'must be a number from 0 to 65535';

const settings = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress.optional(),
  TRUSTED_PROXIES: commaList.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges')),
  ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  ALERT_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .refine(
      (url) => !/^https?:\/\/[^/]*@/.test(url),
      'must hold no name or password before its host',
    )
    .optional(),
  APP_ID: z.string().optional(),
  ANDROID_CERT_SHA256: commaList.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must list fingerprints such as 14:6D:…'),
    ),
  ),

  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SOURCES: existingPath.optional(),
  GLOSSARY_DIR: existingPath.optional(),
  ABUSE_WORDS: existingPath.optional(),
  PAGES_DIR: existingPath.optional(),

  TRANSLATOR_MODEL: z.string().optional(),
  TRANSLATOR_URL: webAddress.refine((url) => url.endsWith('/v1'), 'must end in /v1').optional(),

  FIXTURES_URL: z
    .string()
    .default(OPENFOOTBALL)
    .transform((url) => (url.toLowerCase() === 'none' ? null : url))
    .pipe(webAddress.nullable()),
  API_FOOTBALL_URL: webAddress.optional(),
  API_FOOTBALL_KEY: z.string().optional(),

  KAKAO_AUDIENCES: commaList,
  KAKAO_REST_KEY: z.string().optional(),
  KAKAO_CLIENT_SECRET: z.string().optional(),
  KAKAO_ADMIN_KEY: z.string().optional(),
  KAKAO_AUTH_URL: webAddress.default('https://kauth.kakao.com'),
  KAKAO_API_URL: webAddress.default('https://kapi.kakao.com'),
  GOOGLE_AUDIENCES: commaList,
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_AUTH_URL: webAddress.default('https://accounts.google.com'),
  GOOGLE_API_URL: webAddress.default('https://www.googleapis.com'),
  APPLE_AUDIENCES: commaList,
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_AUTH_URL: webAddress.default('https://appleid.apple.com'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: existingPath.optional(),
});

type Settings = z.infer<typeof settings>;

export interface Config {
  mode: Mode;
  role: Role;
  dataDir: string;
  databaseUrl: string | null;
  translator: TranslatorSettings;
  settings: Settings;
}

function translatorSettings(
  { TRANSLATOR_MODEL: model, TRANSLATOR_URL: url }: Settings,
  dataDir: string,
): TranslatorSettings {
  if (model?.toLowerCase() === 'none') return { kind: 'none' };
  if (url) return { kind: 'server', url, model: model ?? null };
  if (model && !/^https?:\/\//.test(model) && !existsSync(model)) {
    throw new OperatorError('TRANSLATOR_MODEL must be none, or the address or path of a GGUF file');
  }
  return { kind: 'in-process', model: model ?? null, modelsDir: join(dataDir, 'models') };
}

/** An empty setting counts as unset. The error names the setting but never repeats its value. */
export function readConfig(
  mode: Mode,
  role: Role = 'all',
  environment: Environment = process.env,
): Config {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new OperatorError(`Wrong setting. ${faults.join('; ')}`);
  }
  if (role !== 'all' && !data.DATABASE_URL) {
    throw new OperatorError(
      `--role ${role} needs DATABASE_URL: the embedded database has one process`,
    );
  }
  const dataDir = resolve(data.DATA_DIR ?? join('.data', mode));
  return {
    mode,
    role,
    dataDir,
    databaseUrl: data.DATABASE_URL ?? null,
    translator: translatorSettings(data, dataDir),
    settings: data,
  };
}
