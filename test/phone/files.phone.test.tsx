import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { readDrafts } from '@/data/drafts';
import { readSnapshot } from '@/data/snapshot';
import { aVehicle, fills } from '../records';
import { launch, openTab, press, type } from './app';
import { camera, filesIn, nextPicks, previewed, shared, storedFiles } from './device';

const Vehicle = [aVehicle({ name: '../Golf' })];

test('receipts are re-encoded, a PDF opens, and discarding leaves no file', async () => {
  await launch({ Vehicle });
  await press('Fill up');
  await press('Gallery');
  await screen.findByLabelText('Receipt 1');
  nextPicks.push({ name: 'bill.pdf', bytes: Buffer.from('%PDF-1.7') });
  await press('PDF or file');
  await press('Receipt 2');
  await press('Open PDF');
  await waitFor(() => expect(previewed).toHaveBeenCalled());
  expect([storedFiles(), filesIn('file:///cache')]).toEqual([['%PDF-1.7', '2000x1500 jpeg'], []]);

  await press('Close');
  camera.allows = false;
  await press('Camera');
  expect(
    await screen.findByRole('button', { name: /may not use the camera.*Open settings/ }),
  ).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(storedFiles()).toEqual([]));
});

test('a draft survives the app being ended while the camera is open', async () => {
  const first = await launch({ Vehicle });
  await press('Fill up');
  await type('Total', '55');
  await press('Camera');
  await waitFor(async () => expect((await readDrafts(first))[0]?.form.receipts).toHaveLength(1));
  await screen.unmount();

  camera.hasPendingPhoto = true;
  const db = await launch();
  await press(/Continue your unsaved entry/);
  await screen.findByLabelText('Receipt 2');
  await press('Save');
  await screen.findByTestId('entry-row');
  expect(await readSnapshot(db)).toMatchObject({ Entry: [{ totalCost: 5500 }], Receipt: [{}, {}] });
  expect(await readDrafts(db)).toEqual([]);
});

test('the report is printed on A4 and shared under a safe name', async () => {
  await launch({ Vehicle, Entry: fills('10000 40 F; 10500 35 F', { cost: 60 }) });
  await openTab('Statistics');
  await press('Export PDF');
  await press('Create PDF');
  await waitFor(() =>
    expect(shared).toMatchObject([
      { name: 'Vehicle report Golf 2026-01-08.pdf', mimeType: 'application/pdf' },
    ]),
  );
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('only Android offers automatic backups, and writes the first at once', async () => {
  await launch({ Vehicle });
  await openTab('Settings');
  await press(/^Backup/);
  await screen.findByText('Export backup');
  if (Platform.OS === 'ios') return expect(screen.queryByText('Automatic backups')).toBeNull();
  await press(/^Automatic backups/, 'switch');
  await screen.findAllByText(/Last exported/);
  expect(JSON.parse(filesIn('content://picked')[0]!).tables.Vehicle).toMatchObject([{ id: 'car' }]);
});
