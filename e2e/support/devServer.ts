import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const PIN = '2580';

export const TRADING_DAY = '2027-01-12';

export interface DevServerOptions {
  /** Generates the market and the test logins. Without it, tests create what they need. */
  seed?: boolean;
  /** ISO 8601. The default is 11:00 IST on TRADING_DAY. */
  startTime?: string;
}

interface NewClient {
  plan?: 'zero' | 'flat';
  cash?: string;
  holdings?: { token: string; qty: number; avgCost: string; [field: string]: unknown }[];
  segments?: string[];
  status?: string;
}

export interface TestClient {
  clientId: string;
  token: string;
  expiresAt: string;
  /** Calls a client route with this client's token. */
  request: <Reply = unknown>(method: string, path: string, body?: object) => Promise<Reply>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A dev server with a database and a Redis prefix of its own, driven through its /dev routes. */
export class DevServer {
  private constructor(
    readonly port: number,
    readonly startTime: string,
    readonly stop: () => Promise<void>,
  ) {}

  static async start(corsOrigin: string, options: DevServerOptions): Promise<DevServer> {
    const { seed = false, startTime = `${TRADING_DAY}T11:00:00+05:30` } = options;
    const port = await findFreePort();
    const child = spawn(
      'server/.venv/bin/python',
      [
        ...['-m', 'dev.server', '--temporary', '--host', '127.0.0.1', '--port', String(port)],
        ...['--start-time', startTime, seed ? '--seed' : '--no-seed'],
      ],
      { env: { ...process.env, CORS_ORIGINS: corsOrigin }, stdio: ['ignore', 'ignore', 'inherit'] },
    );
    const exit = once(child, 'exit');
    const server = new DevServer(port, startTime, async () => {
      child.kill('SIGTERM');
      await exit;
    });

    while (!(await server.request('GET', '/health').catch(() => false))) {
      if (child.exitCode !== null) throw new Error(`dev.server exited with code ${child.exitCode}`);
      await sleep(200);
    }
    return server;
  }

  /** Rejects unless the status is 2xx. */
  async request<Reply = unknown>(method: string, path: string, body?: object, token?: string) {
    const response = await fetch(`http://127.0.0.1:${this.port}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Reply;
  }

  /** Creates a client that has neither a PIN nor a session, and returns its ID. */
  async createAccount(fields: NewClient = {}): Promise<string> {
    const body = { plan: 'zero', cash: '1000000', ...fields };
    return (await this.request<{ clientId: string }>('POST', '/dev/clients', body)).clientId;
  }

  /** Opens a session that is past the PIN step, also for a seeded login. */
  async createSession(clientId: string): Promise<TestClient> {
    const session = await this.request<TestClient>('POST', '/dev/sessions', { clientId });
    return {
      ...session,
      clientId,
      request: (method, path, body) => this.request(method, path, body, session.token),
    };
  }

  /** Creates a client with a session and the PIN that the app fixture enters. */
  async createClient(fields: NewClient = {}): Promise<TestClient> {
    const client = await this.createSession(await this.createAccount(fields));
    await client.request('POST', '/auth/pin', { pin: PIN });
    return client;
  }

  /** Creates a scripted instrument, whose price moves only through `printTrade`. */
  createInstrument(fields: { ltp: string; [field: string]: unknown }) {
    return this.request<{ token: string; symbol: string }>('POST', '/dev/instruments', fields);
  }

  async printTrade(token: string, price: string, qty?: number): Promise<void> {
    await this.request('POST', '/dev/trades', { token, price, qty });
  }

  /** Moves the clock forward. Only a test with `isolated: true` may call this. */
  async setClock(now: string): Promise<void> {
    await this.request('POST', '/dev/clock', { now });
  }

  async readLatestCode(clientId: string): Promise<string> {
    const path = `/dev/messages?clientId=${clientId}`;
    const { items } = await this.request<{ items: { body: string }[] }>('GET', path);
    const code = items[0]?.body.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No code was sent to clientId=${clientId}`);
    return code;
  }
}
