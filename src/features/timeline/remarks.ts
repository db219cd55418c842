import type { Analysis } from '@/domain/figures/analysis';
import { per100Km } from '@/domain/figures/consumption';
import { markedReadings } from '@/domain/figures/readings';

/** The consumption of the span that an entry closes, or that its reading was set aside. */
export type Remark = number | 'setAside';

export function remarksOf({ energies, log }: Analysis): Map<string, Remark> {
  const remarks = new Map<string, Remark>();
  for (const span of energies.flatMap(({ spans }) => spans)) {
    if (span.leftOut === null && span.quantity > 0)
      remarks.set(span.closer.entry.id, per100Km(span));
  }
  for (const { entry } of markedReadings(log)) remarks.set(entry.id, 'setAside');
  return remarks;
}
