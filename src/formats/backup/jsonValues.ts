import { type ParsedTokenInfo, Tokenizer, TokenParser, TokenType } from '@streamparser/json';
import { BACKUP_LIMITS, BackupRefusal } from './refusal';

/** An object that has a line to itself and nests nothing, as most rows of a backup do. */
const FLAT_ROW = /\n(\{[^{}[\]\n]*\})(?=,\r?\n)/;
/** Pasted text can hold one. The tokenizer drops it unless it follows another non-ASCII letter. */
const BOM = '\uFEFF';
const SHIELDED_BOM = `¤${BOM}`;

/** Reads JSON as a stream, and hands over the values at `paths` with the key that holds them. */
export class JsonValues {
  private readonly decoder = new TextDecoder();
  private readonly tokenizer = new Tokenizer();
  private readonly parser: TokenParser;
  private depth = 0;
  private bytesSinceValue = 0;

  constructor(paths: string[], take: (place: string, value: unknown) => void) {
    this.parser = new TokenParser({ paths, keepStack: false });
    this.parser.onValue = ({ value, key, stack }) => {
      this.bytesSinceValue = 0;
      take(String(stack.length > 1 ? stack.at(-1)?.key : key), value);
    };
    this.tokenizer.onToken = (found) => {
      const { token } = found;
      if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth++;
      if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth--;
      if (this.depth > BACKUP_LIMITS.nesting) throw new BackupRefusal('tooDeep');
      if (typeof found.value === 'string') found.value = found.value.replaceAll(SHIELDED_BOM, BOM);
      this.parser.write(found);
    };
  }

  get isEnded(): boolean {
    return this.parser.isEnded;
  }

  write(bytes: Uint8Array): void {
    this.bytesSinceValue += bytes.length;
    const pieces = this.decoder.decode(bytes, { stream: true }).split(FLAT_ROW);
    pieces.forEach((piece, index) => {
      if (index % 2 === 0) return this.tokenizer.write(piece.replaceAll(BOM, SHIELDED_BOM));
      // The engine's own parser is far quicker without a JIT. The row goes on as one plain value.
      const value: unknown = JSON.parse(piece);
      this.parser.write({ token: TokenType.NULL, value } as ParsedTokenInfo);
    });
    if (this.bytesSinceValue > BACKUP_LIMITS.valueMegabytes * 1e6)
      throw new BackupRefusal('valueTooLarge');
  }
}
