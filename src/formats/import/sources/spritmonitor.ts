import { named, type Source, tableUnder } from '../source';
import { codeOf } from '../values/numbers';

const FUELS: [fuel: string, codes: number[]][] = [
  ['diesel', [1, 2, 3, 4, 25, 26]],
  ['petrol', [6, 7, 8, 9, 15, 16, 18, 20, 22]],
  ['lpg', [12]],
  ['cng', [13, 14]],
  ['electricity', [19, 24]],
  ['adblue', [21]],
];
const [INVALID, PARTIAL, FIRST] = ['0', '2', '3'];

const GERMAN = {
  date: /^datum$/,
  odometer: /^km.stand$/,
  trip: /^teil.km$/,
  quantity: /^spritmenge$/,
  total: /^kosten$/,
  currency: /^w.{1,2}hrung$/,
  full: /^tankart$/,
  fuel: /^kraftstoff$/,
  note: /^bemerkung$/,
  place: /^tankstelle$/,
};
/** By position, since only the first seven English headers are documented. */
const ENGLISH = {
  date: 0,
  odometer: 1,
  trip: 2,
  quantity: 3,
  total: 4,
  currency: 5,
  full: 6,
  fuel: 10,
  note: 11,
  place: 16,
};

export const spritmonitor: Source = {
  id: 'spritmonitor',
  name: 'Spritmonitor',
  read(rows) {
    const costs = tableUnder(
      rows,
      /^(date|datum)\|(odometer|km-stand|kilometerstand|tachostand)\|(cost type|kostenart|kostentyp)\|[^|]*\|(currency|wahrung)/,
    );
    if (costs)
      return {
        parts: [
          {
            ...costs,
            holds: 'other',
            columns: { date: 0, odometer: 1, type: 2, total: 3, currency: 4, note: 5 },
          },
        ],
      };
    const german = tableUnder(rows, /^(?=.*spritmenge)(?=.*tankart)/);
    const english = tableUnder(
      rows,
      /^date\|odometer\|trip\|quantity\|total price\|currency\|type/,
    );
    const fills = german ? named(german, GERMAN) : english && { ...english, columns: ENGLISH };
    return (
      fills && {
        parts: [
          {
            ...fills,
            holds: 'fuel',
            zeroIsNoPrice: true,
            distanceUnit: fills.headers.some((header) => /^km/i.test(header)) ? 'km' : undefined,
            refine: (cell) => ({
              full: codeOf(cell('full')) === PARTIAL ? '0' : '1',
              missed: [INVALID, FIRST].includes(codeOf(cell('full'))) ? '1' : '0',
              fuel:
                FUELS.find(([, codes]) => codes.includes(Number(codeOf(cell('fuel')))))?.[0] ??
                cell('fuel'),
            }),
          },
        ],
      }
    );
  },
};
