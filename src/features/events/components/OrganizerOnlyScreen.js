import { ErrorState, getVisibleData, QueryState, Screen } from '../../../components';
import { isEventOrganizer, ORGANIZERS_ONLY_ERROR } from '../eventRules';
import useLiveEvent from '../useLiveEvent';

/** Renders `children(event)`, a whole screen, once the event has loaded for an organizer. */
const OrganizerOnlyScreen = ({ eventId, title, skeleton, children }) => {
  const query = useLiveEvent(eventId);
  const event = getVisibleData(query);

  if (event && isEventOrganizer(event)) {
    return children(event);
  }
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton}>
        {() => <ErrorState error={ORGANIZERS_ONLY_ERROR} onRetry={query.refetch} />}
      </QueryState>
    </Screen>
  );
};

export default OrganizerOnlyScreen;
