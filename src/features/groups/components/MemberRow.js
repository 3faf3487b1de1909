import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Fill, Icon, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { getDisplayName } from '../../../utils/displayName';
import useCurrentUser from '../../auth/useCurrentUser';
import { formatCompetitorName } from '../../bracket/matchText';

/** A player or team in a seeded list. `children` are its trailing controls. */
const MemberRow = ({ member, seed, isDraggable = false, style, children }) => {
  const { t } = useTranslation();
  const isOwn = member.userIds.includes(useCurrentUser().id);

  return (
    <Row style={[styles.row, style]}>
      {isDraggable && <Icon name="drag-vertical" color="textSecondary" style={styles.handle} />}
      {seed !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.seed}>
          {seed}
        </Text>
      )}
      <Avatar name={getDisplayName(member, t)} avatarUrl={member.avatarUrl} size={32} />
      <Fill>
        <Text variant="bodyStrong" color={isOwn ? 'brandText' : 'text'} numberOfLines={1}>
          {formatCompetitorName(member, isOwn, t)}
        </Text>
      </Fill>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, paddingLeft: spacing.md, paddingRight: spacing.xs, userSelect: 'none' },
  handle: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  seed: { minWidth: spacing.md },
});

export default MemberRow;
