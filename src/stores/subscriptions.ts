import { create } from 'zustand';

export const MAX_SUBSCRIBED_TOKEN_COUNT = 100;
// Gathers the rows of a screen, or of a scroll, into one message.
const PUBLISH_DELAY_MS = 50;

/** What the screens in view ask the server to stream. */
export const useSubscriptionStore = create<{ tokens: string[]; depthToken: string | null }>(() => ({
  tokens: [],
  depthToken: null,
}));

const quoteReferenceCounts = new Map<string, number>();
const depthReferenceCounts = new Map<string, number>();
let publishTimer: ReturnType<typeof setTimeout> | undefined;

function publishSubscriptions(): void {
  publishTimer = undefined;
  // Past the limit the newest requests win, since they belong to what has just come into view.
  useSubscriptionStore.setState({
    tokens: [...quoteReferenceCounts.keys()].slice(-MAX_SUBSCRIBED_TOKEN_COUNT),
    depthToken: [...depthReferenceCounts.keys()].pop() ?? null,
  });
}

function retainTokens(referenceCounts: Map<string, number>, tokens: string[]): () => void {
  function changeCounts(step: number): void {
    for (const token of tokens) {
      const count = (referenceCounts.get(token) ?? 0) + step;
      if (count > 0) referenceCounts.set(token, count);
      else referenceCounts.delete(token);
    }
    publishTimer ??= setTimeout(publishSubscriptions, PUBLISH_DELAY_MS);
  }
  changeCounts(1);
  return () => changeCounts(-1);
}

/** Streams `tokens` until the returned function is called, and no one else needs them. */
export function subscribeToQuotes(tokens: string[]): () => void {
  return retainTokens(quoteReferenceCounts, tokens);
}

export function subscribeToDepth(token: string): () => void {
  return retainTokens(depthReferenceCounts, [token]);
}
