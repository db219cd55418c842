import { useEffect } from 'react';
import { bundledCatalog } from '@/data/bundledCatalog';
import { loadCatalog } from '@/data/catalog';
import { useStore } from '@/state/store';

/** Long enough not to get in the way of the first fill-up. */
const DELAY_MS = 3000;

export function CatalogLoader(): null {
  const { db } = useStore();
  useEffect(() => {
    // If it fails, the Vehicle Editor tries again when it opens.
    const timer = setTimeout(
      () => void loadCatalog(db, bundledCatalog).catch(() => undefined),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [db]);
  return null;
}
