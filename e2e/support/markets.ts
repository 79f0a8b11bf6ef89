import type { Locator, Page } from '@playwright/test';

import type { DevServer } from './devServer';

export function getSearchField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Search instruments' });
}

/** On the Search screen, adds the first result of `query` once the server has answered. */
export async function addFromSearch(page: Page, query: string): Promise<void> {
  const reply = page.waitForResponse(
    (response) =>
      response.request().method() === 'GET' &&
      new URL(response.url()).searchParams.get('q') === query.toLowerCase(),
  );
  await getSearchField(page).fill(query);
  await (await reply).finished();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: /^Add / }).first().click();
}

/** Makes the server unreachable from the next launch on, while the preview itself still loads. */
export async function disconnectServer(page: Page, server: DevServer): Promise<void> {
  const isServerUrl = ({ port }: URL) => port === String(server.port);
  await page.route(isServerUrl, (route) => route.abort());
  await page.routeWebSocket(isServerUrl, (socket) => socket.close());
}

/** Drags the pointer from the centre of `target`, in steps, as a finger does. */
export async function dragBy(target: Locator, deltaX: number, deltaY: number): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target is not visible');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: 30 });
  await mouse.up();
}
