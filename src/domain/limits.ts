/** What an input may hold, in stored units. Each lies above anything real. */
export const LIMITS = {
  nameLength: 200,
  noteLength: 10_000,
  /** 10 billion, for currencies with many zeros. */
  money: 1e12,
  /** 10 million a unit. */
  unitPrice: 1e11,
  /** 100,000 litres, kg or kWh. */
  quantity: 1e8,
  /** 10 million km. */
  distance: 1e10,
  emissionFactor: 10_000,
  firstEntryYear: 1950,
  firstVehicleYear: 1885,
  lastYear: 2099,
  photosPerVehicle: 10,
  receiptsPerEntry: 5,
  /** Of a picked photo or receipt. */
  fileMegabytes: 25,
  megapixels: 250,
  /** Of a stored image, in pixels. */
  longEdge: 2000,
  /** Of a term or an interval. */
  months: 240,
  noticeDays: 365,
  /** Home currency per foreign unit. */
  exchangeRate: 100_000,
} as const;
