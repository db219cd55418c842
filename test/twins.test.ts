import { readdirSync } from 'node:fs';

test('a browser twin has the extension of its phone file, or Metro would pass it over', () => {
  const files = readdirSync(`${__dirname}/../src`, { recursive: true, encoding: 'utf8' });
  const twins = files.filter((name) => name.includes('.web.'));
  expect(twins).not.toEqual([]);
  expect(twins.filter((name) => !files.includes(name.replace('.web.', '.')))).toEqual([]);
});
