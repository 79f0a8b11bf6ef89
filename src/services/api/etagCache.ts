const MAX_ENTRY_COUNT = 60;

export interface EtagEntry {
  etag: string;
  data: unknown;
}

/** The most recent replies by URL, which stand in for the empty body of a 304. */
export class EtagCache {
  private readonly entries = new Map<string, EtagEntry>();

  get(url: string): EtagEntry | undefined {
    return this.entries.get(url);
  }

  set(url: string, entry: EtagEntry): void {
    // A Map iterates in insertion order, so reinserting keeps the least recently used key first.
    this.entries.delete(url);
    this.entries.set(url, entry);
    const [oldestUrl = url] = this.entries.keys();
    if (this.entries.size > MAX_ENTRY_COUNT) this.entries.delete(oldestUrl);
  }
}
