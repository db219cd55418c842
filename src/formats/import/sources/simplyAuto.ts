import { columnNamed, named, type Part, type Source, tableUnder } from '../source';
import { codeOf } from '../values/numbers';

const [FUEL, SERVICE, ODOMETER_NOTE] = ['0', '1', '4'];

export const simplyAuto: Source = {
  id: 'simplyauto',
  name: 'Simply Auto',
  read(rows) {
    const table = tableUnder(rows, /^row id\|vehicle id\|odometer\|qty\|/);
    if (!table) return null;
    const { headers, columns } = named(table, {
      vehicle: /^vehicle id/,
      odometer: /^odometer/,
      quantity: /^qty/,
      partial: /^partial/,
      missed: /^missed/,
      total: /^total cost/,
      place: /^filling station/,
      note: /^notes/,
      day: /^day/,
      month: /^month/,
      year: /^year/,
      type: /^record desc/,
    });
    const kind = columnNamed(table, /^record type/);
    const ofKind = (isOwn: (kind: string) => boolean, more: Partial<Part>): Part => ({
      headers,
      columns,
      rows: table.rows.filter(({ cells }) => isOwn(codeOf(cells[kind]) || FUEL)),
      ...more,
    });
    return {
      parts: [
        ofKind((code) => code === FUEL, {
          holds: 'fuel',
          zeroIsNoPrice: true,
          refine: () => ({ type: '' }),
        }),
        ofKind((code) => code === SERVICE, { holds: 'service' }),
        ofKind((code) => code === ODOMETER_NOTE, { refine: () => ({ type: 'reading' }) }),
        ofKind((code) => ![FUEL, SERVICE, ODOMETER_NOTE].includes(code), { holds: 'other' }),
      ],
    };
  },
};
