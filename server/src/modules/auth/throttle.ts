import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';
import { MINUTE_MS, SECOND_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILURES_PER_LOGIN = 10;
// The staff of an office share one address.
const MAX_FAILURES_PER_ADDRESS = 300;

export interface PasswordThrottle {
  /** Runs `checkPassword` unless a limit is reached. Only a false result counts towards the limits. */
  runAttempt(login: string, address: string, checkPassword: () => Promise<boolean>): Promise<boolean>;
  stop(): void;
}

export function createPasswordThrottle(): PasswordThrottle {
  const store = new MemoryStore();
  store.init({ windowMs: WINDOW_MS } as Options);

  async function countAttempt(key: string, limit: number): Promise<Date | undefined> {
    const { totalHits, resetTime } = await store.increment(key);
    return totalHits > limit ? resetTime : undefined;
  }

  return {
    async runAttempt(login, address, checkPassword) {
      const addressKey = ipKeyGenerator(address);
      const loginKey = `${addressKey} ${login}`;
      // The attempt is counted before the check, so that parallel guesses cannot pass the limit together.
      const loginResetTime = await countAttempt(loginKey, MAX_FAILURES_PER_LOGIN);
      const addressResetTime = await countAttempt(addressKey, MAX_FAILURES_PER_ADDRESS);
      const resetTime = loginResetTime ?? addressResetTime;
      if (!resetTime && !(await checkPassword())) return false;

      await Promise.all([store.decrement(loginKey), store.decrement(addressKey)]);
      if (!resetTime) return true;
      const retryAfterSeconds = Math.ceil((resetTime.getTime() - Date.now()) / SECOND_MS);
      throw new ProblemError('TOO_MANY_REQUESTS', `Too many wrong passwords. Retry in ${retryAfterSeconds} s.`, {
        parameters: { retryAfterSeconds },
      });
    },
    stop: () => store.shutdown(),
  };
}
