import {
  columnNamed,
  named,
  NO_TABLE,
  recordsOf,
  sectionsOf,
  type Source,
  tableUnder,
} from '../source';
import { codeOf } from '../values/numbers';
import { unitsNamedIn } from '../values/words';

const UNITS = ['l', 'us gal', 'uk gal', 'kwh', 'kg'];
const FUELS_BY_HUNDRED = ['', 'petrol', 'diesel', 'petrol', 'lpg', 'cng', 'electricity'];
const CATEGORIES: Record<string, string> = {
  1: 'service',
  2: 'service',
  4: 'tax',
  5: 'parking',
  6: 'wash',
  7: 'toll',
  31: 'insurance',
};

function fuelOf(code: string): string | undefined {
  return code === '216' || code === '217'
    ? 'adblue'
    : FUELS_BY_HUNDRED[Math.floor(Number(code) / 100)] || undefined;
}

export const fuelio: Source = {
  id: 'fuelio',
  name: 'Fuelio',
  read(rows) {
    const sections = sectionsOf(rows, (cell) => /^## (\w+)$/.exec(cell)?.[1]?.toLowerCase());
    // Owners also cut the log out and save it alone.
    const log =
      sections.get('log') ?? tableUnder(rows, /^dat[ae]\|odo ?\((km|mi)\)\|[^|]*\|full\|price/);
    if (!log) return null;
    const [car] = recordsOf(sections.get('vehicle'));
    const categories = new Map(
      recordsOf(sections.get('costcategories')).map((get) => [
        codeOf(get(/^costtypeid/)),
        get(/^name/),
      ]),
    );
    const costs = sections.get('costs') ?? NO_TABLE;
    const [tank, template, income] = [
      columnNamed(log, /^tanknumber/),
      columnNamed(costs, /^istemplate/),
      columnNamed(costs, /^isincome/),
    ];
    const tanks = [
      [/^fuelunit$/, /^tank1type/],
      [/^fuelunittank2/, /^tank2type/],
    ].map(([unit = /^$/, type = /^$/]) => ({
      unit: UNITS[Number.parseInt(codeOf(car?.(unit)))],
      fuel: fuelOf(codeOf(car?.(type))),
    }));
    const units = unitsNamedIn(log.headers[1], log.headers[2]);
    const pattern = car?.(/dateformat/) ?? '';
    const shared = {
      ...units,
      dateOrder: /^d/.test(pattern)
        ? ('dmy' as const)
        : /^M/.test(pattern)
          ? ('mdy' as const)
          : undefined,
    };
    const vehicle = car?.(/^name/);
    const fills = named(log, {
      place: /^city/,
      note: /^notes/,
      missed: /^missed/,
      fuel: /^fueltype/,
      unitPrice: /^volumeprice/,
    });
    return {
      vehicles: car && [
        {
          name: vehicle,
          make: car(/^make/),
          model: car(/^model/),
          plate: car(/^plate/),
          tank: car(/^tank1capacity/),
        },
      ],
      parts: [
        {
          ...fills,
          ...shared,
          columns: { ...fills.columns, date: 0, odometer: 1, quantity: 2, full: 3, total: 4 },
          holds: 'fuel',
          zeroIsNoPrice: true,
          refine(cell) {
            const own = tanks[codeOf(cell(tank)) === '2' ? 1 : 0];
            const unit =
              own?.unit ??
              (/^(kg|kwh)$/i.test(log.headers[2] ?? '') && codeOf(cell(tank)) !== '2'
                ? log.headers[2]
                : '');
            // 2 is an estimated level, and so no full tank.
            return {
              vehicle,
              unit,
              fuel: fuelOf(codeOf(cell('fuel'))) ?? own?.fuel ?? '',
              full: cell('full').replace(/^2.*/, '0'),
            };
          },
        },
        {
          ...named(costs, {
            title: /^costtitle/,
            date: /^date/,
            odometer: /^odo/,
            type: /^costtypeid/,
            note: /^notes/,
            total: /^cost$/,
          }),
          ...shared,
          holds: 'other',
          refine: (cell) => ({
            vehicle,
            type: CATEGORIES[codeOf(cell('type'))] ?? categories.get(codeOf(cell('type'))) ?? '',
            isIncome: codeOf(cell(income)) === '1',
            skip: codeOf(cell(template)) === '1' ? 'template' : undefined,
          }),
        },
      ],
    };
  },
};
