// Writes what the About screen shows: the version, and the libraries with their licences.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const read = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { version, dependencies } = read('package.json');

const libraries = Object.keys(dependencies).map((name) => {
  const folder = `node_modules/${name}`;
  const licence = read(`${folder}/package.json`).license ?? 'MIT';
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e|notice)(\.|$)/i.test(file));
  const lines = files.flatMap((file) => readFileSync(`${folder}/${file}`, 'utf8').split('\n'));
  const notices = lines
    .map((line) => line.trim())
    .filter((line) => /^copyright .*\d{4}|^copyright \(c\) \w/i.test(line));
  return { name, licence, notices: [...new Set(notices)], terms: `spdx.org/licenses/${licence}` };
});
writeFileSync('assets/about.json', `${JSON.stringify({ version, libraries }, null, 2)}\n`);
