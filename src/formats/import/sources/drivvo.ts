import { fold } from '@/domain/fold';
import {
  listedOnly,
  type Mapping,
  type Part,
  type Row,
  sectionsOf,
  type Source,
  type Table,
} from '../source';
import { unitsNamedIn } from '../values/words';

const SECTIONS: [string, RegExp][] = [
  ['fills', /^(refuel|reabast|abastec|tank|betank|riforn|ravit|plein|заправ)/],
  ['expenses', /^(expense|despesa|gasto|ausgabe|spes|depense|wydat|расход)/],
  ['services', /^(servi|serwis|wartung|entretien|сервис)/],
  ['income', /^(income|receita|ingreso|einnahme|entrat|revenu|доход)/],
  ['vehicles', /^(vehic|veic|fahrzeug)/],
];
/** The columns of the second and third fuel lie this far after the first's. */
const FUEL_OFFSETS = [0, 5, 10];

const unescaped = (text: string): string =>
  text.replace(/%u([0-9a-f]{4})/gi, (_, code: string) =>
    String.fromCharCode(Number.parseInt(code, 16)),
  );

const unescapedRow = (row: Row): Row =>
  row.cells.some((cell) => cell.includes('%u')) ? { ...row, cells: row.cells.map(unescaped) } : row;

/** Headers are translated, so columns go by position. The web export has the vehicle first. */
function partOf(table: Table, place: (width: number) => Mapping, more: Partial<Part>): Part {
  const isWeb = !/^\d+\D\d+\D\d+/.test(table.rows[0]?.cells[1] ?? '');
  const width = (table.rows[0]?.cells.length ?? 0) - (isWeb ? 2 : 0);
  const columns = Object.entries(place(width)).map(([role, column]): [string, number] => [
    role,
    column + Number(isWeb),
  ]);
  const units = unitsNamedIn(table.headers[Number(isWeb)], table.headers[3 + Number(isWeb)]);
  return {
    // The header is not valid CSV, and comes out short.
    headers: Array.from({ length: width + 2 }, (_, index) => table.headers[index] ?? ''),
    rows: table.rows,
    columns: { ...Object.fromEntries(columns), ...(isWeb && { vehicle: 0 }) },
    distanceUnit: units.distanceUnit,
    // The web export can say "gal" over litres.
    volumeUnit: isWeb && units.distanceUnit === 'km' ? undefined : units.volumeUnit,
    ...more,
  };
}

export const drivvo: Source = {
  id: 'drivvo',
  name: 'Drivvo',
  read(rows) {
    const sections = sectionsOf(rows, (cell) => {
      const title = /^##?(\S.*)$/.exec(cell)?.[1];
      return title && (SECTIONS.find(([, pattern]) => pattern.test(fold(title)))?.[0] ?? title);
    });
    if (!['fills', 'expenses', 'services'].some((name) => sections.has(name))) return null;
    for (const table of sections.values()) table.rows = table.rows.map(unescapedRow);
    const costColumns = (width: number): Mapping => ({
      odometer: 0,
      date: 1,
      total: 2,
      type: 3,
      place: 4,
      ...(width > 5 && { note: width - 1 }),
    });
    const parts = [...sections].flatMap(([name, table]): Part[] => {
      if (name === 'vehicles') return [];
      if (name === 'expenses' || name === 'services')
        return [partOf(table, costColumns, { holds: name === 'services' ? 'service' : 'other' })];
      if (name === 'income')
        return [partOf(table, costColumns, { holds: 'other', refine: () => ({ isIncome: true }) })];
      if (name !== 'fills') return [listedOnly(table, 'notAnEntry')];
      return FUEL_OFFSETS.map((offset) => {
        const tail = (width: number): Mapping =>
          width > 27
            ? {
                socStart: 21,
                socEnd: 22,
                place: 24,
                note: /^vehic|^veic/.test(fold(table.headers[0] ?? '')) ? 28 : 27,
              }
            : width > 20
              ? { place: 18, note: 20 }
              : { note: width - 1 };
        const columns = (width: number): Mapping => ({
          odometer: 0,
          date: 1,
          fuel: 2 + offset,
          unitPrice: 3 + offset,
          total: 4 + offset,
          quantity: 5 + offset,
          full: 6 + offset,
          ...tail(width),
        });
        const part = partOf(table, columns, { holds: 'fuel', zeroIsNoPrice: true });
        const { fuel = 0, quantity = 0 } = part.columns;
        return offset === 0
          ? part
          : {
              ...part,
              rows: part.rows.filter(
                ({ cells }) =>
                  cells.length > 17 && cells[fuel] && /[1-9]/.test(cells[quantity] ?? ''),
              ),
            };
      });
    });
    const cars = sections.get('vehicles')?.rows.filter(({ cells }) => cells.length > 10) ?? [];
    return {
      parts,
      vehicles: cars.map(({ cells: [name, , , make, model, plate, , tank] }) => ({
        name,
        make,
        model,
        plate,
        tank,
      })),
    };
  },
};
