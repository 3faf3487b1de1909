import { StatusBadge } from '../../../components';
import { describeStatus } from '../labels';

/** `entry` may also be a team. */
const EntryStatusBadge = ({ entry }) => {
  const { label, tone } = describeStatus(entry);
  return <StatusBadge label={label} tone={tone} icon={entry.checkedIn ? 'check' : undefined} />;
};

export default EntryStatusBadge;
