const locales = [{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }];

export const getLocales = () => locales;
export const useLocales = () => locales;
