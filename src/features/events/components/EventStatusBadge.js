import { StatusBadge } from '../../../components';
import { getEventBadge } from '../labels';

const EventStatusBadge = ({ event }) => {
  const badge = getEventBadge(event);
  return badge && <StatusBadge {...badge} />;
};

export default EventStatusBadge;
