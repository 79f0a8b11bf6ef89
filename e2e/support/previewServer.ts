import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = 'dev/app/preview/dist';

/** Serves the built preview on a free loopback port. */
export async function startPreviewServer() {
  const fileServer = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const { port } = fileServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void fileServer.close() };
}
