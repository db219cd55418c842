import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { Db } from '@/data/database';
import {
  PAGE_SIZE,
  readTimelinePage,
  type TimelineEntry,
  type TimelineFilter,
  type TimelinePage,
} from '@/data/timeline';
import { localTimeOf, monthOf } from '@/domain/time';
import { useStore } from '@/state/store';

export type TimelineItem =
  | { key: string; kind: 'month'; month: number; total: number }
  | { key: string; kind: 'entry'; entry: TimelineEntry };

function withMonthHeaders(pages: TimelinePage[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let shownMonth: number | undefined;
  for (const { entries, monthTotals } of pages) {
    for (const entry of entries) {
      const month = monthOf(localTimeOf(entry));
      if (month !== shownMonth)
        items.push({
          key: `above ${entry.id}`,
          kind: 'month',
          month,
          total: monthTotals[month] ?? 0,
        });
      shownMonth = month;
      items.push({ key: entry.id, kind: 'entry', entry });
    }
  }
  return items;
}

interface Timeline {
  items: TimelineItem[] | undefined;
  error: unknown;
  refetch: () => unknown;
  readMore: () => void;
}

type TimelineQuery = UseInfiniteQueryOptions<
  TimelinePage,
  Error,
  InfiniteData<TimelinePage>,
  unknown[],
  number
>;

export function timelineQuery(db: Db, filter: TimelineFilter): TimelineQuery {
  return {
    queryKey: ['timeline', filter],
    queryFn: ({ pageParam }) => readTimelinePage(db, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.entries.length === PAGE_SIZE ? pages.length : null),
  };
}

export function useTimeline(filter: TimelineFilter): Timeline {
  const { data, error, refetch, fetchNextPage } = useInfiniteQuery({
    ...timelineQuery(useStore().db, filter),
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data && withMonthHeaders(data.pages), [data]);
  const readMore = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { items, error, refetch, readMore };
}
