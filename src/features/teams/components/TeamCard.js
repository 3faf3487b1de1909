import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Divider, Fill, Row, Text } from '../../../components';
import { radii, spacing } from '../../../theme';
import EntryRow from '../../entries/components/EntryRow';
import EntryStatusBadge from '../../entries/components/EntryStatusBadge';
import ProfileEntryRow from '../../entries/components/ProfileEntryRow';

/** Without `onPressMember`, a member opens its profile. `children` go below the members. */
const TeamCard = ({ team, teamSize, badge, trailing, onPressMember, children }) => {
  const { t } = useTranslation();

  const renderMember = (member) => {
    const hasOwnStatus = member.checkedIn || member.status !== team.status;
    const memberBadge = hasOwnStatus && <EntryStatusBadge entry={member} />;
    return onPressMember ? (
      <EntryRow key={member.id} entry={member} trailing={memberBadge} onPress={onPressMember} />
    ) : (
      <ProfileEntryRow key={member.id} entry={member} trailing={memberBadge} />
    );
  };

  return (
    <Card isPadded={false}>
      <Row gap="md" style={styles.header}>
        <Avatar name={team.name} style={styles.emblem} />
        <Fill>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {team.name}
          </Text>
          <Row wrap gap="xs" style={styles.details}>
            <Text variant="caption" color={team.isComplete ? 'textSecondary' : 'warning'}>
              {t('teams.memberCount', { memberCount: team.members.length, teamSize })}
            </Text>
            {badge}
          </Row>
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
  emblem: { borderRadius: radii.input },
  details: { columnGap: spacing.sm },
  members: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

export default TeamCard;
