import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './database/database.ts';
import type { LiveHub } from './live/hub.ts';
import type { AccessTokens } from './modules/auth/access-tokens.ts';
import type { Permission } from './modules/auth/permissions.ts';
import type { PasswordThrottle } from './modules/auth/throttle.ts';
import type { OcrQueue } from './modules/ocr/queue.ts';
import type { ReportProcess } from './reports/report-process.ts';

/** Returns the current time in epoch milliseconds. */
export type Clock = () => number;

export interface Services {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  accessTokens: AccessTokens;
  passwordThrottle: PasswordThrottle;
  live: LiveHub;
  ocrQueue: OcrQueue;
  reports: ReportProcess;
}

/** The signed-in user, as stored when the request arrived. */
export interface Actor {
  id: string;
  fullName: string;
  officeId: string;
  checkpostId: string | null;
  vehicleId: string | null;
  approverId: string | null;
  permissions: Permission[];
  /** True only for an official. */
  hasStatewideScope: boolean;
}

export interface Session {
  id: string;
  accountId: string;
  login: string;
  mustChangePassword: boolean;
  /** Undefined while the account has no profile. */
  user: Actor | undefined;
}

/** One request, job run or command. Jobs and commands have no user. */
export interface OperationContext extends Services {
  /** ISO 8601 instant at which the operation started. */
  now: string;
  user?: Actor;
}

export interface PublicContext extends OperationContext {
  address: string;
}

export interface SessionContext extends PublicContext {
  session: Session;
}

export interface RequestContext extends OperationContext {
  user: Actor;
}

/** What a query in the caller's scope needs. The report process has no more than this. */
export type ReadContext = Pick<RequestContext, 'config' | 'database' | 'now' | 'user'>;

/** Holds either `apiKey` or `user`. */
export interface ApiKeyContext extends PublicContext {
  apiKey?: { id: string; name: string };
}

export function createOperationContext(services: Services): OperationContext {
  return { ...services, now: new Date(services.clock()).toISOString() };
}
