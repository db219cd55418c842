import * as opSqlite from '@op-engineering/op-sqlite';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { Db } from '@/data/database';
import { App } from '@/shell/App';
import type { Seed } from '../seed';
import { openTestStore } from '../store';

/** Starts the whole app on the given rows, and returns its database to look into. */
export async function launch(rows: Seed = {}): Promise<Db> {
  const { db } = await openTestStore(rows, (opSqlite as any).device.connection);
  await render(<App />);
  return db;
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(matches.at(-1)!);
}

export async function openTab(name: string): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(name));
}

export async function type(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks a date or time through the system's picker. */
export async function pickDate(label: string, date: Date): Promise<void> {
  await press(label);
  if (Platform.OS === 'android') {
    const [picker] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    await act(async () => picker.onValueChange!({} as any, date));
  } else {
    await fireEvent(await screen.findByTestId('system-date-picker'), 'valueChange', {}, date);
    await press('OK');
  }
}
