import { named, type Source, tableUnder } from '../source';

export const wallbox: Source = {
  id: 'wallbox',
  name: 'Wallbox',
  read(rows) {
    const table = tableUnder(rows, /session id\|.*charging time \(h:m:s\)/);
    if (!table) return null;
    const part = named(table, {
      date: /^start$/,
      quantity: /^energy \(kwh/,
      unitPrice: /^cost per kwh/,
      total: /^session cost/,
      currency: /^currency/,
    });
    return { parts: [{ ...part, holds: 'charge', refine: () => ({ chargeKind: 'home' }) }] };
  },
};
