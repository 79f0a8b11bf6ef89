/** `npm run dev`: starts the server, then the app's two bundlers. Arguments go to the server. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

const HEALTH_URL = `http://127.0.0.1:${process.env.PORT ?? 4000}/health`;
const POLL_INTERVAL_MS = 500;
const INSTRUCTIONS = `
Open the app:
  On a phone    Install Expo Go for SDK 57, join this computer's Wi-Fi and scan the QR code below.
                No development build is needed.
  In a browser  http://localhost:8082 (a preview; set the window to a phone's size)

Ctrl-C stops everything.
`;

async function isServerHealthy(): Promise<boolean> {
  return fetch(HEALTH_URL).then(
    (response) => response.ok,
    () => false,
  );
}

async function runDevelopment(): Promise<number> {
  if (await isServerHealthy()) {
    console.error(`A server already answers at ${HEALTH_URL}. Stop it, or set PORT.`);
    return 1;
  }

  const server = spawn('sh', ['scripts/python.sh', '-m', 'dev.server', ...process.argv.slice(2)], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const serverExit = once(server, 'exit');
  const stopServer = () => server.kill();
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);

  while (!(await isServerHealthy())) {
    if (server.exitCode !== null || server.signalCode !== null) {
      return server.exitCode ?? 1;
    }
    await sleep(POLL_INTERVAL_MS);
  }

  console.log(INSTRUCTIONS);
  const bundlers = concurrently(
    [
      // Expo draws its QR code only when it has the terminal to itself.
      { name: 'phone', command: 'npm run --silent dev:phone', raw: true },
      { name: 'preview', command: 'npm run --silent dev:preview', env: { BROWSER: 'none' } },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  await Promise.race([serverExit, Promise.allSettled([bundlers.result])]);
  bundlers.commands.forEach((command) => command.kill());
  stopServer();
  await serverExit;
  return server.exitCode ?? 0;
}

void runDevelopment().then((exitCode) => {
  process.exitCode = exitCode;
});
