import { named, type Source, tableUnder } from '../source';

export const evcc: Source = {
  id: 'evcc',
  name: 'evcc',
  read(rows) {
    const table = tableUnder(
      rows,
      /^(startzeit\|endzeit\|ladepunkt|created\|finished\|(charging point|loadpoint))\|/,
    );
    if (!table) return null;
    const part = named(table, {
      date: /^(startzeit|created)/,
      place: /^(ladepunkt|charging point|loadpoint)/,
      vehicle: /^(fahrzeug|vehicle)/,
      odometer: /^(kilometerstand|mileage|odometer)/,
      quantity: /^(energie|energy)/,
      socStart: /^(ladestand|soc) start/,
      socEnd: /^(ladestand|soc) end/,
      solarShare: /^(sonne|solar)/,
      total: /^(kosten|cost|preis|price)$/,
      unitPrice: /^(preis|price)\/kwh/,
      co2PerUnit: /^co2\/kwh/,
    });
    return {
      parts: [
        { ...part, holds: 'charge', distanceUnit: 'km', refine: () => ({ chargeKind: 'home' }) },
      ],
    };
  },
};
