import { columnNamed, type Content, named, type Row, type Source, tableUnder } from '../source';
import { unitsNamedIn } from '../values/words';

function website(rows: Row[]): Content | null {
  const table = tableUnder(rows, /^car_name\|model\|/);
  if (!table) return null;
  const cars = new Map(
    table.rows.map(({ cells: [name, model] }) => [name, model?.split(' ') ?? []]),
  );
  const vehicles = [...cars].map(([name, [make, ...model]]) => ({
    name,
    make,
    model: model.join(' '),
  }));
  const shared = { vehicle: /^car_name/, odometer: /^odometer/, note: /^notes/ };
  const kind = columnNamed(table, /^service_type/);
  if (kind >= 0) {
    const services = named(table, {
      ...shared,
      date: /^service_date/,
      total: /^price/,
      type: /^sub_service/,
    });
    const typeOf = (cell: (column: 'type' | number) => string): string =>
      ({ bought: 'purchase', sold: 'sale' })[cell(kind)] ??
      (cell('type').replaceAll('_', ' ').replaceAll(',', ', ') || cell(kind));
    return {
      vehicles,
      parts: [{ ...services, holds: 'service', refine: (cell) => ({ type: typeOf(cell) }) }],
    };
  }
  const fills = named(table, {
    ...shared,
    date: /^fuelup_date/,
    trip: /^(miles|km)$/,
    quantity: /^(gallons|lit(re|er)s)/,
    unitPrice: /^price/,
    missed: /^missed/,
    partial: /^partial/,
    place: /^brand/,
  });
  const units = unitsNamedIn(
    table.headers[fills.columns.trip ?? -1],
    table.headers[fills.columns.quantity ?? -1],
  );
  return { vehicles, parts: [{ ...fills, ...units, holds: 'fuel', zeroIsNoPrice: true }] };
}

function phoneApp(rows: Row[]): Content | null {
  const table = tableUnder(rows, /^type\|[^|]*\|date\|time\|vehicle\|odometer\|filled up\|/);
  if (!table) return null;
  const part = named(table, {
    type: /^type/,
    date: /^date/,
    time: /^time/,
    vehicle: /^vehicle/,
    odometer: /^odometer/,
    full: /^filled up/,
    unitPrice: /^cost ?\//,
    quantity: /^(gallons|lit(re|er)s)/,
    total: /^total/,
    place: /^(location|gas brand)/,
    note: /^notes/,
  });
  const services = columnNamed(table, /^services/);
  return {
    parts: [
      {
        ...part,
        ...unitsNamedIn(
          /^mpg$/i.test(table.headers[1] ?? '') ? 'mi' : table.headers[1],
          table.headers[part.columns.quantity ?? -1],
        ),
        zeroIsNoPrice: true,
        refine: (cell) =>
          /^service/i.test(cell('type'))
            ? { type: cell(services) || 'service', quantity: '', unitPrice: '', full: '' }
            : { type: 'fuel', ...(/^reset/i.test(cell('full')) && { full: '1', missed: '1' }) },
      },
    ],
  };
}

export const fuelly: Source = {
  id: 'fuelly',
  name: 'Fuelly',
  read: (rows) => website(rows) ?? phoneApp(rows),
};
