import { columnNamed, named, type Source, tableUnder } from '../source';

export const tesla: Source = {
  id: 'tesla',
  name: 'Tesla',
  read(rows) {
    const table = tableUnder(rows, /^chargestartdatetime\|/);
    if (!table) return null;
    const part = named(table, {
      date: /^chargestart/,
      vehicle: /^vin/,
      place: /^sitelocation/,
      quantity: /^quantitybase/,
      unitPrice: /^unitcostbase/,
      total: /^total inc/,
    });
    const description = columnNamed(table, /^description/);
    return {
      parts: [
        {
          ...part,
          refine(cell) {
            // Idle fees are parking. Some countries bill charging by the minute, which tells no kWh.
            const isFee = /parking|idle|congestion/i.test(cell(description));
            const hasEnergy = !isFee && !/min/i.test(cell('quantity'));
            return {
              type: isFee ? 'parking' : 'charge',
              chargeKind: 'public',
              ...(!hasEnergy && { quantity: '', unitPrice: '' }),
            };
          },
        },
      ],
    };
  },
};
