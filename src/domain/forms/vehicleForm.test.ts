import { aVehicle } from '@test/records';
import { regionalSettings } from '../settings';
import { fieldText } from './fieldText';
import { parseVehicleForm, vehicleToForm } from './vehicleForm';

test('tyre pressure is typed in psi beside miles, stored in bar, and reads back unchanged', () => {
  const [american, german] = [regionalSettings('US', 'USD'), regionalSettings('DE', 'EUR')];
  const blank = vehicleToForm(aVehicle(), [], fieldText('.'), american);
  const stored = parseVehicleForm({ ...blank, pressure: '35' }, aVehicle(), american).value!;
  expect(vehicleToForm(stored, [], fieldText('.'), american).pressure).toBe('35');
  expect(vehicleToForm(stored, [], fieldText(','), german).pressure).toBe('2,41');
});
