import ErrorState from './ErrorState';
import { getVisibleData } from './getVisibleData';
import SkeletonList from './SkeletonList';

/**
 * Renders an RTK Query result. Cached data takes precedence over an error.
 * `keepsPreviousData` shows the previous argument's data while the next one loads.
 */
const QueryState = ({
  query,
  skeleton = <SkeletonList isPadded />,
  isEmpty,
  empty,
  keepsPreviousData = false,
  onRetry = query.refetch,
  children,
}) => {
  const data = getVisibleData(query, keepsPreviousData);

  if (data !== undefined) {
    return isEmpty?.(data) ? empty : children(data);
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={onRetry} />;
  }
  return skeleton;
};

export default QueryState;
