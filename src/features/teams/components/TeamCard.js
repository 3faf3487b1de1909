import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Fill, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import EntryRow from '../../entries/components/EntryRow';
import EntryStatusBadge from '../../entries/components/EntryStatusBadge';
import ProfileEntryRow from '../../entries/components/ProfileEntryRow';

/** Without `onPressMember`, a member opens its profile. `children` go below the members. */
const TeamCard = ({ team, teamSize, trailing, onPressMember, children }) => {
  const { t } = useTranslation();

  const renderMember = (member) => {
    const hasOwnStatus = member.checkedIn || member.status !== team.status;
    const badge = hasOwnStatus && <EntryStatusBadge entry={member} />;
    return onPressMember ? (
      <EntryRow key={member.id} entry={member} trailing={badge} onPress={onPressMember} />
    ) : (
      <ProfileEntryRow key={member.id} entry={member} trailing={badge} />
    );
  };

  return (
    <Card isPadded={false}>
      <Row style={styles.header}>
        <Fill>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {team.name}
          </Text>
          <Text variant="caption" color={team.isComplete ? 'textSecondary' : 'warning'}>
            {t('teams.memberCount', { memberCount: team.members.length, teamSize })}
          </Text>
        </Fill>
        {trailing}
      </Row>
      <Divider />
      <View style={styles.members}>{team.members.map(renderMember)}</View>
      {Boolean(children) && <View style={styles.footer}>{children}</View>}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.md },
  members: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

export default TeamCard;
