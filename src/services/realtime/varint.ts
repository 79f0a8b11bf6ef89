const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const RADIX = 32;

/** A frame that does not follow the stream's wire format. */
export class MalformedFrameError extends Error {}

/**
 * Reads variable-length integers from base64url text: five bits a character, least significant
 * first, and a continuation bit. It avoids bitwise operators, since volumes exceed 32 bits.
 */
export class VarintReader {
  private index = 0;

  constructor(private readonly text: string) {}

  get isAtEnd(): boolean {
    return this.index >= this.text.length;
  }

  readUnsigned(): number {
    let value = 0;
    for (let weight = 1; ; weight *= RADIX) {
      const digit = this.isAtEnd ? -1 : ALPHABET.indexOf(this.text.charAt(this.index));
      value += (digit % RADIX) * weight;
      if (digit < 0 || !Number.isSafeInteger(value)) {
        throw new MalformedFrameError(`invalid varint at index ${this.index}`);
      }
      this.index += 1;
      if (digit < RADIX) return value;
    }
  }

  /** Reads a zigzag-encoded integer (0, -1, 1, -2, ...). */
  readSigned(): number {
    const value = this.readUnsigned();
    return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
  }
}
