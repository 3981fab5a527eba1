import type { AxiosError, AxiosInstance, InternalAxiosRequestConfig } from 'axios';
import type { Tokens } from './generated';
import { toTransportError } from './transport';

/** The requests of one sign-in. Each session has its own axios instance, so none can use another user's token. */
export interface HttpSession {
  transport: AxiosInstance;
  getTokens(): Tokens;
  /** Concurrent calls share one request. */
  refreshTokens(): Promise<void>;
}

interface HttpSessionOptions {
  tokens: Tokens;
  createTransport(): AxiosInstance;
  onTokensRefreshed(tokens: Tokens): Promise<void>;
  onRefreshRefused(): void;
}

export function createHttpSession(options: HttpSessionOptions): HttpSession {
  const transport = options.createTransport();
  // Has no interceptors of this session, so that a refresh or a retry cannot start another refresh.
  const plainTransport = options.createTransport();
  let { tokens } = options;
  let pendingRefresh: Promise<void> | undefined;

  async function requestTokens(): Promise<void> {
    try {
      tokens = (await plainTransport.post<Tokens>('/auth/refresh', { refreshToken: tokens.refreshToken })).data;
    } catch (error) {
      if (toTransportError(error).status === 401) options.onRefreshRefused();
      throw error;
    }
    await options.onTokensRefreshed(tokens);
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestTokens().finally(() => (pendingRefresh = undefined));
    return pendingRefresh;
  }

  function authorizeRequest(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    request.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return request;
  }

  transport.interceptors.request.use(authorizeRequest);
  transport.interceptors.response.use(undefined, async (error: AxiosError) => {
    if (toTransportError(error).status !== 401 || !error.config) throw error;
    // A slow 401 may arrive after another request has already refreshed.
    if (error.config.headers.get('Authorization') === `Bearer ${tokens.accessToken}`) await refreshTokens();
    return plainTransport.request(authorizeRequest(error.config));
  });

  return { transport, getTokens: () => tokens, refreshTokens };
}
