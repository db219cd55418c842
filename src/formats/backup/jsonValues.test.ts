import fc from 'fast-check';
import { JsonValues } from './jsonValues';

const text = fc.string({
  unit: fc.constantFrom(...'aö€😀{}[],"\\\n\r\u2028\uFEFF\uFFFD\0', '\uD83D', '\uDE00'),
});
const row = fc.record(
  { note: text, total: fc.integer(), list: fc.array(text) },
  { requiredKeys: [] },
);

test('any text comes back unchanged, however the file is spaced and cut into pieces', () => {
  const spacing = fc.constantFrom(',', ',\n', ',\r\n', ',\n  ');
  fc.assert(
    fc.property(fc.array(row), spacing, fc.integer({ min: 1, max: 300 }), (rows, comma, size) => {
      const bytes = Buffer.from(
        `{"rows":[\n${rows.map((one) => JSON.stringify(one)).join(comma)}]}`,
      );
      const taken: unknown[] = [];
      const reader = new JsonValues(['$.rows.*'], (place, value) => taken.push([place, value]));
      for (let at = 0; at < bytes.length; at += size) reader.write(bytes.subarray(at, at + size));
      expect(taken).toEqual(rows.map((one) => ['rows', one]));
      expect(reader.isEnded).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
