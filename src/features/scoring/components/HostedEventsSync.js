import { myEventList, useGetEventQuery } from '../../events/api';
import { isEventActive } from '../../events/eventRules';
import EventBracketsSync from './EventBracketsSync';

const MAX_SYNCED_EVENT_COUNT = 10;
// Socket messages and the refetch after a reconnect keep these brackets current.
const QUERY_OPTIONS = { pollingInterval: 0 };

const HostedEventSync = ({ eventId }) => {
  useGetEventQuery({ eventId });
  return <EventBracketsSync eventId={eventId} options={QUERY_OPTIONS} />;
};

/** Caches all that offline scoring needs for the events that the user is running, unasked. */
const HostedEventsSync = () =>
  myEventList
    .useList({ relation: 'hosting' })
    .items.filter((event) => isEventActive(event) && event.isGenerated)
    .slice(0, MAX_SYNCED_EVENT_COUNT)
    .map(({ id }) => <HostedEventSync key={id} eventId={id} />);

export default HostedEventsSync;
