import { PagedList, SkeletonList } from '../../../components';
import EventCard from './EventCard';

const renderEventCard = ({ item }) => <EventCard event={item} />;

const EventList = (listProps) => (
  <PagedList
    renderItem={renderEventCard}
    skeleton={<SkeletonList variant="card" />}
    {...listProps}
  />
);

export default EventList;
