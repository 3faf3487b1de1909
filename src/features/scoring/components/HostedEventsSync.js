import { useGetDashboardQuery } from '../../dashboard/api';
import { useGetEventQuery } from '../../events/api';
import useRunningEvents from '../useRunningEvents';
import EventBracketsSync from './EventBracketsSync';

const MAX_SYNCED_EVENT_COUNT = 10;
// Socket messages and the refetch after a reconnect keep these brackets current.
const QUERY_OPTIONS = { pollingInterval: 0 };

const HostedEventSync = ({ eventId }) => {
  useGetEventQuery({ eventId });
  useGetDashboardQuery({ eventId });
  return <EventBracketsSync eventId={eventId} options={QUERY_OPTIONS} />;
};

/** Caches all that offline scoring needs for the events that the user is running, unasked. */
const HostedEventsSync = () =>
  useRunningEvents(MAX_SYNCED_EVENT_COUNT).map(({ id }) => (
    <HostedEventSync key={id} eventId={id} />
  ));

export default HostedEventsSync;
