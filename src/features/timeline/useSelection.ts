import { useCallback, useState } from 'react';
import type { Vehicle } from '@/domain/vehicle';

/** The entries ticked on the Timeline. `selected` is null while none are being chosen. */
export function useSelection({ id: vehicleId }: Vehicle): {
  selected: Set<string> | null;
  select: (ids: string[] | null) => void;
  toggle: (id: string) => void;
  untickAll: () => void;
} {
  const [selection, setSelection] = useState<{ vehicleId: string; ids: Set<string> } | null>(null);
  const toggle = useCallback(
    (id: string) =>
      setSelection((before) => {
        const ids = new Set(before?.vehicleId === vehicleId ? before.ids : []);
        if (!ids.delete(id)) ids.add(id);
        return { vehicleId, ids };
      }),
    [vehicleId],
  );
  const untickAll = useCallback(
    () => setSelection((before) => before && { ...before, ids: new Set() }),
    [],
  );
  return {
    selected: selection?.vehicleId === vehicleId ? selection.ids : null,
    select: (ids) => setSelection(ids && { vehicleId, ids: new Set(ids) }),
    toggle,
    untickAll,
  };
}
