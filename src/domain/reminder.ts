export const REMINDER_KINDS = ['inspection', 'tires', 'oil', 'custom'] as const;
export const REMINDER_STATES = ['scheduled', 'notScheduled', 'fired', 'done'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type ReminderState = (typeof REMINDER_STATES)[number];

export interface Reminder {
  id: string;
  vehicleId: string;
  kind: ReminderKind;
  title: string;
  /** Epoch milliseconds. Null when only a distance makes it due. */
  fireAt: number | null;
  /** Metres. With `fireAt` too, whichever comes first counts. */
  dueOdometerKm: number | null;
  repeatMonths: number | null;
  /** Metres. */
  repeatKm: number | null;
  /** Whether the next one counts from when this was done or from when it was due. */
  repeatFrom: 'done' | 'due';
  /** The day of the month that a fixed series returns to after a short month. */
  anchorDay: number | null;
  noticeDays: number | null;
  snoozedUntil: number | null;
  note: string | null;
  notificationId: string | null;
  state: ReminderState;
  updatedAt: number;
}

export function blankReminder(id: string, vehicleId: string): Reminder {
  return {
    id,
    vehicleId,
    kind: 'inspection',
    title: '',
    fireAt: null,
    dueOdometerKm: null,
    repeatMonths: null,
    repeatKm: null,
    repeatFrom: 'done',
    anchorDay: null,
    noticeDays: null,
    snoozedUntil: null,
    note: null,
    notificationId: null,
    state: 'notScheduled',
    updatedAt: 0,
  };
}
