const en = {
  title: 'How this came about',
  byCategory: 'By category',
  withoutPrice: 'Without a price, and so not counted',
  readings: 'Between these readings',
  setAside: 'Readings set aside',
  setAsideNote: 'They do not fit the others. Their cost still counts.',
  energyOnly: 'Energy alone',
  energyOnlyNote: 'What the fills of closed spans cost, over the distance of those spans.',
  covered: (share: string, all: string): string => `This covers ${share} of the ${all} driven.`,
  spanRule:
    'A span runs from one full fill to the next. What came before the first and after the last is left out.',
  percentRule:
    'Two charges with an end percentage also bound a span. The change in level is counted at the battery size.',
  used: 'Spans used',
  leftOut: 'Spans left out',
  reason: {
    missedFill: 'A fill was missed',
    unknownQuantity: 'A quantity is unknown',
    setAside: 'A reading was set aside',
    monthlyTotal: 'It cuts through a month entered as one total',
  },
  estimate: 'Estimate',
  estimateRule: (added: string, distance: string, tank: string): string =>
    `${added} were added over ${distance}. The level at the two ends can differ by up to ${tank}, which gives the range.`,
  co2Rule: 'Each quantity times the current factor of its fuel or tariff.',
  missingFactor: 'Left out: missing factor',
  setFactors: 'Set factors',
};

const de: typeof en = {
  title: 'Rechenweg',
  byCategory: 'Nach Kategorie',
  withoutPrice: 'Ohne Preis, daher nicht gezählt',
  readings: 'Zwischen diesen Ständen',
  setAside: 'Nicht gewertete Stände',
  setAsideNote: 'Sie passen nicht zu den übrigen. Ihre Kosten zählen trotzdem.',
  energyOnly: 'Nur Energie',
  energyOnlyNote:
    'Die Kosten der Füllungen abgeschlossener Abschnitte, geteilt durch deren Strecke.',
  covered: (share, all) => `Das deckt ${share} der gefahrenen ${all} ab.`,
  spanRule:
    'Ein Abschnitt reicht von einer vollen Füllung zur nächsten. Was vor der ersten und nach der letzten liegt, zählt nicht.',
  percentRule:
    'Auch zwei Ladevorgänge mit Akkustand am Ende begrenzen einen Abschnitt. Der Unterschied wird mit der Akkugröße verrechnet.',
  used: 'Gewertete Abschnitte',
  leftOut: 'Ausgelassene Abschnitte',
  reason: {
    missedFill: 'Eine Füllung fehlt',
    unknownQuantity: 'Eine Menge ist unbekannt',
    setAside: 'Ein Stand wird nicht gewertet',
    monthlyTotal: 'Er teilt einen Monat, der als Summe erfasst ist',
  },
  estimate: 'Schätzung',
  estimateRule: (added, distance, tank) =>
    `Auf ${distance} kamen ${added} hinzu. Der Füllstand am Anfang und am Ende kann sich um bis zu ${tank} unterscheiden, daher die Spanne.`,
  co2Rule: 'Jede Menge mal dem aktuellen Faktor ihres Kraftstoffs oder Tarifs.',
  missingFactor: 'Nicht gezählt: Faktor fehlt',
  setFactors: 'Faktoren festlegen',
};

export const workingTexts = { en, de };
