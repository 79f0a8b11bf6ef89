import { test as base, expect } from '@playwright/test';

import { DevServer, type DevServerOptions } from './devServer';
import { PreviewApp } from './previewApp';
import { startPreviewServer } from './previewServer';

interface TestFixtures {
  /** Set with `test.use`. A test that moves the clock needs `isolated: true`. */
  serverOptions: DevServerOptions & { isolated?: boolean };
  server: DevServer;
  app: PreviewApp;
}

interface WorkerFixtures {
  previewUrl: string;
  /** The worker's servers by their options, each started on first use. */
  sharedServers: Map<string, DevServer>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(previewServer.url);
      previewServer.close();
    },
    { scope: 'worker' },
  ],

  sharedServers: [
    async ({}, use) => {
      const servers = new Map<string, DevServer>();
      await use(servers);
      await Promise.all([...servers.values()].map((server) => server.stop()));
    },
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],

  server: async ({ previewUrl, sharedServers, serverOptions }, use) => {
    const key = JSON.stringify(serverOptions);
    const server = sharedServers.get(key) ?? (await DevServer.start(previewUrl, serverOptions));
    if (!serverOptions.isolated) sharedServers.set(key, server);
    await use(server);
    if (serverOptions.isolated) await server.stop();
  },

  app: async ({ page, previewUrl, server }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    // React logs the errors that the error boundary catches.
    page.on('console', (message) => {
      if (message.type() === 'error' && /^\w*Error: /.test(message.text())) {
        uncaughtErrors.push(message.text());
      }
    });
    await use(new PreviewApp(page, previewUrl, server));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
