/**
 * Publishes each token at most once in `intervalMs`. Its first change goes out at once, and the
 * changes that follow go out together when the interval ends.
 */
export class TokenThrottle {
  private readonly throttledTokens = new Set<string>();
  private readonly deferredTokens = new Set<string>();

  constructor(
    private readonly intervalMs: number,
    private readonly publishTokens: (tokens: string[]) => void,
  ) {}

  addChanges(tokens: string[]): void {
    const dueTokens: string[] = [];
    for (const token of tokens) {
      if (this.throttledTokens.has(token)) this.deferredTokens.add(token);
      else dueTokens.push(token);
    }
    if (dueTokens.length === 0) return;

    dueTokens.forEach((token) => this.throttledTokens.add(token));
    setTimeout(() => this.endInterval(dueTokens), this.intervalMs);
    this.publishTokens(dueTokens);
  }

  discardDeferredChanges(): void {
    this.deferredTokens.clear();
  }

  private endInterval(tokens: string[]): void {
    const changedTokens = tokens.filter((token) => this.deferredTokens.has(token));
    for (const token of tokens) {
      this.throttledTokens.delete(token);
      this.deferredTokens.delete(token);
    }
    this.addChanges(changedTokens);
  }
}
