import { useInfiniteQuery } from '@tanstack/react-query';

const flattenPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** A query of an `{items, nextCursor}` list. `data` is the first page with the `items` of all loaded pages. */
export default function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}
