import axios, { AxiosError } from 'axios';

interface FakeRequest {
  /** `METHOD /path` */
  line: string;
  /** The login whose token the request carried. */
  userId?: string;
  body: any;
  params: any;
  timeoutMs: number;
}

export interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: object;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export const NO_RESPONSE: FakeResponse = { status: 0 };
export const EMPTY_PAGE = { items: [], nextCursor: null };

export function createProblem(status: number, code: string, extensions = {}): FakeResponse {
  return { status, body: { code, ...extensions } };
}

/** Replaces the network under axios. Any login signs in, as a user whose id is that login. */
export function createFakeServer(profileFields = {}) {
  const requests: FakeRequest[] = [];
  const handlers = new Map<string, Handler>();
  let clockOffsetMs = 0;
  let tokenGeneration = 0;

  function issueTokens(userId: string) {
    const claims = { sub: userId, tokenGeneration, exp: (Date.now() + clockOffsetMs) / 1000 + 900 };
    return {
      body: {
        accessToken: `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`,
        refreshToken: userId,
      },
    };
  }

  function buildProfile(id: string) {
    const office = {
      officeId: 'jabalpur',
      officeName: 'District Mining Office',
      officeDistrict: 'Jabalpur',
      utcOffsetMinutes: 330,
    };
    return {
      id,
      authSubject: id,
      employeeCode: id,
      fullName: 'Rohit Sahu',
      roles: ['employee'],
      permissions: ['grievances.raise'],
      ...office,
      ...profileFields,
    };
  }

  handlers
    .set('POST /auth/login', ({ body }) => issueTokens(body.login))
    .set('POST /auth/refresh', ({ body }) => issueTokens(body.refreshToken))
    .set('GET /me', ({ userId }) => ({ body: buildProfile(userId) }))
    .set('GET /home', () => ({ body: {} }))
    .set('GET /notifications/unread-counts', () => ({ body: { total: 0, byModule: {} } }));

  axios.defaults.adapter = async (config) => {
    const payload = config.headers.get('Authorization')?.toString().split('.')[1];
    const claims = payload && JSON.parse(Buffer.from(payload, 'base64url').toString());
    const body =
      typeof config.data === 'string'
        ? JSON.parse(config.data)
        : config.data && Object.fromEntries(config.data.entries());
    const request = {
      line: `${config.method.toUpperCase()} ${config.url}`,
      userId: claims?.sub,
      body,
      params: config.params,
      timeoutMs: config.timeout,
    };
    requests.push(request);

    const isExpired = claims && claims.tokenGeneration < tokenGeneration;
    const result = isExpired
      ? createProblem(401, 'UNAUTHENTICATED')
      : await (handlers.get(request.line)?.(request) ?? createProblem(404, 'NOT_FOUND'));
    const { status = 200, body: data = {}, headers = { 'x-server-time': `${Date.now() + clockOffsetMs}` } } = result;
    if (status === 0) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { status, data, headers, config, statusText: '' };
    if (status >= 400 && config.responseType === 'arraybuffer') response.data = Buffer.from(JSON.stringify(data));
    if (status >= 400) throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };

  return {
    requests,
    listRequests: (line: string) => requests.filter((request) => request.line === line),
    /** Sets the answer to `METHOD /path`. */
    respond: (line: string, handler: Handler | FakeResponse) =>
      void handlers.set(line, typeof handler === 'function' ? handler : () => handler),
    expireAccessTokens: () => void (tokenGeneration += 1),
    setClockOffset: (offsetMs: number) => void (clockOffsetMs = offsetMs),
  };
}
