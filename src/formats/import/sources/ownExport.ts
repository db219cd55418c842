import { fold } from '@/domain/fold';
import { csvHeaders } from '@/i18n/texts/csvHeaders';
import { termTexts } from '@/i18n/texts/terms';
import { withoutGuard } from '../../csvText';
import { type Role, type Source, tableUnder } from '../source';

const ROLE_OF = new Map(
  Object.values(csvHeaders).flatMap((headers) =>
    Object.entries(headers).map(([role, name]) => [fold(name), role as Role] as const),
  ),
);

/** The export names things in the owner's language. */
function keysOf(
  group: 'entryType' | 'energy' | 'tariffKind' | 'tireSet',
): (name: string) => string {
  const keys = new Map(
    Object.values(termTexts).flatMap((terms) =>
      Object.entries(terms[group]).map(([key, name]) => [name, key] as const),
    ),
  );
  return (name) => keys.get(name) ?? name;
}

export const ownExport: Source = {
  id: 'vehicle-expense-log',
  name: 'Vehicle Expense Log',
  read(rows) {
    const table = tableUnder(rows, /\|(monthly total\|estimated|monatssumme\|geschatzt)\|/);
    if (!table) return null;
    const [typeOf, fuelOf, kindOf, setOf] = [
      keysOf('entryType'),
      keysOf('energy'),
      keysOf('tariffKind'),
      keysOf('tireSet'),
    ];
    const columns = table.headers.flatMap((header, column) =>
      ROLE_OF.has(fold(header)) ? [[ROLE_OF.get(fold(header)), column] as const] : [],
    );
    return {
      parts: [
        {
          headers: table.headers,
          rows: table.rows.map(({ line, cells }) => ({ line, cells: cells.map(withoutGuard) })),
          columns: Object.fromEntries(columns) as Record<Role, number>,
          isExact: true,
          refine: (cell) => ({
            type: typeOf(cell('type')),
            fuel: fuelOf(cell('fuel')),
            chargeKind: kindOf(cell('chargeKind')),
            tireSet: setOf(cell('tireSet')),
          }),
        },
      ],
    };
  },
};
