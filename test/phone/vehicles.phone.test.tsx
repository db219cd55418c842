import { screen, waitFor } from '@testing-library/react-native';
import { launch, pickDate, press, type } from './app';

test('a new owner adds a vehicle, with a date from the system picker', async () => {
  const db = await launch();
  await press('Add vehicle');
  await type('Name', 'Octavia');
  await press('More');
  await pickDate('First registration', new Date(2019, 2, 14));
  await press('Save');

  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  expect(await db.selectFrom('Vehicle').selectAll().execute()).toMatchObject([
    { name: 'Octavia', firstRegistration: '2019-03-14' },
  ]);
});
