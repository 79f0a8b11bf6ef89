import type { Page } from '@playwright/test';

/** Leaves requests to `path` unanswered. Resolves to a function that fails them and later ones. */
export async function holdRequests(page: Page, path: RegExp): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(
    ({ pathname }) => path.test(pathname),
    (route) => failure.then(() => route.abort()),
  );
  return failRequests;
}
