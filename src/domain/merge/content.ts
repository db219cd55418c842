/** What differs between two devices that hold the same row. */
const DEVICE_FIELDS = ['filePath', 'notificationId', 'importId', 'updatedAt'];

function canonical(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  return Object.entries(value)
    .filter(([field]) => !DEVICE_FIELDS.includes(field))
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([field, inner]) => [field, field === 'state' ? inner === 'done' : canonical(inner)]);
}

const contentOf = (row: object): string => JSON.stringify(canonical(row));

export function isSameContent<Row extends object>(a: Row, b: Row): boolean {
  for (const field in a)
    if (a[field] !== b[field] && !DEVICE_FIELDS.includes(field))
      return contentOf(a) === contentOf(b);
  return true;
}

/** Equal times are settled by content, alike on both devices. Of equal rows, `mine` stays. */
export function newerOf<Row extends { updatedAt: number }>(mine: Row, theirs: Row): Row {
  if (mine.updatedAt !== theirs.updatedAt) return mine.updatedAt > theirs.updatedAt ? mine : theirs;
  return isSameContent(mine, theirs) || contentOf(mine) > contentOf(theirs) ? mine : theirs;
}
