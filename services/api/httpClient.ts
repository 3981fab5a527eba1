import type { AxiosRequestConfig } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { SECOND_MS } from '@domain/time';
import type { KeyValueStorage } from '../device/types';
import type { ApiError } from './errors';
import type { Tokens } from './generated';
import { createHttpSession, type HttpSession } from './httpSession';
import { createTransport, toTransportError } from './transport';

const TOKEN_STORAGE_KEY = 'kshetra.tokens';
const EXPIRY_MARGIN_MS = 10 * SECOND_MS;

export interface HttpClientOptions {
  baseUrl: string;
  secureStorage: KeyValueStorage;
  getServerTime(): number;
  onServerTime(serverTimeMs: number): void;
  onSessionExpired(): void;
}

/** Sends requests as the current session, and keeps that session's tokens in secure storage. */
export class HttpClient {
  private session: HttpSession | undefined;
  private pendingTokenReplacement: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: HttpClientOptions) {}

  /** Rejects with an `ApiError`. A response that arrives after its session ended is discarded. */
  async request<Data>(request: AxiosRequestConfig): Promise<Data> {
    const { session } = this;
    const transport = session?.transport ?? createTransport(this.options.baseUrl, this.options.onServerTime);
    const result = await transport.request<Data>(request).then(
      ({ data }) => ({ data }),
      (error: unknown) => ({ error: toTransportError(error) }),
    );
    if (session !== this.session) throw { code: 'SESSION_ENDED' } satisfies ApiError;
    if ('error' in result) throw result.error;
    return result.data;
  }

  getAccountId(): string | undefined {
    return this.session && jwtDecode(this.session.getTokens().accessToken).sub;
  }

  /** Returns an unexpired token for a request that bypasses axios, such as a socket or an image. */
  async getAccessToken(): Promise<string> {
    const { session } = this;
    if (!session) throw { code: 'SESSION_ENDED' } satisfies ApiError;
    const { exp = 0 } = jwtDecode(session.getTokens().accessToken);
    if (exp * SECOND_MS - EXPIRY_MARGIN_MS < this.options.getServerTime()) await session.refreshTokens();
    return session.getTokens().accessToken;
  }

  async restoreSession(): Promise<void> {
    // Android loses its keystore in some system updates. Signing in again is the only remedy.
    const storedTokens = await this.options.secureStorage.getItem(TOKEN_STORAGE_KEY).catch(() => null);
    if (storedTokens) this.session = this.createSession(JSON.parse(storedTokens));
  }

  /** Starts a session with the tokens that `requestTokens` yields: a sign-in or a password change. */
  async startSession(requestTokens: () => Promise<Tokens>): Promise<void> {
    const replacement = requestTokens().then((tokens) => {
      this.session = this.createSession(tokens);
      return this.storeTokens(tokens);
    });
    this.pendingTokenReplacement = replacement.catch(() => undefined);
    await replacement;
  }

  /** Works offline. The server is told when it can be reached. */
  async endSession(): Promise<void> {
    this.session?.transport.post('/auth/logout').catch(() => undefined);
    this.session = undefined;
    await this.options.secureStorage.removeItem(TOKEN_STORAGE_KEY);
  }

  /** After a failed write the session still works, and the user signs in again after the next restart. */
  private storeTokens(tokens: Tokens): Promise<void> {
    return this.options.secureStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)).catch(() => undefined);
  }

  private createSession(tokens: Tokens): HttpSession {
    const session: HttpSession = createHttpSession({
      tokens,
      createTransport: () => createTransport(this.options.baseUrl, this.options.onServerTime),
      onTokensRefreshed: async (newTokens) => {
        if (session === this.session) await this.storeTokens(newTokens);
      },
      // A password change revokes the old tokens before its response arrives, which must not sign the user out.
      onRefreshRefused: () => {
        void this.pendingTokenReplacement.then(() => session === this.session && this.options.onSessionExpired());
      },
    });
    return session;
  }
}
