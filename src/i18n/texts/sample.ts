const en = {
  lookAround: 'Look around with example data',
  isSample: 'This is example data.',
  remove: 'Remove the example',
  ownEntries: (entries: string): string =>
    `You have added ${entries} to the example vehicles. They go too.`,
  names: {
    diesel: 'Example diesel',
    electric: 'Example electric',
    home: 'Example wallbox',
    public: 'Example fast charger',
    inspection: 'Inspection',
    oil: 'Oil change',
  },
};

const de: typeof en = {
  lookAround: 'Mit Beispieldaten umsehen',
  isSample: 'Das sind Beispieldaten.',
  remove: 'Beispiel entfernen',
  ownEntries: (entries) =>
    `Du hast den Beispielfahrzeugen ${entries} hinzugefügt. Auch diese werden gelöscht.`,
  names: {
    diesel: 'Beispiel Diesel',
    electric: 'Beispiel Elektro',
    home: 'Beispiel-Wallbox',
    public: 'Beispiel-Schnelllader',
    inspection: 'Hauptuntersuchung',
    oil: 'Ölwechsel',
  },
};

export const sampleTexts = { en, de };
