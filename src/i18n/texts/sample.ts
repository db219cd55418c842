const en = {
  lookAround: 'Look around with example data',
  isSample: 'This is example data.',
  remove: 'Remove the example',
  isChanged: 'What you have changed in the example or added to it goes too.',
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
  isChanged: 'Was du im Beispiel geändert oder hinzugefügt hast, wird mit gelöscht.',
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
