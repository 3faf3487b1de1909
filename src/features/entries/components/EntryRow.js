import { StyleSheet } from 'react-native';

import { Avatar, ListRow, useIsLargeText } from '../../../components';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getEntrantName, listEntrantRoles } from '../labels';

/** `details` follow the entrant's roles in the subtitle. A ListGroup draws its own dividers. */
const EntryRow = ({ entry, details = [], isInListGroup = false, onPress, ...rowProps }) => {
  const styles = useStyles(createStyles);
  // With large text, `trailing` has its own line, which could pass for part of the next row.
  const hasDivider = useIsLargeText() && Boolean(rowProps.trailing) && !isInListGroup;
  const name = getEntrantName(entry);

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([...listEntrantRoles(entry), ...details])}
      leading={<Avatar name={name} avatarUrl={entry.avatarUrl} />}
      label={name}
      onPress={onPress && (() => onPress(entry))}
      style={hasDivider && styles.divided}
      {...rowProps}
    />
  );
};

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    divided: {
      paddingBottom: spacing.md,
      borderBottomWidth: sizes.border,
      borderBottomColor: colors.border,
    },
  });

export default EntryRow;
