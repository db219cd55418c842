import type { Feature } from '@/state/feature';
import { DueNotice } from './DueNotice';
import { useDueCount } from './useDues';

export const remindersFeature: Feature = {
  tabs: { Reminders: async () => (await import('./RemindersScreen')).RemindersScreen },
  vehicleScreens: {
    ReminderEditor: async () => (await import('./ReminderEditorScreen')).ReminderEditorScreen,
    RecurringEditor: async () => (await import('./RecurringEditorScreen')).RecurringEditorScreen,
    BudgetEditor: async () => (await import('./BudgetEditorScreen')).BudgetEditorScreen,
  },
  notices: { Timeline: DueNotice },
  badges: { Reminders: useDueCount },
  background: async () => (await import('./Alarms')).Alarms,
};
