const LINE_BYTES = 73;
const HALF_HOUR = 'PT30M';

export interface CalendarEvent {
  id: string;
  at: number;
  createdAt: number;
  title: string;
  note: string | null;
  noticeDays: number | null;
}

const stampOf = (instant: number): string =>
  new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
const escaped = (text: string): string =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

/** RFC 5545 counts a line in bytes, and a fold must not split a character. */
function folded(line: string): string {
  const encoder = new TextEncoder();
  let bytes = 0;
  return [...line]
    .map((character) => {
      const { length } = encoder.encode(character);
      bytes += length;
      if (bytes <= LINE_BYTES) return character;
      bytes = length;
      return `\r\n ${character}`;
    })
    .join('');
}

export function calendarFile({
  id,
  at,
  createdAt,
  title,
  note,
  noticeDays,
}: CalendarEvent): string {
  const alarm = (trigger: string): string[] => [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escaped(title)}`,
    `TRIGGER:${trigger}`,
    'END:VALARM',
  ];
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Vehicle Expense Log//EN',
    'BEGIN:VEVENT',
    `UID:${escaped(id)}`,
    `DTSTAMP:${stampOf(createdAt)}`,
    `DTSTART:${stampOf(at)}`,
    `DURATION:${HALF_HOUR}`,
    `SUMMARY:${escaped(title)}`,
    ...(note ? [`DESCRIPTION:${escaped(note)}`] : []),
    ...alarm('PT0S'),
    ...(noticeDays ? alarm(`-P${noticeDays}D`) : []),
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${folded(line)}\r\n`).join('');
}
