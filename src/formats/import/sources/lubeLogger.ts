import { named, type Source, tableUnder } from '../source';

const SHARED = { date: /^date$/, odometer: /^odometer$/, total: /^cost$/, note: /^notes$/ };

export const lubeLogger: Source = {
  id: 'lubelogger',
  name: 'LubeLogger',
  read(rows) {
    const fills = tableUnder(rows, /^date\|odometer\|fuelconsumed\|/);
    if (fills) {
      const names = {
        quantity: /^fuelconsumed/,
        full: /^isfilltofull/,
        partial: /^partialfuelup/,
        missed: /^missedfuelup/,
        socStart: /^startingsoc/,
        socEnd: /^endingsoc/,
      };
      return { parts: [{ ...named(fills, { ...SHARED, ...names }), holds: 'fuel' }] };
    }
    const costs = tableUnder(
      rows,
      /^date\|(description\|cost\|notes(\|odometer)?(\|tags|$)|odometer\|description\|notes\|cost)/,
    );
    if (!costs) return null;
    // Only its tax records lack an odometer.
    const part = named(costs, { ...SHARED, type: /^description/ });
    return { parts: [{ ...part, holds: part.columns.odometer === undefined ? 'tax' : 'service' }] };
  },
};
