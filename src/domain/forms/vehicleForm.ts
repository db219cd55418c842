import type { Attachment } from '../attachment';
import type { DrivingFuel } from '../entry';
import { approximate } from '../exact';
import { LIMITS } from '../limits';
import {
  type DistanceUnit,
  pressureIn,
  pressureUnit,
  storeQuantity,
  type Units,
  type VolumeUnit,
} from '../units';
import { buildVehicle, burnsFuel, type Powertrain, takesCharge, type Vehicle } from '../vehicle';
import { FieldReader } from './FieldReader';
import type { FieldText } from './fieldText';
import type { Parsed } from './problem';

type TextName =
  | 'name'
  | 'make'
  | 'model'
  | 'variant'
  | 'plate'
  | 'firstRegistration'
  | 'acquired'
  | 'tank'
  | 'battery'
  | 'summerSize'
  | 'winterSize'
  | 'allSeasonSize'
  | 'pressure'
  | 'winterPressure'
  | 'purchasePrice'
  | 'currentValue'
  | 'soldOn';

export interface VehicleForm extends Record<TextName, string> {
  powertrain: Powertrain;
  fuelType: DrivingFuel | null;
  distanceUnit: DistanceUnit | null;
  catalogMakeId: number | null;
  catalogModelId: number | null;
  photos: Attachment[];
}

const MOST_BAR = 15;

export function vehicleToForm(
  vehicle: Vehicle,
  photos: Attachment[],
  write: FieldText,
  units: Units,
): VehicleForm {
  const { tires } = vehicle;
  return {
    photos,
    name: vehicle.name,
    powertrain: vehicle.powertrain,
    fuelType: vehicle.fuelType,
    distanceUnit: vehicle.distanceUnit,
    catalogMakeId: vehicle.catalogMakeId,
    catalogModelId: vehicle.catalogModelId,
    make: vehicle.make ?? '',
    model: vehicle.model ?? '',
    variant: vehicle.variant ?? '',
    plate: vehicle.plate ?? '',
    firstRegistration: vehicle.firstRegistration ?? '',
    acquired: vehicle.acquired ?? '',
    tank: write.quantity(vehicle.tankL, units.volumeUnit),
    battery: write.quantity(vehicle.batteryKWh, 'kWh'),
    summerSize: tires.summerSize ?? '',
    winterSize: tires.winterSize ?? '',
    allSeasonSize: tires.allSeasonSize ?? '',
    pressure: write.number(pressureIn(tires.pressureBar, units)),
    winterPressure: write.number(pressureIn(tires.winterPressureBar, units)),
    purchasePrice: write.money(vehicle.purchasePrice),
    currentValue: write.money(vehicle.currentValue),
    soldOn: vehicle.soldOn ?? '',
  };
}

export function parseVehicleForm(form: VehicleForm, base: Vehicle, units: Units): Parsed<Vehicle> {
  const read = new FieldReader<TextName>(form);
  const capacity = (name: TextName, unit: VolumeUnit | 'kWh'): number | null => {
    const value = read.quantity(name, unit);
    return (value && storeQuantity(value, unit)) || null;
  };
  const pressure = (name: TextName): number | null => {
    const { size } = pressureUnit(units);
    const value = read.number(name, { whenBothFit: 'decimals', most: MOST_BAR / size });
    return value && approximate(value) * size;
  };

  const [make, model] = [read.text('make'), read.text('model')];
  const name = read.text('name') ?? [make, model].filter(Boolean).join(' ');
  if (name === '') read.require('name');
  const acquired = read.day('acquired', LIMITS.firstVehicleYear);
  const soldOn = read.day('soldOn');
  if (acquired && soldOn && soldOn < acquired) read.reject('soldOn', { code: 'beforeStart' });

  const vehicle = buildVehicle({
    ...base,
    name: name.slice(0, LIMITS.nameLength),
    powertrain: form.powertrain,
    fuelType: form.fuelType,
    distanceUnit: form.distanceUnit,
    catalogMakeId: form.catalogMakeId,
    catalogModelId: form.catalogModelId,
    make,
    model,
    variant: read.text('variant'),
    plate: read.text('plate'),
    firstRegistration: read.day('firstRegistration', LIMITS.firstVehicleYear),
    acquired,
    tankL: burnsFuel(form) ? capacity('tank', units.volumeUnit) : null,
    batteryKWh: takesCharge(form) ? capacity('battery', 'kWh') : null,
    tires: {
      summerSize: read.text('summerSize'),
      winterSize: read.text('winterSize'),
      allSeasonSize: read.text('allSeasonSize'),
      pressureBar: pressure('pressure'),
      winterPressureBar: pressure('winterPressure'),
    },
    purchasePrice: read.cents('purchasePrice'),
    currentValue: read.cents('currentValue'),
    soldOn,
  });
  return read.finish(() => vehicle);
}
