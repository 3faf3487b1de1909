import { QueryState } from '../../../components';

/** A QueryState of `query` whose content also needs the data of `eventQuery`. */
const EventQueryState = ({ eventQuery, query, skeleton, children }) => {
  const refetchBoth = () => [eventQuery, query].forEach(({ refetch }) => refetch());

  return (
    <QueryState query={eventQuery} skeleton={skeleton} onRetry={refetchBoth}>
      {() => (
        <QueryState query={query} skeleton={skeleton}>
          {children}
        </QueryState>
      )}
    </QueryState>
  );
};

export default EventQueryState;
