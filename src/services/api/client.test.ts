import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { startSession, useSessionStore } from '@/stores/session';

import { api, configureApi } from './client';

type Handler = (response: ServerResponse) => void;

const onRequestFailure = jest.fn();
const onBytesTransferred = jest.fn();
let requests: IncomingMessage[];
let handlers: Handler[];

const server = createServer((request, response) => {
  requests.push(request);
  handlers.shift()?.(response);
});

function replyWith(status: number, body?: object, headers = {}): Handler {
  const text = body ? JSON.stringify(body) : '';
  return (response) =>
    response
      .writeHead(status, { ...headers, 'Content-Length': text.length, Connection: 'close' })
      .end(text);
}

const dropConnection: Handler = (response) => response.destroy();

function startSessionWithToken(token: string) {
  startSession({ clientId: 'AB1234', token, expiresAt: '2027-01-11T19:00Z', hasPin: true });
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  configureApi({ baseUrl, onRequestFailure, onBytesTransferred });
});

afterAll(() => server.close());

beforeEach(() => {
  jest.clearAllMocks();
  requests = [];
  startSessionWithToken('previous');
  startSessionWithToken('secret');
});

it('sends the bearer token and escapes path parameters', async () => {
  handlers = [replyWith(204)];

  await api.delete('/client/devices/{id}', { path: { id: 'a/../b?c' } });

  expect(requests[0]?.url).toBe('/client/devices/a%2F..%2Fb%3Fc');
  expect(requests[0]?.headers.authorization).toBe('Bearer secret');
});

it('retries a read once', async () => {
  handlers = [dropConnection, replyWith(200, { name: 'Asha' })];

  expect(await api.get('/client')).toEqual({ name: 'Asha' });
});

it('reports a read that fails twice, once', async () => {
  handlers = [dropConnection, dropConnection];

  await expect(api.get('/client')).rejects.toMatchObject({ kind: 'network', isRefusal: false });
  expect(onRequestFailure).toHaveBeenCalledTimes(1);
});

it('never retries a write', async () => {
  handlers = [dropConnection, replyWith(204)];

  await expect(api.post('/auth/sign-out')).rejects.toMatchObject({ kind: 'network' });
  expect(requests).toHaveLength(1);
});

it("does not take a proxy's error page for the server's refusal", async () => {
  handlers = [replyWith(408)];

  await expect(api.post('/auth/sign-out')).rejects.toMatchObject({
    kind: 'gateway',
    isRefusal: false,
  });
});

it("exposes the server's error without the token or the request body", async () => {
  const body = { code: 'INVALID_FIELDS', message: 'Wrong PIN.', fields: { pin: 'Wrong PIN.' } };
  handlers = [replyWith(422, body, { 'Retry-After': '60' })];

  const error = await api.post('/auth/pin/verify', { body: { pin: '4719' } }).catch((e) => e);

  expect(error).toMatchObject({ ...body, status: 422, retryAfterSeconds: 60, isRefusal: true });
  expect(JSON.stringify(error)).not.toMatch(/secret|4719/);
});

it('revalidates with the ETag and reuses the earlier body', async () => {
  handlers = [replyWith(200, { name: 'Asha' }, { ETag: '"v1"' }), replyWith(304)];
  await api.get('/client');

  expect(await api.get('/client')).toEqual({ name: 'Asha' });
  expect(requests[1]?.headers['if-none-match']).toBe('"v1"');
  expect(onBytesTransferred.mock.calls).toEqual([[15], [0]]);
});

it('forgets ETags when the session changes', async () => {
  handlers = [replyWith(200, {}, { ETag: '"v1"' }), replyWith(200, {})];
  await api.get('/client');

  startSessionWithToken('next');
  await api.get('/client');

  expect(requests[1]?.headers['if-none-match']).toBeUndefined();
});

it.each([
  [401, 'SESSION_EXPIRED', 'signedOut'],
  [403, 'ACCOUNT_BLOCKED', 'blocked'],
  [403, 'PIN_REQUIRED', 'locked'],
])('after %d %s leaves the session %s', async (status, code, expected) => {
  handlers = [replyWith(status, { code, message: 'Refused.' })];

  await expect(api.get('/client')).rejects.toMatchObject({ code });
  expect(useSessionStore.getState().status).toBe(expected);
});

it('ignores a late 401 for an earlier token', async () => {
  handlers = [
    (response) => {
      startSessionWithToken('next');
      replyWith(401, { code: 'SESSION_EXPIRED', message: 'Sign in again.' })(response);
    },
  ];

  await expect(api.get('/client')).rejects.toMatchObject({ status: 401 });
  expect(useSessionStore.getState().session?.token).toBe('next');
});
