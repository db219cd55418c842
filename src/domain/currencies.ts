/** Browsers do not tell a region's currency, so the common ones are listed. Others start on euros. */
// prettier-ignore
const CURRENCY_OF_REGION: Record<string, string> = {
  US: 'USD', GB: 'GBP', CH: 'CHF', LI: 'CHF', CZ: 'CZK', PL: 'PLN', DK: 'DKK', SE: 'SEK',
  NO: 'NOK', HU: 'HUF', RO: 'RON', IS: 'ISK', RS: 'RSD', TR: 'TRY', UA: 'UAH', CA: 'CAD',
  AU: 'AUD', NZ: 'NZD', JP: 'JPY', CN: 'CNY', IN: 'INR', BR: 'BRL', MX: 'MXN', ZA: 'ZAR',
  SG: 'SGD', IL: 'ILS', AE: 'AED', KR: 'KRW', TH: 'THB', MY: 'MYR', ID: 'IDR', PH: 'PHP',
  RU: 'RUB', AR: 'ARS', CL: 'CLP', CO: 'COP', BA: 'BAM', MA: 'MAD',
};

export const CURRENCIES: readonly string[] = [
  ...new Set(['EUR', ...Object.values(CURRENCY_OF_REGION)]),
];

export function currencyOfRegion(region: string | null): string {
  return CURRENCY_OF_REGION[region ?? ''] ?? 'EUR';
}
