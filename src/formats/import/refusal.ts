export const MOST_MEGABYTES = 50;
export const MOST_ROWS = 250_000;

/** A file that cannot be imported at all. */
export class Refusal extends Error {
  constructor(
    readonly reason: 'tooLarge' | 'tooManyRows' | 'notText' | 'noTable' | 'severalTables',
  ) {
    super(reason);
  }
}

export function checkSize(bytes: number): void {
  if (bytes > MOST_MEGABYTES * 1_000_000) throw new Refusal('tooLarge');
}
