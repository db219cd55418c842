import { screen } from '@testing-library/react-native';
import { anEntry, aVehicle } from '../records';
import { launch, openTab, press, type } from './app';

test('a fill-up reaches the timeline, the chart and the figures', async () => {
  await launch({ Vehicle: [aVehicle()], Entry: [anEntry({ km: 10_000, amount: 40, cost: 70 })] });
  await press('Fill up');
  await type('Odometer', '10500');
  await type('Quantity', '35');
  await type('Unit price', '1,80');
  await press('Save');
  expect(await screen.findAllByText('€63.00')).toHaveLength(2);
  await openTab('Statistics');
  expect(await screen.findByText('€133.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /: €63.00/ })).toBeOnTheScreen();
});
