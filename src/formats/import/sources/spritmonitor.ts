import { type Source, tableUnder } from '../source';

const FUELS: [fuel: string, codes: number[]][] = [
  ['diesel', [1, 2, 3, 4, 25, 26]],
  ['petrol', [6, 7, 8, 9, 15, 16, 18, 20, 22]],
  ['lpg', [12]],
  ['cng', [13, 14]],
  ['electricity', [19, 24]],
  ['adblue', [21]],
];
const [INVALID, PARTIAL, FIRST] = ['0', '2', '3'];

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
    const fills = tableUnder(
      rows,
      /^(datum\|km-stand\|teil-km\|spritmenge\|kosten\|w.{1,2}hrung|date\|odometer\|trip\|quantity\|total price\|currency)\|(tankart|type)/,
    );
    return (
      fills && {
        parts: [
          {
            ...fills,
            holds: 'fuel',
            zeroIsNoPrice: true,
            distanceUnit: /km/i.test(fills.headers[1] ?? '') ? 'km' : undefined,
            columns: {
              date: 0,
              odometer: 1,
              trip: 2,
              quantity: 3,
              total: 4,
              currency: 5,
              full: 6,
              fuel: 10,
              note: 11,
              ...(fills.headers.length > 16 && { place: 16 }),
            },
            refine: (cell) => ({
              full: cell('full') === PARTIAL ? '0' : '1',
              missed: cell('full') === INVALID || cell('full') === FIRST ? '1' : '0',
              fuel:
                FUELS.find(([, codes]) => codes.includes(Number(cell('fuel'))))?.[0] ??
                cell('fuel'),
            }),
          },
        ],
      }
    );
  },
};
