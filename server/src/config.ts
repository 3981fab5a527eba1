import path from 'node:path';
import { z } from 'zod';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

function isProxyList(text: string): boolean {
  return text.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success);
}

const environmentSchema = z.object({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.string().regex(/^\d+$/, 'Expected a port number').transform(Number).pipe(z.int().max(65_535)).default(4000),
  DATA_DIRECTORY: z.string().min(1).default('data'),
  TIME_ZONE: z.string().refine(isTimeZone, 'Expected an IANA time zone such as Asia/Kolkata').default('Asia/Kolkata'),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'Expected loopback, or comma-separated IP addresses or subnets')
    .default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** The layout of a data directory, which a backup shares. */
export interface DataPaths {
  dataDirectory: string;
  databasePath: string;
  photoDirectory: string;
}

export interface Config extends DataPaths {
  host: string;
  port: number;
  timeZone: string;
  trustProxy: string;
  logLevel: string;
}

export function getDataPaths(directory: string): DataPaths {
  const dataDirectory = path.resolve(directory);
  return {
    dataDirectory,
    databasePath: path.join(dataDirectory, 'kshetra.db'),
    photoDirectory: path.join(dataDirectory, 'photos'),
  };
}

export function loadConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return {
    host: result.data.HOST,
    port: result.data.PORT,
    ...getDataPaths(result.data.DATA_DIRECTORY),
    timeZone: result.data.TIME_ZONE,
    trustProxy: result.data.TRUST_PROXY,
    logLevel: result.data.LOG_LEVEL,
  };
}
