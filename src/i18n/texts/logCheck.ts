import type { FindingKind } from '@/domain/entry';

const en = {
  title: 'Log check',
  intro: 'These entries do not suit the ones around them. Nothing changes unless you say so.',
  allFine: 'Nothing stands out',
  checked: (entries: string): string =>
    `${entries} checked for typos, wrong dates, missed fills and duplicates.`,
  empty: 'Once there are entries, typos, wrong dates, missed fills and duplicates show up here.',
  odometerReplaced: 'Record a replaced odometer',
  showMore: (count: string): string => `Show ${count} more`,
  isRight: 'This is right',
  bothAreRight: 'Both are right',
  enterReadings: 'Enter the exact readings',
  corrected: 'Entry corrected',
  merged: 'Entries merged',
  recorded: 'Replacement recorded',
  confirmed: 'Noted as right',

  heading: {
    odometer: 'Typo in the odometer reading?',
    date: 'Wrong date?',
    missedFill: 'Was a fill missed?',
    quantity: 'More than fits?',
    price: 'Unusual price',
    duplicate: 'Logged twice?',
  } satisfies Record<FindingKind, string>,
  missedCharge: 'Was a charge missed?',
  restartHeading: 'Was the odometer replaced?',
  needlessMarkHeading: 'Is the gap closed?',
  partialHeading: 'Not quite full?',

  readingOn: (reading: string, date: string): string => `${reading} on ${date}`,
  notBetween: (reading: string, before: string, after: string): string =>
    `${reading} does not fit between ${before} and ${after}.`,
  notAfter: (reading: string, before: string): string => `${reading} does not fit after ${before}.`,
  notBefore: (reading: string, after: string): string => `${reading} does not fit before ${after}.`,
  farOff: (neighbour: string): string =>
    `The reading is close to ${neighbour}, but the date is far from it.`,
  restart: (before: string, reading: string): string =>
    `After ${before}, the readings start again at ${reading} and keep rising. Once the replacement is recorded, the distance carries on across it.`,
  uneven: (upTo: string, onward: string, usual: string): string =>
    `It comes to ${upTo} up to this entry and ${onward} after it. Around then, ${usual} is usual.`,
  unusualConsumption: (distance: string, consumption: string, usual: string): string =>
    `It comes to ${consumption} over ${distance}. Around then, ${usual} is usual.`,
  longGap: (distance: string): string =>
    `Before this entry lie ${distance} without a fill, farther than one usually lasts.`,
  needlessMark: (consumption: string, usual: string): string =>
    `This entry says that one before it is missing, yet it comes to ${consumption}, close to the usual ${usual}.`,
  overTank: (quantity: string, tank: string): string =>
    `${quantity} is more than the tank's ${tank}.`,
  overBattery: (quantity: string, battery: string): string =>
    `${quantity} is more than the battery's ${battery}.`,
  overLargest: (quantity: string, largest: string): string =>
    `${quantity} is far more than the others, which reach about ${largest}.`,
  unusualPrice: (price: string, usual: string): string =>
    `It comes to ${price}. Around then, ${usual} is usual.`,
  twin: 'The two are nearly the same. Merging keeps the upper one, with the notes and receipts of both.',

  changeTo: (value: string): string => `Change to ${value}`,
  quantityFor: (quantity: string, total: string): string => `${quantity} for ${total}`,
  removeReading: 'Remove the reading',
  removeQuantity: 'Remove the quantity',
  markMissed: 'One was missed before it',
  unmarkMissed: 'None is missing any more',
  markPartial: 'Mark as not full',
  merge: 'Merge into one',
  replacedAt: (reading: string): string => `Replaced at about ${reading}`,
};

const de: typeof en = {
  title: 'Einträge prüfen',
  intro: 'Diese Einträge passen nicht zu ihren Nachbarn. Geändert wird nur, was du bestätigst.',
  allFine: 'Nichts Auffälliges',
  checked: (entries) => `${entries} auf Tippfehler, falsches Datum, Lücken und Doppeltes geprüft.`,
  empty: 'Sobald es Einträge gibt, siehst du hier Tippfehler, Lücken und Doppeltes.',
  odometerReplaced: 'Tachotausch eintragen',
  showMore: (count) => `${count} weitere anzeigen`,
  isRight: 'Stimmt so',
  bothAreRight: 'Beide stimmen',
  enterReadings: 'Genaue Stände eingeben',
  corrected: 'Eintrag korrigiert',
  merged: 'Einträge zusammengeführt',
  recorded: 'Tachotausch eingetragen',
  confirmed: 'Als richtig vermerkt',

  heading: {
    odometer: 'Tippfehler im Kilometerstand?',
    date: 'Falsches Datum?',
    missedFill: 'Fehlt eine Tankfüllung?',
    quantity: 'Mehr, als hineinpasst?',
    price: 'Ungewöhnlicher Preis',
    duplicate: 'Doppelt eingetragen?',
  },
  missedCharge: 'Fehlt ein Ladevorgang?',
  restartHeading: 'Wurde der Tacho getauscht?',
  needlessMarkHeading: 'Ist die Lücke geschlossen?',
  partialHeading: 'Nicht ganz voll?',

  readingOn: (reading, date) => `${reading} am ${date}`,
  notBetween: (reading, before, after) => `${reading} passt nicht zwischen ${before} und ${after}.`,
  notAfter: (reading, before) => `${reading} passt nicht nach ${before}.`,
  notBefore: (reading, after) => `${reading} passt nicht vor ${after}.`,
  farOff: (neighbour) => `Der Stand liegt nah an ${neighbour}, das Datum aber weit davon entfernt.`,
  restart: (before, reading) =>
    `Nach ${before} geht es bei ${reading} neu los. Ist der Tausch eingetragen, zählt die Strecke darüber hinweg weiter.`,
  uneven: (upTo, onward, usual) =>
    `Bis zu diesem Eintrag ergeben sich ${upTo}, danach ${onward}. Üblich sind in dieser Zeit ${usual}.`,
  unusualConsumption: (distance, consumption, usual) =>
    `Auf ${distance} ergeben sich ${consumption}. Üblich sind in dieser Zeit ${usual}.`,
  longGap: (distance) =>
    `Vor diesem Eintrag liegen ${distance} ohne Füllung. So weit reicht eine sonst nicht.`,
  needlessMark: (consumption, usual) =>
    `Laut diesem Eintrag fehlt davor einer. Es ergeben sich aber ${consumption}, nah an den üblichen ${usual}.`,
  overTank: (quantity, tank) => `Eingetragen sind ${quantity}, der Tank fasst ${tank}.`,
  overBattery: (quantity, battery) => `Eingetragen sind ${quantity}, der Akku fasst ${battery}.`,
  overLargest: (quantity, largest) =>
    `Eingetragen sind ${quantity}, sonst höchstens etwa ${largest}.`,
  unusualPrice: (price, usual) => `Es ergeben sich ${price}. Üblich sind in dieser Zeit ${usual}.`,
  twin: 'Die beiden sind fast gleich. Beim Zusammenführen bleibt der obere, mit den Notizen und Belegen von beiden.',

  changeTo: (value) => `Auf ${value} ändern`,
  quantityFor: (quantity, total) => `${quantity} für ${total}`,
  removeReading: 'Kilometerstand entfernen',
  removeQuantity: 'Menge entfernen',
  markMissed: 'Davor fehlt ein Eintrag',
  unmarkMissed: 'Ja, es fehlt nichts mehr',
  markPartial: 'Als nicht voll markieren',
  merge: 'Zusammenführen',
  replacedAt: (reading) => `Getauscht bei etwa ${reading}`,
};

export const logCheckTexts = { en, de };
