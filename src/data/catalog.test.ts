import { openTestStore } from '@test/store';
import { bundledCatalog } from './bundledCatalog';
import { loadCatalog, searchCatalog } from './catalog';
import type { Db } from './database';

// Model-chosen from memory of registration statistics, and typed as people type them.
const COMMON =
  `vw golf, vw polo, opel corsa, opel astra, vw passat, ford fiesta, ford focus, mercedes c-klasse, vw tiguan, bmw 3er, audi a4, audi a3,
skoda octavia, skoda fabia, mercedes a klasse, mercedes e-klasse, vw touran, bmw 1er, bmw 5er, audi a6, fiat 500, renault twingo, renault clio, toyota yaris,
seat ibiza, seat leon, smart fortwo, mini cooper, vw t6, vw caddy, vw up, vw t-roc, mercedes b-klasse, mercedes glc, mercedes sprinter, bmw x1, bmw x3, audi q3, audi q5, audi a1,
ford kuga, ford mondeo, ford transit, opel zafira, opel meriva, opel mokka, opel insignia, hyundai i10, hyundai i30, hyundai tucson, dacia sandero, dacia duster, nissan qashqai,
fiat panda, fiat ducato, renault megane, peugeot 208, citroen berlingo, kia ceed, kia sportage, mazda cx5, volvo xc60, cupra formentor, tesla model y, tesla model 3,
ford f150, chevy silverado, dodge ram 1500, toyota camry, toyota corolla, toyota rav 4, toyota tacoma, toyota highlander, toyota prius, honda civic, honda accord, honda crv, honda pilot,
honda odyssey, nissan altima, nissan rogue, nissan sentra, ford explorer, ford escape, ford mustang, ford fusion, gmc sierra, chevrolet equinox, chevy malibu, chevy tahoe, chevrolet impala,
jeep wrangler, jeep grand cherokee, subaru outback, subaru forester, hyundai elantra, hyundai sonata, lexus rx, vw jetta, dodge grand caravan`.split(
    /,\s+/,
  );

let db: Db;
beforeAll(async () => {
  ({ db } = await openTestStore());
  await loadCatalog(db, bundledCatalog);
});

test.each([
  ['vw id3', 'Volkswagen ID.3'],
  ['skoda enyaq', 'Škoda Enyaq'],
  ['CITROEN c3', 'Citroën C3'],
  ['3er', 'BMW 3 Series'],
  ['c-klasse', 'Mercedes-Benz C-Class'],
  ['mazda 3', 'Mazda Mazda3'],
])('%s finds %s first', async (query, name) => {
  const [hit] = await searchCatalog(db, query);
  expect(`${hit!.makeName} ${hit!.modelName}`).toBe(name);
});

test('a hundred common models are found, with the ids of vPIC, and signs match nothing', async () => {
  const missing = [];
  for (const query of COMMON)
    if ((await searchCatalog(db, query)).length === 0) missing.push(query);
  expect([COMMON.length, missing]).toEqual([100, []]);
  expect((await searchCatalog(db, 'honda accord'))[0]).toMatchObject({
    makeId: 474,
    modelId: 1861,
  });
  expect(await searchCatalog(db, "% _ '")).toEqual([]);
});

test('a new catalog replaces the old, and an unchanged one is not read again', async () => {
  const { db: own } = await openTestStore();
  const source = (version: string, modelName: string) => ({
    version,
    listMakes: async () => [{ makeId: 1, makeName: 'Make' }],
    listModels: async () => [{ modelId: version.length, modelName }],
  });
  for (const [version, name] of [
    ['1', 'Old'],
    ['22', 'New'],
    ['22', 'Unread'],
  ] as const)
    await loadCatalog(own, source(version, name));
  expect(await searchCatalog(own, 'make')).toMatchObject([{ modelName: 'New' }]);
});
