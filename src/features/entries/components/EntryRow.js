import { Avatar, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { getEntrantName, listEntrantRoles } from '../labels';

/** `details` follow the entrant's roles in the subtitle. */
const EntryRow = ({ entry, details = [], onPress, ...rowProps }) => {
  const name = getEntrantName(entry);

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([...listEntrantRoles(entry), ...details])}
      leading={<Avatar name={name} avatarUrl={entry.avatarUrl} />}
      label={name}
      onPress={onPress && (() => onPress(entry))}
      {...rowProps}
    />
  );
};

export default EntryRow;
