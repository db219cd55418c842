import {
  columnNamed,
  listedOnly,
  named,
  type Part,
  recordsOf,
  sectionsOf,
  type Source,
} from '../source';

const SHARED = {
  vehicle: /^vehicle/,
  date: /^date/,
  time: /^time/,
  odometer: /^odometer/,
  distanceUnit: /^distance unit/,
  total: /^total cost/,
  note: /^notes/,
};

export const acar: Source = {
  id: 'acar',
  name: 'aCar',
  read(rows) {
    const sections = sectionsOf(rows, (cell) =>
      /^(metadata|vehicles|fill-up|event|service|expense|trip)( records)?$/i
        .exec(cell)?.[1]
        ?.toLowerCase(),
    );
    if (!sections.has('fill-up') && !sections.has('event')) return null;
    const pattern = recordsOf(sections.get('metadata'))[0]?.(/^date format/);
    const dateOrder = pattern?.startsWith('d')
      ? 'dmy'
      : pattern?.startsWith('M')
        ? 'mdy'
        : undefined;
    const parts = [...sections].flatMap(([name, table]): Part[] => {
      if (name === 'trip') return [listedOnly(table, 'trip')];
      if (name === 'metadata' || name === 'vehicles') return [];
      if (name === 'fill-up') {
        const names = {
          quantity: /^volume$/,
          unit: /^volume unit/,
          unitPrice: /^price per/,
          partial: /^partial/,
          missed: /^previously/,
          fuel: /^fuel (category|type)/,
          place: /^fuel brand/,
        };
        return [
          {
            ...named(table, { ...SHARED, ...names }),
            dateOrder,
            holds: 'fuel',
            zeroIsNoPrice: true,
          },
        ];
      }
      const events = named(table, {
        ...SHARED,
        type: /^(sub types|services|expenses)/,
        place: /^(place name|.*center name)/,
      });
      const kind = columnNamed(table, /^type$/);
      // The header names one column twice, so a row can be a cell short. Its note is the last.
      const width = table.headers.length;
      const aligned = table.rows.map(({ line, cells }) => ({
        line,
        cells: cells.length === width - 1 ? [...cells.slice(0, -1), '', ...cells.slice(-1)] : cells,
      }));
      const refine: Part['refine'] = (cell) => {
        if (/^note/i.test(cell(kind))) return { type: 'reading', total: '' };
        return {
          type:
            { purchased: 'purchase', sold: 'sale' }[cell(kind).toLowerCase()] ??
            (cell('type') || cell(kind)),
        };
      };
      return [
        {
          ...events,
          rows: aligned,
          dateOrder,
          holds: name === 'service' ? 'service' : 'other',
          refine,
        },
      ];
    });
    const vehicles = recordsOf(sections.get('vehicles')).map((get) => ({
      name: get(/^name/),
      make: get(/^make/),
      model: get(/^model/),
      variant: get(/^submodel/),
      plate: get(/^license/),
      tank: get(/^fuel tank/),
    }));
    return { parts, vehicles };
  },
};
