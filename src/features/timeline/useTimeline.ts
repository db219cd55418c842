import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { Db } from '@/data/database';
import {
  pageSizeAt,
  readTimelinePage,
  type TimelineEntry,
  type TimelineFilter,
  type TimelinePage,
} from '@/data/timeline';
import { localTimeOf, monthOf } from '@/domain/time';
import { useStore } from '@/state/store';

export type TimelineItem =
  | { key: string; kind: 'month'; month: number; total: number | null }
  | { key: string; kind: 'entry'; entry: TimelineEntry };

const TIMELINE = 'timeline';
const PAGES_NEAR_TOP = 2;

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
          total: monthTotals[month] ?? null,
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
  /** Drops the pages far below the top, which each write would otherwise read again. */
  forgetOlder: () => void;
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
    queryKey: [TIMELINE, filter],
    queryFn: ({ pageParam }) => readTimelinePage(db, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ entries: { length } }, _, offset) =>
      length === pageSizeAt(offset) ? offset + length : null,
  };
}

export function useTimeline(filter: TimelineFilter): Timeline {
  const { data, error, refetch, fetchNextPage } = useInfiniteQuery({
    ...timelineQuery(useStore().db, filter),
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data && withMonthHeaders(data.pages), [data]);
  const readMore = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  const client = useQueryClient();
  const forgetOlder = useCallback(() => {
    client.setQueriesData<InfiniteData<TimelinePage>>(
      { queryKey: [TIMELINE], stale: false },
      (read) =>
        read && read.pages.length > PAGES_NEAR_TOP
          ? {
              pages: read.pages.slice(0, PAGES_NEAR_TOP),
              pageParams: read.pageParams.slice(0, PAGES_NEAR_TOP),
            }
          : undefined,
    );
  }, [client]);
  return { items, error, refetch, readMore, forgetOlder };
}
