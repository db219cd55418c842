const en = {
  tariffs: 'Tariffs and CO₂ factors',
  appearance: 'Language and theme',
  units: 'Units',
  distance: 'Distance',
  volume: 'Fuel quantity',
  fuelEconomy: 'Fuel consumption',
  powerEconomy: 'Electric consumption',
  economyUnit: {
    lPer100Km: 'l/100 km',
    kmPerL: 'km/l',
    mpgUs: 'mpg (US)',
    mpgUk: 'mpg (UK)',
    kWhPer100Km: 'kWh/100 km',
    miPerKWh: 'mi/kWh',
  },
  currency: 'Currency',
  changeCurrency: (currency: string): string => `Change the currency to ${currency}?`,
  notConverted: (before: string, after: string): string =>
    `Amounts are not converted: ${before} will read ${after}.`,
  changeAnyway: 'Change currency',
  data: 'Your data',
  import: 'Import CSV or another app’s file',
  backup: 'Backup',
  export: 'Export CSV',
  about: 'About',
};

const de: typeof en = {
  tariffs: 'Tarife und CO₂-Faktoren',
  appearance: 'Sprache und Design',
  units: 'Einheiten',
  distance: 'Strecke',
  volume: 'Tankmenge',
  fuelEconomy: 'Kraftstoffverbrauch',
  powerEconomy: 'Stromverbrauch',
  economyUnit: en.economyUnit,
  currency: 'Währung',
  changeCurrency: (currency) => `Währung auf ${currency} umstellen?`,
  notConverted: (before, after) => `Beträge werden nicht umgerechnet: Aus ${before} wird ${after}.`,
  changeAnyway: 'Währung umstellen',
  data: 'Deine Daten',
  import: 'CSV oder App-Export importieren',
  backup: 'Sicherung',
  export: 'CSV exportieren',
  about: 'Über die App',
};

export const settingsTexts = { en, de };
