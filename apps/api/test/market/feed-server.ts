import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../support/listen.js';

export type Responder = (response: ServerResponse) => unknown;

export function createJsonResponder(body: unknown): Responder {
  return (response) => response.end(JSON.stringify(body));
}

/** Starts a loopback feed, which stops when the current test ends. Assign `responder` to change its response. */
export async function startFeedServer(responder: Responder) {
  const server = createServer();
  const port = await listenOnLoopback(server);
  onTestFinished(() => server.close().closeAllConnections());

  const feed = { url: `http://127.0.0.1:${port}/quotes`, requestHeaders: [] as IncomingHttpHeaders[], responder };
  server.on('request', (request, response) => {
    feed.requestHeaders.push(request.headers);
    feed.responder(response);
  });
  return feed;
}
