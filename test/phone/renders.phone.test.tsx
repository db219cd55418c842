import { screen, waitFor } from '@testing-library/react-native';
import { readDrafts } from '@/data/drafts';
import { useTimeline } from '@/features/timeline/useTimeline';
import { aVehicle, fills } from '../records';
import { launch, press, type } from './app';

// The Timeline calls this hook once each time that it renders.
jest.mock('@/features/timeline/useTimeline', () => ({
  useTimeline: jest.fn(jest.requireActual('@/features/timeline/useTimeline').useTimeline),
}));

test('typing in the editor does not render the Timeline behind it', async () => {
  const db = await launch({ Vehicle: [aVehicle()], Entry: fills('10000 40 F; 10500 35 F') });
  await screen.findByText(/7\.0\sl\/100\skm/);
  await press('Fill up');
  await screen.findByLabelText('Total');
  expect(useTimeline).toHaveBeenCalled();
  jest.mocked(useTimeline).mockClear();

  for (const text of ['5', '55', '55.2']) await type('Total', text);
  await waitFor(async () => expect(await readDrafts(db)).toHaveLength(1));
  expect(useTimeline).not.toHaveBeenCalled();
});
