import { ErrorState, QueryState, Screen } from '../../../components';
import { isEventOrganizer } from '../../events/eventRules';
import useLiveEvent from '../../events/useLiveEvent';

const ORGANIZERS_ONLY_ERROR = { status: 403, code: 'organizers_only' };

/** Renders `children(event)`, a whole screen, once the event has loaded for an organizer. */
const OrganizerOnlyScreen = ({ eventId, title, skeleton, children }) => {
  const query = useLiveEvent(eventId);
  const { currentData: event, error } = query;

  if (event && isEventOrganizer(event) && error?.status !== 404) {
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
