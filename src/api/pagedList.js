import { useEffect, useMemo } from 'react';

import { generatedApi } from './generated/endpoints';

const getRequestBuilder = (endpointName) => {
  let buildRequest;
  generatedApi.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition) => {
        buildRequest = definition.query;
      },
    },
  });
  return buildRequest;
};

/**
 * Defines an infinite query over the generated `{items, nextCursor}` endpoint `endpointName`.
 * `definition` holds further endpoint options, such as `providesTags`.
 */
export const createPagedList = (endpointName, definition = {}) => {
  const pagedEndpointName = `${endpointName}Pages`;
  const buildRequest = getRequestBuilder(endpointName);
  const { endpoints, util } = generatedApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [pagedEndpointName]: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) =>
          buildRequest({ ...queryArg, cursor: pageParam ?? undefined }),
        ...definition,
      }),
    }),
  });
  const endpoint = endpoints[pagedEndpointName];

  /** Returns the query result plus `items`. `shouldLoadAll` fetches every page. */
  const useList = (args, { shouldLoadAll = false, ...options } = {}) => {
    const query = endpoint.useInfiniteQuery(args, options);
    const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;

    useEffect(() => {
      if (shouldLoadAll && hasNextPage && !isFetching && !isError) {
        fetchNextPage();
      }
    }, [shouldLoadAll, hasNextPage, isFetching, isError, fetchNextPage, currentData]);

    const items = useMemo(
      () => currentData?.pages.flatMap((page) => page.items) ?? [],
      [currentData],
    );
    return useMemo(() => ({ ...query, items }), [query, items]);
  };

  /** Returns an action that applies the Immer recipe `mutatePages` to the cached pages. */
  const updatePages = (args, mutatePages) =>
    util.updateQueryData(pagedEndpointName, args, (draft) => {
      mutatePages(draft.pages);
    });

  return { endpoint, useList, updatePages };
};
