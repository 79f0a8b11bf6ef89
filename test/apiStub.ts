import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface StubRequest {
  /** The method and path, such as `GET /client`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | undefined;
}

/** A reply with another status than 200. */
export class StubReply {
  constructor(
    readonly status: number,
    readonly body?: object,
    readonly headers: Record<string, string> = {},
  ) {}
}

/** Drops the connection without a reply, as a lost signal does. */
export const NO_REPLY = new StubReply(0);

export function buildErrorReply(
  status: number,
  code: string,
  message: string,
  headers = {},
): StubReply {
  return new StubReply(status, { code, message }, headers);
}

/** By route: a JSON body, a StubReply, or a function of the request that returns either. */
export type StubReplies = Record<string, object | ((request: StubRequest) => object)>;

/** Serves `replies` over real HTTP on loopback. A test may change `replies` as it goes. */
export async function startApiStub(replies: StubReplies) {
  const requests: StubRequest[] = [];

  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url ?? '', 'http://127.0.0.1');
    const bodyText = await text(incoming).catch(() => '');
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      authorization: incoming.headers.authorization,
    };
    requests.push(request);

    const entry =
      replies[request.route] ?? buildErrorReply(404, 'NOT_FOUND', `No stub: ${request.route}`);
    const result = typeof entry === 'function' ? await entry(request) : entry;
    if (result === NO_REPLY) return void response.destroy();
    const reply = result instanceof StubReply ? result : new StubReply(200, result);
    response.writeHead(reply.status, { ...reply.headers, Connection: 'close' });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    replies,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
    close: () => void server.close().closeAllConnections(),
  };
}
