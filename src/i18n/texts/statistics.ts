const en = {
  period: 'Period',
  periods: { month: 'Month', quarter: 'Quarter', year: 'Year' },
  empty: 'Your figures appear here with the first entry.',
  totalCost: 'Total cost',
  costPer: (unit: string): string => `Cost per ${unit}`,
  consumption: 'Consumption',
  notEnough: 'not enough data',
  needsFullFills: 'Need at least two full readings',
  needsReadings: 'Need at least two odometer readings',
  over: (distance: string): string => `Over ${distance}`,
  betweenReadings: (cost: string): string =>
    `With all costs. Only those between the first and last reading, without the opening fill: ${cost}`,
  unpriced: (entries: string): string => `${entries} without a price`,
  setFactors: 'Set factors',
};

const de: typeof en = {
  period: 'Zeitraum',
  periods: { month: 'Monat', quarter: 'Quartal', year: 'Jahr' },
  empty: 'Mit dem ersten Eintrag erscheinen hier deine Zahlen.',
  totalCost: 'Gesamtkosten',
  costPer: (unit) => `Kosten pro ${unit}`,
  consumption: 'Verbrauch',
  notEnough: 'zu wenig Daten',
  needsFullFills: 'Mindestens zwei volle Füllungen nötig',
  needsReadings: 'Mindestens zwei Kilometerstände nötig',
  over: (distance) => `Über ${distance}`,
  betweenReadings: (cost) =>
    `Mit allen Kosten. Nur die zwischen erstem und letztem Stand, ohne die erste Füllung: ${cost}`,
  unpriced: (entries) => `${entries} ohne Preis`,
  setFactors: 'Faktoren festlegen',
};

export const statisticsTexts = { en, de };
