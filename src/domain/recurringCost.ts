import type { ExpenseType } from './entry';
import type { Day } from './time';

export interface RecurringCost {
  id: string;
  vehicleId: string;
  type: ExpenseType;
  note: string | null;
  /** Cents. */
  totalCost: number;
  everyMonths: number;
  startsOn: Day;
  endsOn: Day | null;
  /** Instalments due before this day are never posted, so an edit leaves the past alone. */
  postsFrom: Day;
  updatedAt: number;
}
