import type { CatalogRecord, CatalogSource } from '@/domain/catalog';
import { version } from '../../assets/catalogVersion.json';

async function records(): Promise<CatalogRecord[]> {
  return (await import('../../assets/catalog.json')).default;
}

export const bundledCatalog: CatalogSource = {
  version,
  async listMakes() {
    const makes = new Map((await records()).map(({ makeId, makeName }) => [makeId, makeName]));
    return [...makes].map(([makeId, makeName]) => ({ makeId, makeName }));
  },
  listModels: async (makeId) =>
    (await records())
      .filter((record) => record.makeId === makeId)
      .map(({ modelId, modelName }) => ({ modelId, modelName })),
};
