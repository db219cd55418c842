import * as opSqlite from '@op-engineering/op-sqlite';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { readSnapshot } from '@/data/snapshot';
import { MINUTE } from '@/domain/time';
import { anEntry, aReminder, aTariff, aVehicle, fills } from '../records';
import { emptyConnection } from '../store';
import { launch, openTab, pickDate, press, type } from './app';
import { disk, nextPicks, shared, storedFiles, system } from './device';

const Vehicle = [aVehicle()];
const see = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

async function comeToFront() {
  const listeners = jest.mocked(AppState).addEventListener.mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
}

async function saveReminderAt(date: Date) {
  await openTab('Reminders');
  await press('Add reminder');
  await pickDate('Date', date);
  await pickDate('Time', date);
  await press('Save');
}

test('1. Fresh install', async () => {
  const db = await launch();
  await see('Add vehicle');
  expect(await readSnapshot(db)).toMatchObject({ Vehicle: [], Entry: [], Tariff: [] });
});

test('2. Fuel total', async () => {
  await launch({ Vehicle, Entry: [anEntry({ cost: 5 })] });
  await press('Fill up');
  await type('Quantity', '40');
  await type('Unit price', '1,80');
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('72.00');
  await press('Save');
  const row = await screen.findByRole('button', { name: /40\sl.*€72\.00/ });
  // The list recycles its rows, so only the cell around one tells its place. The month comes first.
  let cell = row.parent!;
  while (cell.props.index === undefined) cell = cell.parent!;
  expect(cell.props.index).toBe(1);
});

test('3. Consumption', async () => {
  await launch({ Vehicle, Entry: fills('10000 40 F; 10500 35 F') });
  await openTab('Statistics');
  expect(await screen.findByTestId('figure-petrol')).toHaveTextContent(/7\.0\sl\/100\skm/);
});

test('4. Insufficient data', async () => {
  await launch({ Vehicle, Entry: fills('10000 40 F') });
  await openTab('Statistics');
  expect(await screen.findByTestId('figure-petrol')).toHaveTextContent(/not enough data/);
});

test('5. Change type', async () => {
  await launch({ Vehicle, Entry: [anEntry({ amount: 40, unitPrice: 18_000, cost: 72 })] });
  await press(/40\sl/);
  await press(/^Type/);
  await press('Repair', 'radio');
  await see(/Fields that no longer apply are removed/);
  await press('Change type');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('72.00');
  expect(screen.queryByLabelText('Quantity')).toBeNull();
});

test('6. Charging tariff', async () => {
  await launch({ Vehicle: [aVehicle({ powertrain: 'electric' })], Tariff: [aTariff()] });
  await press('Charge');
  await type('Quantity', '20');
  await press('Save');
  expect(await screen.findByTestId('entry-row')).toHaveTextContent(/€6\.00/);
});

test('7. Category toggle', async () => {
  await launch({ Vehicle, Entry: [anEntry({ cost: 60 }), anEntry({ type: 'parking', cost: 20 })] });
  await openTab('Statistics');
  expect(await screen.findByRole('button', { name: 'January 2026: €80.00' })).toBeOnTheScreen();
  await press(/^Parking €/, 'checkbox');
  expect(screen.getByRole('button', { name: 'January 2026: €60.00' })).toBeOnTheScreen();
});

test('8. Reminder permission denied, and granted later', async () => {
  system.allows = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const db = await launch({ Vehicle });
  await saveReminderAt(new Date(Date.now() + 600 * MINUTE));
  await press(/Notifications are off.*Open settings/);
  expect(openSettings).toHaveBeenCalled();
  expect((await readSnapshot(db)).Reminder).toMatchObject([
    { state: 'notScheduled', notificationId: null },
  ]);

  system.allows = true;
  await comeToFront();
  await waitFor(async () => expect((await readSnapshot(db)).Reminder[0]!.state).toBe('scheduled'));
});

test('9. Reminder fires, and a tap opens it', async () => {
  const db = await launch({ Vehicle });
  const due = new Date(Math.ceil(Date.now() / MINUTE + 2) * MINUTE);
  await saveReminderAt(due);
  await waitFor(() =>
    expect([...system.pending.values()]).toMatchObject([
      { content: { title: 'Inspection' }, trigger: { date: due } },
    ]),
  );

  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 4 * MINUTE);
  await comeToFront();
  await waitFor(async () => expect((await readSnapshot(db)).Reminder[0]!.state).toBe('fired'));
  const [identifier] = system.pending.keys();
  await act(async () =>
    system.listeners.forEach((listener) => listener({ notification: { request: { identifier } } })),
  );
  await see('Edit reminder');
  clock.mockRestore();
});

test('10. CSV import', async () => {
  const rows = Array.from(
    { length: 12 },
    (_, row) =>
      `${row % 6 === 3 ? '31.02' : `${row + 10}.03`}.2026;${10_000 + row * 500};35,0;63,00;Süd`,
  );
  nextPicks.push({
    name: 'log.csv',
    bytes: Buffer.from(['Datum;Kilometerstand;Liter;Kosten;Notiz', ...rows].join('\n'), 'latin1'),
  });
  const db = await launch({ Vehicle });
  await press('Import from another app');
  await press('Choose file');
  await press('Import 10 entries');
  for (const text of ['10 imported, 2 skipped', 'Line 5', 'Line 11']) await see(text);
  expect((await readSnapshot(db)).Entry[0]).toMatchObject({ quantity: 35_000, note: 'Süd' });
});

async function launchWithFiles() {
  Object.assign(system, { wasAsked: true });
  disk
    .set('file:///documents/files', null)
    .set('file:///documents/files/a.jpg', Buffer.from('photo'))
    .set('file:///documents/files/b.pdf', Buffer.from('%PDF-1'));
  return launch({
    Vehicle,
    Entry: [anEntry({ id: 'fill', cost: 70 })],
    VehiclePhoto: [
      { id: 'photo', vehicleId: 'car', filePath: 'a.jpg', sortOrder: 0, updatedAt: 1 },
    ],
    Receipt: [
      { id: 'receipt', entryId: 'fill', filePath: 'b.pdf', mime: 'application/pdf', updatedAt: 1 },
    ],
    Reminder: [aReminder({ fireAt: Date.now() + 600 * MINUTE })],
  });
}

test('11. Backup and restore', async () => {
  const before = await readSnapshot(await launchWithFiles());
  await openTab('Settings');
  await press(/^Backup/);
  await press('Export backup');
  await see(/Last exported/);
  await screen.unmount();

  (opSqlite as any).device.connection = emptyConnection();
  for (const uri of disk.keys()) if (uri.includes('/files/')) disk.delete(uri);
  system.pending.clear();
  nextPicks.push(shared[0]!);
  const db = await launch();
  await press('Restore a backup');
  await press('Choose file');
  await press('Restore');
  await waitFor(() => expect([...system.pending.keys()]).toEqual(['reminder']));
  expect(await readSnapshot(db)).toMatchObject({
    Vehicle,
    Entry: before.Entry,
    VehiclePhoto: [{ id: 'photo' }],
    Receipt: [{ id: 'receipt' }],
  });
  expect(storedFiles()).toEqual(['%PDF-1', 'photo']);
});

test('12. Delete vehicle', async () => {
  const db = await launchWithFiles();
  await waitFor(() => expect(system.pending.size).toBe(1));
  await openTab('Settings');
  await press('Vehicles');
  await press('Delete vehicle: Golf');
  await see(/1 entry, 1 reminder and 2 photos and receipts/);
  await press('Delete');
  await waitFor(() => expect([storedFiles(), system.pending.size]).toEqual([[], 0]));
  expect(await readSnapshot(db)).toMatchObject({
    Vehicle: [],
    Entry: [],
    Reminder: [],
    Receipt: [],
    VehiclePhoto: [],
  });
});
