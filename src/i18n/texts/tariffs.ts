const en = {
  title: 'Tariffs and CO₂ factors',
  tariffs: 'Charging tariffs',
  tariffsNote: 'A charge copies the price when it is saved, so a new price leaves history alone.',
  add: 'Add tariff',
  edit: 'Edit tariff',
  kind: 'Kind',
  name: 'Name',
  price: 'Price per kWh',
  factor: 'CO₂ factor',
  grids: { DE: 'Germany', UK: 'UK', US: 'US', EU: 'EU' },
  ownPower: 'Own panels',
  gridSource: 'Grid averages from Ember, 2024.',
  fuelFactors: 'Fuel CO₂ factors',
  fuelSource: 'Suggestions are the UK government conversion factors 2024.',
  use: (factor: string): string => `Use ${factor}`,
  deleteTitle: 'Delete this tariff?',
  deleteMessage: 'Its charges keep their cost and CO₂.',
  fee: 'Fee per charge',
  solarHint: 'Enter the feed-in rate that you give up by charging.',
  addChange: 'Add a price change',
  validFrom: 'Valid from',
  newPrice: 'New price',
  removeChange: 'Remove this price',
  unpriced: (count: number): string =>
    count === 1 ? '1 charge has no price.' : `${count.toLocaleString('en')} charges have no price.`,
  giveTariff: 'Give them a tariff',
  priced: 'Charges priced',
};

const de: typeof en = {
  title: 'Tarife und CO₂-Faktoren',
  tariffs: 'Ladetarife',
  tariffsNote:
    'Ein Ladevorgang übernimmt den Preis beim Speichern. Ein neuer Preis ändert nichts rückwirkend.',
  add: 'Tarif hinzufügen',
  edit: 'Tarif bearbeiten',
  kind: 'Art',
  name: 'Name',
  price: 'Preis pro kWh',
  factor: 'CO₂-Faktor',
  grids: { DE: 'Deutschland', UK: 'UK', US: 'USA', EU: 'EU' },
  ownPower: 'Eigene Anlage',
  gridSource: 'Strommix laut Ember, 2024.',
  fuelFactors: 'CO₂-Faktoren der Kraftstoffe',
  fuelSource: 'Die Vorschläge sind die Umrechnungsfaktoren der britischen Regierung von 2024.',
  use: (factor) => `${factor} übernehmen`,
  deleteTitle: 'Diesen Tarif löschen?',
  deleteMessage: 'Seine Ladevorgänge behalten Kosten und CO₂.',
  fee: 'Gebühr pro Ladevorgang',
  solarHint: 'Trage die Einspeisevergütung ein, auf die du beim Laden verzichtest.',
  addChange: 'Preisänderung hinzufügen',
  validFrom: 'Gilt ab',
  newPrice: 'Neuer Preis',
  removeChange: 'Diesen Preis entfernen',
  unpriced: (count) =>
    count === 1
      ? '1 Ladevorgang hat keinen Preis.'
      : `${count.toLocaleString('de')} Ladevorgänge haben keinen Preis.`,
  giveTariff: 'Tarif zuweisen',
  priced: 'Preise eingetragen',
};

export const tariffTexts = { en, de };
