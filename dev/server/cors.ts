import type { RequestListener } from 'node:http';

/** The browser preview runs on another origin. A phone needs none of this, so the real server has no CORS. */
export function withCors(listener: RequestListener): RequestListener {
  return (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
    response.setHeader('Access-Control-Expose-Headers', '*');
    response.setHeader('Access-Control-Max-Age', 600);
    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else listener(request, response);
  };
}
