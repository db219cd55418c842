import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { TimelineFilter } from '@/data/timeline';
import type { Vehicle } from '@/domain/vehicle';
import { digestQuery } from '@/state/analysis';
import type { SlotProps } from '@/state/routes';
import { useVehicleFormat } from '@/state/session';
import { useStore } from '@/state/store';
import { Pending } from '@/ui/Pending';
import { EntryList } from './EntryList';
import { remarksOf } from './remarks';
import { useTimeline } from './useTimeline';

interface Props extends SlotProps {
  vehicle: Vehicle;
  filter: TimelineFilter;
  selected: ReadonlySet<string> | null;
  onToggle: (id: string) => void;
}

/** Reads by itself, so that new rows draw the list and not the controls around it. */
export function Entries({ vehicle, filter, ...list }: Props): ReactNode {
  const format = useVehicleFormat(vehicle);
  const timeline = useTimeline(filter);
  const { items } = timeline;
  const remarks = useQuery({
    ...digestQuery(useStore(), vehicle, 'remarks', remarksOf),
    enabled: items !== undefined,
  }).data;
  if (!items) return <Pending read={timeline} />;
  return (
    <EntryList
      {...list}
      items={items}
      remarks={remarks}
      format={format}
      isSearch={items.length === 0 && filter.search !== ''}
      filterKey={JSON.stringify(filter)}
      onStartReached={timeline.forgetOlder}
      onEndReached={timeline.readMore}
    />
  );
}
