import { sampleHousehold } from '@/domain/sampleHousehold';
import { sampleTexts } from '@/i18n/texts/sample';
import { aRecurringCost, aReminder } from '@test/records';
import type { Seed } from '@test/seed';

/** The address of every screen. */
export const SCREENS = [
  '',
  'tab=Statistics',
  'tab=Reminders',
  'tab=Settings',
  ...[
    'VehicleList',
    'VehicleEditor',
    'VehicleEditor&vehicleId=sample-diesel',
    'EntryEditor&type=fuel',
    'EntryEditor&type=charge&vehicleId=sample-electric',
    'EntryEditor&type=tires',
    'Tariffs',
    'TariffEditor&tariffId=sample-home',
    'FuelFactors',
    'Working&figure=diesel',
    'Working&figure=perDistance',
    'Trends',
    'Power',
    'Compare',
    'Report',
    'ChargingStatement',
    'LogCheck',
    'ReminderEditor',
    'ReminderEditor&reminderId=sample-oil',
    'RecurringEditor',
    'BudgetEditor',
    'Import',
    'CsvExport',
    'Backup',
    'Restore',
    'About',
  ].map((screen) => `screen=${screen}`),
].map((query) => `./?${query}`);

/** The example household, with a typo, a due reminder, a repeating cost and a budget. */
export function busyHousehold(language: 'de' | 'en' = 'en'): Seed {
  const { Vehicle, Tariff, FuelFactor, Entry, Reminder } = sampleHousehold(
    Date.now(),
    sampleTexts[language].names,
  );
  const [diesel] = Vehicle;
  const vehicleId = diesel!.id;
  diesel!.mileageBudget = {
    startsOn: diesel!.acquired!,
    months: 36,
    startOdometerKm: 61_200_000,
    allowanceKm: 60_000_000,
    pricePerExtraKm: 900,
  };
  Entry.filter(({ type }) => type === 'fuel').at(-3)!.odometerKm! *= 10;
  return {
    Vehicle,
    Tariff,
    FuelFactor,
    Entry,
    Reminder: [...Reminder, aReminder({ vehicleId, title: 'TÜV', fireAt: Date.now() - 1e8 })],
    RecurringCost: [aRecurringCost({ vehicleId, startsOn: '2090-01-01' })],
  };
}
