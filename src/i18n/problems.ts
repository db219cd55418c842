import type { Problem } from '@/domain/forms/problem';
import type { Format } from './format';

const en = {
  required: 'Please fill this in.',
  notNumber: 'This is not a number.',
  notDate: 'This date or time does not exist.',
  negative: 'This cannot be negative.',
  notPositive: 'This must be more than 0.',
  notPercent: 'Enter a value from 0 to 100.',
  notWhole: 'Enter a whole number.',
  notFuture: 'This must be in the future.',
  beforeStart: 'This lies before the start.',
  needsTwoAmounts: 'Enter two of quantity, price and total.',
  belowStartPercent: 'This is below the level before charging.',
  samePriceDate: 'Another price starts on this day.',
  needsSolarTariff: 'Add a solar tariff first.',
  needsDateOrDistance: 'Enter a date or a distance.',
  needsLastReading: 'There is no earlier reading to count from. Enter the odometer.',
  tooLong: (limit: string): string => `At most ${limit} characters.`,
  tooLarge: (limit: string): string => `At most ${limit}.`,
  yearOutOfRange: (first: number, last: number): string => `Enter a year from ${first} to ${last}.`,
};

const de: typeof en = {
  required: 'Bitte ausfüllen.',
  notNumber: 'Das ist keine Zahl.',
  notDate: 'Dieses Datum oder diese Uhrzeit gibt es nicht.',
  negative: 'Der Wert darf nicht negativ sein.',
  notPositive: 'Der Wert muss größer als 0 sein.',
  notPercent: 'Gib einen Wert von 0 bis 100 ein.',
  notWhole: 'Gib eine ganze Zahl ein.',
  notFuture: 'Der Zeitpunkt muss in der Zukunft liegen.',
  beforeStart: 'Das liegt vor dem Beginn.',
  needsTwoAmounts: 'Gib zwei der Werte Menge, Preis und Gesamt ein.',
  belowStartPercent: 'Das ist weniger als vor dem Laden.',
  samePriceDate: 'An diesem Tag beginnt schon ein anderer Preis.',
  needsSolarTariff: 'Lege zuerst einen Solartarif an.',
  needsDateOrDistance: 'Gib ein Datum oder einen Kilometerstand ein.',
  needsLastReading: 'Es gibt keinen früheren Stand. Gib den Kilometerstand ein.',
  tooLong: (limit) => `Höchstens ${limit} Zeichen.`,
  tooLarge: (limit) => `Höchstens ${limit}.`,
  yearOutOfRange: (first, last) => `Gib ein Jahr von ${first} bis ${last} ein.`,
};

export function describeProblem(problem: Problem, format: Format): string {
  const texts = { en, de }[format.locale.language];
  switch (problem.code) {
    case 'tooLong':
    case 'tooLarge':
      return texts[problem.code](format.number(problem.limit));
    case 'yearOutOfRange':
      return texts.yearOutOfRange(problem.first, problem.last);
    default:
      return texts[problem.code];
  }
}
