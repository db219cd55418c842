import { energyOf, type Entry } from '@/domain/entry';
import { DAY, MINUTE } from '@/domain/time';
import type { Vehicle } from '@/domain/vehicle';
import { Random } from './random';
import { anEntry, aVehicle, type Shorthand } from './records';

export interface Habits {
  seed: number;
  /** The hybrid is a plug-in, which is charged in some weeks and not in others. */
  car?: 'petrol' | 'electric' | 'hybrid';
  days?: number;
  /** The share of fills that stop short of full. With 1, the owner never fills up. */
  partialShare?: number;
  /** Whether charges have battery percentages. */
  percentages?: boolean;
  /** The share of fills that are not logged. The next one is marked as coming after a gap. */
  gapShare?: number;
  /** Tows a trailer for two weeks each summer. */
  trailer?: boolean;
}

export interface Simulation {
  vehicle: Vehicle;
  /** Oldest first. */
  entries: Entry[];
  /** What was really used per 100 km over the whole drive. Power is counted at the meter. */
  truth: { petrol: number; electricity: number };
}

const START = Date.UTC(2018, 0, 1);
const CARS = {
  petrol: { tank: 50, battery: 0 },
  electric: { tank: 0, battery: 60 },
  hybrid: { tank: 40, battery: 13 },
};
const LITRES_PER_KM = 0.068;
const KWH_PER_KM = 0.165;
const CHARGING_EFFICIENCY = 0.9;
const STEP_KM = 10;

/** Drives a car day by day through seasons, errands and long trips, and keeps its log. */
export function simulate(habits: Habits): Simulation {
  const { car = 'petrol', days = 1460, trailer = false } = habits;
  const drive = new Drive(habits, CARS[car]);
  const { random } = drive;
  let [style, plugsIn] = [1, true];
  for (let day = 0; day < days; day++) {
    if (day % 7 === 0) style = random.scatter(0.04);
    if (day % 21 === 0) plugsIn = car === 'electric' || random.chance(0.7);
    const winter = Math.cos((2 * Math.PI * (day - 15)) / 365.25);
    const load = trailer && day % 365 >= 200 && day % 365 < 214 ? 1.45 : 1;
    const effort = style * load * random.scatter(0.06);
    const isTrip = random.chance(load > 1 ? 0.4 : 0.03);
    drive.day(day, isTrip ? random.between(200, 600) : 35 * random.scatter(0.6), {
      litresPerKm: LITRES_PER_KM * effort * (1 + 0.08 * winter),
      kWhPerKm: KWH_PER_KM * effort * (1 + 0.18 * winter),
    });
    // It is plugged in at both ends, so that the charges span the drive that the truth covers.
    if (plugsIn || day < 7 || day >= days - 7) drive.chargeAtHome();
    if (random.chance(0.03)) drive.pay({ type: 'parking', cost: 2 + random.below(8) });
    if (day % 365 === 10) drive.pay({ type: 'insurance', cost: 480 });
    if (day % 365 === 120) drive.pay({ type: 'service', cost: 310, km: Math.round(drive.km) });
  }

  const { tank, battery } = CARS[car];
  return {
    vehicle: aVehicle({
      powertrain: car,
      tankL: tank * 1000 || null,
      batteryKWh: battery * 1000 || null,
    }),
    entries: withGaps(drive.entries, habits.gapShare ?? 0, random),
    truth: drive.truth(),
  };
}

class Drive {
  readonly random: Random;
  readonly entries: Entry[] = [];
  km: number;
  private readonly startKm: number;
  private time = START;
  private litres: number;
  private kWh: number;
  private used = { litres: 0, kWh: 0 };
  private reserve = 0.2;
  private fuelPrice = 1.55;

  constructor(
    private readonly habits: Habits,
    private readonly size: { tank: number; battery: number },
  ) {
    this.random = new Random(habits.seed);
    this.km = this.startKm = 12_000 + this.random.below(110_000);
    this.litres = size.tank * 0.3;
    this.kWh = size.battery * 0.5;
  }

  day(day: number, distance: number, rate: { litresPerKm: number; kWhPerKm: number }): void {
    const { tank, battery } = this.size;
    this.time = START + day * DAY + (420 + this.random.below(120)) * MINUTE;
    this.fuelPrice = (this.fuelPrice * 0.99 + 0.0165) * this.random.scatter(0.006);
    for (let left = distance; left > 0; left -= STEP_KM) {
      const step = Math.min(left, STEP_KM);
      const kWh = Math.min(this.kWh, step * rate.kWhPerKm);
      const litres = tank ? (step - kWh / rate.kWhPerKm) * rate.litresPerKm : 0;
      this.km += step;
      this.time += 10 * MINUTE;
      this.kWh -= kWh;
      this.litres -= litres;
      this.used = { litres: this.used.litres + litres, kWh: this.used.kWh + kWh };
      if (tank && this.litres < tank * this.reserve) this.refuel();
      if (!tank && this.kWh < battery * 0.12) this.charge('public', this.random.between(0.6, 0.85));
    }
  }

  chargeAtHome(): void {
    const { tank, battery } = this.size;
    if (this.kWh >= battery * (tank ? 0.6 : 0.45)) return;
    this.time += 60 * MINUTE;
    const usualLevel = tank ? 1 : 0.8;
    const stopsShort = this.random.chance(this.habits.partialShare ?? 0);
    const level = stopsShort ? usualLevel - this.random.between(0.05, 0.2) : usualLevel;
    this.charge('home', level, !stopsShort);
  }

  pay(fields: Shorthand): void {
    this.time += MINUTE;
    const id = `simulated-${this.habits.seed}-${this.entries.length}`;
    this.entries.push(anEntry({ id, dateTime: this.time, ...fields }));
  }

  truth(): Simulation['truth'] {
    const hundreds = (this.km - this.startKm) / 100;
    return {
      petrol: this.used.litres / hundreds,
      electricity: this.used.kWh / CHARGING_EFFICIENCY / hundreds,
    };
  }

  private refuel(): void {
    const { random, size } = this;
    const fullFill = !random.chance(this.habits.partialShare ?? 0);
    // Pumps cut off a little sooner or later.
    const room = size.tank - this.litres - random.between(0, 1);
    const amount = Math.round((fullFill ? room : room * random.between(0.35, 0.8)) * 100) / 100;
    const isMotorway = random.chance(0.05);
    const price = Math.round(this.fuelPrice * random.scatter(0.02) * (isMotorway ? 1200 : 1000));
    this.litres += amount;
    this.reserve = random.between(0.08, 0.45);
    const cost = (amount * price) / 1000;
    this.pay({ km: Math.round(this.km), amount, cost, unitPrice: price * 10, fullFill });
  }

  private charge(chargeKind: 'home' | 'public', level: number, fullFill = false): void {
    const { battery } = this.size;
    const amount = Math.round(((level * battery - this.kWh) / CHARGING_EFFICIENCY) * 100) / 100;
    const price = chargeKind === 'home' ? 0.3 : this.random.below(4) / 10 + 0.49;
    const percent = (): number | null =>
      (this.habits.percentages ?? true) ? Math.round((this.kWh / battery) * 100) : null;
    const socStart = percent();
    this.kWh += amount * CHARGING_EFFICIENCY;
    this.pay({
      type: 'charge',
      km: Math.round(this.km),
      amount,
      cost: amount * price,
      unitPrice: Math.round(price * 10_000),
      chargeKind,
      fullFill,
      socStart,
      socEnd: percent(),
    });
  }
}

function withGaps(entries: Entry[], share: number, random: Random): Entry[] {
  const missed = new Set<string>();
  return entries.flatMap((entry) => {
    const energy = energyOf(entry);
    if (energy === null) return entry;
    if (!random.chance(share)) return { ...entry, missedPrevious: missed.delete(energy) };
    missed.add(energy);
    return [];
  });
}
