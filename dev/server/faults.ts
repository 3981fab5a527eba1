import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

const CONTROL_PATH = '/dev/faults';
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

export interface Fault {
  /** Matched against `METHOD /path` as a regular expression. */
  pattern: string;
  /** How many requests it applies to. Without it, all of them. */
  count?: number;
  delayMs?: number;
  /** Answers with this status instead of handling the request. */
  status?: number;
  /** `request` closes the connection before handling the request, and `response` after. */
  drop?: 'request' | 'response';
}

function sendProblem(response: ServerResponse, status: number): void {
  const code = { 401: 'UNAUTHENTICATED', 403: 'FORBIDDEN', 429: 'TOO_MANY_REQUESTS' }[status] ?? 'INTERNAL_ERROR';
  response.writeHead(status, { 'Content-Type': 'application/problem+json', 'X-Server-Time': Date.now() });
  response.end(
    JSON.stringify({ type: 'about:blank', title: 'Injected fault', status, detail: 'Injected fault', code }),
  );
}

/** Wraps `listener` in faults, which `PUT /dev/faults` replaces with a JSON array of `Fault`. */
export function withFaults(listener: RequestListener): RequestListener {
  let faults: Fault[] = [];

  async function replaceFaults(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) return sendProblem(response, 403);
    faults = (await json(request)) as Fault[];
    response.writeHead(204).end();
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const requestLine = `${request.method} ${request.url?.split('?')[0]}`;
    if (requestLine === `PUT ${CONTROL_PATH}`) return replaceFaults(request, response);

    const fault = faults.find(({ pattern, count }) => count !== 0 && new RegExp(pattern).test(requestLine));
    if (fault?.count) fault.count -= 1;
    if (fault?.delayMs) await setTimeout(fault.delayMs, undefined, { ref: false });
    if (fault?.status) return sendProblem(response, fault.status);
    if (fault?.drop === 'request') return void response.destroy();
    if (fault?.drop === 'response') response.end = () => response.destroy();
    listener(request, response);
  }

  return (request, response) => void handleRequest(request, response).catch(() => sendProblem(response, 400));
}
