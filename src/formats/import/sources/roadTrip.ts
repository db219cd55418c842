import {
  columnNamed,
  listedOnly,
  named,
  NO_TABLE,
  type Part,
  recordsOf,
  sectionsOf,
  type Source,
} from '../source';
import { unitsNamedIn } from '../values/words';

export const roadTrip: Source = {
  id: 'roadtrip',
  name: 'Road Trip',
  read(rows) {
    const sections = sectionsOf(
      rows,
      (cell) =>
        /^(FUEL RECORDS|MAINTENANCE RECORDS|ROAD TRIPS|VEHICLE|AUTOMOBILE|TIRE LOG|VALUATIONS)$/.exec(
          cell.toUpperCase(),
        )?.[1],
    );
    const fills = sections.get('FUEL RECORDS');
    if (!fills) return null;
    const [car] = recordsOf(sections.get('VEHICLE') ?? sections.get('AUTOMOBILE'));
    const vehicle = car?.(/^name/);
    const home = car?.(/^home currency/) ?? '';
    const names = {
      odometer: /^odometer/,
      date: /^date/,
      note: /^note/,
      place: /^location/,
      currency: /^currency code/,
    };
    const { distanceUnit } = unitsNamedIn(fills.headers[0]);
    const costs = sections.get('MAINTENANCE RECORDS') ?? NO_TABLE;
    const kind = columnNamed(costs, /^type/);
    const parts: Part[] = [
      {
        ...named(fills, {
          ...names,
          quantity: /^fill amount/,
          unit: /^fill units/,
          unitPrice: /^price per/,
          total: /^total price/,
          partial: /^partial/,
          missed: /^reset/,
        }),
        holds: 'fuel',
        refine: (cell) => ({
          vehicle,
          currency: cell('currency') || home,
          partial: cell('partial') && '1',
          missed: cell('missed') && '1',
        }),
      },
      {
        ...named(costs, { ...names, title: /^description/, total: /^cost/, type: /^subtype/ }),
        holds: 'other',
        refine: (cell) => ({
          vehicle,
          currency: cell('currency') || home,
          type: cell('type') || cell(kind),
        }),
      },
      {
        ...named(sections.get('VALUATIONS') ?? NO_TABLE, {
          ...names,
          type: /^type/,
          total: /^price/,
        }),
        holds: 'other',
        refine: (cell) => ({
          vehicle,
          currency: home,
          skip: /^(purchase|sale|sold)/i.test(cell('type')) ? undefined : 'notAnEntry',
        }),
      },
      listedOnly(sections.get('ROAD TRIPS'), 'trip'),
      listedOnly(sections.get('TIRE LOG'), 'notAnEntry'),
    ];
    return {
      parts: parts.map((part) => ({ ...part, distanceUnit })),
      vehicles: car && [{ name: vehicle, tank: car(/^tank capacity/) }],
    };
  },
};
