import { randomBytes } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Role } from './permissions.ts';

/** `iat` and `exp` are epoch seconds. `roles` is informational: the server reads roles from the database. */
export interface AccessTokenClaims {
  sub: string;
  sid: string;
  roles: Role[];
  iat: number;
  exp: number;
}

export interface AccessTokens {
  sign(claims: AccessTokenClaims): string;
  /** Checks the signature only. The caller compares `exp` with the injected clock. */
  verify(token: string): AccessTokenClaims | undefined;
}

export function loadSigningKey(dataDirectory: string): Buffer {
  const keyPath = path.join(dataDirectory, 'signing.key');
  // A full disk or a crash during the first start can leave an empty file, which must never become the key.
  if (!statSync(keyPath, { throwIfNoEntry: false })?.size) {
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  }
  return readFileSync(keyPath);
}

export function createAccessTokens(key: Buffer): AccessTokens {
  const verifySignature = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true, cache: 10_000 });
  return {
    sign: createSigner({ key, algorithm: 'HS256' }),
    verify(token) {
      try {
        return verifySignature(token) as AccessTokenClaims;
      } catch {
        return undefined;
      }
    },
  };
}
