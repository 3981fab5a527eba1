import { request as sendHttpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { AxiosError } from 'axios';

const BOUNDARY = 'simulation-boundary';

function encodeMultipart(formData) {
  const parts = [...formData.entries()].flatMap(([name, value]) =>
    name === 'file'
      ? [
          `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="photo.png"\r\n\r\n`,
          Buffer.from(value, 'base64'),
          '\r\n',
        ]
      : [`--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`],
  );
  return Buffer.concat([...parts, `--${BOUNDARY}--`].map((part) => Buffer.from(part)));
}

/** React Native's test environment has no working fetch or XMLHttpRequest, so this uses Node's client. */
export function sendRequest(url: string, { method = 'GET', authorization = '', data = undefined }) {
  const isMultipart = typeof data === 'object';
  const headers = {
    Authorization: authorization,
    'Content-Type': isMultipart ? `multipart/form-data; boundary=${BOUNDARY}` : 'application/json',
  };
  return new Promise<{ status: number; headers: object; data: any }>((resolve, reject) => {
    sendHttpRequest(url, { method, headers }, (response) =>
      readText(response).then(
        (body) => resolve({ status: response.statusCode, headers: response.headers, data: JSON.parse(body) }),
        reject,
      ),
    )
      .on('error', reject)
      .end(isMultipart ? encodeMultipart(data) : data);
  });
}

/** An axios adapter to the real server that drops requests and responses, fails with 5xx, and expires tokens. */
export function createFaultyNetwork(serverUrl: string, isChosen: (probability: number) => boolean) {
  const expiredTokens = new Set<string>();
  const network = {
    faultRate: 0,
    faultCount: 0,
    /** The only app process whose requests leave the phone. */
    liveBaseUrl: '',

    async adapter(config) {
      const fail = (response?) =>
        new AxiosError('Simulated failure', 'ERR_NETWORK', config, null, response && { ...response, config });
      const injectFault = () => isChosen(network.faultRate / 4) && (network.faultCount += 1);
      const token = config.headers.get('Authorization');
      if (token && injectFault()) expiredTokens.add(token);
      if (config.baseURL !== network.liveBaseUrl || injectFault()) throw fail();
      if (injectFault())
        throw fail({
          status: 503,
          data: { code: 'STORAGE_UNAVAILABLE' },
          headers: { 'x-server-time': `${Date.now()}` },
        });

      // A refresh within the same second yields the same token, so each expiry applies once.
      const authorization = expiredTokens.delete(token) ? 'Bearer expired' : token || '';
      const response = await sendRequest(serverUrl + config.url, {
        method: config.method.toUpperCase(),
        authorization,
        data: config.data ?? undefined,
      });
      if (config.baseURL !== network.liveBaseUrl || injectFault()) throw fail();
      if (response.status >= 400) throw fail(response);
      return { ...response, config };
    },
  };
  return network;
}
