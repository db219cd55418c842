const MOST_BYTES = 50_000_000;
export const MOST_ROWS = 250_000;

/** A file that cannot be imported at all. */
export class Refusal extends Error {
  constructor(
    readonly reason:
      'tooLarge' | 'tooManyRows' | 'notText' | 'oldExcel' | 'damaged' | 'noTable' | 'backup',
  ) {
    super(reason);
  }
}

export function checkSize(bytes: number): void {
  if (bytes > MOST_BYTES) throw new Refusal('tooLarge');
}
