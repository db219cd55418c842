/** Why a field cannot be saved. `i18n` words it. */
export type Problem =
  | { code: 'required' | 'notNumber' | 'notDate' | 'negative' | 'notPositive' | 'notPercent' }
  | { code: 'notWhole' | 'notFuture' | 'beforeStart' | 'needsTwoAmounts' | 'belowStartPercent' }
  | { code: 'samePriceDate' | 'needsSolarTariff' | 'needsDateOrDistance' | 'needsLastReading' }
  | { code: 'tooLong' | 'tooLarge'; limit: number }
  | { code: 'yearOutOfRange'; first: number; last: number };

/** By field name. */
export type Problems = Partial<Record<string, Problem>>;

export type Parsed<Value> = { value: Value; problems?: never } | { problems: Problems };
