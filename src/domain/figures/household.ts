import { monthsIn, type Ownership } from './ownership';
import { perKm, type Summary } from './summary';

export type Comparable = Pick<
  Summary,
  'totalCost' | 'isCostKnown' | 'distance' | 'costPerKm' | 'co2'
> &
  Pick<Ownership, 'perMonth'>;

export function householdOf(cars: readonly (Comparable & Ownership)[]): Comparable {
  const sumOf = (value: (car: Comparable) => number | null): number =>
    cars.reduce((sum, car) => sum + (value(car) ?? 0), 0);
  const totalCost = sumOf((car) => car.totalCost);
  const distance = sumOf((car) => car.distance) || null;
  const periods = cars.map(({ period }) => period).filter(({ from, to }) => to > from);
  const together = {
    from: Math.min(...periods.map(({ from }) => from)),
    to: Math.max(...periods.map(({ to }) => to)),
  };
  return {
    totalCost,
    isCostKnown: totalCost !== 0 || cars.every((car) => car.isCostKnown),
    distance,
    // A vehicle that lacks either would add its costs to the others' kilometres, or the reverse.
    costPerKm: perKm(
      sumOf((car) => (car.costPerKm === null ? 0 : car.totalCost)),
      sumOf((car) => (car.costPerKm === null ? 0 : car.distance)),
    ),
    perMonth: totalCost / monthsIn(together),
    co2: cars.some(({ co2 }) => co2 !== null) ? sumOf((car) => car.co2) : null,
  };
}
